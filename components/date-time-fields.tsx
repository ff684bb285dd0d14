import { useState, type ReactNode } from 'react';
import { useAnnouncement } from '@/hooks/use-announcement';
import { timeText, type DateStyle } from '@/lib/dates/format';
import { readDate } from '@/lib/dates/read-date';
import { readTime } from '@/lib/dates/read-time';
import type { Reading } from '@/lib/dates/reading';
import { readLocalClock } from '@/lib/device/local-clock';
import { PickerButton } from './date-time-picker';
import { TextField, type TextFieldProps } from './ui/text-field';

type TextProps = Omit<TextFieldProps, 'label' | 'value' | 'onChangeText'> & {
  value: string;
  onChangeText: (text: string) => void;
};

/** The caller keeps the text and reads it with the same style. `error` adds its own faults. */
type Props = TextProps & { dateStyle: DateStyle };

export function DateField({ dateStyle, ...field }: Props): ReactNode {
  const reading = readDate(field.value, dateStyle);
  return (
    <ReadField
      label="Date"
      placeholder="YYYY-MM-DD"
      reading={reading}
      trailing={
        <PickerButton
          mode="date"
          start={() => ({
            date: reading.ok ? reading.value : readLocalClock().date,
            minutes: 12 * 60,
          })}
          onPick={({ date }) => field.onChangeText(date)}
        />
      }
      {...field}
    />
  );
}

export function TimeField({ dateStyle, ...field }: Props): ReactNode {
  const reading = readTime(field.value, dateStyle);
  return (
    <ReadField
      label="Time"
      placeholder={timeText(14 * 60 + 30, dateStyle)}
      reading={reading}
      trailing={
        <PickerButton
          mode="time"
          hour12={dateStyle.hour12}
          start={() => ({ ...readLocalClock(), ...(reading.ok && { minutes: reading.value }) })}
          onPick={({ minutes }) => field.onChangeText(timeText(minutes, dateStyle))}
        />
      }
      {...field}
    />
  );
}

type ReadFieldProps = TextProps & { label: string; reading: Reading<unknown> };

/** Says how its text was read or why it cannot be, but does not scold half-typed text. */
function ReadField({ reading, error, ...field }: ReadFieldProps): ReactNode {
  const [typing, setTyping] = useState(false);
  const note = reading.ok ? reading.note : undefined;
  useAnnouncement(note);
  const fault =
    reading.ok || (reading.unfinished && (typing || field.value === ''))
      ? undefined
      : reading.error;
  return (
    <TextField
      autoCorrect={false}
      autoCapitalize="none"
      onFocus={() => setTyping(true)}
      onBlur={() => setTyping(false)}
      error={fault ?? error}
      note={note}
      {...field}
    />
  );
}

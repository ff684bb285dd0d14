import type { ReactNode } from 'react';
import type { CalendarDate } from '@/lib/dates/calendar';
import { timeText, type DateStyle } from '@/lib/dates/format';
import { readLocalClock } from '@/lib/device/local-clock';
import type { TypedInput } from '@/lib/reading';
import { PickerButton } from './date-time-picker';
import { ReadField } from './read-field';

type DateProps = { input: TypedInput<CalendarDate>; error?: string; note?: string };

export function DateField({ input, ...words }: DateProps): ReactNode {
  return (
    <ReadField
      label="Date"
      placeholder="YYYY-MM-DD"
      input={input}
      trailing={
        <PickerButton
          mode="date"
          start={() => ({ date: input.reading.value ?? readLocalClock().date, minutes: 12 * 60 })}
          onPick={({ date }) => input.setText(date)}
        />
      }
      {...words}
    />
  );
}

type TimeProps = { input: TypedInput<number>; dateStyle: DateStyle };

export function TimeField({ input, dateStyle }: TimeProps): ReactNode {
  return (
    <ReadField
      label="Time"
      placeholder={timeText(14 * 60 + 30, dateStyle)}
      input={input}
      trailing={
        <PickerButton
          mode="time"
          hour12={dateStyle.hour12}
          start={() => {
            const { date, minutes } = readLocalClock();
            return { date, minutes: input.reading.value ?? minutes };
          }}
          onPick={({ minutes }) => input.setText(timeText(minutes, dateStyle))}
        />
      }
    />
  );
}

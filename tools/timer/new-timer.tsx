import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { NumberField, type NumberFieldProps } from '@/components/number-field';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/field';
import { Column, Row } from '@/components/ui/layout';
import { Segments } from '@/components/ui/segments';
import { TextField } from '@/components/ui/text-field';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useNumberInput } from '@/hooks/use-number-input';
import { checkDuration, checkLabel, durationFrom, partRule } from './rules';
import { startNewTimer } from './store';

const presets = [1, 3, 5, 10, 15, 30].map((minutes) => ({
  value: minutes * 60,
  label: String(minutes),
}));

type Props = { timerCount: number; onStart: () => void };

export function NewTimer({ timerCount, onStart }: Props): ReactNode {
  const hours = useNumberInput('', partRule);
  const minutes = useNumberInput('', partRule);
  const seconds = useNumberInput('', partRule);
  const [label, setLabel] = useState('');
  const [refusal, setRefusal] = useState<{ error: string; attempt: string }>();

  const duration = durationFrom(hours.reading, minutes.reading, seconds.reading);
  // A refusal stands until what it refused is changed.
  const attempt = `${duration} ${timerCount}`;
  const refused = refusal?.attempt === attempt ? refusal.error : undefined;
  const error = refused ?? (duration ? checkDuration(duration) : undefined);
  const labelError = checkLabel(label);
  useAnnouncement(error);

  function setMinutesOnly(text: string): void {
    hours.setText('');
    minutes.setText(text);
    seconds.setText('');
  }

  function start(): void {
    Keyboard.dismiss();
    if (duration === undefined || labelError) return;
    const outcome = startNewTimer(label, duration);
    setRefusal(outcome.ok ? undefined : { error: outcome.error, attempt });
    if (!outcome.ok) return;
    setMinutesOnly('');
    setLabel('');
    onStart();
  }

  return (
    <>
      <Row wrap gap="md" align="flex-start">
        <Part label="Hours" input={hours} />
        <Part label="Minutes" input={minutes} />
        <Part label="Seconds" input={seconds} />
      </Row>
      <Segments
        label="Presets, in minutes"
        options={presets}
        value={duration ?? 0}
        onChange={(preset) => setMinutesOnly(String(preset / 60))}
      />
      <TextField
        label="Label"
        placeholder="Optional, such as Pasta"
        value={label}
        onChangeText={setLabel}
        error={labelError}
      />
      {error && <ErrorText>{error}</ErrorText>}
      <Button icon="play-arrow" label="Start" onPress={start} />
    </>
  );
}

function Part({ label, input }: Pick<NumberFieldProps, 'label' | 'input'>): ReactNode {
  return (
    <Column minWidth={80}>
      <NumberField label={label} input={input} inputMode="numeric" placeholder="0" centred />
    </Column>
  );
}

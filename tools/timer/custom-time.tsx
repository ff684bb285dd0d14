import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { NumberField, type NumberFieldProps } from '@/components/number-field';
import { Button } from '@/components/ui/button';
import { ClearKeptButton } from '@/components/ui/clear-button';
import { ErrorText } from '@/components/ui/field';
import { Column, Row, Stack } from '@/components/ui/layout';
import { TextField } from '@/components/ui/text-field';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useKept } from '@/hooks/use-kept';
import { useKeptNumber } from '@/hooks/use-number-input';
import { clearKept } from '@/lib/kept';
import type { Outcome } from '@/lib/outcome';
import { checkDuration, checkLabel, durationFrom, partRule } from './rules';

type Props = { timerCount: number; onStart: (durationSec: number, label: string) => Outcome };

export function CustomTime({ timerCount, onStart }: Props): ReactNode {
  const hours = useKeptNumber('timer', 'hours', '', partRule('h'));
  const minutes = useKeptNumber('timer', 'minutes', '', partRule('min'));
  const seconds = useKeptNumber('timer', 'seconds', '', partRule('s'));
  const [label, setLabel] = useKept('timer', 'label', '');
  const [refusal, setRefusal] = useState<{ error: string; attempt: string }>();

  const duration = durationFrom(hours.reading, minutes.reading, seconds.reading);
  // A refusal stands until what it refused is changed.
  const attempt = `${duration} ${timerCount}`;
  const refused = refusal?.attempt === attempt ? refusal.error : undefined;
  const error = refused ?? (duration ? checkDuration(duration) : undefined);
  const labelError = checkLabel(label);
  useAnnouncement(error);

  function start(): void {
    Keyboard.dismiss();
    if (duration === undefined || labelError) return;
    const outcome = onStart(duration, label);
    if (outcome.ok) clearKept('timer');
    else setRefusal({ error: outcome.error, attempt });
  }

  return (
    <Stack gap="xs">
      <Row wrap gap="md" align="flex-start">
        <Part label="Hours" input={hours} />
        <Part label="Minutes" input={minutes} />
        <Part label="Seconds" input={seconds} />
      </Row>
      <TextField
        label="Label"
        placeholder="Optional, such as Pasta"
        value={label}
        onChangeText={setLabel}
        onSubmitEditing={start}
        error={labelError}
      />
      <Row wrap gap="md" align="flex-start">
        <Button grow icon="play-arrow" label="Start" onPress={start} />
        <ClearKeptButton toolId="timer" />
      </Row>
      {error && <ErrorText>{error}</ErrorText>}
    </Stack>
  );
}

function Part({ label, input }: Pick<NumberFieldProps, 'label' | 'input'>): ReactNode {
  return (
    <Column minWidth={80}>
      <NumberField
        label={label}
        input={input}
        inputMode="numeric"
        placeholder="0"
        messageLines={2}
        centred
      />
    </Column>
  );
}

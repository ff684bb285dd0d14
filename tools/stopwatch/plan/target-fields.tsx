import type { BigNumber } from 'bignumber.js';
import { useState, type ReactNode } from 'react';
import { ReadField } from '@/components/read-field';
import { Column, Row } from '@/components/ui/layout';
import { useNumbers } from '@/hooks/use-numbers';
import { useStoredInput } from '@/hooks/use-stored-input';
import { readNumber } from '@/lib/numbers/parse';
import type { NumberRule } from '@/lib/numbers/rule';
import type { PlanFieldProps } from './distance-fields';
import { cutToHundredths } from '../rules/timing';

const minuteMs = 60_000;
const minutesRule: NumberRule = {
  unit: 'min',
  min: 0,
  max: 999,
  message: 'Enter 0 to 999 minutes',
};
const secondsRule: NumberRule = {
  unit: 's',
  min: 0,
  max: 9999,
  message: 'Enter 0 to 9,999 seconds',
};

/** Two fields, since a phone's number pad has no colon. */
export function TargetFields({ plan, onChange }: PlanFieldProps): ReactNode {
  const targetMs = plan.targetMs ?? 0;
  // Kept apart, so that 72 seconds does not turn into 1 and 12 while it is typed.
  const [secondsMs, setSecondsMs] = useState(targetMs % minuteMs);
  const minutesMs = targetMs - secondsMs;
  const setTarget = (ms: number): void => onChange({ targetMs: ms || null });
  return (
    <Row wrap gap="md" align="flex-start">
      <Part
        label="Target minutes"
        rule={minutesRule}
        unitMs={minuteMs}
        ms={minutesMs}
        onChange={(ms) => setTarget(ms + secondsMs)}
      />
      <Part
        label="Target seconds"
        rule={secondsRule}
        unitMs={1000}
        ms={secondsMs}
        onChange={(ms) => {
          setSecondsMs(ms);
          setTarget(minutesMs + ms);
        }}
      />
    </Row>
  );
}

type PartProps = {
  label: string;
  rule: NumberRule;
  unitMs: number;
  ms: number;
  onChange: (ms: number) => void;
};

function Part({ label, rule, unitMs, ms, onChange }: PartProps): ReactNode {
  const numbers = useNumbers();
  const input = useStoredInput<BigNumber, number>({
    stored: ms,
    store: onChange,
    write: (stored) => (stored ? numbers.editable(stored / unitMs) : ''),
    read: (text) => readNumber(text, numbers.locale, rule),
    toStored: (typed) => cutToHundredths(typed?.times(unitMs).toNumber() ?? 0),
  });
  return (
    <Column>
      <ReadField label={label} unit={rule.unit} inputMode="decimal" input={input} />
    </Column>
  );
}

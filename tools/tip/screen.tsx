import { BigNumber } from 'bignumber.js';
import { useState, type ReactNode } from 'react';
import { NumberField } from '@/components/number-field';
import { ResultCard } from '@/components/result-card';
import { Stepper } from '@/components/stepper';
import { Screen } from '@/components/ui/screen';
import { Segments, type Option } from '@/components/ui/segments';
import { useTheme } from '@/contexts/theme';
import { useKept } from '@/hooks/use-kept';
import { useKeptNumber } from '@/hooks/use-number-input';
import { useNumbers } from '@/hooks/use-numbers';
import {
  billRule,
  peopleRange,
  peopleRule,
  splitBill,
  tipRule,
  whoPaysWhat,
  writeShare,
  type Rounding,
  type Split,
} from './split';

type Preset = number | 'other';

const presets: Option<Preset>[] = [
  ...[10, 15, 18, 20].map((value) => ({ value, label: `${value}%` })),
  { value: 'other', label: 'Other' },
];
const roundings: Option<Rounding>[] = [
  { value: 'none', label: 'None' },
  { value: 'total', label: 'Total' },
  { value: 'person', label: 'Each' },
];
const steps = [1, 5, 10].map((value) => ({ value, label: String(value) }));

function valuesOf<Value>(options: Option<Value>[]): Value[] {
  return options.map(({ value }) => value);
}

export function TipScreen(): ReactNode {
  const bill = useKeptNumber('tip', 'bill', '', billRule);
  const [preset, setPreset] = useKept<Preset>('tip', 'preset', 15, { among: valuesOf(presets) });
  const customTip = useKeptNumber('tip', 'ownTip', '', tipRule);
  const people = useKeptNumber('tip', 'people', '2', peopleRule);
  const [rounding, setRounding] = useKept<Rounding>('tip', 'rounding', 'none', {
    among: valuesOf(roundings),
  });
  const [step, setStep] = useKept('tip', 'step', 1, { among: valuesOf(steps) });
  // A kept Other must not raise the keyboard as the tool opens.
  const [presetTapped, setPresetTapped] = useState(false);

  const tipPercent = preset === 'other' ? customTip.value : new BigNumber(preset);
  const split =
    bill.value &&
    tipPercent &&
    people.value &&
    splitBill({ bill: bill.value, tipPercent, people: people.value.toNumber(), rounding, step });
  const hint = `Enter the ${!bill.value ? 'bill' : tipPercent ? 'number of people' : 'tip'}`;

  return (
    <Screen
      clears="tip"
      answer={<Answer split={split} hint={hint} rounded={rounding !== 'none'} />}
    >
      <NumberField label="Bill" input={bill} />
      <Segments
        label="Tip"
        options={presets}
        value={preset}
        onChange={(next) => {
          setPresetTapped(true);
          setPreset(next);
        }}
      />
      {preset === 'other' && (
        <NumberField
          label="Tip"
          hideLabel
          placeholder="Your own tip"
          unit="%"
          autoFocus={presetTapped}
          input={customTip}
        />
      )}
      <Stepper label="People" input={people} {...peopleRange} />
      <Segments label="Round up" options={roundings} value={rounding} onChange={setRounding} />
      {rounding !== 'none' && (
        <Segments label="To the next" options={steps} value={step} onChange={setStep} />
      )}
    </Screen>
  );
}

type AnswerProps = { split: Split | undefined; hint: string; rounded: boolean };

function Answer({ split, hint, rounded }: AnswerProps): ReactNode {
  const { money, plain } = useNumbers();
  const { textScale } = useTheme();
  const forCopy = (amount: BigNumber): string => plain(money(amount));
  return (
    <ResultCard
      caption="Each pays"
      value={split && money(split.share)}
      copy={split && writeShare(split, forCopy)}
      hint={hint}
      note={split && whoPaysWhat(split, money)}
      noteLines={textScale > 1.2 ? 2 : 1}
      pinNote
      details={[
        { label: 'Tip', value: split && money(split.tip) },
        ...(rounded ? [{ label: 'Rounding', value: split && `+${money(split.roundedUpBy)}` }] : []),
        { label: 'Total', value: split && money(split.total) },
      ]}
    />
  );
}

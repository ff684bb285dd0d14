import { BigNumber } from 'bignumber.js';
import { useState, type ReactNode } from 'react';
import { NumberField } from '@/components/number-field';
import { ResultCard } from '@/components/result-card';
import { Stepper } from '@/components/stepper';
import { Screen } from '@/components/ui/screen';
import { Segments, type Option } from '@/components/ui/segments';
import { useNumberInput } from '@/hooks/use-number-input';
import { useNumbers } from '@/hooks/use-numbers';
import {
  billRule,
  peopleRange,
  peopleRule,
  splitBill,
  tipRule,
  type Rounding,
  type Split,
} from './split';

const presets: Option<number | 'other'>[] = [
  ...[10, 15, 18, 20].map((value) => ({ value, label: `${value}%` })),
  { value: 'other', label: 'Other' },
];
const roundings: Option<Rounding>[] = [
  { value: 'none', label: 'None' },
  { value: 'total', label: 'Total' },
  { value: 'person', label: 'Each' },
];
const steps = [1, 5, 10].map((value) => ({ value, label: String(value) }));

export function TipScreen(): ReactNode {
  const bill = useNumberInput('', billRule);
  const [preset, setPreset] = useState<number | 'other'>(15);
  const customTip = useNumberInput('', tipRule);
  const people = useNumberInput('2', peopleRule);
  const [rounding, setRounding] = useState<Rounding>('none');
  const [step, setStep] = useState(1);

  const tipPercent = preset === 'other' ? customTip.value : new BigNumber(preset);
  const split =
    bill.value &&
    tipPercent &&
    people.value &&
    splitBill({ bill: bill.value, tipPercent, people: people.value.toNumber(), rounding, step });

  return (
    <Screen answer={<Answer split={split} rounded={rounding !== 'none'} />}>
      <NumberField label="Bill" input={bill} />
      <Segments label="Tip" options={presets} value={preset} onChange={setPreset} />
      {preset === 'other' && (
        <NumberField
          label="Tip"
          hideLabel
          placeholder="Your own tip"
          unit="%"
          autoFocus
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

function Answer({ split, rounded }: { split: Split | undefined; rounded: boolean }): ReactNode {
  const { money } = useNumbers();
  const whoPaysWhat = split?.payments.map(
    ({ people, amount }) => `${people} ${people === 1 ? 'pays' : 'pay'} ${money(amount)}`,
  );
  const even = split?.payments.every(({ amount }) => money(amount) === money(split.share));
  return (
    <ResultCard
      caption="Each pays"
      value={split && money(split.share)}
      note={even ? undefined : whoPaysWhat?.join(', ')}
      details={[
        { label: 'Tip', value: split && money(split.tip) },
        ...(rounded ? [{ label: 'Rounding', value: split && `+${money(split.roundedUpBy)}` }] : []),
        { label: 'Total', value: split && money(split.total) },
      ]}
    />
  );
}

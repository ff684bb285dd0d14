import { useState, type ReactNode } from 'react';
import { NumberField } from '@/components/number-field';
import { ResultCard } from '@/components/result-card';
import { Screen } from '@/components/ui/screen';
import { Segments, type Option } from '@/components/ui/segments';
import { useNumberInput } from '@/hooks/use-number-input';
import { useNumbers } from '@/hooks/use-numbers';
import { principalRule, rateRule, repay, termInMonths, type TermUnit } from './repayment';

const termUnits: Option<TermUnit>[] = [
  { value: 'months', label: 'Months' },
  { value: 'years', label: 'Years' },
];

export function LoanScreen(): ReactNode {
  const { money } = useNumbers();
  const principal = useNumberInput('', principalRule);
  const rate = useNumberInput('', rateRule);
  const term = useNumberInput();
  const [unit, setUnit] = useState<TermUnit>('months');

  const months = term.value && termInMonths(term.value, unit);
  const repayment =
    principal.value && rate.value && months?.ok
      ? repay({ principal: principal.value, annualPercent: rate.value, months: months.value })
      : undefined;

  return (
    <Screen
      answer={
        <ResultCard
          caption="Monthly payment"
          value={repayment && money(repayment.payment)}
          details={[
            { label: 'Total paid', value: repayment && money(repayment.totalPaid) },
            { label: 'Total interest', value: repayment && money(repayment.totalInterest) },
          ]}
        />
      }
    >
      <NumberField label="Principal" placeholder="Amount borrowed" input={principal} />
      <NumberField label="Annual rate" unit="%" input={rate} />
      <NumberField
        label="Term"
        unit={unit}
        input={term}
        error={months?.ok === false ? months.error : undefined}
      />
      <Segments label="Count in" hideLabel options={termUnits} value={unit} onChange={setUnit} />
    </Screen>
  );
}

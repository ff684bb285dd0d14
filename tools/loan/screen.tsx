import type { ReactNode } from 'react';
import { NumberField } from '@/components/number-field';
import { ResultCard } from '@/components/result-card';
import { Screen } from '@/components/ui/screen';
import { Segments, type Option } from '@/components/ui/segments';
import { useKept } from '@/hooks/use-kept';
import { useKeptNumber } from '@/hooks/use-number-input';
import { useNumbers } from '@/hooks/use-numbers';
import {
  principalRule,
  rateRule,
  repay,
  termInMonths,
  termRules,
  type TermUnit,
} from './repayment';

const termUnits: Option<TermUnit>[] = [
  { value: 'months', label: 'Months' },
  { value: 'years', label: 'Years' },
];

export function LoanScreen(): ReactNode {
  const { money, plain } = useNumbers();
  const principal = useKeptNumber('loan', 'principal', '', principalRule);
  const rate = useKeptNumber('loan', 'rate', '', rateRule);
  const [unit, setUnit] = useKept<TermUnit>('loan', 'termUnit', 'months', {
    among: ['months', 'years'],
  });
  const term = useKeptNumber('loan', 'term', '', termRules[unit]);

  const months = termInMonths(term.reading, unit);
  const repayment =
    principal.value &&
    rate.value &&
    months.value &&
    repay({
      principal: principal.value,
      annualPercent: rate.value,
      months: months.value.toNumber(),
    });
  const payment = repayment && money(repayment.payment);

  return (
    <Screen
      clears="loan"
      answer={
        <ResultCard
          caption="Monthly payment"
          value={payment}
          copy={payment && plain(payment)}
          hint={`Enter the ${!principal.value ? 'amount borrowed' : rate.value ? 'term' : 'annual rate'}`}
          details={[
            { label: 'Total paid', value: repayment && money(repayment.totalPaid) },
            { label: 'Total interest', value: repayment && money(repayment.totalInterest) },
          ]}
        />
      }
    >
      <NumberField label="Principal" placeholder="Amount borrowed" input={principal} />
      <NumberField label="Annual rate" unit="%" input={rate} />
      <NumberField label="Term" unit={unit} input={{ ...term, reading: months }} />
      <Segments label="Count in" hideLabel options={termUnits} value={unit} onChange={setUnit} />
    </Screen>
  );
}

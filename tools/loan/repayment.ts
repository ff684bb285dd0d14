import { BigNumber } from 'bignumber.js';
import { toCents } from '@/lib/numbers/cents';
import { quotient } from '@/lib/numbers/quotient';
import { moneyRule, percentRule, type NumberRule } from '@/lib/numbers/rule';
import { readAs, unfinished, type Reading } from '@/lib/reading';

export type TermUnit = 'months' | 'years';

export const principalRule: NumberRule = {
  ...moneyRule,
  above: 0,
  message: 'Enter a principal above 0',
};
export const rateRule: NumberRule = { ...percentRule, message: 'The rate cannot be negative' };

export const termRules = {
  months: {
    min: 1,
    max: 600,
    whole: true,
    unit: 'months',
    message: 'Enter a whole number of months from 1 to 600',
  },
  years: { min: 0.08, max: 50, unit: 'years', message: 'Enter up to 50 years, in whole months' },
} satisfies Record<TermUnit, NumberRule>;

// A third of a year is read to 20 places, and is still four months.
const monthPlaces = 15;

export function termInMonths(term: Reading<BigNumber>, unit: TermUnit): Reading<BigNumber> {
  if (!term.value || unit === 'months') return term;
  const months = term.value.times(12).decimalPlaces(monthPlaces);
  // "1.2" may be on its way to "1.25".
  return months.isInteger() ? readAs(months, term.note) : unfinished(termRules.years.message);
}

export type Loan = { principal: BigNumber; annualPercent: BigNumber; months: number };
export type Repayment = { payment: BigNumber; totalPaid: BigNumber; totalInterest: BigNumber };

// An exact 600th power runs to thousands of digits. The smallest rate cancels 23 of these 100.
const Bounded = BigNumber.clone({ POW_PRECISION: 100 });

/**
 * The share of the principal paid each month, r / (1 − (1 + r)^−n), as a dividend and a divisor.
 * r = annual% / 1200 is multiplied out: dividing it first would round an exact half cent down.
 */
function monthlyShare({ annualPercent, months }: Loan): [BigNumber, BigNumber] {
  if (annualPercent.isZero()) return [new BigNumber(1), new BigNumber(months)];
  const grown = new Bounded(1200).plus(annualPercent).pow(months);
  const flat = new Bounded(1200).pow(months);
  return [annualPercent.times(grown), grown.minus(flat).times(1200)];
}

/** The totals come from the unrounded payment. */
export function repay(loan: Loan): Repayment {
  const [dividend, divisor] = monthlyShare(loan);
  const owed = loan.principal.times(dividend);
  const totalPaid = quotient(owed.times(loan.months), divisor);
  return {
    payment: quotient(owed, divisor),
    totalPaid,
    totalInterest: toCents(totalPaid).minus(toCents(loan.principal)),
  };
}

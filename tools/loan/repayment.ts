import { BigNumber } from 'bignumber.js';
import { breaksRule, type NumberRule } from '@/lib/numbers/parse';
import { quotient } from '@/lib/numbers/quotient';
import { accept, refuse, type Outcome } from '@/lib/outcome';

export type TermUnit = 'months' | 'years';

export const principalRule: NumberRule = { above: 0, message: 'Enter a principal above 0' };
export const rateRule: NumberRule = { min: 0, message: 'The rate cannot be negative' };

const monthsRule: NumberRule = {
  min: 1,
  max: 600,
  whole: true,
  message: 'Enter a whole number of months from 1 to 600',
};
const yearsMessage = 'Enter up to 50 years, making a whole number of months from 1 to 600';

export function termInMonths(term: BigNumber, unit: TermUnit): Outcome<number> {
  const months = unit === 'years' ? term.times(12) : term;
  if (!breaksRule(months, monthsRule)) return accept(months.toNumber());
  return refuse(unit === 'years' ? yearsMessage : monthsRule.message);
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

/** Nothing is rounded, so the totals come from the unrounded payment. */
export function repay(loan: Loan): Repayment {
  const [dividend, divisor] = monthlyShare(loan);
  const owed = loan.principal.times(dividend);
  const totalPaid = quotient(owed.times(loan.months), divisor);
  return {
    payment: quotient(owed, divisor),
    totalPaid,
    totalInterest: totalPaid.minus(loan.principal),
  };
}

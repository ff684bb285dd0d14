import type { BigNumber } from 'bignumber.js';
import { percentOf } from '@/lib/numbers/percent-of';
import { quotient } from '@/lib/numbers/quotient';
import { accept, refuse, type Outcome } from '@/lib/outcome';

export function portion(percent: BigNumber, amount: BigNumber): Outcome<BigNumber> {
  return accept(percentOf(amount, percent));
}

export function asPercent(part: BigNumber, whole: BigNumber): Outcome<BigNumber> {
  if (whole.isZero()) return refuse('There is no percentage of zero');
  return accept(quotient(part, whole).shiftedBy(2));
}

/** Measured against the size of `from`, so that a rise from a negative number is positive. */
export function percentChange(from: BigNumber, to: BigNumber): Outcome<BigNumber> {
  if (from.isZero()) return refuse('A change from zero has no percentage');
  return asPercent(to.minus(from), from.abs());
}

export function directionOf(change: BigNumber): string {
  if (change.isZero()) return 'No change';
  return change.gt(0) ? 'Increase' : 'Decrease';
}

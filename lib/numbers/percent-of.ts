import type { BigNumber } from 'bignumber.js';

/** Exact, since the point is moved instead of dividing. */
export function percentOf(amount: BigNumber, percent: BigNumber): BigNumber {
  return amount.times(percent).shiftedBy(-2);
}

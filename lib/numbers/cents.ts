import { BigNumber } from 'bignumber.js';

/** Money as it is shown. Parts are rounded before they are added, so that they add up on screen. */
export function toCents(amount: BigNumber): BigNumber {
  return amount.decimalPlaces(2, BigNumber.ROUND_HALF_UP);
}

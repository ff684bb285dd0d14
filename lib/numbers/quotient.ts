import type { BigNumber } from 'bignumber.js';

const digitsKept = 60;

/**
 * Divides to 60 significant digits, whatever the size: `div` stops at 20 decimal places.
 * The rest is cut, not rounded, so rounding the answer for display never rounds twice.
 */
export function quotient(dividend: BigNumber, divisor: BigNumber): BigNumber {
  const shift = digitsKept - (dividend.e ?? 0) + (divisor.e ?? 0);
  return dividend.shiftedBy(shift).idiv(divisor).shiftedBy(-shift);
}

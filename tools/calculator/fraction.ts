import { BigNumber } from 'bignumber.js';
import { quotient } from '@/lib/numbers/quotient';

/** Two finite decimals. Division is put off until the answer is shown, so it leaves no residue. */
export type Fraction = { top: BigNumber; bottom: BigNumber };

export function fraction(top: BigNumber.Value, bottom: BigNumber.Value = 1): Fraction {
  return { top: new BigNumber(top), bottom: new BigNumber(bottom) };
}

export function add(a: Fraction, b: Fraction): Fraction {
  return {
    top: a.top.times(b.bottom).plus(b.top.times(a.bottom)),
    bottom: a.bottom.times(b.bottom),
  };
}

export function multiply(a: Fraction, b: Fraction): Fraction {
  return { top: a.top.times(b.top), bottom: a.bottom.times(b.bottom) };
}

export function divide(a: Fraction, b: Fraction): Fraction {
  return multiply(a, { top: b.bottom, bottom: b.top });
}

export function negate({ top, bottom }: Fraction): Fraction {
  return { top: top.negated(), bottom };
}

export function toDecimal({ top, bottom }: Fraction): BigNumber {
  return quotient(top, bottom);
}

/** Text that loses nothing: "2.5", or "1/3" where the decimal does not end. */
export function writeFraction(value: Fraction): string {
  const decimal = toDecimal(value);
  const parts = decimal.times(value.bottom).eq(value.top) ? [decimal] : [value.top, value.bottom];
  return parts.map((part) => part.toString()).join('/');
}

export function readFraction(text: string): Fraction {
  const [top = '', bottom] = text.split('/');
  return fraction(top, bottom);
}

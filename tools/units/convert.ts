import { BigNumber } from 'bignumber.js';
import type { Unit } from '@/data/units';
import type { NumberFormatter } from '@/lib/numbers/format';
import type { NumberRule } from '@/lib/numbers/rule';
import { convert, unitNamed } from '@/lib/numbers/units';

export const unitLabel = ({ name, symbol }: Unit): string => `${name} (${symbol})`;

/** Only temperatures have a limit: a negative length or weight is a depth or a loss. */
export function valueRule(
  { name, absoluteZero, symbol }: Unit,
  { exact }: NumberFormatter,
): NumberRule {
  if (absoluteZero === undefined) return { unit: name };
  return {
    unit: name,
    min: absoluteZero,
    message: `That is below absolute zero (${exact(absoluteZero)} ${symbol})`,
  };
}

/** The answer as it is said, such as "5 ft 10.87 in". Undefined where it has only one part. */
export function writeMixed(
  value: BigNumber,
  from: Unit,
  to: Unit,
  { exact }: NumberFormatter,
): string | undefined {
  if (!to.minor) return undefined;
  const minor = unitNamed(to.minor);
  const perMajor = convert(1, to, minor);
  // Rounded first, so that 11.999 in carries into the feet.
  const total = convert(value, from, minor).decimalPlaces(2, BigNumber.ROUND_HALF_UP);
  const whole = total.idiv(perMajor);
  const rest = total.mod(perMajor).abs();
  if (whole.isZero() || rest.isZero()) return undefined;
  return `${exact(whole)} ${to.symbol} ${exact(rest)} ${minor.symbol}`;
}

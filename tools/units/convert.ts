import { BigNumber } from 'bignumber.js';
import type { Unit, UnitCategory } from '@/data/units';
import type { NumberFormatter } from '@/lib/numbers/format';
import type { NumberRule } from '@/lib/numbers/parse';

// The smallest number that a field takes is about 1e−36 once bits become pebibytes.
const Precise = BigNumber.clone({ DECIMAL_PLACES: 50 });

export function unitNamed(category: UnitCategory, name: string): Unit {
  const unit = category.units.find((each) => each.name === name);
  if (!unit) throw new Error(`${category.title} has no unit named ${name}`);
  return unit;
}

export const unitLabel = ({ name, symbol }: Unit): string => `${name} (${symbol})`;

/** Goes through the base unit and divides only once, so that exact ratios stay exact. */
export function convert(value: BigNumber, from: Unit, to: Unit): BigNumber {
  return new Precise(value)
    .minus(from.absoluteZero ?? 0)
    .times(from.size)
    .times(to.per ?? 1)
    .div(new Precise(to.size).times(from.per ?? 1))
    .plus(to.absoluteZero ?? 0);
}

/** Only temperatures have a limit: a negative length or weight is a depth or a loss. */
export function valueRule(
  { absoluteZero, symbol }: Unit,
  { exact }: NumberFormatter,
): NumberRule | undefined {
  if (absoluteZero === undefined) return undefined;
  return {
    min: absoluteZero,
    message: `That is below absolute zero (${exact(absoluteZero)} ${symbol})`,
  };
}

import { BigNumber } from 'bignumber.js';
import { unitCategories, type Unit, type UnitCategory } from '@/data/units';

// The smallest number that a field takes is about 1e−36 once bits become pebibytes.
const Precise = BigNumber.clone({ DECIMAL_PLACES: 50 });

export const allUnits = unitCategories.flatMap(({ units }) => units);

export function unitNamed(name: string): Unit {
  const unit = allUnits.find((each) => each.name === name);
  if (!unit) throw new Error(`There is no unit named ${name}`);
  return unit;
}

export function categoryOf(unit: Unit): UnitCategory {
  return unitCategories.find(({ units }) => units.includes(unit)) ?? unitCategories[0];
}

/** Goes through the base unit and divides only once, so that exact ratios stay exact. */
export function convert(value: BigNumber.Value, from: Unit, to: Unit): BigNumber {
  return new Precise(value)
    .minus(from.absoluteZero ?? 0)
    .times(from.size)
    .times(to.per ?? 1)
    .div(new Precise(to.size).times(from.per ?? 1))
    .plus(to.absoluteZero ?? 0);
}

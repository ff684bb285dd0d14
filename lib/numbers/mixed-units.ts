import type { BigNumber } from 'bignumber.js';
import type { Unit } from '@/data/units';
import type { NumberLocale } from '@/lib/device/region';
import { readNumeral } from './numeral';
import { unitsCalled } from './unit-words';
import { categoryOf, convert, unitNamed } from './units';

const mixedShape = /^(-?)(\d+) ?([a-z]+\.?|')[ ,-]*(\d(?:[\d.,/ ]*\d)?) ?([a-z]+\.?|")?$/i;

/** A word such as "cup" has several sizes, so it is taken only where it has one. */
function onlyUnit(word: string, among: readonly Unit[]): Unit | undefined {
  const [unit, another] = unitsCalled(word).filter((each) => among.includes(each));
  return another ? undefined : unit;
}

/** What the "ft" of 5 ft 11 in can mean. */
export function leadingUnits(text: string): Unit[] {
  return unitsCalled(mixedShape.exec(text)?.[3] ?? '');
}

/** Reads 5'7", 5 ft 11 in, 11 st 4 or 1 m 80 cm, and gives it in `unit`. */
export function readMixedUnits(
  text: string,
  locale: NumberLocale,
  unit: Unit,
): BigNumber | undefined {
  const [, minus, count, majorWord = '', rest = '', minorWord] = mixedShape.exec(text) ?? [];
  if (!count || unit.absoluteZero) return undefined;
  const { units } = categoryOf(unit);
  const major = onlyUnit(majorWord, units);
  const minor = minorWord ? onlyUnit(minorWord, units) : major?.minor && unitNamed(major.minor);
  const minorCount = readNumeral(rest, locale, {}).value;
  if (!major || !minor || !minorCount) return undefined;

  const part = convert(minorCount, minor, major);
  // "1'20" is the start of a Swiss 1'200, not a height.
  if ((minorWord ? convert(1, minor, major) : part).gte(1)) return undefined;
  const size = convert(convert(count, major, minor).plus(minorCount), minor, unit);
  return minus ? size.negated() : size;
}

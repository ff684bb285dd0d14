import { BigNumber } from 'bignumber.js';
import fc from 'fast-check';
import { unitCategories } from '@/data/units';
import { createNumberFormatter } from '@/lib/numbers/format';
import { readNumber } from '@/lib/numbers/parse';
import reference from '@/test/reference/units.json';
import { convert, unitNamed, valueRule } from './convert';

const categoryOf = (name) =>
  unitCategories.find(({ title }) => title.toLowerCase().startsWith(name));
const unit = (name) =>
  unitCategories.flatMap(({ units }) => units).find((each) => each.name === name);
const converted = (value, from, to) => convert(new BigNumber(value), unit(from), unit(to));

describe.each([
  { decimal: '.', group: ',' },
  { decimal: ',', group: '.' },
])('typed with the decimal mark "$decimal"', (locale) => {
  const read = ({ value, from }) =>
    readNumber(
      value.replace('.', locale.decimal),
      locale,
      valueRule(unit(from), createNumberFormatter(locale)),
    );

  test.each(reference.cases.filter((each) => !each.error))('$value $from to $to', (expected) => {
    const [from, to] = [expected.from, expected.to].map((name) =>
      unitNamed(categoryOf(expected.category), name),
    );
    const miss = convert(read(expected).value, from, to).minus(expected.result).abs();
    expect(miss.toNumber()).toBeLessThanOrEqual(Math.abs(expected.result) * 1e-12);
  });

  test.each(reference.cases.filter((each) => each.error))('refuses $value $from', (refused) => {
    expect(read(refused).error).toContain(refused.error);
  });
});

test.each([
  ['1', 'US gallon', 'litre', '3.785411784'],
  ['1', 'imperial gallon', 'litre', '4.54609'],
  ['1', 'US cup', 'millilitre', '236.5882365'],
  ['1', 'metric cup', 'millilitre', '250'],
  ['1', 'imperial cup', 'millilitre', '284.130625'],
  ['1', 'US gallon', 'US quart', '4'],
  ['1', 'US tablespoon', 'US teaspoon', '3'],
  ['1', 'litre', 'millilitre', '1000'],
  ['1', 'litre', 'centilitre', '100'],
  ['1', 'litre', 'decilitre', '10'],
  ['-4', 'Celsius', 'Fahrenheit', '24.8'],
  ['32', 'Fahrenheit', 'Celsius', '0'],
  ['-459.67', 'Fahrenheit', 'kelvin', '0'],
  ['1', 'knot', 'kilometre per hour', '1.852'],
  ['1', 'pebibyte', 'bit', '9007199254740992'],
])('%s %s in %s is exactly %s', (value, from, to, expected) => {
  expect(converted(value, from, to).toFixed()).toBe(expected);
});

test('the smallest value that can be typed never becomes 0', () => {
  expect(converted('1e-20', 'bit', 'pebibyte').toExponential(5)).toBe('1.11022e-36');
});

test.each(unitCategories)('every pair of $title units round-trips', ({ units }) => {
  const values = fc
    .tuple(fc.nat(), fc.integer({ min: -12, max: 5 }))
    .map(([digits, exponent]) => new BigNumber(digits).shiftedBy(exponent));
  fc.assert(
    fc.property(values, (value) => {
      const strays = units.flatMap((from) =>
        units.filter(
          (to) =>
            !convert(convert(value, from, to), to, from)
              .dp(30)
              .eq(value),
        ),
      );
      expect(strays).toEqual([]);
    }),
    { numRuns: 15 },
  );
});

test.each(unitCategories)('$title names each unit once, and starts on its own', (category) => {
  const names = category.units.map(({ name }) => name);
  expect(new Set(names).size).toBe(names.length);
  expect(names).toEqual(expect.arrayContaining(Object.values(category.start).flat()));
});

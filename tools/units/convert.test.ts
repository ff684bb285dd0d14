import { BigNumber } from 'bignumber.js';
import fc from 'fast-check';
import { unitCategories } from '@/data/units';
import { readRegion } from '@/lib/device/region';
import { createNumberFormatter } from '@/lib/numbers/format';
import { readNumber } from '@/lib/numbers/parse';
import { convert, unitNamed as unit } from '@/lib/numbers/units';
import reference from '@/test/reference/units.json';
import { setLocale } from '@/test/support/native/locale';
import { valueRule, writeMixed } from './convert';
import { readConversion } from './question';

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
    const [from, to] = [expected.from, expected.to].map(unit);
    const miss = convert(read(expected).value, from, to).minus(expected.result).abs();
    expect(miss.toNumber()).toBeLessThanOrEqual(Math.abs(expected.result) * 1e-12);
  });

  test.each(reference.cases.filter((each) => each.error))('refuses $value $from', (refused) => {
    expect(read(refused).reason).toContain(refused.error);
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

test.each([
  ['182.879', 'centimetre', 'foot', undefined],
  ['-2', 'metre', 'foot', '−6 ft 6.74 in'],
  ['3.5', 'kilogram', 'pound', '7 lb 11.46 oz'],
  ['158', 'pound', 'stone', '11 st 4 lb'],
])('%s %s to %s is also %s', (value, from, to, said) => {
  const numbers = createNumberFormatter(readRegion().numbers);
  expect(writeMixed(new BigNumber(value), unit(from), unit(to), numbers)).toBe(said);
});

function ask(question) {
  const region = readRegion();
  const found = readConversion(question, region, region.unitSystem);
  return found && `${found.text} ${found.from.name} > ${found.to.name}`;
}

test.each([
  ['en-US', '5 km in miles', '5 kilometre > mile'],
  ['en-US', '350 f', '350 Fahrenheit > Celsius'],
  ['en-US', '-40°C to F', '-40 Celsius > Fahrenheit'],
  ['en-US', '5 in in cm', '5 inch > centimetre'],
  ['en-US', '5 cm in in', '5 centimetre > inch'],
  ['en-US', '3 Meters to feet', '3 metre > foot'],
  ['en-US', `5'7" to cm`, `5'7" foot > centimetre`],
  ['en-US', '5 ft 11 in in m', '5 ft 11 in foot > metre'],
  ['en-US', '1½ cups in ml', '1 1/2 US cup > millilitre'],
  ['en-US', '8 oz in ml', '8 US fluid ounce > millilitre'],
  ['en-US', '8 oz', '8 ounce > gram'],
  ['en-US', '2 gb in mb', '2 gigabyte > megabyte'],
  ['en-US', '100 Mb in MB', '100 megabit > megabyte'],
  ['en-US', '50 m2 to sq ft', '50 square metre > square foot'],
  ['en-GB', '2 pints in liters', '2 imperial pint > litre'],
  ['de-DE', '1,5 gallons in cups', '1,5 US gallon > US cup'],
  ['de-DE', '100 km/h', '100 kilometre per hour > mile per hour'],
])('in %s, “%s” asks for %s', (tag, question, expected) => {
  setLocale(tag);
  expect(ask(question)).toBe(expected);
});

test('what is not a conversion gets no answer', () => {
  const others = [
    '5',
    'km',
    '5 km in kg',
    '5 km in mil',
    '10 min',
    '10 s',
    '2 h',
    '4k',
    '-300 c',
    'km 5',
    '5 apples',
  ];
  expect(others.filter(ask)).toEqual([]);
});

test('every unit is found by its name, and any that stands alone has somewhere to go', () => {
  for (const { name, counterpart } of unitCategories.flatMap(({ units }) => units)) {
    expect(ask(`1 ${name} to ${name}`)).toBe(`1 ${name} > ${name}`);
    expect(ask(`1 ${name}`)).toBe(counterpart && `1 ${name} > ${counterpart}`);
  }
});

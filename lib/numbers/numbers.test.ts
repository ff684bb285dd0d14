import { BigNumber } from 'bignumber.js';
import fc from 'fast-check';
import { readRegion } from '@/lib/device/region';
import { numberLocales, setLocale } from '@/test/support/native/locale';
import { oddTexts } from '@/test/support/odd-text';
import { createNumberFormatter } from './format';
import { flipSign, readNumber } from './parse';
import { moneyRule, percentRule } from './rule';

function localeOf(tag) {
  setLocale(tag);
  return readRegion().numbers;
}
const tags = [...numberLocales, 'ar-EG'];
const read = (text, tag = 'en-GB', rule) => readNumber(text, localeOf(tag), rule);

describe.each(tags)('in %s', (tag) => {
  test.each([
    ['12.5', '12.5'],
    ['12,5', '12.5'],
    ['1,234.56', '1234.56'],
    ['1.234,56', '1234.56'],
    ['1 234,56', '1234.56'],
    ['1\u202f234\u00a0567', '1234567'],
    ["1'234.5", '1234.5'],
    ['12,34,567', '1234567'],
    ['1.234.567', '1234567'],
    ['$12', '12'],
    ['12 €', '12'],
    ['R$ 12', '12'],
    ['-$4', '-4'],
    ['$-4', '-4'],
    ['15%', '15'],
    ['−4', '-4'],
    ['+4', '4'],
    ['١٢٫٥', '12.5'],
    ['١٫٢٣٤', '1.234'],
    ['۴۲', '42'],
    [' \n 7 \t', '7'],
    ['\u200e7', '7'],
    [',5', '0.5'],
    ['5.', '5'],
    ['0,123', '0.123'],
    ['1234,567', '1234.567'],
    ['-0', '0'],
    ['007', '7'],
    ['1/2', '0.5'],
    ['1 1/2', '1.5'],
    ['1-1/2', '1.5'],
    ['3 / 4', '0.75'],
    ['½', '0.5'],
    ['-1½', '-1.5'],
    ['1 ¾', '1.75'],
    ['1,25e-13', '1.25e-13'],
    ['１２．５', '12.5'],
    ['CHF 1’234.50', '1234.5'],
    ['Fr. 12.–', '12'],
    ['12,- €', '12'],
    ['Rs.500/-', '500'],
    ['₹1,00,000', '100000'],
    ['12,50 $US', '12.5'],
    ['$5 USD', '5'],
    ['20 euros', '20'],
    ['999999999999999', '999999999999999'],
  ])('reads %j as %s', (text, value) => {
    expect(read(text, tag).value?.valueOf()).toBe(value);
  });

  test.each(
    [
      'abc',
      '12abc',
      '1e16',
      '1/0',
      '1 3/2',
      '1 000/3',
      '1/2/3',
      '100\n200',
      '5k',
      '5 L',
      '(5)',
      '12+3',
      '1-2',
      '0x10',
      '1.2.3',
      '1,2,3',
      '1 2',
      '1,234.5,6',
      '--4',
      '4-',
      '$4%',
      '2²',
      'NaN',
      'Infinity',
      '.',
      '-',
      '1234567890123456',
      '9'.repeat(1e6),
    ].map((text) => [text.slice(0, 20), text]),
  )('refuses %s', (_name, text) => {
    expect(read(text, tag).reason).toEqual(expect.any(String));
  });

  test.each([
    ['USD 1,200.20', 'USD', '1200.2'],
    ['us$5', 'USD', '5'],
    ['C$5', 'CAD', '5'],
    ['5 KG', 'kg', '5'],
    ['5 kilos', 'kg', '5'],
    ['160lbs.', 'lb', '160'],
    ['3 Sq. Meters', 'square metre', '3'],
    ['3 m2', 'square metre', '3'],
    ['3 sq ft', 'square foot', '3'],
    ['2 inches', 'in', '2'],
    ['½ cup', 'US cup', '0.5'],
    ['-4℃', 'Celsius', '-4'],
    ['4°', 'Celsius', '4'],
    ['4 degrees F', 'Fahrenheit', '4'],
    ['5 mb', 'megabyte', '5'],
    ['30 yrs', 'years', '30'],
    ['1 person', 'people', '1'],
    ['90 secs', 's', '90'],
    ['120°', '°', '120'],
    ['6 1/8 %', '%', '6.125'],
    [`5'7"`, 'cm', '170.18'],
    ['5’ 7”', 'cm', '170.18'],
    ["5'7", 'in', '67'],
    ['5 ft 11 in', 'cm', '180.34'],
    ['5 feet, 7½ inches', 'in', '67.5'],
    ['11 st 4', 'lb', '158'],
    ['7 lb 8 oz', 'lb', '7.5'],
    ['1 m 80 cm', 'm', '1.8'],
  ])('reads %j under %s as %s', (text, unit, value) => {
    expect(read(text, tag, { unit }).value?.toFixed()).toBe(value);
  });

  test.each([
    ['5 lb', 'kg', 'lb'],
    ['5 m', 'mi', 'm'],
    ['5 Mb', 'MB', 'Mb'],
    ['€5', 'USD', '€'],
    ['CA$5', 'USD', 'CA$'],
    ['5 EUR', 'USD', 'EUR'],
    ['$5', '%', '$'],
    ['15%', 'money', '%'],
    ['5 ft', 'money', 'ft'],
    ['5 years', 'months', 'years'],
    ['1 UK gallon', 'US gallon', 'UK gallon'],
  ])('refuses %j under %s, and names %s', (text, unit, word) => {
    expect(read(text, tag, { unit })).toEqual({
      kind: 'refused',
      reason: expect.stringContaining(`“${word}”`),
    });
  });

  test.each([
    ['175 cm', { min: 50, max: 250, unit: 'cm' }],
    ['0.05', { above: 0 }],
    ['-1,234,567.5', {}],
    ['1.234.567,5', {}],
    ['12,34,567', {}],
    ['1 234', { whole: true }],
    ['1’234', {}],
    ['1 1/2 kg', { unit: 'kg' }],
    ['$.5', moneyRule],
    ['16', { min: 8, max: 64, whole: true }],
  ])('nothing on the way to %j is refused', (text, rule) => {
    const starts = [...text].map((_, index) => text.slice(0, index + 1));
    expect(starts.filter((start) => read(start, tag, rule).kind === 'refused')).toEqual([]);
    expect(read(text, tag, rule).kind).toBe('value');
  });

  test('three digits after a foreign mark are read as the field makes likely', () => {
    const foreign = (text) => text.replace('_', localeOf(tag).decimal === '.' ? ',' : '.');
    expect(read(foreign('3_125'), tag, percentRule).value.toFixed()).toBe('3.125');
    expect(read(foreign('10_000'), tag, moneyRule).value.toFixed()).toBe('10000');
    expect(read(foreign('72_500'), tag, { max: 400 }).value.toFixed()).toBe('72.5');
    expect(read(foreign('1_085'), tag, { threeDigits: 'ask' }).reason).toMatch(/1085 or 1[.,]085/);
  });

  test('reads back whatever the formatter writes', () => {
    const locale = localeOf(tag);
    const { exact, editable, plain } = createNumberFormatter(locale);
    fc.assert(
      fc.property(fc.integer(), fc.nat(6), (digits, places) => {
        const value = new BigNumber(digits).shiftedBy(-places);
        expect(readNumber(exact(value), locale).value.toFixed()).toBe(value.toFixed());
        expect(readNumber(plain(exact(value)), locale).value.toFixed()).toBe(value.toFixed());
        expect(readNumber(editable(value), locale).value.toFixed()).toBe(value.toFixed());
      }),
    );
  });
});

test.each([
  ['1,234', 'en-GB', '1234', 'Read as 1234, with no decimals'],
  ['1,234', 'de-DE', '1.234', 'Read as 1,234, with three decimals'],
  ['1.234', 'de-DE', '1234', 'Read as 1234, with no decimals'],
  ['1.234', 'fr-FR', '1.234', 'Read as 1,234, with three decimals'],
])('the locale decides %s in %s, and says so', (text, tag, value, note) => {
  expect(read(text, tag).value.toFixed()).toBe(value);
  expect(read(text, tag).note).toBe(note);
});

test('no text makes the reader throw, or gives a number that is not finite', () => {
  const pieces = fc.constantFrom(...`0159.,'" -/e½$%(`, 'ft', 'in', 'kg', 'Rs.');
  const texts = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: pieces }),
    fc.constantFrom(...oddTexts),
  );
  const units = fc.constantFrom(undefined, 'money', '%', 'ft', 'Celsius', 'USD', 'min');
  fc.assert(
    fc.property(texts, fc.constantFrom(...tags), units, (text, tag, unit) => {
      const { kind, value, reason } = read(text, tag, { unit });
      expect(kind === 'empty' || Boolean(reason) || value.isFinite()).toBe(true);
    }),
    { numRuns: 2000 },
  );
});

test('a number uses every digit of its text', () => {
  const texts = fc.string({ unit: fc.constantFrom(..."0123456789.,' -$%") });
  fc.assert(
    fc.property(texts, (text) => {
      const { kind, value } = read(text);
      if (kind !== 'value') return;
      const significant = (digits) => digits.replace(/\D/g, '').replace(/^0+|0+$/g, '');
      expect(value.isFinite()).toBe(true);
      expect(significant(value.toFixed())).toBe(significant(text));
    }),
    { numRuns: 2000 },
  );
});

test.each([
  ['4', '−4'],
  ['-4', '4'],
  ['+4', '−4'],
  ['', '−'],
  ['$-4', '$4'],
  ['1e-3', '−1e-3'],
])('± turns %j into %j', (text, flipped) => {
  expect(flipSign(text)).toBe(flipped);
});

test.each([
  ['en-GB', '1,234,567.50'],
  ['en-IN', '12,34,567.50'],
  ['de-DE', '1.234.567,50'],
  ['fr-FR', '1\u00a0234\u00a0567,50'],
  ['ar-EG', '1,234,567.50'],
])('money in %s is %s', (tag, text) => {
  expect(createNumberFormatter(localeOf(tag)).money('1234567.495')).toBe(text);
});

test('trims zeros, keeps small values readable and never writes −0', () => {
  const { trimmed, significant, money } = createNumberFormatter(localeOf('en-GB'));
  expect([
    trimmed('2.50000', 4),
    trimmed('0.000012345', 2),
    trimmed('0.5', 0),
    trimmed('1.25e-13', 4),
  ]).toEqual(['2.5', '0.0000123', '0.5', '1.25e−13']);
  expect([money('-0.001'), trimmed('-0', 2), money('-4')]).toEqual(['0.00', '0', '−4.00']);
  expect([significant('999999999999', 12), significant('999999999999.5', 12)]).toEqual([
    '999,999,999,999',
    '1e12',
  ]);
});

test('after a whole number, a fraction must be less than one', () => {
  expect(['1 3/4', '1 4/4', '4/4'].map((text) => read(text).value?.toFixed())).toEqual([
    '1.75',
    undefined,
    '1',
  ]);
});

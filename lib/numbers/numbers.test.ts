import { BigNumber } from 'bignumber.js';
import fc from 'fast-check';
import { readRegion } from '@/lib/device/region';
import { setLocale } from '@/test/support/native/locale';
import { createNumberFormatter } from './format';
import { flipSign, readNumber } from './parse';

function localeOf(tag) {
  setLocale(tag);
  return readRegion().numbers;
}
const tags = ['en-GB', 'en-IN', 'de-DE', 'fr-FR', 'ar-EG'];
const read = (text, tag = 'en-GB') => readNumber(text, localeOf(tag));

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
    ['999999999999999', '999999999999999'],
  ])('reads %j as %s', (text, value) => {
    expect(read(text, tag).value?.valueOf()).toBe(value);
  });

  test.each(
    [
      'abc',
      '12abc',
      '1e5',
      '0x10',
      '1.2.3',
      '1,2,3',
      '1 2',
      '1,234.5,6',
      '--4',
      '4-',
      '$4%',
      '½',
      '2²',
      'NaN',
      'Infinity',
      '.',
      '-',
      '1234567890123456',
      '9'.repeat(1e6),
    ].map((text) => [text.slice(0, 20), text]),
  )('refuses %s', (_name, text) => {
    expect(read(text, tag)).toMatchObject({ kind: 'error', error: expect.any(String) });
  });

  test('reads back whatever the formatter writes', () => {
    const locale = localeOf(tag);
    const { exact, editable } = createNumberFormatter(locale);
    fc.assert(
      fc.property(fc.integer(), fc.nat(6), (digits, places) => {
        const value = new BigNumber(digits).shiftedBy(-places);
        expect(readNumber(exact(value), locale).value.toFixed()).toBe(value.toFixed());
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

test('any text is empty, a message, or a finite number that uses every digit', () => {
  const texts = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(..."0123456789.,' -$%") }),
  );
  fc.assert(
    fc.property(texts, (text) => {
      const { kind, value } = read(text);
      if (kind !== 'number') return;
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

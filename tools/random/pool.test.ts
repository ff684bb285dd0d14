import fc from 'fast-check';
import { createNumberFormatter } from '@/lib/numbers/format';
import { isEven, seededSource } from '@/test/support/chance';
import { createOptionReader, drawFrom, listPool, rangePool } from './pool';

const numbers = createNumberFormatter({ decimal: '.', group: ',' });
const numbered = (count) => Array.from({ length: count }, (_, index) => `Option ${index}`);

const readOptions = (text) => createOptionReader()(text).options();
const poolOf = (options) => listPool(createOptionReader()(options.join('\n')), numbers);

function drawMany(count, pool, seed) {
  const source = seededSource(seed);
  return Array.from({ length: count }, () => drawFrom(pool.value, source, numbers).result);
}

test('blank lines are ignored, and the rest stays as typed', () => {
  expect(readOptions('\n tea \r\n\t\n\u200b\n007\rtea\nfish, chips\n')).toEqual([
    'tea',
    '007',
    'tea',
    'fish, chips',
  ]);
});

test('a long numbered list loses its numbers, also after an edit', () => {
  const read = createOptionReader();
  const text = numbered(500)
    .map((option, index) => `${index + 1}. ${option}\r\n`)
    .join('');
  expect(read(text).options()).toEqual(numbered(500));
  expect(read(`${text}501. Option 500`).options()).toEqual(numbered(501));
  expect(read(text + 'a'.repeat(501))).toMatchObject({ count: 501, firstTooLong: 501 });
});

test('a list has 2 to 10,000 options of up to 500 characters', () => {
  expect(poolOf(['tea']).error).toBe('Enter at least 2 options, one a line');
  expect(poolOf(numbered(10_000)).ok).toBe(true);
  expect(poolOf(numbered(10_001)).error).toBe('Use at most 10,000 options. There are 10,001.');
  expect(poolOf(['🇬🇧'.repeat(500), 'a'.repeat(501)]).error).toBe(
    'Option 2 is longer than 500 characters',
  );
});

test('a range needs its minimum below its maximum', () => {
  expect([rangePool(5, 5).ok, rangePool(6, 5).ok, rangePool(-6, -5).ok]).toEqual([
    false,
    false,
    true,
  ]);
});

test('every option is equally likely', () => {
  fc.assert(
    fc.property(fc.integer(), fc.integer({ min: 2, max: 20 }), (seed, count) => {
      const picks = drawMany(100 * count, poolOf(numbered(count)), seed);
      expect(isEven(picks, count)).toBe(true);
    }),
    { numRuns: 10 },
  );
});

test('a range is even, includes both ends and may be negative', () => {
  fc.assert(
    fc.property(fc.integer(), (seed) => {
      const picks = drawMany(500, rangePool(-2, 2), seed);
      expect(new Set(picks)).toEqual(new Set(['−2', '−1', '0', '1', '2']));
      expect(isEven(picks, 5)).toBe(true);
    }),
    { numRuns: 10 },
  );
});

test('the widest range that can be typed gives exact whole numbers, even to the last digit', () => {
  const picks = drawMany(1000, rangePool(-999_999_999_999_999, 999_999_999_999_999), 1);
  expect(picks.filter((pick) => !/^−?\d{1,15}$/.test(pick))).toEqual([]);
  expect(
    isEven(
      picks.map((pick) => pick.at(-1)),
      10,
    ),
  ).toBe(true);
  expect(
    isEven(
      picks.map((pick) => pick.startsWith('−')),
      2,
    ),
  ).toBe(true);
});

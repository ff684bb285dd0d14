import fc from 'fast-check';
import { isEven, seededSource } from '@/test/support/chance';
import { randomBelow } from './chance';

const scripted = (...draws) => jest.fn(() => Uint32Array.from(draws.shift()));

test('a draw from the uneven remainder is thrown away', () => {
  // 2^53 leaves 2 over when divided by 3, so only the top two draws are unfair.
  const source = scripted(
    [0xffffffff, 0xffffffff],
    [0xffffffff, 0xfffffffe],
    [0xffffffff, 0xfffffffd],
  );
  expect(randomBelow(3, source)).toBe(2);
  expect(source).toHaveBeenCalledTimes(3);
});

test('every number is equally likely', () => {
  fc.assert(
    fc.property(fc.integer(), fc.integer({ min: 2, max: 40 }), (seed, count) => {
      const source = seededSource(seed);
      const draws = Array.from({ length: 100 * count }, () => randomBelow(count, source));
      expect(Math.max(...draws)).toBe(count - 1);
      expect(isEven(draws, count)).toBe(true);
    }),
    { numRuns: 10 },
  );
});

test('a count where a plain remainder would double the low third stays even', () => {
  const third = 2 ** 51;
  const source = seededSource(1);
  const thirds = (draw) => Array.from({ length: 1500 }, () => Math.floor(draw() / third));
  expect(
    isEven(
      thirds(() => randomBelow(3 * third, source)),
      3,
    ),
  ).toBe(true);
  expect(
    isEven(
      thirds(() => randomBelow(4 * third, source) % (3 * third)),
      3,
    ),
  ).toBe(false);
});

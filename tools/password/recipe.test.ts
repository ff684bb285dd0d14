import fc from 'fast-check';
import { isEven, seededSource } from '@/test/support/chance';
import { generatePassword, recipeFor } from './recipe';
import { entropyBits, strengthLabel } from './strength';

const patterns = { upper: /[A-Z]/, lower: /[a-z]/, digits: /\d/, symbols: /[^A-Za-z\d]/ };
const allSets = Object.keys(patterns);

function generateMany(count, recipe, seed = 1) {
  const source = seededSource(seed);
  return Array.from({ length: count }, () => generatePassword(recipe, source));
}

test('a password has its length, every chosen set and nothing else', () => {
  const length = fc.integer({ min: 8, max: 64 });
  const sets = fc.subarray(allSets, { minLength: 1 });
  fc.assert(
    fc.property(fc.integer(), length, sets, fc.boolean(), (seed, size, chosen, avoid) => {
      const [password] = generateMany(1, recipeFor(size, chosen, avoid), seed);
      expect(password).toMatch(new RegExp(`^[!-~]{${size}}$`));
      expect(allSets.filter((name) => patterns[name].test(password))).toEqual(chosen);
      expect(avoid && /[0Oo1Il|]/.test(password)).toBe(false);
    }),
  );
});

test('reported fault: all 52 letters appear, equally often', () => {
  fc.assert(
    fc.property(fc.integer(), (seed) => {
      const passwords = generateMany(400, recipeFor(16, ['upper', 'lower'], false), seed);
      expect(isEven([...passwords.join('')], 52)).toBe(true);
    }),
    { numRuns: 5 },
  );
});

test('reported fault: no chosen set is ever absent, and none favours a position', () => {
  const passwords = generateMany(2000, recipeFor(8, ['upper', 'lower', 'digits'], false));
  for (const pattern of [/[A-Z]/g, /[a-z]/g, /\d/g]) {
    expect(passwords.filter((password) => !password.match(pattern))).toEqual([]);
    const places = passwords.flatMap((each) => [...each.matchAll(pattern)].map((it) => it.index));
    expect(isEven(places, 8)).toBe(true);
  }
});

test('every possible password is equally likely, and the entropy counts them', () => {
  // Of the 256 strings, 81 lack the digit and one lacks a letter.
  const recipe = { length: 4, sets: ['abc', '1'] };
  expect(isEven(generateMany(8000, recipe), 174)).toBe(true);
  expect(entropyBits(recipe)).toBeCloseTo(Math.log2(174), 10);
});

test.each([
  [8, ['digits'], false, 26, 'Weak'],
  [8, ['digits'], true, 24, 'Weak'],
  [8, allSets, false, 50, 'Fair'],
  [16, ['lower'], false, 75, 'Strong'],
  [16, allSets, false, 103, 'Very strong'],
  [64, allSets, false, 415, 'Very strong'],
])('%i of %j (avoiding look-alikes: %s) has %i bits: %s', (length, sets, avoid, bits, label) => {
  const entropy = entropyBits(recipeFor(length, sets, avoid));
  expect([Math.floor(entropy), strengthLabel(entropy)]).toEqual([bits, label]);
});

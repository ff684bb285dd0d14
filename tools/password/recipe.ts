import { randomItem, type RandomSource } from '@/lib/chance';
import type { NumberRule } from '@/lib/numbers/rule';

export const lengthRange = { min: 8, max: 64 };
export const lengthRule: NumberRule = {
  ...lengthRange,
  whole: true,
  message: `Enter a whole number from ${lengthRange.min} to ${lengthRange.max}`,
};

const letters = 'abcdefghijklmnopqrstuvwxyz';
const characterSets = {
  upper: letters.toUpperCase(),
  lower: letters,
  digits: '0123456789',
  // No quotes or backslash, which forms refuse and keyboards curl.
  symbols: '!#$%&()*+,-./:;<=>?@[]^_{|}~',
};
const lookAlikes = /[0Oo1Il|]/g;

export type SetName = keyof typeof characterSets;

/** `sets` holds the characters of each chosen set. */
export type Recipe = { length: number; sets: readonly string[] };

/** Undefined when no set is chosen. */
export function recipeFor(
  length: number,
  chosen: readonly SetName[],
  avoidLookAlikes: boolean,
): Recipe | undefined {
  if (chosen.length === 0) return undefined;
  const sets = chosen.map((name) => characterSets[name]);
  return { length, sets: avoidLookAlikes ? sets.map((set) => set.replace(lookAlikes, '')) : sets };
}

/**
 * Draws whole passwords until one has every set. Planting a character from each set would be
 * quicker, but would make some passwords likelier than others.
 */
export function generatePassword({ length, sets }: Recipe, source: RandomSource): string {
  const alphabet = [...sets.join('')];
  for (;;) {
    const drawn = Array.from({ length }, () => randomItem(alphabet, source));
    if (sets.every((set) => drawn.some((character) => set.includes(character))))
      return drawn.join('');
  }
}

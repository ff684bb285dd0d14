import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Counts characters as people see them: a flag or a family emoji is one. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/**
 * One character can carry any number of accents, so a limit bounds code units too. A short text
 * may be all family emoji, of up to 15 units each, but no long one averages over four.
 */
export function maxCodeUnits(limit: number): number {
  return Math.min(32 * limit, 4 * limit + 12_000);
}

/** Whether the text is past a limit in characters, or takes far more room than real text would. */
export function isLongerThan(text: string, limit: number): boolean {
  // A character is at least one code unit, so short text needs no counting.
  if (text.length <= limit) return false;
  return text.length > maxCodeUnits(limit) || countCharacters(text) > limit;
}

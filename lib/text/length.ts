import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Counts characters as people see them: a flag or a family emoji is one. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

export function isLongerThan(text: string, limit: number): boolean {
  // A character is at least one code unit, so short text needs no counting.
  return text.length > limit && countCharacters(text) > limit;
}

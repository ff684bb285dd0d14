import { countCharacters, isLongerThan } from './length';
import { splitLines } from './lines';

export const maxTextCharacters = 200_000;

type Counts = { characters: number; spaces: number; words: number; lineBreaks: number };

/** A text and its counts. Text far past the limit is left uncounted. */
export type Tally = { text: string; counts: Counts | undefined };

type Totals = { characters: number; charactersNoSpaces: number; words: number; lines: number };

function count(text: string): Counts {
  return {
    characters: countCharacters(text),
    spaces: text.match(/\r\n|\s/g)?.length ?? 0,
    words: text.match(/\S+/g)?.length ?? 0,
    lineBreaks: splitLines(text).length - 1,
  };
}

export const emptyTally = { text: '', counts: count('') };

// How text splits after one of these never depends on what came before it. That is untrue of marks,
// joiners, skin tones, halves of flags and the two half-width kana marks.
const anchor = /^(?![\uff9e\uff9f])[\p{L}\p{N}\p{P}\p{Extended_Pictographic}\s]/u;
const anchorLength = 2;

function isAnchor(text: string, index: number): boolean {
  return anchor.test(text.slice(index, index + anchorLength));
}

/** Halves its way to the first difference, as the engine compares slices far faster than a loop. */
function longestMatch(limit: number, matches: (from: number, to: number) => boolean): number {
  let [known, most] = [0, limit];
  while (known < most) {
    const middle = Math.ceil((known + most) / 2);
    if (matches(known, middle)) known = middle;
    else most = middle - 1;
  }
  return known;
}

/** How many code units at the start and at the end an edit cannot have affected. */
function untouchedEnds(before: string, after: string): { head: number; tail: number } {
  const shorter = Math.min(before.length, after.length);
  let head = longestMatch(shorter, (from, to) => before.slice(from, to) === after.slice(from, to));
  const fromEnd = (text: string, from: number, to: number): string =>
    text.slice(text.length - to, text.length - from);
  let tail = longestMatch(
    shorter - head,
    (from, to) => fromEnd(before, from, to) === fromEnd(after, from, to),
  );

  // The edited part is widened to take in an unchanged anchor on each side.
  head -= anchorLength;
  while (head > 0 && !isAnchor(after, head)) head -= 1;
  while (tail > 0 && !isAnchor(after, after.length - tail)) tail -= 1;
  return { head: Math.max(0, head), tail: Math.max(0, tail - anchorLength) };
}

/** Counts only what an edit changed, so that a key is quick however long the text is. */
export function retally(previous: Tally, text: string): Tally {
  const { text: before, counts } = previous.counts
    ? { text: previous.text, counts: previous.counts }
    : emptyTally;
  const hugePaste = text.length - before.length > 2 * maxTextCharacters;
  if (hugePaste && isLongerThan(text.slice(0, 2 * maxTextCharacters), maxTextCharacters))
    return { text, counts: undefined };

  const { head, tail } = untouchedEnds(before, text);
  const removed = count(before.slice(head, before.length - tail));
  const added = count(text.slice(head, text.length - tail));
  const updated = (key: keyof Counts): number => counts[key] - removed[key] + added[key];
  return {
    text,
    counts: {
      characters: updated('characters'),
      spaces: updated('spaces'),
      words: updated('words'),
      lineBreaks: updated('lineBreaks'),
    },
  };
}

/** Undefined when the text is past the limit. */
export function totalsOf({ text, counts }: Tally): Totals | undefined {
  if (!counts || counts.characters > maxTextCharacters) return undefined;
  return {
    characters: counts.characters,
    charactersNoSpaces: counts.characters - counts.spaces,
    words: counts.words,
    lines: text === '' ? 0 : counts.lineBreaks + 1,
  };
}

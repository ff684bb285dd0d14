import { randomBelow, randomItem, type RandomSource } from '@/lib/chance';
import type { PickEntry } from '@/lib/history';
import type { NumberFormatter } from '@/lib/numbers/format';
import type { NumberRule } from '@/lib/numbers/rule';
import { accept, refuse, type Outcome } from '@/lib/outcome';
import { isLongerThan } from '@/lib/text/length';
import { readEachLine, withoutSharedMarkers } from '@/lib/text/list-lines';
import { readInPieces } from '@/lib/text/pieces';
import { previewOf } from '@/lib/text/preview';

/** What a pick is drawn from. */
export type Pool =
  { kind: 'list'; options: () => string[] } | { kind: 'range'; min: number; max: number };

export const minOptions = 2;
const maxOptions = 10_000;
const maxOptionCharacters = 500;
export const maxListCharacters = 300_000;
const sourceCharacters = 30;

export const endRule: NumberRule = { whole: true, message: 'Enter a whole number' };

/** What a key needs to know of the list. The options themselves are gathered only for a pick. */
export type OptionList = {
  count: number;
  firstTooLong: number | undefined;
  options: () => string[];
};

function nextLineStart(text: string, from: number): number {
  return text.indexOf('\n', from - 1) + 1 || text.length;
}

/** Reads one field's text as it changes. A repeated line counts each time. */
export function createOptionReader(): (text: string) => OptionList {
  const readPieces = readInPieces(nextLineStart, (piece) => {
    const lines = readEachLine(piece);
    return {
      lines,
      tooLong: lines.findIndex(({ text }) => isLongerThan(text, maxOptionCharacters)),
    };
  });
  return (text) => {
    const pieces = readPieces(text);
    let count = 0;
    let firstTooLong: number | undefined;
    for (const { lines, tooLong } of pieces) {
      if (tooLong >= 0) firstTooLong ??= count + tooLong + 1;
      count += lines.length;
    }
    let options: string[] | undefined;
    const gather = (): string[] =>
      withoutSharedMarkers(pieces.flatMap(({ lines }) => lines)).map((line) => line.text);
    return { count, firstTooLong, options: () => (options ??= gather()) };
  };
}

export function listPool(
  { count, firstTooLong, options }: OptionList,
  { exact }: NumberFormatter,
): Outcome<Pool> {
  if (count < minOptions) return refuse(`Enter at least ${minOptions} options, one a line`);
  if (count > maxOptions)
    return refuse(`Use at most ${exact(maxOptions)} options. There are ${exact(count)}.`);
  if (firstTooLong)
    return refuse(`Option ${exact(firstTooLong)} is longer than ${maxOptionCharacters} characters`);
  return accept({ kind: 'list', options });
}

export function rangePool(min: number, max: number): Outcome<Pool> {
  return min < max
    ? accept({ kind: 'range', min, max })
    : refuse('The maximum must be more than the minimum');
}

/** The result, and the options to record with it. A range is recorded by its ends. */
export function drawFrom(
  pool: Pool,
  source: RandomSource,
  numbers: NumberFormatter,
): { result: string; options: string[] } {
  if (pool.kind === 'list')
    return { result: randomItem(pool.options(), source), options: pool.options() };
  const { min, max } = pool;
  return {
    result: numbers.editable(min + randomBelow(max - min + 1, source)),
    options: [`${min} to ${max}`],
  };
}

/** "From Tea, Coffee, Juice and 2 more", or "From 1 to 100". */
export function sourceText(
  { firstOptions, optionCount }: PickEntry,
  { exact }: NumberFormatter,
): string {
  const named = firstOptions.map((option) => {
    const { start, shortened } = previewOf(option, sourceCharacters);
    return shortened ? `${start}…` : start;
  });
  const others = optionCount - named.length;
  return `From ${named.join(', ')}${others > 0 ? ` and ${exact(others)} more` : ''}`;
}

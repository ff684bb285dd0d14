import { randomBelow, randomItem, type RandomSource } from '@/lib/chance';
import type { NumberFormatter } from '@/lib/numbers/format';
import type { NumberRule } from '@/lib/numbers/parse';
import { accept, refuse, type Outcome } from '@/lib/outcome';
import { isLongerThan } from '@/lib/text/length';
import { splitLines } from '@/lib/text/lines';

/** What a pick is drawn from. */
export type Pool =
  { kind: 'list'; options: string[] } | { kind: 'range'; min: number; max: number };

export const minOptions = 2;
const maxOptions = 10_000;
const maxOptionCharacters = 500;

export const endRule: NumberRule = { whole: true, message: 'Enter a whole number' };

// Pasted text can have lines that hold only invisible characters.
const visible = /[^\s\p{Cf}]/u;

/** The lines that are not blank. A repeated line counts each time. */
export function readOptions(text: string): string[] {
  return splitLines(text)
    .filter((line) => visible.test(line))
    .map((line) => line.trim());
}

export function listPool(options: string[], numbers: NumberFormatter): Outcome<Pool> {
  if (options.length < minOptions)
    return refuse(`Enter at least ${minOptions} options, one a line`);
  if (options.length > maxOptions)
    return refuse(
      `Use at most ${numbers.exact(maxOptions)} options. There are ${numbers.exact(options.length)}.`,
    );
  const tooLong = options.findIndex((option) => isLongerThan(option, maxOptionCharacters));
  if (tooLong >= 0)
    return refuse(
      `Option ${numbers.exact(tooLong + 1)} is longer than ${maxOptionCharacters} characters`,
    );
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
    return { result: randomItem(pool.options, source), options: pool.options };
  const { min, max } = pool;
  return {
    result: numbers.editable(min + randomBelow(max - min + 1, source)),
    options: [`${min} to ${max}`],
  };
}

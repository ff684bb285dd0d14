import { toPlainDigits } from '@/lib/numbers/parse';
import { foldForSearch } from '@/lib/text/search';

/**
 * What a typed date or time means. `note` says how it was read. `unfinished` marks text that more
 * typing may put right.
 */
export type Reading<Value> =
  { ok: true; value: Value; note?: string } | { ok: false; error: string; unfinished?: boolean };

const maxTextLength = 100;

export function unfinished(error: string): Reading<never> {
  return { ok: false, error, unfinished: true };
}

/** Lower case, Western digits and single spaces. Undefined for text too long to be worth reading. */
export function tidyTyped(text: string): string | undefined {
  if (text.length > maxTextLength) return undefined;
  return toPlainDigits(foldForSearch(text))
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

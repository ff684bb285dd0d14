import { toPlainDigits } from '@/lib/numbers/typed-text';
import { foldForSearch } from './search';

const maxTextLength = 100;

/**
 * Lower case without accents, with Western digits, plain hyphens and single spaces. Undefined for
 * text too long to be a date, a time, a place or a colour.
 */
export function tidyTyped(text: string): string | undefined {
  if (text.length > maxTextLength) return undefined;
  return toPlainDigits(foldForSearch(text))
    .replace(/\p{Cf}/gu, '')
    .replace(/[‐‑‒–—−]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

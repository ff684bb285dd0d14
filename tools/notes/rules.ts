import { isLongerThan } from '@/lib/text/length';
import { splitLines } from '@/lib/text/lines';

export type Note = { id: string; updatedAt: number; body: string };

/** In code points, which is how SQLite counts. More than a row can show. */
export const previewLength = 200;

const maxCharacters = 200_000;

export function isBlank(body: string): boolean {
  return !/\S/.test(body);
}

export function checkBody(body: string): string | undefined {
  return isLongerThan(body, maxCharacters)
    ? 'A note holds up to 200,000 characters, so that text was not added'
    : undefined;
}

export function firstLine(body: string): string {
  const [line = ''] = splitLines(body.trimStart().slice(0, 2 * previewLength));
  return [...line].slice(0, previewLength).join('').trimEnd();
}

import { splitLines } from '@/lib/text/lines';

export type Note = { id: string; updatedAt: number; body: string };

/** In code points, which is how SQLite counts. More than a row can show. */
export const previewLength = 200;

export const maxCharacters = 200_000;
export const tooLong = 'A note holds up to 200,000 characters, so that text was not added';

export function isBlank(body: string): boolean {
  return !/\S/.test(body);
}

export function firstLine(body: string): string {
  const [line = ''] = splitLines(body.trimStart().slice(0, 2 * previewLength));
  return [...line].slice(0, previewLength).join('').trimEnd();
}

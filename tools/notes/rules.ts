import { isLongerThan } from '@/lib/text/length';

export type Note = { id: string; updatedAt: number; body: string };
export type Preview = { id: string; updatedAt: number; firstLine: string };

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

export function previewOf({ id, updatedAt, body }: Note): Preview {
  const [line = ''] = body
    .trimStart()
    .slice(0, 2 * previewLength)
    .split(/[\r\n]/, 1);
  return { id, updatedAt, firstLine: [...line].slice(0, previewLength).join('').trimEnd() };
}

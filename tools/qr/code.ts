import { create } from 'qrcode';
import { accept, refuse, type Outcome } from '@/lib/outcome';
import { isLongerThan } from '@/lib/text/length';

/** Text that is known to fit, with its error correction and its width in modules. */
export type Code = { text: string; level: 'M' | 'L'; modules: number };

export const quietModules = 4;
const maxCharacters = 1000;
const maxBytes = 2953;

const tooBig =
  'This is more than a QR code can hold, as emoji and many scripts take extra room. Shorten it.';
const halfAnEmoji = /[\uD800-\uDFFF]/u;

export function byteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** The width of the code with its quiet zone, in modules. */
export function span({ modules }: Code): number {
  return modules + 2 * quietModules;
}

/** Quick enough for every key. */
export function checkText(text: string): string | undefined {
  if (isLongerThan(text, maxCharacters)) return 'Use at most 1,000 characters';
  if (halfAnEmoji.test(text)) return 'The text has half of an emoji in it. Delete that character.';
  return byteLength(text) > maxBytes ? tooBig : undefined;
}

function fit(text: string, level: Code['level']): Code | undefined {
  try {
    // The size is the same under every mask, and searching for the best is the slow part.
    const { modules } = create(text, { errorCorrectionLevel: level, maskPattern: 0 });
    return { text, level, modules: modules.size };
  } catch {
    return undefined;
  }
}

/** The drawing library throws on text that does not fit, so it is given only what passes here. */
export function planCode(text: string): Outcome<Code> {
  const error = checkText(text);
  const code = error ? undefined : (fit(text, 'M') ?? fit(text, 'L'));
  return code ? accept(code) : refuse(error ?? tooBig);
}

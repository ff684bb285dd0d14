import { correction, generate, mode, type Bitmap2D } from 'lean-qr';
import { M } from 'qrcode/lib/core/error-correction-level';
import masks from 'qrcode/lib/core/mask-pattern';
import { fromArray } from 'qrcode/lib/core/segments';
import { getBestVersionForData } from 'qrcode/lib/core/version';
import { empty, readAs, refused, type Reading } from '@/lib/reading';

/**
 * `modules` is the code's width. ASCII is left as `segments` for react-native-qrcode-svg to encode.
 * Other text needs a header that names UTF-8, which that library cannot write, so it has its `path`.
 */
export type Code = { modules: number } & ({ segments: readonly string[] } | { path: string });

export const quietModules = 4;
export const maxCharacters = 1000;
/** What the largest code holds after the header, at each level of error correction. */
const maxBytes = { M: 2330, L: 2952 };

// Scanners read all eight masks, and scoring them takes most of an encoder's time. The drawing
// library passes no mask on, so its encoder is told here.
const mask = 2;
masks.getBestMask = () => mask;

/** The width of the code with its quiet zone, in modules. */
export function span({ modules }: Code): number {
  return modules + 2 * quietModules;
}

/** A line one module thick through each run of dark modules. */
function pathOf({ size, get }: Bitmap2D): string {
  const lines: string[] = [];
  for (let y = 0; y < size; y += 1) {
    for (let x = 0; x < size; x += 1) {
      const start = x;
      while (get(x, y)) x += 1;
      if (x > start) lines.push(`M${start} ${y}.5H${x}`);
    }
  }
  return lines.join('');
}

/** The code for text that is within `maxCharacters`. */
export function readCode(text: string): Reading<Code> {
  if (text.trim() === '') return empty;
  if (/[\uD800-\uDFFF]/u.test(text))
    return refused('The text has half of an emoji in it. Delete that character.');
  const bytes = new TextEncoder().encode(text).length;
  if (bytes > maxBytes.L) {
    return refused(
      'This is more than a QR code can hold, as emoji and many scripts take extra room. Shorten it.',
    );
  }
  const level = bytes > maxBytes.M ? 'L' : 'M';
  if (bytes === text.length && level === 'M') {
    const segments = [text];
    return readAs({ segments, modules: 17 + 4 * getBestVersionForData(fromArray(segments), M) });
  }
  const bitmap = generate(mode.utf8(text), { minCorrectionLevel: correction[level], mask });
  return readAs({ path: pathOf(bitmap), modules: bitmap.size });
}

import { asciiGlyphWidths, otherGlyphWidths } from '@/data/glyph-widths';

const unknownGlyphWidth = 1100;

/** The width of a line in the heaviest weight, in ems. Lighter weights are narrower. */
export function widthInEms(text: string): number {
  let width = 0;
  for (const glyph of text) {
    width +=
      asciiGlyphWidths[glyph.charCodeAt(0) - 32] ?? otherGlyphWidths[glyph] ?? unknownGlyphWidth;
  }
  return width / 1000;
}

/** The largest whole font size, up to `largest`, at which the text fits on one line. */
export function sizeToFit(text: string, width: number, largest: number, letterSpacing = 0): number {
  const fitting = (width - 1 - letterSpacing * text.length) / widthInEms(text);
  return Math.max(1, Math.floor(Math.min(largest, fitting)));
}

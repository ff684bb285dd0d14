import { create, type Font } from 'fontkit';
import { readFileSync, writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';

const output = 'data/glyph-widths.ts';
const font = create(
  readFileSync(require.resolve('@expo-google-fonts/archivo/900Black/Archivo_900Black.ttf')),
) as Font;

const widthOf = (glyph: string): number =>
  Math.round((font.layout(glyph, ['tnum']).advanceWidth * 1000) / font.unitsPerEm);

const ascii = Array.from({ length: 95 }, (_, index) => widthOf(String.fromCharCode(32 + index)));
const others = [...'−±×÷·’°\u00a0'].map((glyph) => [glyph, widthOf(glyph)]);

const source = `// Written by scripts/make-glyph-widths.ts.

/** Advance widths of Archivo Black with tabular figures, per 1,000 em, from U+0020 to U+007E. */
export const asciiGlyphWidths: readonly number[] = ${JSON.stringify(ascii)};

export const otherGlyphWidths: Readonly<Record<string, number>> =
  ${JSON.stringify(Object.fromEntries(others)).replace('\u00a0', '\\u00a0')};`;

void resolveConfig(output)
  .then((style) => format(source, { ...style, filepath: output }))
  .then((formatted) => writeFileSync(output, formatted));

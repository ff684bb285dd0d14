import { hsl, hsv, rgb, wcagContrast, type Color } from 'culori/require';

// culori's one-file build is imported, since Metro would evaluate each of its source files.

/** Whole channels from 0 to 255. */
export type Rgb = readonly [red: number, green: number, blue: number];

// Hue is in degrees and the rest are percentages. None is rounded, so that no colour shifts.
type Hsl = readonly [hue: number, saturation: number, lightness: number];
export type Hsb = { hue: number; saturation: number; brightness: number };

function fromRgb([red, green, blue]: Rgb): Color {
  return { mode: 'rgb', r: red / 255, g: green / 255, b: blue / 255 };
}

export function toRgb(colour: Color): Rgb {
  const { r = 0, g = 0, b = 0 } = rgb(colour);
  // An exact half rounds up, even where floating point leaves it a hair short.
  const channel = (share: number): number =>
    Math.round(255 * Math.min(1, Math.max(0, share)) + 1e-9);
  return [channel(r), channel(g), channel(b)];
}

/** Greys have no hue, and give 0. */
export function rgbToHsl(colour: Rgb): Hsl {
  const { h = 0, s, l } = hsl(fromRgb(colour));
  return [h, 100 * s, 100 * l];
}

export function hslToRgb([hue, saturation, lightness]: Hsl): Rgb {
  return toRgb({ mode: 'hsl', h: hue, s: saturation / 100, l: lightness / 100 });
}

/** Grey says nothing of hue, nor black of saturation, so those are kept from `before`. */
export function rgbToHsb(colour: Rgb, before: Hsb): Hsb {
  const { h = before.hue, s, v } = hsv(fromRgb(colour));
  return { hue: h, saturation: v === 0 ? before.saturation : 100 * s, brightness: 100 * v };
}

export function hsbToRgb({ hue, saturation, brightness }: Hsb): Rgb {
  return toRgb({ mode: 'hsv', h: hue, s: saturation / 100, v: brightness / 100 });
}

/** WCAG 2's ratio, from 1 to 21. */
export function contrastRatio(first: Rgb, second: Rgb): number {
  return wcagContrast(fromRgb(first), fromRgb(second));
}

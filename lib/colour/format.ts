import { hslToRgb, rgbToHsl, type Rgb } from './models';

export type Notation = 'hex' | 'rgb' | 'hsl';

export function toHex(rgb: Rgb): string {
  const pairs = rgb.map((channel) => channel.toString(16).padStart(2, '0'));
  return `#${pairs.join('').toUpperCase()}`;
}

/** Whole numbers cannot name every colour, so it takes as many decimals as this one needs. */
function toHslText(rgb: Rgb, places = 0): string {
  const round = (value: number): number => Number(value.toFixed(places));
  const exact = rgbToHsl(rgb);
  const [hue, saturation, lightness] = [round(exact[0]) % 360, round(exact[1]), round(exact[2])];
  return toHex(hslToRgb([hue, saturation, lightness])) === toHex(rgb)
    ? `hsl(${hue}, ${saturation}%, ${lightness}%)`
    : toHslText(rgb, places + 1);
}

/** Writes the colour as CSS does, in every locale. The text always reads back as the same colour. */
export function writeColour(rgb: Rgb, notation: Notation): string {
  if (notation === 'hex') return toHex(rgb);
  return notation === 'rgb' ? `rgb(${rgb.join(', ')})` : toHslText(rgb);
}

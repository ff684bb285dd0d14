/** Whole channels from 0 to 255. */
export type Rgb = readonly [red: number, green: number, blue: number];

// Hue is in degrees and the rest are percentages. None is rounded, so that no colour shifts.
type Hsl = readonly [hue: number, saturation: number, lightness: number];
export type Hsb = { hue: number; saturation: number; brightness: number };

/** Greys have no hue, and give 0. */
function hueOf([red, green, blue]: Rgb): number {
  const highest = Math.max(red, green, blue);
  const chroma = highest - Math.min(red, green, blue);
  if (chroma === 0) return 0;
  if (highest === red) return (360 + (60 * (green - blue)) / chroma) % 360;
  if (highest === green) return 120 + (60 * (blue - red)) / chroma;
  return 240 + (60 * (red - green)) / chroma;
}

/** The colour of a hue whose strongest and weakest channels are given, as percentages. */
function fromHue(hue: number, highest: number, lowest: number): Rgb {
  // A channel is full within 60° of its own hue, and fades out over the next 60°.
  const channel = (ownHue: number): number => {
    const distance = Math.abs(((hue - ownHue + 540) % 360) - 180);
    const strength = Math.min(1, Math.max(0, 2 - distance / 60));
    return percentToChannel(lowest + (highest - lowest) * strength);
  };
  return [channel(0), channel(120), channel(240)];
}

export function percentToChannel(percent: number): number {
  // An exact half rounds up, even where floating point leaves it a hair short.
  return Math.round(percent * 2.55 + 1e-9);
}

export function rgbToHsl(rgb: Rgb): Hsl {
  const highest = Math.max(...rgb);
  const lowest = Math.min(...rgb);
  const widestChroma = 255 - Math.abs(highest + lowest - 255);
  const saturation = highest === lowest ? 0 : (100 * (highest - lowest)) / widestChroma;
  return [hueOf(rgb), saturation, (100 * (highest + lowest)) / 510];
}

export function hslToRgb([hue, saturation, lightness]: Hsl): Rgb {
  const reach = (saturation * Math.min(lightness, 100 - lightness)) / 100;
  return fromHue(hue, lightness + reach, lightness - reach);
}

/** Grey says nothing of hue, nor black of saturation, so those are kept from `before`. */
export function rgbToHsb(rgb: Rgb, before: Hsb): Hsb {
  const highest = Math.max(...rgb);
  const chroma = highest - Math.min(...rgb);
  return {
    hue: chroma === 0 ? before.hue : hueOf(rgb),
    saturation: highest === 0 ? before.saturation : (100 * chroma) / highest,
    brightness: (100 * highest) / 255,
  };
}

export function hsbToRgb({ hue, saturation, brightness }: Hsb): Rgb {
  return fromHue(hue, brightness, brightness * (1 - saturation / 100));
}

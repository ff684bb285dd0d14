import { toHex } from '@/lib/colour/format';
import { hsbToRgb, rgbToHsb, type Hsb, type Rgb } from '@/lib/colour/models';
import { readColour } from '@/lib/colour/parse';
import type { NumberLocale } from '@/lib/device/region';
import { readNumber, type NumberReading } from '@/lib/numbers/parse';

export type Channel = keyof Hsb;

export type Picking = {
  /** Where the sliders stand. Unrounded, so that moving one never nudges the others. */
  hsb: Hsb;
  /** The field last typed in shows the user's own text. The others are written from `hsb`. */
  typed?: { field: Channel | 'hex'; text: string; valid: boolean };
  /** Where they stood before a #RGB, which may be only the first half of a grey's #RRGGBB. */
  beforeShorthand?: Hsb;
};

export const channels = {
  hue: { label: 'Hue', max: 360, unit: '°' },
  saturation: { label: 'Saturation', max: 100, unit: '%' },
  brightness: { label: 'Brightness', max: 100, unit: '%' },
} as const;

const rainbow = [0, 60, 120, 180, 240, 300, 360].map((hue) =>
  toHex(hsbToRgb({ hue, saturation: 100, brightness: 100 })),
);

/** The colours that a slider passes through. Hue stays vivid, so it can be read at grey too. */
export function gradientOf(channel: Channel, hsb: Hsb): readonly string[] {
  if (channel === 'hue') return rainbow;
  return [0, 100].map((end) => toHex(hsbToRgb({ ...hsb, [channel]: end })));
}

export function readChannel(channel: Channel, text: string, locale: NumberLocale): NumberReading {
  const { max } = channels[channel];
  const rule = { min: 0, max, message: `Enter a number from 0 to ${max}` };
  return readNumber(text.replace('°', ''), locale, rule);
}

export function slide({ hsb }: Picking, channel: Channel, value: number): Picking {
  return { hsb: { ...hsb, [channel]: value } };
}

export function typeChannel(
  picking: Picking,
  channel: Channel,
  text: string,
  locale: NumberLocale,
): Picking {
  const reading = readChannel(channel, text, locale);
  const valid = reading.value !== undefined;
  const { hsb } = reading.value ? slide(picking, channel, reading.value.toNumber()) : picking;
  return { hsb, typed: { field: channel, text, valid } };
}

export function typeHex(picking: Picking, text: string): Picking {
  const reading = readColour(text);
  const typed = { field: 'hex', text, valid: reading.kind === 'colour' } as const;
  if (reading.kind !== 'colour') return { ...picking, typed };
  const before = picking.beforeShorthand ?? picking.hsb;
  return {
    hsb: rgbToHsb(reading.rgb, before),
    typed,
    beforeShorthand: reading.shorthand ? before : undefined,
  };
}

/** Undefined while a field is empty or wrong, so that no answer can go stale. */
export function pickedColour({ hsb, typed }: Picking): Rgb | undefined {
  return typed?.valid === false ? undefined : hsbToRgb(hsb);
}

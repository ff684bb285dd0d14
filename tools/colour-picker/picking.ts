import { startingColours } from '@/constants/starting-colours';
import { toHex } from '@/lib/colour/format';
import { hsbToRgb, rgbToHsb, type Hsb, type Rgb } from '@/lib/colour/models';
import { readColour } from '@/lib/colour/parse';
import type { NumberLocale } from '@/lib/device/region';
import { readNumber, type NumberReading } from '@/lib/numbers/parse';
import { shapedLike } from '@/lib/shape';

export type Channel = keyof Hsb;

export type Picking = {
  /** Where the sliders stand. Unrounded, so that moving one never nudges the others. */
  hsb: Hsb;
  /** The field last typed in shows the user's own text. The others are written from `hsb`. */
  typed?: { field: Channel | 'hex'; text: string; valid: boolean };
  /** Where they stood before HEX was typed in: #808, on the way to a grey, must not move the hue. */
  beforeHex?: Hsb;
};

export const channels = {
  hue: { label: 'Hue', max: 360, unit: '°' },
  saturation: { label: 'Saturation', max: 100, unit: '%' },
  brightness: { label: 'Brightness', max: 100, unit: '%' },
} as const;

export const channelNames: readonly Channel[] = ['hue', 'saturation', 'brightness'];
export const startingPicking: Picking = { hsb: startingColours.picker };

export function isPicking(kept: unknown): boolean {
  if (!shapedLike(startingPicking, kept)) return false;
  const { hsb, typed, beforeHex = hsb } = kept;
  const inRange = (each: unknown): boolean =>
    shapedLike(hsb, each) &&
    channelNames.every((name) => each[name] >= 0 && each[name] <= channels[name].max);
  const typedFits =
    typed === undefined ||
    (shapedLike({ field: '', text: '', valid: true }, typed) &&
      [...channelNames, 'hex'].includes(typed.field));
  return inRange(hsb) && inRange(beforeHex) && typedFits;
}

const rainbow = [0, 60, 120, 180, 240, 300, 360].map((hue) =>
  toHex(hsbToRgb({ hue, saturation: 100, brightness: 100 })),
);

/** The colours that a slider passes through. Hue stays vivid, so it can be read at grey too. */
function gradientOf(channel: Channel, hsb: Hsb): readonly string[] {
  if (channel === 'hue') return rainbow;
  return [0, 100].map((end) => toHex(hsbToRgb({ ...hsb, [channel]: end })));
}

/** What a channel's slider and field show. */
export type ChannelView = { position: number; text: string; gradient: readonly string[] };

export function channelView({ hsb, typed }: Picking, channel: Channel): ChannelView {
  const position = Math.round(hsb[channel]);
  const text = typed?.field === channel ? typed.text : String(position);
  return { position, text, gradient: gradientOf(channel, hsb) };
}

export function readChannel(channel: Channel, text: string, locale: NumberLocale): NumberReading {
  const { max, unit } = channels[channel];
  const rule = { min: 0, max, unit, message: `Enter a number from 0 to ${max}` };
  return readNumber(text, locale, rule);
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
  const rgb = readColour(text).value;
  const beforeHex = picking.beforeHex ?? picking.hsb;
  return {
    hsb: rgb ? rgbToHsb(rgb, beforeHex) : picking.hsb,
    typed: { field: 'hex', text, valid: rgb !== undefined },
    beforeHex,
  };
}

/** Undefined while a field is empty or wrong, so that no answer can go stale. */
export function pickedColour({ hsb, typed }: Picking): Rgb | undefined {
  return typed?.valid === false ? undefined : hsbToRgb(hsb);
}

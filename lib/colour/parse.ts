import { toPlainDigits } from '@/lib/numbers/parse';
import type { Notation } from './format';
import { hslToRgb, percentToChannel, type Rgb } from './models';

type ColourReading =
  | { kind: 'empty'; rgb?: undefined }
  /** `shorthand` marks #RGB, which is also how every #RRGGBB starts. */
  | { kind: 'colour'; rgb: Rgb; shorthand?: boolean }
  /** `unfinished` marks text that more typing could turn into a colour. */
  | { kind: 'error'; rgb?: undefined; error: string; unfinished?: boolean };

type Amount = { value: number; unit: string };
type Amounts = readonly [Amount, Amount, Amount];

export const colourPatterns: Record<Notation, string> = {
  hex: '#RRGGBB',
  rgb: 'rgb(red, green, blue)',
  hsl: 'hsl(hue, saturation%, lightness%)',
};

const maxTextLength = 100;
const noTransparency = 'Leave out the transparency: only solid colours work here';

const failure = (error: string, unfinished = false): ColourReading => ({
  kind: 'error',
  error,
  unfinished,
});

const within = ({ value }: Amount, max: number): boolean => value >= 0 && value <= max;

function normalise(text: string): string {
  return toPlainDigits(text.normalize('NFKC'))
    .toLowerCase()
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .replace(/ ?(%|°|deg)/g, (_match, unit) => (unit === '%' ? '%' : '°'))
    .replace(/; ?$/, '')
    .trim();
}

function readHex(digits: string): ColourReading {
  if (/[^\da-f]/.test(digits)) return failure('HEX uses only 0 to 9 and A to F');
  if (digits.length === 8) return failure(noTransparency);
  const shorthand = digits.length === 3;
  if (!shorthand && digits.length !== 6) return failure('HEX has 3 or 6 digits', digits.length < 6);
  const packed = parseInt(shorthand ? digits.replace(/./g, '$&$&') : digits, 16);
  return { kind: 'colour', rgb: [packed >> 16, (packed >> 8) & 255, packed & 255], shorthand };
}

function readRgb(amounts: Amounts): ColourReading {
  const percent = amounts[0].unit === '%';
  if (amounts.some(({ unit }) => unit !== (percent ? '%' : '')))
    return failure('Give red, green and blue as three plain numbers or three percentages');
  if (!amounts.every((amount) => within(amount, percent ? 100 : 255)))
    return failure(`Red, green and blue run from 0 to ${percent ? '100%' : 255}`);
  // `abs` is for "-0".
  const channel = ({ value }: Amount): number =>
    Math.abs(percent ? percentToChannel(value) : Math.round(value));
  return { kind: 'colour', rgb: [channel(amounts[0]), channel(amounts[1]), channel(amounts[2])] };
}

function readHsl([hue, saturation, lightness]: Amounts): ColourReading {
  if (hue.unit === '%' || !within(hue, 360)) return failure('Hue runs from 0 to 360°');
  if ([saturation, lightness].some((amount) => amount.unit === '°' || !within(amount, 100)))
    return failure('Saturation and lightness run from 0 to 100%');
  return { kind: 'colour', rgb: hslToRgb([hue.value, saturation.value, lightness.value]) };
}

/** A comma is a decimal mark only where spaces alone part the three numbers. */
function splitNumbers(list: string): string[] {
  const spaced = list.trim().split(' ');
  return spaced.length === 3 && !/(^| ),|,( |$)/.test(list)
    ? spaced.map((word) => word.replace(',', '.'))
    : list.trim().split(/ ?, ?| /);
}

function readAmount(word = ''): Amount | undefined {
  const parts = /^(-?(?:\d+\.?\d*|\.\d+))([%°]?)$/.exec(word);
  return parts ? { value: Number(parts[1]), unit: parts[2] ?? '' } : undefined;
}

function readNumbers(list: string, notation: 'rgb' | 'hsl', closed: boolean): ColourReading {
  if (list.includes('/')) return failure(noTransparency);
  const words = splitNumbers(list);
  if (words.length > 3)
    return failure('Use three numbers, with a point for decimals and no transparency');
  const [first, second, third] = words.map(readAmount);
  if (!first || !second || !third)
    return failure(`Write it as ${colourPatterns[notation]}`, !closed && !words[2]);
  return (notation === 'rgb' ? readRgb : readHsl)([first, second, third]);
}

/**
 * Reads a colour in any notation, as people type or paste it. `expected` only settles what bare
 * numbers mean: "255" is #225555 in a HEX field, and the start of "255, 0, 0" in an RGB field.
 */
export function readColour(text: string, expected: Notation = 'hex'): ColourReading {
  if (text.length > maxTextLength) return failure('That is too long to be a colour');
  const cleaned = normalise(text);
  if (cleaned === '') return { kind: 'empty' };

  const call = /^(rgb|hsl)a? ?\(([^()]*)(\))?$/.exec(cleaned);
  if (call) return readNumbers(call[2] ?? '', call[1] === 'rgb' ? 'rgb' : 'hsl', Boolean(call[3]));
  if (cleaned.startsWith('#')) return readHex(cleaned.slice(1).trim());
  if (expected !== 'hex' && /^[-\d.,%° /]+$/.test(cleaned))
    return readNumbers(cleaned, expected, false);
  if (/^[\da-f]+$/.test(cleaned)) return readHex(cleaned);
  const startsCall = ['rgba', 'hsla'].some((name) => name.startsWith(cleaned));
  return failure('Enter a colour as #RRGGBB, rgb(…) or hsl(…)', startsCall);
}

import { colorsNamed, parse, rgb, type Color } from 'culori/require';
import { empty, readAs, refused, unfinished, type Reading } from '@/lib/reading';
import { tidyTyped } from '@/lib/text/tidy-typed';
import { toHex, type Notation } from './format';
import { toRgb, type Rgb } from './models';

export const colourPatterns: Record<Notation, string> = {
  hex: '#RRGGBB',
  rgb: 'rgb(red, green, blue)',
  hsl: 'hsl(hue, saturation%, lightness%)',
};

const howToWrite = 'Enter a colour as #RRGGBB, rgb(…), hsl(…) or a name';
const noTransparency = 'Leave out the transparency: only solid colours work here';
const functionNames = ['rgba', 'hsla', 'hwb', 'lab', 'lch', 'oklab', 'oklch'];
const call = /^(rgb|hsl|hwb|(?:ok)?l(?:ab|ch))a? ?\(([^()]*)(\))?$/;

/** Leaves the colour of a pasted line of CSS or code, such as `color: "#F80";`. */
function withoutWrapping(text: string): string {
  return text
    .replace(/^[\w$-]+ ?: ?/, '')
    .replace(/( ?!important)? ?;?$/, '')
    .replace(/^["'`“‘](.*)["'`”’],?$/, '$1')
    .replace(/ ?(%|°|deg)/g, (_match, unit) => (unit === '%' ? '%' : 'deg'));
}

function parseCss(css: string): Color | undefined {
  try {
    return parse(css);
  } catch {
    // culori throws on a number with a unit that it does not know.
    return undefined;
  }
}

function readWithNote(colour: Color, remark = ''): Reading<Rgb> {
  const value = toRgb(colour);
  return readAs(value, `Read as ${toHex(value)}${remark}`);
}

function readHex(digits: string): Reading<Rgb> {
  if (/[^\da-f]/.test(digits)) return refused('HEX uses only 0 to 9 and A to F');
  const colour = parseCss(`#${digits}`);
  if (colour && colour.alpha === undefined) return readAs(toRgb(colour));
  // Android writes the alpha first, and CSS last.
  if (colour?.alpha === 1) return readWithNote(colour, ', with the alpha last');
  if (digits.length === 8) return refused(noTransparency);
  return (digits.length < 8 ? unfinished : refused)('HEX has 3 or 6 digits');
}

/** A comma is a decimal mark only where no comma parts the numbers. Undefined if it could be either. */
function splitNumbers(list: string): string[] | undefined {
  const groups = list.split(/ ?[;/] ?| /);
  if (groups.length >= 3 && !/(^| ),|,( |$)/.test(list))
    return groups.map((group) => group.replace(',', '.'));
  const words = list.split(/ ?[,;/] ?| /);
  return groups.length === 3 && words[3] ? undefined : words;
}

function within(shares: readonly (number | undefined)[], slack = 0): boolean {
  return shares.every((share = 0) => share >= -slack && share <= 1 + slack);
}

/** CSS would clamp or wrap a number that is out of range, which hides a slip of the finger. */
function checkRange(colour: Color, channels: readonly string[]): Reading<Rgb> {
  if (colour.mode === 'rgb') {
    const percentages = channels.filter((channel) => channel.endsWith('%')).length;
    if (percentages % 3 !== 0) {
      const lacksLastSign = percentages === 2 && !channels[2]?.endsWith('%');
      return (lacksLastSign ? unfinished : refused)(
        'Give red, green and blue as three plain numbers or three percentages',
      );
    }
    return within([colour.r, colour.g, colour.b])
      ? readAs(toRgb(colour))
      : refused(`Red, green and blue run from 0 to ${percentages ? '100%' : 255}`);
  }
  if (colour.mode === 'hsl') {
    if (!within([(colour.h ?? 0) / 360])) return refused('Hue runs from 0 to 360°');
    return within([colour.s, colour.l])
      ? readAs(toRgb(colour))
      : refused('Saturation and lightness run from 0 to 100%');
  }
  const { r, g, b } = rgb(colour);
  // Rounded figures leave a colour at the edge of sRGB just outside it.
  return within([r, g, b], 0.02)
    ? readWithNote(colour)
    : unfinished('That colour is outside sRGB, so HEX cannot hold it');
}

function readCall(name: string, list: string): Reading<Rgb> {
  const words = splitNumbers(list.trim());
  if (!words || words.length > 4) return refused('Use three numbers, with a point for decimals');
  const channels = words.slice(0, 3);
  const colour = channels.every((channel) => /^([-+]?\d*\.?\d+[a-z%]*|none)$/.test(channel))
    ? parseCss(`${name}(${channels.join(' ')})`)
    : undefined;
  if (!colour)
    return unfinished(
      name === 'rgb' || name === 'hsl' ? `Write it as ${colourPatterns[name]}` : howToWrite,
    );
  const [, , , alpha] = words;
  if (alpha && !/^(1(\.0*)?|100(\.0*)?%)$/.test(alpha))
    return ('100'.startsWith(alpha) ? unfinished : refused)(noTransparency);
  return checkRange(colour, channels);
}

/**
 * Reads a colour in any notation, as people type or paste it. `expected` only settles what bare
 * numbers mean: "255" is #225555 in a HEX field, and the start of "255, 0, 0" in an RGB field.
 */
export function readColour(typed: string, expected: Notation = 'hex'): Reading<Rgb> {
  const tidied = tidyTyped(typed);
  if (tidied === undefined) return refused('That is too long to be a colour');
  if (tidied === '') return empty;
  const text = withoutWrapping(tidied);

  const [, name, list = '', closing] = call.exec(text) ?? [];
  if (name) {
    const reading = readCall(name, list);
    return closing && reading.kind === 'unfinished' ? refused(reading.reason) : reading;
  }
  // In code, 0xFF before six digits is a solid alpha.
  const [prefix] = /^(# ?|0x(ff(?=.{6}$))?)/.exec(text) ?? [];
  if (prefix) return readHex(text.slice(prefix.length));
  const bareNumbers = /^([-\d.,;% /]|deg)+$/.test(text);
  if (bareNumbers && expected !== 'hex') return readCall(expected, text);
  if (/^[\da-f]+$/.test(text)) return readHex(text);
  if (bareNumbers) {
    const reading = readCall('rgb', text);
    return reading.value ? readAs(reading.value, 'Read as red, green and blue') : reading;
  }

  const word = text.replace(/[ -]/g, '');
  if (word === 'transparent') return refused(noTransparency);
  const names = Object.keys(colorsNamed);
  const named = names.includes(word) ? parseCss(word) : undefined;
  if (named) return readWithNote(named);
  const begun = [...functionNames, ...names].some((known) => known.startsWith(word));
  return (begun ? unfinished : refused)(howToWrite);
}

import { BigNumber } from 'bignumber.js';
import type { NumberLocale } from '@/lib/device/region';

export type NumberRule = {
  min?: BigNumber.Value;
  max?: BigNumber.Value;
  /** An exclusive lower bound, for values that must not be zero. */
  above?: BigNumber.Value;
  whole?: boolean;
  /** The symbol or code of the field's unit, which may be typed with the number. */
  unit?: string;
  /** Shown when the number breaks the rule. */
  message: string;
};

export type NumberReading =
  | { kind: 'empty'; value?: undefined; reason?: undefined }
  /** `note` says how an ambiguous "1,234" was read. */
  | { kind: 'number'; value: BigNumber; note?: string; reason?: undefined }
  /** `unfinished` marks a lone sign or separator, which may be the start of a number. */
  | { kind: 'error'; error: string; reason: string; value?: undefined; unfinished?: boolean };

const maxWholeDigits = 15;
const maxDecimalDigits = 20;
const maxTextLength = 100;

/** The zeros of the Arabic-Indic, Persian, Devanagari, Bengali and full-width digits. */
const zeros = [0x660, 0x6f0, 0x966, 0x9e6, 0xff10];

const currency = String.raw`(?:[A-Za-z]{0,2}\p{Sc}|%)`;
const shape = new RegExp(
  String.raw`^([-+])? ?(${currency})? ?([-+])? ?([\d.,'](?:[\d.,' ]*[\d.,'])?)? ?(${currency})?$`,
  'u',
);
const grouped = /^[1-9]\d{0,2}(?:(_\d{3})+|(_\d{2})+_\d{3})$/;
const threeDigitsAfterOneMark = /^[1-9]\d{0,2}([.,])\d{3}$/;

export function toPlainDigits(text: string): string {
  return text.replace(/\p{Nd}/gu, (digit) => {
    const code = digit.charCodeAt(0);
    const zero = zeros.find((start) => code >= start && code <= start + 9);
    return zero === undefined ? digit : String(code - zero);
  });
}

function normalise(text: string): string {
  return toPlainDigits(text)
    .replace(/\p{Cf}/gu, '')
    .replace(/[−–—]/g, '-')
    .replace(/[’٬]/g, "'")
    .replace(/[٫．]/g, '.')
    .replace(/[،，]/g, ',')
    .replace(/[٪％]/g, '%')
    .replace(/\s+/g, ' ')
    .trim();
}

/** The index of the decimal mark, or −1. A mark that repeats can only be grouping. */
function findDecimalMark(body: string): number {
  const index = Math.max(body.lastIndexOf('.'), body.lastIndexOf(','));
  return body.indexOf(body.charAt(index)) === index ? index : -1;
}

function failure(error: string): NumberReading {
  return { kind: 'error', error, reason: error };
}

function parse(text: string, locale: NumberLocale): NumberReading {
  if (text.length > maxTextLength) return failure('That is too long to be a number');
  const cleaned = normalise(text);
  if (cleaned === '') return { kind: 'empty' };

  const notANumber = `Enter a number, such as 12${locale.decimal}5`;
  const parts = shape.exec(cleaned);
  if (!parts) return failure(notANumber);
  const [, outerSign, before, innerSign, body = '', after] = parts;
  if ((outerSign && innerSign) || (before && after)) return failure(notANumber);
  if (/^[.,]?$/.test(body))
    return { kind: 'error', error: notANumber, reason: notANumber, unfinished: true };

  const ambiguousMark = text.includes('٫') ? undefined : threeDigitsAfterOneMark.exec(body)?.[1];
  const mark = ambiguousMark === locale.group ? -1 : findDecimalMark(body);
  const whole = mark < 0 ? body : body.slice(0, mark);
  const decimals = mark < 0 ? '' : body.slice(mark + 1);
  const groupMarks = new Set(whole.match(/\D/g));
  const wellGrouped =
    groupMarks.size === 0 || (groupMarks.size === 1 && grouped.test(whole.replace(/\D/g, '_')));
  if (!wellGrouped || /\D/.test(decimals)) return failure('Check the separators in this number');

  const digits = whole.replace(/\D/g, '').replace(/^0+/, '');
  if (digits.length > maxWholeDigits) return failure(`Use at most ${maxWholeDigits} whole digits`);
  if (decimals.length > maxDecimalDigits)
    return failure(`Use at most ${maxDecimalDigits} decimal places`);

  const size = new BigNumber(`0${digits}.${decimals}0`);
  const negative = (outerSign ?? innerSign) === '-' && !size.isZero();
  const value = negative ? size.negated() : size;
  if (!ambiguousMark) return { kind: 'number', value };
  const sign = negative ? '−' : '';
  const note =
    mark < 0
      ? `Read as ${sign}${digits}, with no decimals`
      : `Read as ${sign}${digits}${locale.decimal}${decimals}, with three decimals`;
  return { kind: 'number', value, note };
}

export function breaksRule(value: BigNumber, rule: NumberRule): boolean {
  return (
    (rule.min !== undefined && value.lt(rule.min)) ||
    (rule.max !== undefined && value.gt(rule.max)) ||
    (rule.above !== undefined && value.lte(rule.above)) ||
    (rule.whole === true && !value.isInteger())
  );
}

/** Reads a number as people type or paste it. All of the text is used, or none of it. */
export function readNumber(text: string, locale: NumberLocale, rule?: NumberRule): NumberReading {
  const reading = parse(text, locale);
  return reading.kind === 'number' && rule && breaksRule(reading.value, rule)
    ? failure(rule.message)
    : reading;
}

export function flipSign(text: string): string {
  const unsigned = text.replace(/[-−–—+]/, '');
  return /[-−–—]/.test(text) ? unsigned : `−${unsigned.trimStart()}`;
}

import { BigNumber } from 'bignumber.js';
import type { NumberLocale } from '@/lib/device/region';
import { empty, readAs, refused, unfinished, type Reading } from '@/lib/reading';
import { createNumberFormatter } from './format';
import { readMixedUnits } from './mixed-units';
import { readNumeral } from './numeral';
import { breaksRule, type NumberRule } from './rule';
import { splitAmount, toPlainMarks, withoutFlourish } from './typed-text';
import { beginsUnit, measureOf, namesUnit } from './unit-words';

export type { NumberRule };

export type NumberReading = Reading<BigNumber>;

const maxWholeDigits = 15;
const maxDecimalDigits = 20;
export const maxNumberLength = 100;

/** Why the words beside a number cannot be used, if they cannot. */
function checkWords(words: readonly string[], { unit, whole }: NumberRule): string | undefined {
  if (words.length === 0) return undefined;
  const allowed = unit ? [unit] : whole ? [] : ['money', '%'];
  if (allowed.some((each) => words.every((word) => namesUnit(word, each)))) return undefined;
  const stray = words.find((word) => !allowed.some((each) => namesUnit(word, each))) ?? '%';
  return unit && unit !== 'money' && /^[\p{L}\p{Sc}%°'"]/u.test(stray)
    ? `Enter it in ${measureOf(unit)?.symbol ?? unit}, not “${stray}”`
    : `Cannot use “${stray.replaceAll('\n', ' ')}” here`;
}

/** A number of any size, as signed text with a point. All of the text is used, or none of it. */
export function readDigits(text: string, locale: NumberLocale, rule: NumberRule): Reading<string> {
  const { signs, numeral, words } = splitAmount(text);
  if (!/\d/.test(numeral) || signs.length > 1)
    return refused(
      rule.whole ? 'Enter a whole number' : `Enter a number, such as 12${locale.decimal}5`,
    );
  const fault = checkWords(words, rule);
  if (fault) return refused(fault);
  const size = readNumeral(numeral, locale, rule);
  return size.value && signs === '-'
    ? readAs(`-${size.value}`, size.note?.replace(/\d/, '−$&'))
    : size;
}

function checked(value: BigNumber, rule: NumberRule, note?: string): NumberReading {
  if ((value.e ?? 0) >= maxWholeDigits)
    return refused(`Use at most ${maxWholeDigits} whole digits`);
  if (breaksRule(value, rule)) return refused(rule.message ?? 'That number is out of range');
  return readAs(value.isZero() ? value.abs() : value, note);
}

function readFinished(text: string, locale: NumberLocale, rule: NumberRule): NumberReading {
  const digits = readDigits(text, locale, rule);
  if (digits.kind === 'value') {
    const value = new BigNumber(digits.value);
    return (value.decimalPlaces() ?? 0) > maxDecimalDigits
      ? refused(`Use at most ${maxDecimalDigits} decimal places`)
      : checked(value, rule, digits.note);
  }
  const measure = measureOf(rule.unit);
  const mixed = measure && readMixedUnits(text, locale, measure);
  if (!mixed) return digits;
  const note = `Read as ${createNumberFormatter(locale).trimmed(mixed, 4)} ${measure.symbol}`;
  return checked(mixed, { ...rule, whole: false }, note);
}

/** Whether a few more keys would make it a number that fits: "17" of 175 cm, "1,234,5" or "5 k". */
function canBeFinished(text: string, locale: NumberLocale, rule: NumberRule): boolean {
  const lastWord = /\de$/i.test(text) ? undefined : /[a-z]+$/i.exec(text)?.[0];
  if (lastWord && /\d/.test(text)) return beginsUnit(lastWord, rule.unit);
  const endings = text === '0' ? ['.9'] : ['0', '9', '00', '99', '000'];
  return endings.some((ending) => readFinished(text + ending, locale, rule).value);
}

/** Reads a number as people type or paste it. */
export function readNumber(
  typed: string,
  locale: NumberLocale,
  rule: NumberRule = {},
): NumberReading {
  if (typed.length > maxNumberLength) return refused('That is too long to be a number');
  const text = withoutFlourish(toPlainMarks(typed).trim());
  if (text === '') return empty;
  const reading = readFinished(text, locale, rule);
  return reading.reason && canBeFinished(text, locale, rule) ? unfinished(reading.reason) : reading;
}

export function flipSign(text: string): string {
  const sign = /^([^\d.,]*?)([-−–—+])/.exec(text);
  const unsigned = sign ? sign[1] + text.slice(sign[0].length) : text;
  return sign && sign[2] !== '+' ? unsigned : `−${unsigned.trimStart()}`;
}

/** A second bar makes the first number the whole part, so 1 / 1 / 2 types "1 1/2". */
export function addFractionBar(text: string): string {
  return /\d$/.test(text) ? `${text.replace('/', ' ')}/` : text;
}

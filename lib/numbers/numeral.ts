import { BigNumber } from 'bignumber.js';
import type { NumberLocale } from '@/lib/device/region';
import { readAs, refused, type Reading } from '@/lib/reading';
import { createNumberFormatter } from './format';
import { breaksRule, type NumberRule } from './rule';

const grouped = /^[1-9]\d{0,2}(?:(_\d{3})+|(_\d{2})+_\d{3})$/;
const threeDigitsAfterOneMark = /^([1-9]\d{0,2})([.,])(\d{3})$/;
const fractionShape = /^(?:(\d+)[ -](?!0))?(\d+)\/(\d+)$/;

function readFraction(body: string, locale: NumberLocale): Reading<string> {
  const [, whole, top, bottom] = fractionShape.exec(body) ?? [];
  if (!top || !bottom || (whole && Number(top) >= Number(bottom)))
    return refused('Write a fraction as 1/2 or 1 1/2');
  if (Number(bottom) === 0) return refused('Cannot divide by zero');
  const value = new BigNumber(top).div(bottom).plus(whole ?? 0);
  return readAs(value.toFixed(), `Read as ${createNumberFormatter(locale).trimmed(value, 6)}`);
}

function readThreeDigits(
  [, whole = '', mark, rest = '']: RegExpExecArray,
  locale: NumberLocale,
  rule: NumberRule,
): Reading<string> {
  const large = new BigNumber(whole + rest);
  const small = large.shiftedBy(-3);
  const smallText = whole + locale.decimal + rest;
  const asLarge = readAs(whole + rest, `Read as ${whole}${rest}, with no decimals`);
  const asSmall = readAs(`${whole}.${rest}`, `Read as ${smallText}, with three decimals`);
  if (mark === locale.decimal) {
    const expected = rule.threeDigits === 'decimals' || rule.threeDigits === 'ask';
    return expected ? readAs(`${whole}.${rest}`) : asSmall;
  }
  const groups = mark === locale.group || rest === '000' || rule.whole;
  const meaning = rule.threeDigits ?? (groups ? 'thousands' : 'decimals');
  if (meaning === 'ask')
    return refused(`That could be ${whole}${rest} or ${smallText}. Type the one you mean.`);
  const onlySmallFits = breaksRule(large, rule) && !breaksRule(small, rule) && !small.isInteger();
  return meaning === 'decimals' || onlySmallFits ? asSmall : asLarge;
}

/** The index of the decimal mark, or −1. A mark that repeats can only be grouping. */
function findDecimalMark(body: string): number {
  const index = Math.max(...[...'.,٫'].map((mark) => body.lastIndexOf(mark)));
  return body.indexOf(body.charAt(index)) === index ? index : -1;
}

/**
 * Reads unsigned digits with their marks, such as "1.234,50", "1 1/2" or "1,5e-9". The value is
 * text with a point and no grouping, which keeps the zeros that were typed.
 */
export function readNumeral(text: string, locale: NumberLocale, rule: NumberRule): Reading<string> {
  if (text.includes('/')) return readFraction(text, locale);
  const doubtful = threeDigitsAfterOneMark.exec(text);
  if (doubtful) return readThreeDigits(doubtful, locale, rule);

  const [body = '', exponent] = text.split(/e/i);
  const mark = findDecimalMark(body);
  const whole = mark < 0 ? body : body.slice(0, mark);
  const decimals = mark < 0 ? '' : `.${body.slice(mark + 1)}`;
  const groupMarks = new Set(whole.match(/\D/g));
  const wellGrouped =
    groupMarks.size === 0 || (groupMarks.size === 1 && grouped.test(whole.replace(/\D/g, '_')));
  if (!wellGrouped || !/^(\.\d*)?$/.test(decimals) || !/\d/.test(body))
    return refused('Check the separators in this number');
  const digits = whole.replace(/\D/g, '').replace(/^0+/, '') || '0';
  return readAs(digits + decimals + (exponent ? `e${Number(exponent)}` : ''));
}

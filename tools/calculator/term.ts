import type { NumberLocale } from '@/lib/device/region';
import { readDigits, readNumber } from '@/lib/numbers/parse';
import type { NumberRule } from '@/lib/numbers/rule';
import { toPlainMarks } from '@/lib/numbers/typed-text';
import { isBegun, type Operator, type Term } from './expression';
import { negate, toDecimal, writeFraction, type Fraction } from './fraction';
import { writeAnswer } from './text';

const anyPrice: NumberRule = { unit: 'money' };

/** An earlier answer as a term, with nothing of it lost. */
export function carry(value: Fraction, operator?: Operator): Term {
  const negative = toDecimal(value).lt(0);
  const size = negative ? negate(value) : value;
  return { operator, digits: writeAnswer(size), carried: writeFraction(size), negative };
}

export function textOf({ digits, typed }: Term, { decimal }: NumberLocale): string {
  return typed ?? digits.replace('.', decimal);
}

/** The whole number is read again at each key, since "3,00" is three and "3,000" may not be. */
export function withText(
  { operator, negative }: Term,
  text: string,
  locale: NumberLocale,
  rule = anyPrice,
): Term {
  const keyed = text.split(locale.decimal);
  if (keyed.length <= 2 && !/\D/.test(keyed.join('')))
    return { operator, negative, digits: keyed.join('.').replace(/^0(?=\d)/, '') };

  const plain = toPlainMarks(text).trim();
  const { value = '', reason } = readDigits(plain, locale, rule);
  const fault = /\d/.test(plain) ? reason : `Cannot use “${[...text][0]}” here`;
  return { operator, negative, digits: value, typed: text, fault };
}

/** "3.125%" is not taken for thousands of percent without asking. */
export function asPercentage(term: Term, locale: NumberLocale): Term {
  const reread =
    term.typed && !term.fault ? withText(term, term.typed, locale, { threeDigits: 'ask' }) : term;
  return { ...reread, percent: isBegun(term) };
}

/** There is no answer yet for "1,234,5", nor for a divisor of 0, which may become 0.5. */
export function isUnfinished(term: Term, locale: NumberLocale): boolean {
  const { operator, digits, typed = '', fault, carried, percent } = term;
  if (carried || percent) return false;
  if (fault) return readNumber(typed, locale, anyPrice).kind === 'unfinished';
  return operator === '÷' && /^[0.]+$/.test(digits);
}

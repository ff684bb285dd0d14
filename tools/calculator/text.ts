import { createNumberFormatter, type NumberFormatter } from '@/lib/numbers/format';
import type { Term } from './expression';
import { toDecimal, type Fraction } from './fraction';

// Text is written, and stored, with a point and no grouping. It takes the locale as it is shown.

const shownDigits = 12;
const plain = createNumberFormatter({ decimal: '.', group: '' });

export function writeAnswer(value: Fraction): string {
  return plain.significant(toDecimal(value), shownDigits);
}

/** While `typing`, the last number keeps its sign at zero, since −0 may be the start of −0.5. */
export function writeExpression(terms: readonly Term[], numbers = plain, typing = false): string {
  return terms
    .flatMap(({ operator, digits, typed, fault, negative, percent }, index) => {
      const number = fault
        ? typed?.trim()
        : localise(digits.replace(/^\./, '0.'), numbers).replace('-', '−');
      const signed =
        negative && (fault || /[1-9]/.test(digits) || (typing && index === terms.length - 1));
      return [operator, `${signed ? '−' : ''}${number}${percent ? '%' : ''}`];
    })
    .filter(Boolean)
    .join(' ');
}

export function localise(text: string, { exact, locale }: NumberFormatter): string {
  return text.replace(
    /(\d+)(\.\d*)?/g,
    (_, whole: string, decimals = '') => exact(whole) + decimals.replace('.', locale.decimal),
  );
}

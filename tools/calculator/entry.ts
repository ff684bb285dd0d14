import type { NumberLocale } from '@/lib/device/region';
import type { NumberFormatter } from '@/lib/numbers/format';
import { completeTerms, evaluate, isBegun, type Operator, type Term } from './expression';
import { negate, type Fraction } from './fraction';
import { asPercentage, carry, isUnfinished, textOf, withText } from './term';
import { localise, writeAnswer, writeExpression } from './text';

type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type Key = Digit | Operator | '.' | '%' | '±' | '=' | '⌫' | 'C';

/** What has been keyed in, as plain data so that it can be kept. */
export type Entry = {
  earlier: readonly Term[];
  current: Term;
  /** Equals was the last key. */
  finished?: boolean;
  /** Something did not fit, so there is no answer until Backspace or Clear. */
  overflowed?: boolean;
};

export const emptyEntry: Entry = { earlier: [], current: { digits: '' } };

export const maxKeys = 200;

export function termsOf({ earlier, current }: Entry): Term[] {
  return [...earlier, current];
}

/** What Equals gave, if that was a number. */
export function answerOf(entry: Entry): Fraction | undefined {
  const outcome = entry.finished ? evaluate(termsOf(entry)) : undefined;
  return outcome?.ok ? outcome.value : undefined;
}

function countKeys(entry: Entry): number {
  return termsOf(entry).reduce(
    (count, { operator, digits, typed = digits, carried, negative, percent }) =>
      count + (carried ? 1 : typed.length) + [operator, negative, percent].filter(Boolean).length,
    0,
  );
}

export function withinLimit(before: Entry, after: Entry): Entry {
  if (before.overflowed) return before;
  return after.overflowed || countKeys(after) > maxKeys ? { ...before, overflowed: true } : after;
}

function change({ earlier, current }: Entry, changes: Partial<Term>): Entry {
  return { earlier, current: { ...current, ...changes } };
}

function dropNumber({ earlier, current }: Entry): Entry {
  return { earlier, current: { operator: current.operator, digits: '' } };
}

function typeOperator(entry: Entry, operator: Operator): Entry {
  const next = { operator, digits: '' };
  const waiting = entry.current.operator;
  if (isBegun(entry.current)) return { earlier: termsOf(entry), current: next };
  if (operator === '−' && waiting !== '+' && waiting !== '−')
    return change(entry, { negative: true });
  return { earlier: waiting ? entry.earlier : [{ digits: '0' }], current: next };
}

/** Makes way for a whole new number. A waiting sign stays, and a percentage is taken of it. */
export function readyForNumber(entry: Entry): Entry {
  if (entry.finished) return emptyEntry;
  if (entry.current.percent) return typeOperator(entry, '×');
  return isBegun(entry.current) ? dropNumber(entry) : entry;
}

/** Adds any character to the number being typed. One that is no part of a number gets a message. */
export function extendNumber(entry: Entry, character: string, locale: NumberLocale): Entry {
  const closed = entry.finished || entry.current.percent || entry.current.carried;
  const { earlier, current } = closed ? readyForNumber(entry) : entry;
  return withinLimit(entry, {
    earlier,
    current: withText(current, textOf(current, locale) + character, locale),
  });
}

function typePoint(entry: Entry, locale: NumberLocale): Entry {
  const next = extendNumber(entry, locale.decimal, locale);
  // A second point is a slip of the thumb.
  return next.current.fault ? entry : next;
}

function backspace(entry: Entry, locale: NumberLocale): Entry {
  const { earlier, current } = entry;
  // After an answer it takes back the Equals, so that the sum can be corrected.
  if (entry.overflowed || answerOf(entry)) return { earlier, current };
  if (current.percent) return change(entry, { percent: false });
  if (current.carried) return dropNumber(entry);
  if (isBegun(current)) {
    const shorter = [...textOf(current, locale)].slice(0, -1).join('');
    return { earlier, current: withText(current, shorter, locale) };
  }
  if (current.negative) return change(entry, { negative: false });
  const previous = earlier.at(-1);
  return previous ? { earlier: earlier.slice(0, -1), current: previous } : emptyEntry;
}

function equals(entry: Entry): Entry {
  const terms = completeTerms(termsOf(entry));
  const current = terms.at(-1);
  if (!current || entry.finished || entry.overflowed) return entry;
  return { earlier: terms.slice(0, -1), current, finished: true };
}

/** The keys that carry on from an answer. */
function operate(entry: Entry, key: Operator | '%' | '±', locale: NumberLocale): Entry {
  const answer = answerOf(entry);
  const continued = answer ? { earlier: [], current: carry(answer) } : entry;
  const { current } = continued;
  if (key === '±')
    return change(continued, { negative: !current.negative && current.digits !== '0' });
  if (key === '%') return change(continued, asPercentage(current, locale));
  return typeOperator(continued, key);
}

export function pressKey(entry: Entry, key: Key, locale: NumberLocale): Entry {
  switch (key) {
    case 'C':
      return emptyEntry;
    case '=':
      return equals(entry);
    case '⌫':
      return backspace(entry, locale);
    case '.':
      return typePoint(entry, locale);
    case '±':
    case '%':
    case '+':
    case '−':
    case '×':
    case '÷':
      return withinLimit(entry, operate(entry, key, locale));
    default:
      return extendNumber(entry, key, locale);
  }
}

/** Puts an earlier answer where a number typed now would go. */
export function reuseAnswer(entry: Entry, answer: Fraction): Entry {
  const { earlier, current } = readyForNumber(entry);
  const signed = current.negative ? negate(answer) : answer;
  return withinLimit(entry, { earlier, current: carry(signed, current.operator) });
}

/** The sum and its answer so far, or a message in the answer's place. */
export function showEntry(
  entry: Entry,
  numbers: NumberFormatter,
): { expression: string; answer?: string; message?: string } {
  const terms = termsOf(entry);
  const expression = writeExpression(terms, numbers, !entry.finished);
  if (entry.overflowed) return { expression, message: `An expression takes up to ${maxKeys} keys` };
  const waiting = !entry.finished && isUnfinished(entry.current, numbers.locale);
  const outcome = evaluate(waiting ? entry.earlier : terms);
  if (!outcome.ok) return { expression, message: outcome.error };
  return {
    expression,
    answer: waiting ? undefined : localise(writeAnswer(outcome.value), numbers),
  };
}

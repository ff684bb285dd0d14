import { accept, refuse, type Outcome } from '@/lib/outcome';
import { completeTerms, evaluate, type Operator, type Term } from './expression';
import { negate, toDecimal, type Fraction } from './fraction';
import { writeAnswer } from './text';

type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type Key = Digit | Operator | '.' | '%' | '±' | '=' | '⌫' | 'C';

/** What has been keyed in. */
export type Entry = {
  earlier: readonly Term[];
  current: Term;
  /** What Equals gave, until the next key. */
  outcome?: Outcome<Fraction>;
};

export const emptyEntry: Entry = { earlier: [], current: { digits: '' } };

const maxKeys = 200;

export function termsOf({ earlier, current }: Entry): Term[] {
  return [...earlier, current];
}

function countKeys(entry: Entry): number {
  return termsOf(entry).reduce(
    (count, { operator, digits, carried, negative, percent }) =>
      count + (carried ? 1 : digits.length) + [operator, negative, percent].filter(Boolean).length,
    0,
  );
}

function withinLimit(entry: Entry): Outcome<Entry> {
  return countKeys(entry) > maxKeys
    ? refuse(`An expression takes up to ${maxKeys} keys`)
    : accept(entry);
}

function change({ earlier, current }: Entry, changes: Partial<Term>): Entry {
  return { earlier, current: { ...current, ...changes } };
}

function carry(value: Fraction, operator?: Operator): Term {
  const negative = toDecimal(value).lt(0);
  const carried = negative ? negate(value) : value;
  return { operator, digits: writeAnswer(carried), carried, negative };
}

function dropNumber({ earlier, current }: Entry): Entry {
  return { earlier, current: { operator: current.operator, digits: '' } };
}

function typeOperator(entry: Entry, operator: Operator): Entry {
  const next = { operator, digits: '' };
  if (entry.current.digits) return { earlier: termsOf(entry), current: next };
  if (entry.earlier.length > 0) return { earlier: entry.earlier, current: next };
  return operator === '−'
    ? change(entry, { negative: true })
    : { earlier: [{ digits: '0' }], current: next };
}

function typeDigit(entry: Entry, key: Digit | '.'): Entry {
  const { digits, carried, percent } = entry.current;
  if (percent) return typeDigit(typeOperator(entry, '×'), key);
  if (carried) return typeDigit(dropNumber(entry), key);
  if (key === '.') return change(entry, { digits: digits.includes('.') ? digits : `${digits}.` });
  return change(entry, { digits: digits === '0' ? key : digits + key });
}

function backspace(entry: Entry): Entry {
  const { digits, carried, negative, percent } = entry.current;
  if (percent) return change(entry, { percent: false });
  if (carried) return dropNumber(entry);
  if (digits) return change(entry, { digits: digits.slice(0, -1) });
  if (negative) return change(entry, { negative: false });
  const previous = entry.earlier.at(-1);
  return previous ? { earlier: entry.earlier.slice(0, -1), current: previous } : emptyEntry;
}

function equals(entry: Entry): Entry {
  const terms = completeTerms(termsOf(entry));
  const current = terms.at(-1);
  if (!current || entry.outcome) return entry;
  return { earlier: terms.slice(0, -1), current, outcome: evaluate(terms) };
}

function applyKey(entry: Entry, key: Key): Entry {
  const { outcome } = entry;
  const continued = outcome?.ok ? { earlier: [], current: carry(outcome.value) } : entry;
  const { digits, negative } = continued.current;
  switch (key) {
    case 'C':
      return emptyEntry;
    case '=':
      return equals(entry);
    case '⌫':
      // After an answer it takes back the Equals, so that the sum can be corrected.
      return outcome?.ok ? change(entry, {}) : backspace(entry);
    case '±':
      return change(continued, { negative: !negative && digits !== '0' });
    case '%':
      return change(continued, { percent: digits !== '' });
    case '+':
    case '−':
    case '×':
    case '÷':
      return typeOperator(continued, key);
    default:
      return typeDigit(outcome ? emptyEntry : entry, key);
  }
}

export function pressKey(entry: Entry, key: Key): Outcome<Entry> {
  return withinLimit(applyKey(entry, key));
}

/** Puts an earlier answer in place of the number being typed. After Equals it starts afresh. */
export function reuseAnswer(entry: Entry, answer: Fraction): Outcome<Entry> {
  const { earlier, current } = entry.outcome ? emptyEntry : entry;
  return withinLimit({ earlier, current: carry(answer, current.operator) });
}

/** The answer so far. There is none while a divisor is 0, since it may yet become 0.5. */
export function preview(entry: Entry): Outcome<Fraction> | undefined {
  const { operator, digits, carried, percent } = entry.current;
  const divisorUnfinished = operator === '÷' && /^[0.]+$/.test(digits) && !carried && !percent;
  return entry.outcome ?? (divisorUnfinished ? undefined : evaluate(termsOf(entry)));
}

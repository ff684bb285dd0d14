import { mixesCurrencies } from '@/lib/numbers/unit-words';
import { accept, refuse, type Outcome } from '@/lib/outcome';
import {
  add,
  divide,
  fraction,
  multiply,
  negate,
  readFraction,
  toDecimal,
  type Fraction,
} from './fraction';

export type Operator = '+' | '−' | '×' | '÷';

/** A number and the operator before it. */
export type Term = {
  /** The first term has none. */
  operator?: Operator;
  /** Unsigned, with a point. Empty while the number is still to come. */
  digits: string;
  /** The exact size of an earlier answer, of which `digits` is the rounded form. */
  carried?: string;
  /** The number as a keyboard or a paste wrote it, where that is more than the keypad can. */
  typed?: string;
  /** Why `typed` is not a number. */
  fault?: string;
  negative?: boolean;
  percent?: boolean;
};

const largestExponent = 999;
const zero = fraction(0);
const one = fraction(1);
const hundredth = fraction('0.01');

function valueOf({ digits, carried, negative, percent }: Term): Fraction {
  const size = carried ? readFraction(carried) : fraction(`0${digits}`);
  const signed = negative ? negate(size) : size;
  return percent ? multiply(signed, hundredth) : signed;
}

export function isBegun({ digits, typed }: Term): boolean {
  return Boolean(digits || typed);
}

/** Leaves out a last operator that has no number yet. */
export function completeTerms(terms: readonly Term[]): Term[] {
  return terms.filter(isBegun);
}

export function evaluate(terms: readonly Term[]): Outcome<Fraction> {
  if (mixesCurrencies(terms.flatMap(({ typed, fault }) => (typed && !fault ? typed : []))))
    return refuse('Use one currency at a time');
  let sum = zero;
  let product = zero;
  let productIsShareOfSum = false;
  // A share scales the sum. Adding it instead would double the fraction's length at every %.
  const total = (): Fraction =>
    productIsShareOfSum ? multiply(sum, add(one, product)) : add(sum, product);

  for (const term of completeTerms(terms)) {
    if (term.fault) return refuse(term.fault);
    const value = valueOf(term);
    if (term.operator === '×') {
      product = multiply(product, value);
    } else if (term.operator === '÷') {
      if (value.top.isZero()) return refuse('Cannot divide by zero');
      product = divide(product, value);
    } else {
      sum = total();
      product = term.operator === '−' ? negate(value) : value;
      productIsShareOfSum = Boolean(term.operator && term.percent);
    }
  }

  const answer = total();
  const exponent = toDecimal(answer).e ?? 0;
  if (exponent > largestExponent) return refuse('The result is too large');
  if (exponent < -largestExponent) return refuse('The result is too small');
  return accept(answer);
}

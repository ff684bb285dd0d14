import { keep, readKept } from '@/lib/kept';
import { shapedLike } from '@/lib/shape';
import { emptyEntry, maxKeys, termsOf, type Entry } from './entry';
import type { Term } from './expression';

const digitsShape = /^\d*\.?\d*(e-?\d{1,3})?$/;
const carriedShape = /^\d+(\.\d+)?(e[-+]\d{1,4})?(\/(?=[\d.]*[1-9])\d+(\.\d+)?(e[-+]\d{1,4})?)?$/;

function isTerm(stored: unknown): boolean {
  if (!shapedLike<Term>({ digits: '' }, stored)) return false;
  const { operator = '+', digits, carried = '', typed = '', fault = '' } = stored;
  return (
    shapedLike([''], [operator, carried, typed, fault]) &&
    /^[+−×÷]$/.test(operator) &&
    (carried ? carriedShape.test(carried.replace(/(^|\/)-/g, '$1')) : digitsShape.test(digits))
  );
}

function isEntry(stored: unknown): boolean {
  return (
    shapedLike(emptyEntry, stored) &&
    stored.earlier.length <= maxKeys &&
    termsOf(stored).every(isTerm)
  );
}

export function keptEntry(): Entry {
  return readKept('calculator', 'entry', emptyEntry, { valid: isEntry });
}

export function keepEntry(entry: Entry): void {
  keep('calculator', 'entry', entry === emptyEntry ? undefined : entry);
}

import type { NumberLocale } from '@/lib/device/region';
import { toPlainMarks, withoutFlourish } from '@/lib/numbers/typed-text';
import {
  answerOf,
  emptyEntry,
  extendNumber,
  maxKeys,
  pressKey,
  readyForNumber,
  withinLimit,
  type Entry,
  type Key,
} from './entry';
import { isBegun } from './expression';
import { textOf } from './term';

const signs: Partial<Record<string, Key>> = {
  '+': '+',
  '-': '−',
  '*': '×',
  '×': '×',
  '·': '×',
  '⋅': '×',
  x: '×',
  '/': '÷',
  '÷': '÷',
  '%': '%',
};

/** What only a keyboard means. In a paste these are text. */
const commands: Partial<Record<string, Key>> = { '=': '=', c: 'C', n: '±' };

/** A letter within a word is not a key, nor is the sign within 1e-9. */
function keyFor(
  keys: typeof signs,
  character: string,
  { current, finished }: Entry,
): Key | undefined {
  const belongs = /\de$/i.test(current.typed ?? '') ? /[a-z+-]/i : /[a-z]/i;
  return current.fault && !finished && belongs.test(character)
    ? undefined
    : keys[character.toLowerCase()];
}

/** Written text is taken at its word, where the keypad forgives: 5--3 is 8, and 2**3 is not 6. */
function write(entry: Entry, character: string, locale: NumberLocale): Entry {
  const plain = toPlainMarks(character);
  const key = keyFor(signs, plain, entry);
  const { current, finished } = entry;
  const begun = isBegun(current);
  if (!key) {
    const open = begun && !finished && !current.percent && !current.carried;
    return plain === '' || (!open && plain.trim() === '')
      ? entry
      : extendNumber(entry, character, locale);
  }
  if (key === '−' && !begun && (current.operator !== '+' || current.negative))
    return pressKey(entry, '±', locale);
  const misplaced =
    key === '%'
      ? !begun || (current.percent && !finished)
      : !begun && key !== '+' && key === current.operator;
  return misplaced ? extendNumber(entry, character, locale) : pressKey(entry, key, locale);
}

/** One key of a hardware keyboard. */
export function typeCharacter(entry: Entry, character: string, locale: NumberLocale): Entry {
  const command = keyFor(commands, character, entry);
  if (command) return pressKey(entry, command, locale);
  const bounced =
    /[.,]/.test(character) && !entry.finished && textOf(entry.current, locale).endsWith(character);
  return bounced ? entry : write(entry, character, locale);
}

/** A typist corrects one operator with the next. In a paste, + is a sign there and others are faults. */
function writePasted(entry: Entry, character: string, locale: NumberLocale): Entry {
  const key = isBegun(entry.current) ? undefined : keyFor(signs, toPlainMarks(character), entry);
  if (key === '+') return entry;
  return (key === '×' || key === '÷' ? extendNumber : write)(entry, character, locale);
}

/** The dash of "12.-" or "500/-" closes a price when an operator comes before the next number. */
const closingDash = /(?<=\d)[.,/]--?(?!-)(?=\P{N}*(?:[-+*×·⋅/÷]|\bx(?![a-z])))/giu;

/** One character, or a dash that may as well close a price as subtract, which is then no key. */
const pastedPiece = /(?<=\d)[.,/]-[-\s]|[^]/gu;

/** "½" stays one character, so that its bar does not divide what stands before it. */
function plainCharacter(character: string): string {
  const plain = toPlainMarks(character);
  return plain.length > 1 ? character : plain;
}

/** Puts a number or a sum in place of the number being typed. */
export function pasteText(entry: Entry, text: string, locale: NumberLocale): Entry {
  if (text.length > 2 * maxKeys) return { ...entry, overflowed: true };
  const sum = withoutFlourish([...text.trim()].map(plainCharacter).join(''))
    .replace(closingDash, '')
    .replace(/^=|=$/g, '')
    .replace(/^([^%+−-]*%) ?of\b/i, '$1×');
  const pasted = [...sum.matchAll(pastedPiece)].reduce(
    (sofar, [piece]) => writePasted(sofar, piece, locale),
    readyForNumber(entry),
  );
  return withinLimit(entry, text.trimEnd().endsWith('=') ? pressKey(pasted, '=', locale) : pasted);
}

const dateShape = /^\s*(\d{4}([-/])\d\d?\2\d\d?|\d\d?([-/])\d\d?\3\d{4})\s*$/;

/** A whole sum with its Equals. A lone number, a date or anything unreadable gives nothing. */
export function readSum(text: string, locale: NumberLocale): Entry | undefined {
  const entry = pressKey(pasteText(emptyEntry, text, locale), '=', locale);
  const isSum = entry.earlier.length > 0 || entry.current.percent;
  return isSum && !dateShape.test(text) && answerOf(entry) ? entry : undefined;
}

import { capitalise, patternsFor } from './letters';
import { toSentences, toTitle } from './prose';

export type CaseForm = { name: string; convert: (text: string) => string };

/** The lower-case words of a name in code, whichever way the text separates them. */
function toSnake(text: string): string {
  const { humps, innerApostrophes, separators, strayMarks } = patternsFor(text);
  // Several scans that seldom match are far quicker than one that matches every word.
  return text
    .replace(humps, ' $&')
    .replace(innerApostrophes, '')
    .replace(separators, ' ')
    .replace(strayMarks, '')
    .replace(/ {2,}/g, ' ')
    .trim()
    .toLowerCase()
    .replaceAll(' ', '_');
}

function toCamel(text: string): string {
  const [first = '', ...others] = toSnake(text).split('_');
  return first + others.map(capitalise).join('');
}

export const caseForms: readonly CaseForm[] = [
  { name: 'UPPER', convert: (text) => text.toUpperCase() },
  { name: 'lower', convert: (text) => text.toLowerCase() },
  { name: 'Title', convert: toTitle },
  { name: 'Sentence', convert: toSentences },
  { name: 'camelCase', convert: toCamel },
  { name: 'snake_case', convert: toSnake },
];

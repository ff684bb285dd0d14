import { splitLines } from '@/lib/text/lines';

export type CaseForm = { name: string; convert: (text: string) => string };

// An apostrophe or a joiner between letters is part of the word.
const words = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*(?:['’\u200c\u200d]\p{L}[\p{L}\p{M}\p{N}]*)*/gu;
const apostrophes = /['’]/g;
const lowerBeforeCapital = /\p{Ll}\p{M}*(?=\p{Lu})/gu;
// Splits "XMLHttp" and "top10Tips", but not the plural in "URLs".
const beforeCapitalisedWord = /[\p{Lu}\p{N}]\p{M}*(?=\p{Lu}\p{M}*(?!s(?!\p{L}))\p{Ll})/gu;

const sentenceEnd = /[.!?…؟।]["'’”»)\]]*\s|[。！？]/;
const abbreviationInSentence = /(?:^|\P{L})(?:e\.g|i\.e|vs)\.$/iu;
const pronounI = /^I(?:['’](?:m|d|ll|ve|M|D|LL|VE))?$/;
// Georgian has capitals for whole headings, and never starts a word with one.
const georgian = /[\u10d0-\u10ff]/;

function capitalise(word: string): string {
  const [first = ''] = word;
  // The whole word is lowered together, as a Greek sigma's form depends on its place.
  const lower = word.toLowerCase();
  if (georgian.test(lower.charAt(0))) return lower;
  // A ligature such as "ﬁ" becomes two letters, and only the first is a capital.
  const [capital = '', ...expansion] = first.toUpperCase();
  return capital + expansion.join('').toLowerCase() + lower.slice(first.toLowerCase().length);
}

function toSentences(text: string): string {
  let previousEnd = 0;
  return text.replace(words, (word: string, start: number) => {
    const gap = text.slice(previousEnd, start);
    const previousEnding = text.slice(Math.max(0, previousEnd - 4), previousEnd + 1);
    const startsSentence =
      previousEnd === 0 ||
      splitLines(gap).length > 1 ||
      (sentenceEnd.test(gap) && !abbreviationInSentence.test(previousEnding));
    previousEnd = start + word.length;
    return startsSentence || pronounI.test(word) ? capitalise(word) : word.toLowerCase();
  });
}

/** The lower-case words of a name in code, whichever way the text separates them. */
function identifierWords(text: string): string[] {
  const spaced = text.replace(beforeCapitalisedWord, '$& ').replace(lowerBeforeCapital, '$& ');
  return (spaced.match(words) ?? []).map((word) => word.replace(apostrophes, '').toLowerCase());
}

function toCamel(text: string): string {
  return identifierWords(text)
    .map((word, index) => (index === 0 ? word : capitalise(word)))
    .join('');
}

export const caseForms: readonly CaseForm[] = [
  { name: 'UPPER', convert: (text) => text.toUpperCase() },
  { name: 'lower', convert: (text) => text.toLowerCase() },
  { name: 'Title', convert: (text) => text.replace(words, capitalise) },
  { name: 'Sentence', convert: toSentences },
  { name: 'camelCase', convert: toCamel },
  { name: 'snake_case', convert: (text) => identifierWords(text).join('_') },
];

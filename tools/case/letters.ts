/** The insides of character classes. */
type Alphabet = { letter: string; upper: string; lower: string; mark: string; digit: string };
type Patterns = Record<
  'words' | 'humps' | 'innerApostrophes' | 'separators' | 'strayMarks',
  RegExp
>;

/** Every mark that keyboards and word processors leave for an apostrophe. */
export const apostrophe = "['’‘ʼ`´′＇]";

const withinWord = `${apostrophe.slice(0, -1)}\u00ad]`;
const joiners = '\u200c\u200d';

// Where it can, a pattern starts with its rarest character and looks back, so that a scan is quick.
function patternsOf({ letter, upper, lower, mark, digit }: Alphabet): Patterns {
  const pattern = (source: string): RegExp => new RegExp(source, mark ? 'gu' : 'g');
  const any = letter + mark + digit;
  const marks = mark && `[${mark}]*`;
  return {
    // An apostrophe, a soft hyphen or a joiner before a letter is part of the word.
    words: pattern(
      `[${letter}${digit}][${any}]*(?:(?:${withinWord}|[${joiners}])[${letter}][${any}]*)*`,
    ),
    // The capital that starts a word in "camelCase", "XMLHttp" and "top10Tips", but not in "URLs".
    humps: pattern(
      `[${upper}](?:(?<=[${lower}]${marks}.)|(?<=[${upper}${digit}]${marks}.)(?=${marks}(?!s(?![${letter}]))[${lower}]))`,
    ),
    innerApostrophes: pattern(`${withinWord}(?<=[${any}].)(?=[${letter}])`),
    separators: pattern(`[^ ${any}${joiners}][^${letter}${digit}]*`),
    strayMarks: pattern(`[${mark}${joiners}](?<![${any}${joiners}].)[${mark}${joiners}]*`),
  };
}

const [upper, lower] = ['A-ZÀ-ÖØ-ÞŒ', 'a-zß-öø-ÿœ'];
const western = patternsOf({ letter: lower + upper, upper, lower, mark: '', digit: '0-9' });
const westernRuns = new RegExp(`[\\0-\\x7f${upper}${lower}]+`, 'g');
let anyScript: Patterns | undefined;

/** Hermes tries a `\p{…}` class range by range, so text that needs none is read without them. */
export function patternsFor(text: string): Patterns {
  if (!/[\p{L}\p{M}\p{N}]/u.test(text.replace(westernRuns, ''))) return western;
  anyScript ??= patternsOf({
    letter: '\\p{L}',
    upper: '\\p{Lu}',
    lower: '\\p{Ll}',
    mark: '\\p{M}',
    digit: '\\p{N}',
  });
  return anyScript;
}

// Georgian has capitals for whole headings, and never starts a word with one.
const georgian = /[\u10d0-\u10ff]/;

export function capitalise(word: string): string {
  const [first = ''] = word;
  // The whole word is lowered together, as a Greek sigma's form depends on its place.
  const lowered = word.toLowerCase();
  if (georgian.test(lowered.charAt(0))) return lowered;
  // A ligature such as "ﬁ" becomes two letters, and only the first is a capital.
  const [capital = '', ...expansion] = first.toUpperCase();
  return capital + expansion.join('').toLowerCase() + lowered.slice(first.toLowerCase().length);
}

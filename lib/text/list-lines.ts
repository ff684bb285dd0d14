import { splitLines } from './lines';
import { tidyName } from './short-name';

/** `line` counts from 1, blank lines included, for a message that points at it. */
export type ListLine = { text: string; checked: boolean; line: number };

type Numbered = { number: number; dotted: boolean; spaced: boolean; rest: string };

// Spaces, and the invisible marks that come with text copied from a page or a chat.
const blank = '[ \\u00ad\\u061c\\u200b-\\u200f\\u202a-\\u202e\\u2060-\\u2069]';
const blankEnds = new RegExp(`^${blank}+|(?<!${blank})${blank}+$`, 'g');

// A dash needs a space or a word after it, so "-5" stays whole, and a star a space. U+F0B7 is Word's.
const bullet = '[-*+–—](?: |$)|[-–—](?=[\\p{L}\\[])|[•◦▪▫■‣⁃·●○\\uf0b7]\\ufe0f?';
const emptyBox = '\\[ ?\\]|[☐□◻⬜🔲]\\ufe0f?';
const tickedBox = '\\[ ?[xX✓✔] ?\\]|[☑☒✓✔✅]\\ufe0f?';
const markers = new RegExp(
  `^(?:(?:${bullet})${blank}*)?(?:(?:${emptyBox}|(${tickedBox}))${blank}*)?`,
  'u',
);
const numbering = /^\(?(\d{1,5})(\.?\)|\.)( |(?=[\p{L}[]))(.+)/u;
const starredWord = /^\*\p{L}[^*]*$/u;
const germanMonth =
  /^(j[aä]n(uar|ner)?|feb(ruar)?|m(ä|ae)rz?|apr(il)?|mai|ju[nl]i?|aug(ust)?|sep(t|tember)?|okt(ober)?|(nov|dez)(ember)?)(?!\p{L})/iu;

function withoutMarkers({ text, checked, line }: ListLine): ListLine {
  const [marks = '', tick] = markers.exec(text) ?? [];
  return { text: text.slice(marks.length), checked: checked || tick !== undefined, line };
}

function readNumbering({ text }: ListLine): Numbered | undefined {
  const [, digits, mark, gap, rest] = numbering.exec(text) ?? [];
  return rest === undefined
    ? undefined
    : { number: Number(digits), dotted: mark === '.', spaced: gap === ' ', rest };
}

function mayBeDate({ dotted, rest }: Numbered): boolean {
  return dotted && germanMonth.test(rest);
}

/** "1." also starts a date or a rank, so numbers are markers only where they count different things. */
function markersAmong(numbered: readonly Numbered[]): readonly Numbered[] {
  const [first, second] = numbered;
  if (!first || !numbered.some(({ dotted }) => dotted)) return numbered;
  if (numbered.every(mayBeDate)) return [];
  if (!second) return first.number === 1 && first.spaced ? numbered : [];
  const jumps = numbered.map(({ number }, index) => {
    const previous = numbered[index - 1];
    return previous !== undefined && number !== 1 && number !== previous.number + 1;
  });
  const counts =
    (first.number === 1 && second.number === 2) ||
    2 * jumps.filter(Boolean).length < numbered.length;
  return counts && numbered.some(({ rest }) => rest !== first.rest)
    ? numbered.filter((each, index) => !(jumps[index] && mayBeDate(each)))
    : [];
}

/** The first step of `readListLines`, in which no line depends on another. */
export function readEachLine(text: string): ListLine[] {
  return splitLines(text)
    .map((line, index) =>
      withoutMarkers({
        text: tidyName(line).replace(blankEnds, ''),
        checked: false,
        line: index + 1,
      }),
    )
    .filter((line) => line.text !== '');
}

/** The second step: numbers, and stars with no space, which are markers only in company. */
export function withoutSharedMarkers(lines: ListLine[]): ListLine[] {
  const numbered = lines.map(readNumbering);
  const counting = new Set(markersAmong(numbered.filter((each) => each !== undefined)));
  const starred = new Set(lines.filter(({ text }) => starredWord.test(text)));
  return lines.map((line, index) => {
    if (starred.size > 1 && starred.has(line)) return { ...line, text: line.text.slice(1) };
    const marker = numbered[index];
    const item =
      marker && counting.has(marker) ? withoutMarkers({ ...line, text: marker.rest }) : line;
    return item.text === '' ? line : item;
  });
}

/** The lines that are not blank, each with single spaces and without its bullet, number or box. */
export function readListLines(text: string): ListLine[] {
  return withoutSharedMarkers(readEachLine(text));
}

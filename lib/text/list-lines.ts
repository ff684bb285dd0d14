import { splitLines } from './lines';
import { tidyName } from './short-name';

/** `line` counts from 1, blank lines included, for a message that points at it. */
export type ListLine = { text: string; checked: boolean; line: number };

type Numbered = { number: number; dotted: boolean; rest: string };

// Spaces, and the invisible marks that come with text copied from a page or a chat.
const blank = '[ \\u00ad\\u061c\\u200b-\\u200f\\u202a-\\u202e\\u2060-\\u2069]';
const blankEnds = new RegExp(`^${blank}+|(?<!${blank})${blank}+$`, 'g');

// A dash or a star needs a space after it, so that "-5" and "*NSYNC" stay whole. U+F0B7 is Word's.
const bullet = '[-*+–—](?: |$)|[•◦▪▫■‣⁃·●○\\uf0b7]\\ufe0f?';
const emptyBox = '\\[ ?\\]|[☐□◻⬜🔲]\\ufe0f?';
const tickedBox = '\\[ ?[xX✓✔] ?\\]|[☑☒✓✔✅]\\ufe0f?';
const markers = new RegExp(
  `^(?:(?:${bullet})${blank}*)?(?:(?:${emptyBox}|(${tickedBox}))${blank}*)?`,
  'u',
);
const numbering = /^\(?(\d{1,5})(\.?\)|\.) (.+)/;

function withoutMarkers({ text, checked, line }: ListLine): ListLine {
  const [marks = '', tick] = markers.exec(text) ?? [];
  return { text: text.slice(marks.length), checked: checked || tick !== undefined, line };
}

function readNumbering({ text }: ListLine): Numbered | undefined {
  const [, digits, mark, rest] = numbering.exec(text) ?? [];
  return rest === undefined ? undefined : { number: Number(digits), dotted: mark === '.', rest };
}

/** "1." also starts a German date, so numbers are markers only where they count different things. */
function areMarkers(numbered: readonly Numbered[]): boolean {
  if (!numbered.some(({ dotted }) => dotted)) return true;
  const countsUp = numbered.every(({ number }, index) => {
    const previous = numbered[index - 1];
    return number === 1 || (previous ? number === previous.number + 1 : numbered.length > 1);
  });
  const [first, ...others] = numbered;
  return countsUp && (others.length === 0 || others.some(({ rest }) => rest !== first?.rest));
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

export function withoutNumbering(lines: ListLine[]): ListLine[] {
  const numbered = lines.map(readNumbering);
  if (!areMarkers(numbered.filter((each) => each !== undefined))) return lines;
  return lines.map((line, index) => {
    const rest = numbered[index]?.rest;
    const item = rest === undefined ? line : withoutMarkers({ ...line, text: rest });
    return item.text === '' ? line : item;
  });
}

/** The lines that are not blank, each with single spaces and without its bullet, number or box. */
export function readListLines(text: string): ListLine[] {
  return withoutNumbering(readEachLine(text));
}

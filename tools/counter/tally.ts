import { countCharacters } from '@/lib/text/length';
import { splitLines } from '@/lib/text/lines';
import { readInPieces } from '@/lib/text/pieces';

type Totals = { characters: number; charactersNoSpaces: number; words: number; lines: number };

/** A run is what stands between two separators. The first and last may go on in other pieces. */
type Counts = {
  characters: number;
  spaces: number;
  lineBreaks: number;
  words: number;
  runsAreWords: readonly boolean[];
};

const wordSeparator = /[\s—―]+/;
// Emoji and currency signs say something, and punctuation, rules and arrows do not.
const meaningful = /[\p{L}\p{N}\p{Sc}\p{Extended_Pictographic}\u{1f1e6}-\u{1f1ff}]/u;

function count(text: string): Counts {
  const runsAreWords = text.split(wordSeparator).map((run) => meaningful.test(run));
  return {
    characters: countCharacters(text),
    spaces: text.match(/\r\n|\s/g)?.length ?? 0,
    lineBreaks: splitLines(text).length - 1,
    words: runsAreWords.filter(Boolean).length,
    runsAreWords,
  };
}

/** Whether one character ends and another starts here, whatever came earlier. */
function partsCharacters(text: string, index: number): boolean {
  const last = [...text.slice(Math.max(0, index - 2), index)].pop() ?? '';
  const [next = ''] = text.slice(index, index + 2);
  // Only a conjunct and a joined emoji depend on more than their neighbour, so both are supposed.
  return ['क्', '👩'].every(
    (earlier) => countCharacters(earlier + last + next) > countCharacters(earlier + last),
  );
}

// A prime, so that the search does not fall in step with a repeated emoji.
const searchStride = 13;

function nextCharacterStart(text: string, from: number): number {
  let index = from;
  while (index < text.length && !partsCharacters(text, index)) index += searchStride;
  return Math.min(index, text.length);
}

/** Counts one field's text as it changes. */
export function createTally(): (text: string) => Totals {
  const countPieces = readInPieces(nextCharacterStart, count);
  return (text) => {
    const totals = { characters: 0, charactersNoSpaces: 0, words: 0, lines: text === '' ? 0 : 1 };
    let inWord = false;
    for (const { characters, spaces, lineBreaks, words, runsAreWords } of countPieces(text)) {
      totals.characters += characters;
      totals.charactersNoSpaces += characters - spaces;
      totals.lines += lineBreaks;
      totals.words += inWord && runsAreWords[0] ? words - 1 : words;
      inWord = runsAreWords.at(-1) || (inWord && runsAreWords.length === 1);
    }
    return totals;
  };
}

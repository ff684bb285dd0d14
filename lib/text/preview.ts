import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { splitLines } from './lines';

const maxLines = 5;

/** The start of the text, in whole characters and at most five lines. */
export function previewOf(
  text: string,
  maxCharacters: number,
): { start: string; shortened: boolean } {
  const trimmed = text.trim();
  let start = '';
  let characters = 0;
  let lines = 1;
  for (const character of splitGraphemes(trimmed)) {
    characters += 1;
    lines += splitLines(character).length - 1;
    if (characters > maxCharacters || lines > maxLines) break;
    start += character;
  }
  return { start, shortened: start.length < trimmed.length };
}

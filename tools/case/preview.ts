import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { splitLines } from '@/lib/text/lines';

const previewCharacters = 200;
const previewLines = 5;

/** The start of the text, in whole characters. Only this much is converted for the screen. */
export function previewOf(text: string): { start: string; shortened: boolean } {
  const trimmed = text.trim();
  let start = '';
  let characters = 0;
  let lines = 1;
  for (const character of splitGraphemes(trimmed)) {
    characters += 1;
    lines += splitLines(character).length - 1;
    if (characters > previewCharacters || lines > previewLines) break;
    start += character;
  }
  return { start, shortened: start.length < trimmed.length };
}

import { empty, readAs, refused, type Reading } from '@/lib/reading';
import { readListLines } from '@/lib/text/list-lines';
import { plural } from '@/lib/text/plural';
import { checkName } from '@/lib/text/short-name';

/** Names pasted one a line, for `places` finishers in order. */
export function readPastedNames(text: string, places: number): Reading<string[]> {
  const lines = readListLines(text);
  if (lines.length === 0) return empty;
  if (lines.length > places)
    return refused(`${plural(lines.length, 'name')} for ${plural(places, 'place')} from here on`);
  for (const { text: name, line } of lines) {
    const problem = checkName(name);
    if (problem) return refused(`Line ${line}: ${problem}`);
  }
  return readAs(lines.map((line) => line.text));
}

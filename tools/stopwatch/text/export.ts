import { unparse } from 'papaparse';
import type { NumberFormatter } from '@/lib/numbers/format';
import { runFigures } from './figures';
import { timeText } from './time';
import { cutToHundredths, findExtremes, markOf, shownLapMs, unfinishedLapMs } from '../rules/laps';
import type { Run } from '../rules/run';

type Line = { number: number; name: string; lapMs: number; splitMs: number; note: string };

function linesOf({ laps, totalMs }: Run): Line[] {
  const extremes = findExtremes(laps);
  const lines: Line[] = laps.map(({ name, splitMs }, index) => ({
    number: index + 1,
    name,
    lapMs: shownLapMs(laps, index),
    splitMs,
    note: markOf(laps, index, extremes) ?? '',
  }));
  const lapMs = unfinishedLapMs(laps, totalMs);
  if (lapMs > 0)
    lines.push({ number: laps.length + 1, name: '', lapMs, splitMs: totalMs, note: 'unfinished' });
  return lines;
}

export function runAsText(run: Run, title: string, numbers: NumberFormatter): string {
  const laps = linesOf(run).map(({ number, name, lapMs, splitMs, note }) =>
    [`Lap ${number}`, timeText(lapMs), `(${timeText(splitMs)})`, note, name]
      .filter(Boolean)
      .join('  '),
  );
  const figures = runFigures(run, numbers).map(({ label, value }) => `${label}: ${value}`);
  return [[title, `Total: ${timeText(run.totalMs)}`], laps, figures]
    .filter((block) => block.length > 0)
    .map((block) => block.join('\n'))
    .join('\n\n');
}

// Without this mark, Excel reads UTF-8 as another encoding.
const byteOrderMark = '\ufeff';

/** Where the decimal mark is a comma, spreadsheets expect semicolons between the columns. */
export function runAsCsv(run: Run, decimal: string): string {
  const seconds = (ms: number): string =>
    (cutToHundredths(ms) / 1000).toFixed(2).replace('.', decimal);
  // With no hours, some spreadsheets would read minutes as hours.
  const duration = (ms: number): string =>
    (ms < 3_600_000 ? '0:' : '') + timeText(ms).replace('.', decimal);
  const fields = ['Lap', 'Name', 'Lap time', 'Split', 'Lap (s)', 'Split (s)', 'Note'];
  const data = linesOf(run).map(({ number, name, lapMs, splitMs, note }) => [
    number,
    name,
    duration(lapMs),
    duration(splitMs),
    seconds(lapMs),
    seconds(splitMs),
    note,
  ]);
  return (
    byteOrderMark +
    unparse({ fields, data }, { delimiter: decimal === ',' ? ';' : ',', escapeFormulae: true })
  );
}

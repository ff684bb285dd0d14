import { unparse } from 'papaparse';
import { twoDigits } from '@/lib/dates/format';
import type { NumberFormatter } from '@/lib/numbers/format';
import { lapNote, type SharedRun } from './run-text';
import { gapsToTarget, gapToRival, raceGapMs, unfinishedMs } from '../rules/run';
import { countLaps, gapToWinner, type Lane, type Lap } from '../rules/timing';
import { paceMs, paceUnits } from '../rules/units';
import { kinds, nounTitle } from '../text/kinds';
import { planText } from '../text/plan';

/** The columns that only some runs have. */
type Extras = Record<'person' | 'change' | 'winner' | 'rest' | 'pace' | 'target' | 'race', boolean>;

type Writer = {
  /** Between the columns. */
  bar: string;
  text: (text: string) => string;
  seconds: (ms: number | null | undefined) => string;
  duration: (ms: number) => string;
};

// Without this mark, Excel reads UTF-8 as another encoding.
const byteOrderMark = '\ufeff';

/** Where the decimal mark is a comma, spreadsheets expect semicolons between the columns. */
function createWriter(decimal: string): Writer {
  const bar = decimal === ',' ? ';' : ',';
  const pairs = Array.from({ length: 100 }, (_, value) => twoDigits(value));
  const fractions = pairs.map((pair) => decimal + pair);
  const sixtieths = pairs.map((pair) => `:${pair}`);
  return {
    bar,
    text: (text) => text && unparse([[text]], { delimiter: bar, escapeFormulae: true }),
    seconds(ms) {
      if (typeof ms !== 'number') return '';
      const size = ms < 0 ? -ms : ms;
      return (ms < 0 ? '-' : '') + ((size / 1000) | 0) + fractions[((size % 1000) / 10) | 0];
    },
    // With no hours, some spreadsheets would read minutes as hours.
    duration: (ms) =>
      `${(ms / 3_600_000) | 0}` +
      sixtieths[((ms / 60_000) % 60) | 0] +
      sixtieths[((ms / 1000) % 60) | 0] +
      fractions[((ms % 1000) / 10) | 0],
  };
}

function extrasOf(shared: readonly SharedRun[]): Extras {
  const plans = shared.map(({ run }) => run.plan);
  return {
    person: plans.some(({ kind }) => kind === 'group'),
    change: plans.some(({ kind }) => kind !== 'finish'),
    winner: plans.some(({ kind }) => kind === 'finish'),
    rest: plans.some(({ rest }) => rest !== 'none'),
    pace: plans.some(({ lapMetres }) => lapMetres !== null),
    target: plans.some(({ targetMs }) => targetMs !== null),
    race: shared.some(({ rival }) => rival),
  };
}

function headings(shared: readonly SharedRun[], has: Extras): string[] {
  const [only = 'Lap', ...others] = new Set(shared.map(({ run }) => nounTitle(run.plan)));
  const noun = others.length > 0 ? 'Lap' : only;
  return [
    [noun, 'Name', `${noun} time`, 'Split', `${noun} (s)`, 'Split (s)', 'Note'],
    has.person && 'Person',
    has.change && 'Change (s)',
    has.winner && 'Gap to winner (s)',
    has.rest && 'Rest before (s)',
    has.pace && ['Pace', 'Pace per'],
    has.target && ['Target gap (s)', 'Total target gap (s)'],
    has.race && ['Race gap (s)', 'Race result (s)'],
    ['Run', 'Date', 'Kind', 'Plan', 'Total'],
  ].flatMap((names) => names || []);
}

/** "2027-01-06 14:02" in the phone's zone, which every spreadsheet reads. */
function localMoment(epochMs: number): string {
  const offsetMs = new Date(epochMs).getTimezoneOffset() * 60_000;
  return new Date(epochMs - offsetMs).toISOString().slice(0, 16).replace('T', ' ');
}

/** Joined by hand, in the order of the headings: a phone has no JIT, and a run has 10,000 rows. */
function lapCells(
  { run, rival }: SharedRun,
  lane: Lane,
  lap: Lap,
  has: Extras,
  write: Writer,
): string {
  const { bar, text, seconds, duration } = write;
  const { plan } = run;
  const places = plan.kind === 'finish';
  const ms = places ? lap.splitMs : lap.ms;
  let row = lap.number + bar + text(lap.mark.name) + bar + timeCells(ms, lap.splitMs, write);
  row += bar + lapNote(run, lap);
  if (has.person) row += bar + lane.name;
  if (has.change) row += bar + (places ? '' : seconds(lap.changeMs));
  if (has.winner) row += bar + (places ? seconds(gapToWinner(lane, lap)) : '');
  if (has.rest) row += bar + seconds(lap.restMs);
  if (plan.lapMetres !== null) {
    const pace = paceMs(ms, lap.share * plan.lapMetres, plan.paceUnit);
    row += bar + duration(pace + 500).slice(0, -3) + bar + paceUnits[plan.paceUnit].label;
  } else if (has.pace) row += bar + bar;
  if (has.target) {
    const gaps = gapsToTarget(plan, lap);
    row += bar + seconds(gaps?.lapMs) + bar + seconds(gaps?.totalMs);
  }
  if (has.race) row += bar + seconds(rival && gapToRival(lap, rival));
  return row;
}

function timeCells(ms: number, splitMs: number, { bar, seconds, duration }: Writer): string {
  return duration(ms) + bar + duration(splitMs) + bar + seconds(ms) + bar + seconds(splitMs);
}

/** A row for each lap, rep or place of each run. Only users' own text can need quotes. */
export function runsAsCsv(shared: readonly SharedRun[], numbers: NumberFormatter): string {
  const write = createWriter(numbers.locale.decimal);
  const { bar, text, seconds, duration } = write;
  const has = extrasOf(shared);
  const columns = headings(shared, has);
  const rows = [byteOrderMark + columns.join(bar)];

  for (const each of shared) {
    const { run, rival, running } = each;
    const runCells = [
      ...(has.race ? [seconds(rival && !running ? raceGapMs(run, rival, true) : null)] : []),
      text(run.name),
      localMoment(run.startedAt),
      kinds[run.plan.kind].label,
      text(planText(run.plan, numbers)),
      duration(run.totalMs),
    ];
    const end = bar + runCells.join(bar);
    for (const lane of run.lanes) {
      const quoted = { ...lane, name: text(lane.name) };
      lane.laps.forEach((lap) => rows.push(lapCells(each, quoted, lap, has, write) + end));
    }

    // The time after the last lap, or the whole of a run that has none.
    const bare = countLaps(run) === 0;
    const lastMs = bare ? run.totalMs : unfinishedMs(run);
    if (lastMs === 0) continue;
    const number = bare ? '' : run.lanes[0].laps.length + 1;
    const cells = [
      number,
      '',
      timeCells(lastMs, run.totalMs, write),
      bare ? 'total' : 'unfinished',
    ];
    const blanks = columns.length - runCells.length - (columns.indexOf('Note') + 1);
    rows.push(cells.join(bar) + bar.repeat(blanks) + end);
  }
  return rows.join('\r\n');
}

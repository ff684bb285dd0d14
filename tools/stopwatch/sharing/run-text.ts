import type { NumberFormatter } from '@/lib/numbers/format';
import { unfinishedMs, type Run } from '../rules/run';
import { gapToWinner, rankOf, type Lane, type Lap } from '../rules/timing';
import { lapRemarks, raceText, runFigures } from '../text/figures';
import { kinds, lapTitle } from '../text/kinds';
import { joinFacts, planText } from '../text/plan';
import { clockText, signedTime, timeText } from '../text/time';
import type { RunTitle } from '../text/use-run-title';

export type SharedRun = { run: Run; rival?: Run | null; running?: boolean };

export function lapNote(run: Run, lap: Lap): string {
  const note = lap.early ? 'before its start' : (rankOf(run, lap) ?? '');
  return lap.mark.approximate ? `${note} approximate`.trim() : note;
}

function lapLines({ run, rival }: SharedRun, lane: Lane, lap: Lap): string[] {
  const facts =
    run.plan.kind === 'finish'
      ? [
          timeText(lap.splitMs),
          lap.number > 1 && signedTime(gapToWinner(lane, lap)),
          lapNote(run, lap),
          lap.mark.name,
        ]
      : [
          timeText(lap.ms),
          `(${timeText(lap.splitMs)})`,
          lapNote(run, lap),
          lap.mark.name,
          lap.changeMs !== null && `Change ${signedTime(lap.changeMs)}`,
          ...lapRemarks(run.plan, lap, rival),
        ];
  const line = [lapTitle(run.plan, lap.number), ...facts].filter(Boolean).join('  ');
  return lap.restMs ? [`Rest  ${clockText(lap.restMs)}`, line] : [line];
}

function figureLines(run: Run, numbers: NumberFormatter): string[] {
  return runFigures(run, numbers).map(({ label, value }) => `${label}: ${value}`);
}

export function runAsText(shared: SharedRun, titleOf: RunTitle, numbers: NumberFormatter): string {
  const { run, rival, running } = shared;
  const { plan, lanes, totalMs } = run;
  const cutOffMs = unfinishedMs(run);
  const heading = [
    titleOf(run),
    `Total: ${timeText(totalMs)}`,
    joinFacts([plan.kind !== 'laps' && kinds[plan.kind].label, planText(plan, numbers)]),
    rival && `Race against ${titleOf(rival)}: ${raceText(run, rival, !running)}`,
  ];
  const people = lanes.flatMap((lane) => [
    [
      lane.name,
      ...lane.laps.flatMap((lap) => lapLines(shared, lane, lap)),
      cutOffMs > 0 &&
        `${lapTitle(plan, lane.laps.length + 1)}  ${timeText(cutOffMs)}  (${timeText(totalMs)})  unfinished`,
    ],
    figureLines({ ...run, lanes: [lane] }, numbers),
  ]);
  const everyone = lanes.length > 1 ? figureLines(run, numbers) : [];
  return [heading, ...people, [everyone.length > 0 && 'Everyone', ...everyone]]
    .map((block) => block.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

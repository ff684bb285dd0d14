import type { NumberFormatter } from '@/lib/numbers/format';
import { plural } from '@/lib/text/plural';
import { kinds } from './kinds';
import { lengthText } from './plan';
import { aheadOrBehind, fasterOrSlower, paceText, shortTime, timeText } from './time';
import { compareRuns } from '../rules/comparison';
import { lapsCovered, type Plan } from '../rules/plan';
import {
  gapsToTarget,
  gapToRival,
  raceGapMs,
  raceProgress,
  resultMs,
  type Run,
} from '../rules/run';
import { mean, median, summarise } from '../rules/statistics';
import { countLaps, roundToHundredths, type Lap, type Timing } from '../rules/timing';
import { paceMs, paceUnits, type DistanceUnit, type PaceUnit } from '../rules/units';

export type Figure = { label: string; value: string };

type Candidate = [label: string, value: string | undefined | false];

const totalUnits: Record<PaceUnit, DistanceUnit> = {
  km: 'km',
  mile: 'mi',
  '100m': 'm',
  '100yd': 'yd',
};

const workedOut = (ms: number): string => timeText(roundToHundredths(ms));

/** The distance of the finished laps. */
export function distanceText(
  { plan, lanes: [{ laps }] }: Timing,
  numbers: NumberFormatter,
): string | undefined {
  if (plan.lapMetres === null) return undefined;
  const metres = lapsCovered(plan, laps.length) * plan.lapMetres;
  const unit = totalUnits[plan.paceUnit];
  return lengthText(metres, unit === 'km' && metres < 1000 ? 'm' : unit, numbers);
}

/** The pace of `ms` over that many laps. */
export function paceOver(
  { lapMetres, paceUnit }: Plan,
  ms: number,
  laps: number,
): string | undefined {
  return lapMetres === null ? undefined : paceText(paceMs(ms, laps * lapMetres, paceUnit));
}

function placeFigures({ lanes: [{ laps }] }: Timing, numbers: NumberFormatter): Candidate[] {
  const times = laps.map((place) => place.splitMs);
  const [first = 0, last = 0] = [times[0], times.at(-1)];
  return [
    ['Finishers', numbers.exact(times.length)],
    ['Winner', timeText(first)],
    ['Last', timeText(last)],
    ['Average', workedOut(mean(times))],
    ['Median', workedOut(median(times))],
    ['Range', shortTime(last - first)],
  ];
}

function lapFigures(timing: Timing): Candidate[] {
  const statistics = summarise(timing);
  if (!statistics) return [];
  const { fastest, slowest, meanMs, medianMs, spreadMs } = statistics;
  return [
    ['Fastest', timeText(fastest.ms)],
    ['Average', workedOut(meanMs)],
    ['Slowest', timeText(slowest.ms)],
    ['Median', workedOut(medianMs)],
    ['Spread', spreadMs !== undefined && `±${shortTime(spreadMs)}`],
  ];
}

function onePersonsFigures(timing: Timing, last: Lap, numbers: NumberFormatter): Candidate[] {
  const { plan } = timing;
  const target = gapsToTarget(plan, last);
  const race = raceProgress(timing);
  return [
    ['All reps', plan.rest !== 'none' && timeText(last.sumMs)],
    [
      `Pace /${paceUnits[plan.paceUnit].label}`,
      paceOver(plan, last.sumMs, lapsCovered(plan, last.number)),
    ],
    ['Distance', distanceText(timing, numbers)],
    ['Target', target && aheadOrBehind(target.totalMs)],
    [
      'Projected',
      race?.projectedMs !== undefined && race.lapsToGo > 0 && timeText(race.projectedMs),
    ],
  ];
}

/** The statistics of a run, for its screen and for sharing. No rest or unfinished lap is in them. */
export function runFigures(timing: Timing, numbers: NumberFormatter): Figure[] {
  const last = timing.lanes.length === 1 && timing.lanes[0].laps.at(-1);
  const figures =
    timing.plan.kind === 'finish' && last
      ? placeFigures(timing, numbers)
      : [...lapFigures(timing), ...(last ? onePersonsFigures(timing, last, numbers) : [])];
  return figures.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

/** The lines under a lap's row. Every lap of a run gets the same number of them. */
export function lapRemarks(plan: Plan, lap: Lap, rival?: Run | null): string[] {
  const remarks = [];
  const pace = paceOver(plan, lap.ms, lap.share);
  if (pace) remarks.push(`Pace ${pace} /${paceUnits[plan.paceUnit].label}`);
  const gaps = gapsToTarget(plan, lap);
  if (gaps)
    remarks.push(`Target: ${aheadOrBehind(gaps.lapMs)}, total ${aheadOrBehind(gaps.totalMs)}`);
  if (rival) {
    const gap = gapToRival(lap, rival);
    remarks.push(`Race: ${gap === undefined ? 'past its last lap' : aheadOrBehind(gap)}`);
  }
  return remarks;
}

/** "to beat 4:46.90", then "0.60 ahead", and at the end the verdict: "2.40 faster". */
export function raceText(run: Run, rival: Run, finished: boolean): string {
  const gapMs = raceGapMs(run, rival, finished);
  if (gapMs === undefined) return `to beat ${shortTime(resultMs(rival))}`;
  if (!finished) return aheadOrBehind(gapMs);
  const [begun, due] = compareRuns(run, rival).lapCounts;
  const verdict = fasterOrSlower(gapMs);
  return begun < due
    ? `${verdict}, ${countLaps(run)} of ${plural(due, kinds[run.plan.kind].noun)}`
    : verdict;
}

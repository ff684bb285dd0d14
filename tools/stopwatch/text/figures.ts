import type { NumberFormatter } from '@/lib/numbers/format';
import { aheadOrBehind, paceText, roundToHundredths, shortTime, timeText } from './time';
import { lastSplit, shownLapMs, type Laps } from '../rules/laps';
import { gapsToTarget, gapToRival, paceMs, paceUnits, type Course, type Run } from '../rules/run';
import { summarise } from '../rules/statistics';

export type Figure = { label: string; value: string };

/** The distance of the finished laps. */
export function distanceText(
  { laps, lapMetres, paceUnit }: Run,
  numbers: NumberFormatter,
): string | undefined {
  if (lapMetres === null) return undefined;
  const metres = laps.length * lapMetres;
  if (paceUnit === 'mile') return `${numbers.trimmed(metres / paceUnits.mile.metres, 2)} mi`;
  return paceUnit === 'km' && metres >= 1000
    ? `${numbers.trimmed(metres / 1000, 3)} km`
    : `${numbers.trimmed(metres, 2)} m`;
}

/** The statistics of a run, for the Stats tab and for sharing. The unfinished lap is in none of them. */
export function runFigures(run: Run, numbers: NumberFormatter): Figure[] {
  const { laps, lapMetres, paceUnit, targetMs } = run;
  const statistics = summarise(laps);
  if (!statistics) return [];
  const { fastestIndex, slowestIndex, meanMs, medianMs, spreadMs } = statistics;
  const figures: [string, string | undefined | false][] = [
    ['Fastest', timeText(shownLapMs(laps, fastestIndex))],
    ['Average', timeText(roundToHundredths(meanMs))],
    ['Slowest', timeText(shownLapMs(laps, slowestIndex))],
    ['Median', timeText(roundToHundredths(medianMs))],
    ['Spread', spreadMs !== undefined && `±${shortTime(spreadMs)}`],
    [
      `Pace /${paceUnits[paceUnit].label}`,
      lapMetres !== null && paceText(paceMs(lastSplit(laps), lapMetres * laps.length, paceUnit)),
    ],
    ['Distance', distanceText(run, numbers)],
    [
      'Target',
      targetMs !== null && aheadOrBehind(gapsToTarget(laps, laps.length - 1, targetMs).totalMs),
    ],
  ];
  return figures.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

/** The lines under a lap's row. Every lap of a run gets the same number of them. */
export function lapRemarks(
  laps: Laps,
  index: number,
  { lapMetres, paceUnit, targetMs }: Course,
  rival?: Laps,
): string[] {
  const remarks = [];
  if (lapMetres !== null) {
    remarks.push(
      `Pace ${paceText(paceMs(shownLapMs(laps, index), lapMetres, paceUnit))} /${paceUnits[paceUnit].label}`,
    );
  }
  if (targetMs !== null) {
    const gaps = gapsToTarget(laps, index, targetMs);
    remarks.push(`Target: ${aheadOrBehind(gaps.lapMs)}, total ${aheadOrBehind(gaps.totalMs)}`);
  }
  if (rival) {
    const gap = gapToRival(laps, rival, index);
    remarks.push(`Race: ${gap === undefined ? 'past its last lap' : aheadOrBehind(gap)}`);
  }
  return remarks;
}

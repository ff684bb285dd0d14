import type { NumberFormatter } from '@/lib/numbers/format';
import { plural } from '@/lib/text/plural';
import { kinds, lapTitle } from './kinds';
import { lengthText } from './plan';
import { aheadOrBehind, fasterOrSlower, timeText } from './time';
import type { RunTitle } from './use-run-title';
import type { Comparison, Leg } from '../rules/comparison';
import type { Plan } from '../rules/plan';
import { resultMs } from '../rules/run';
import { countLaps } from '../rules/timing';

export function legText(leg: Leg | undefined): string {
  return leg ? timeText(leg.ms) : '–';
}

export function resultsText({ first, second }: Comparison): string {
  const rested = first.plan.rest !== 'none' || second.plan.rest !== 'none';
  const results = `${timeText(resultMs(first))} against ${timeText(resultMs(second))}`;
  return rested ? `${results}, without rests` : results;
}

/** Why the verdict may be unfair. */
export function differenceText(
  { first, second, lapCounts }: Comparison,
  numbers: NumberFormatter,
): string | undefined {
  const lengths = (key: 'lap' | 'race', words: string): string | false => {
    const write = (plan: Plan): string => {
      const metres = plan[`${key}Metres`];
      return metres === null
        ? 'no distance'
        : `${lengthText(metres, plan[`${key}Unit`], numbers)} ${words}`;
    };
    const differ = first.plan[`${key}Metres`] !== second.plan[`${key}Metres`];
    return differ && `${write(first.plan)} against ${write(second.plan)}`;
  };
  const marked = [countLaps(first), countLaps(second)] as const;
  // The counts that people know, unless only the time after a last Lap sets the runs apart.
  const [ours, theirs] = marked[0] === marked[1] ? lapCounts : marked;
  const bothRaces = first.plan.raceMetres !== null && second.plan.raceMetres !== null;
  const differences = [
    lapCounts[0] !== lapCounts[1] &&
      `${plural(ours, kinds[first.plan.kind].noun)} against ${theirs}`,
    lengths('lap', 'a lap'),
    bothRaces && lengths('race', 'in all'),
  ].filter(Boolean);
  return differences.length > 0 ? `These runs differ: ${differences.join(', and ')}.` : undefined;
}

export function comparisonAsText(
  comparison: Comparison,
  titleOf: RunTitle,
  numbers: NumberFormatter,
): string {
  const { first, second, gapMs } = comparison;
  const difference = differenceText(comparison, numbers);
  return [
    `${titleOf(first)} against ${titleOf(second)}`,
    `${fasterOrSlower(gapMs)}: ${resultsText(comparison)}`,
    ...(difference ? [difference] : []),
    '',
    ...comparison.laps.map(({ number, gaps, ...lap }) =>
      [
        lapTitle(first.plan, number),
        `${legText(lap.first)} against ${legText(lap.second)}`,
        ...(gaps ? [`${fasterOrSlower(gaps.lapMs)}, total ${aheadOrBehind(gaps.totalMs)}`] : []),
      ].join('  '),
    ),
  ].join('\n');
}

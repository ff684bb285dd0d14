import type { Plan } from '../rules/plan';
import { gapsToTarget, gapToRival, type Run } from '../rules/run';
import type { Lap, Timing } from '../rules/timing';
import { lapTitle } from '../text/kinds';
import { aheadOrBehind, spokenTime } from '../text/time';

/** How far behind a lap leaves the runner: by the target if there is one, or else in the race. */
export function lapGapMs(plan: Plan, lap: Lap, rival: Run | undefined): number | undefined {
  return gapsToTarget(plan, lap)?.lapMs ?? (rival && gapToRival(lap, rival));
}

/** What is said aloud of a lap that has just ended. */
export function spokenLap({ plan, lanes }: Timing, lap: Lap, rival: Run | undefined): string {
  const gapMs = lapGapMs(plan, lap, rival);
  return [
    lanes[lap.mark.person]?.name,
    lapTitle(plan, lap.number),
    spokenTime(plan.kind === 'finish' ? lap.splitMs : lap.ms),
    gapMs !== undefined && aheadOrBehind(gapMs),
  ]
    .filter(Boolean)
    .join(', ');
}

import type { Plan } from '../rules/plan';
import { gapsToTarget, gapToRival, type Run } from '../rules/run';
import type { Lap } from '../rules/timing';
import { paceUnits } from '../rules/units';
import { paceOver } from '../text/figures';
import { aheadOrBehind } from '../text/time';

/** The brief lines under a lap's time. Every lap of a run gets the same number of them. */
export function briefRemarks(plan: Plan, lap: Lap, rival: Run | undefined): string[] {
  const gaps = gapsToTarget(plan, lap);
  const raceMs = rival && gapToRival(lap, rival);
  const pace = paceOver(plan, lap.ms, lap.share);
  const course = [
    pace && `${pace} /${paceUnits[plan.paceUnit].label}`,
    gaps && `${aheadOrBehind(gaps.lapMs)}, total ${aheadOrBehind(gaps.totalMs)}`,
  ];
  return [
    course.filter(Boolean).join(' · '),
    rival ? `Race: ${raceMs === undefined ? 'past its last lap' : aheadOrBehind(raceMs)}` : '',
  ].filter(Boolean);
}

import { isSolo, lapsCovered, lapsInRace, type Plan } from './plan';
import { cutToHundredths, roundToHundredths, type Lap, type Timing } from './timing';

export type Run = Timing & {
  id: string;
  name: string;
  startedAt: number;
  totalMs: number;
  /** The saved run that it races, or raced. */
  rivalId: string | null;
};

/** The time of the lap that Stop cut off. A run with no laps has none: its total is its result. */
export function unfinishedMs({ plan, lanes: [{ laps, nextStartMs }], totalMs }: Run): number {
  if (!isSolo(plan) || laps.length === 0 || nextStartMs === null) return 0;
  return Math.max(0, cutToHundredths(totalMs) - cutToHundredths(nextStartMs));
}

/** The time by which runs are compared: the total, or in Repeats the reps without their rests. */
export function resultMs(run: Run): number {
  const last = run.lanes[0].laps.at(-1);
  return run.plan.kind === 'repeats' && last
    ? last.sumMs + unfinishedMs(run)
    : cutToHundredths(run.totalMs);
}

// A gap is positive when behind.

export function gapsToTarget(plan: Plan, lap: Lap): { lapMs: number; totalMs: number } | undefined {
  if (plan.targetMs === null) return undefined;
  return {
    lapMs: lap.ms - roundToHundredths(plan.targetMs * lap.share),
    totalMs: lap.sumMs - roundToHundredths(plan.targetMs * lapsCovered(plan, lap.number)),
  };
}

/** Its laps, and the one that Stop ended. */
function countLegs(run: Run): number {
  return run.lanes[0].laps.length + Number(unfinishedMs(run) > 0);
}

/** At the end of this lap. Undefined where the rival has no such lap. */
export function gapToRival(lap: Lap, rival: Run): number | undefined {
  if (lap.number > countLegs(rival)) return undefined;
  return lap.sumMs - (rival.lanes[0].laps[lap.number - 1]?.sumMs ?? resultMs(rival));
}

/** Between the results once the run has finished, and until then at the last lap that both have. */
export function raceGapMs(run: Run, rival: Run, finished: boolean): number | undefined {
  if (finished) return resultMs(run) - resultMs(rival);
  const { laps } = run.lanes[0];
  const lap = laps[Math.min(laps.length, countLegs(rival)) - 1];
  return lap && gapToRival(lap, rival);
}

export type RaceProgress = { lapsToGo: number; projectedMs: number | undefined };

/** The finish is projected at the pace so far, or at the target before the first lap. */
export function raceProgress({ plan, lanes: [{ laps }] }: Timing): RaceProgress | undefined {
  const inRace = lapsInRace(plan);
  if (inRace === null) return undefined;
  const count = Math.min(laps.length, Math.ceil(inRace));
  const last = laps[count - 1];
  const perLapMs = last ? last.sumMs / lapsCovered(plan, count) : plan.targetMs;
  return {
    lapsToGo: Math.ceil(inRace) - count,
    projectedMs: perLapMs === null ? undefined : roundToHundredths(perLapMs * inRace),
  };
}

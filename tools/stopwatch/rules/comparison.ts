import { resultMs, type Run } from './run';

/** A lap, or the time from the last lap to Stop, so that the legs add up to the result. */
export type Leg = { ms: number; sumMs: number };

export type ComparedLap = {
  number: number;
  first: Leg | undefined;
  second: Leg | undefined;
  /** On this lap, and in all at its end. Undefined where only one run has the lap. */
  gaps: { lapMs: number; totalMs: number } | undefined;
};

/** Gaps are positive where the first run is slower. */
export type Comparison = {
  first: Run;
  second: Run;
  gapMs: number;
  lapCounts: readonly [number, number];
  laps: ComparedLap[];
};

function legsOf(run: Run): readonly Leg[] {
  const { laps } = run.lanes[0];
  const sumMs = resultMs(run);
  const ms = sumMs - (laps.at(-1)?.sumMs ?? 0);
  return ms > 0 ? [...laps, { ms, sumMs }] : laps;
}

export function compareRuns(first: Run, second: Run): Comparison {
  const [firstLegs, secondLegs] = [legsOf(first), legsOf(second)];
  const laps = Array.from({ length: Math.max(firstLegs.length, secondLegs.length) }, (_, index) => {
    const [ours, theirs] = [firstLegs[index], secondLegs[index]];
    const gaps = ours &&
      theirs && { lapMs: ours.ms - theirs.ms, totalMs: ours.sumMs - theirs.sumMs };
    return { number: index + 1, first: ours, second: theirs, gaps };
  });
  const gapMs = resultMs(first) - resultMs(second);
  return { first, second, gapMs, lapCounts: [firstLegs.length, secondLegs.length], laps };
}

/** The gap at the start and after each lap. It always ends with the gap between the results. */
export function gapsLapByLap({ laps, gapMs, lapCounts }: Comparison): number[] {
  const gaps = laps.flatMap((lap) => (lap.gaps ? [lap.gaps.totalMs] : []));
  return lapCounts[0] === lapCounts[1] ? [0, ...gaps] : [0, ...gaps, gapMs];
}

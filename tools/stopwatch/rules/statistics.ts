import {
  isComparable,
  rankOf,
  roundToHundredths,
  type Lap,
  type Rank,
  type Timing,
} from './timing';

export type Statistics = {
  /** The laps that are in the figures. */
  laps: readonly Lap[];
  /** The first lap with that time. */
  fastest: Lap;
  slowest: Lap;
  meanMs: number;
  medianMs: number;
  /** The sample standard deviation, which one lap does not have. */
  spreadMs: number | undefined;
};

export function mean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function median(values: readonly number[]): number {
  const middle = Float64Array.from(values)
    .sort()
    .subarray(Math.floor((values.length - 1) / 2), Math.floor(values.length / 2) + 1);
  return mean([...middle]);
}

export function summarise({ lanes }: Timing): Statistics | undefined {
  const laps = lanes.flatMap((lane) => lane.laps).filter(isComparable);
  if (laps.length === 0) return undefined;
  const times = laps.map((lap) => lap.ms);
  const meanMs = mean(times);
  const squares = times.reduce((sum, ms) => sum + (ms - meanMs) ** 2, 0);
  return {
    laps,
    fastest: laps.reduce((best, lap) => (lap.ms < best.ms ? lap : best)),
    slowest: laps.reduce((worst, lap) => (lap.ms > worst.ms ? lap : worst)),
    meanMs,
    medianMs: median(times),
    spreadMs: laps.length > 1 ? Math.sqrt(squares / (laps.length - 1)) : undefined,
  };
}

/** One lap, or a run of them, as far as they reach above and below the average. */
export type Bar = { firstLap: number; overMs: number; underMs: number; ranks: Rank[] };

/** Long runs share bars. A bar spans its laps' whole range, so no outlier is averaged away. */
export function chartBars(
  timing: Timing,
  { laps, meanMs }: Statistics,
  maxBars: number,
): { bars: Bar[]; lapsPerBar: number } {
  const shownMeanMs = roundToHundredths(meanMs);
  const lapsPerBar = Math.ceil(laps.length / maxBars);
  const bars: Bar[] = [];
  laps.forEach((lap, index) => {
    const at = Math.floor(index / lapsPerBar);
    const bar = (bars[at] ??= { firstLap: lap.number, overMs: 0, underMs: 0, ranks: [] });
    bar.overMs = Math.max(bar.overMs, lap.ms - shownMeanMs);
    bar.underMs = Math.max(bar.underMs, shownMeanMs - lap.ms);
    const rank = rankOf(timing, lap);
    if (rank) bar.ranks.push(rank);
  });
  return { bars, lapsPerBar };
}

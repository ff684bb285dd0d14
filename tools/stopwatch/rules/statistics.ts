import { findExtremes, lapMs, lastSplit, markOf, type Laps, type Mark } from './laps';

export type Statistics = {
  /** The first lap with that time. */
  fastestIndex: number;
  slowestIndex: number;
  meanMs: number;
  medianMs: number;
  /** The sample standard deviation, which one lap does not have. */
  spreadMs: number | undefined;
};

export function summarise(laps: Laps): Statistics | undefined {
  const count = laps.length;
  if (count === 0) return undefined;
  const times = laps.map((_, index) => lapMs(laps, index));
  const { fastestMs, slowestMs } = findExtremes(laps);
  const meanMs = lastSplit(laps) / count;
  const middle = Float64Array.from(times)
    .sort()
    .subarray(Math.floor((count - 1) / 2), Math.floor(count / 2) + 1);
  const squares = times.reduce((sum, ms) => sum + (ms - meanMs) ** 2, 0);
  return {
    fastestIndex: times.indexOf(fastestMs),
    slowestIndex: times.indexOf(slowestMs),
    meanMs,
    medianMs: middle.reduce((sum, ms) => sum + ms) / middle.length,
    spreadMs: count > 1 ? Math.sqrt(squares / (count - 1)) : undefined,
  };
}

/** One lap, or a run of them, as far as they reach above and below the average. */
export type Bar = { firstLap: number; overMs: number; underMs: number; marks: Mark[] };

/** Long runs share bars. A bar spans its laps' whole range, so no outlier is averaged away. */
export function chartBars(laps: Laps, maxBars: number): { bars: Bar[]; lapsPerBar: number } {
  const meanMs = lastSplit(laps) / laps.length;
  const extremes = findExtremes(laps);
  const lapsPerBar = Math.ceil(laps.length / maxBars);
  const bars: Bar[] = [];
  for (let first = 0; first < laps.length; first += lapsPerBar) {
    const bar: Bar = { firstLap: first + 1, overMs: 0, underMs: 0, marks: [] };
    for (let index = first; index < Math.min(laps.length, first + lapsPerBar); index += 1) {
      bar.overMs = Math.max(bar.overMs, lapMs(laps, index) - meanMs);
      bar.underMs = Math.max(bar.underMs, meanMs - lapMs(laps, index));
      const mark = markOf(laps, index, extremes);
      if (mark) bar.marks.push(mark);
    }
    bars.push(bar);
  }
  return { bars, lapsPerBar };
}

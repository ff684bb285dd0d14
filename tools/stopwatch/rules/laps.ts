/** A lap is its split: the run's total, in whole milliseconds, when the lap ended. */
export type Lap = { splitMs: number; name: string };
export type Laps = readonly Lap[];
export type Mark = 'fastest' | 'slowest';
export type Extremes = { fastestMs: number; slowestMs: number };

export const maxLaps = 10_000;
export const lapLimitMessage = 'A run holds 10,000 laps. The clock is still running.';

/** Hundredths are cut, not rounded. */
export function cutToHundredths(ms: number): number {
  return Math.floor(ms / 10) * 10;
}

/** The split of the lap at `index`, and 0 before the first. */
export function splitAt(laps: Laps, index: number): number {
  return laps[index]?.splitMs ?? 0;
}

export function lastSplit(laps: Laps): number {
  return splitAt(laps, laps.length - 1);
}

export function lapMs(laps: Laps, index: number): number {
  return splitAt(laps, index) - splitAt(laps, index - 1);
}

/** Splits are cut before they are subtracted, so the laps shown add up to the split shown. */
export function shownLapMs(laps: Laps, index: number): number {
  return cutToHundredths(splitAt(laps, index)) - cutToHundredths(splitAt(laps, index - 1));
}

export function unfinishedLapMs(laps: Laps, totalMs: number): number {
  return cutToHundredths(totalMs) - cutToHundredths(lastSplit(laps));
}

export function findExtremes(laps: Laps): Extremes {
  let fastestMs = Infinity;
  let slowestMs = -Infinity;
  for (let index = 0; index < laps.length; index += 1) {
    const ms = lapMs(laps, index);
    if (ms < fastestMs) fastestMs = ms;
    if (ms > slowestMs) slowestMs = ms;
  }
  return { fastestMs, slowestMs };
}

/** Every tied lap is marked. None is when all are equal, as a single lap is. */
export function markOf(
  laps: Laps,
  index: number,
  { fastestMs, slowestMs }: Extremes,
): Mark | undefined {
  if (fastestMs === slowestMs) return undefined;
  const ms = lapMs(laps, index);
  return ms === fastestMs ? 'fastest' : ms === slowestMs ? 'slowest' : undefined;
}

/** Taking a split away gives its lap's time to the next lap, or to the one still running. */
export function withoutLap(laps: Laps, lap: Lap): Laps {
  return laps.filter((each) => each.splitMs !== lap.splitMs);
}

/** Puts the lap in its place, instead of any lap with the same split. */
export function withLap(laps: Laps, lap: Lap): Laps {
  return [...withoutLap(laps, lap), lap].sort((first, second) => first.splitMs - second.splitMs);
}

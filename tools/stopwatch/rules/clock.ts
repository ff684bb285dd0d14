/**
 * One instant on both of the phone's clocks. The wall clock counts sleep but can be changed.
 * The monotonic clock cannot be changed, but stops in sleep and restarts with the phone.
 */
export type Moment = { wall: number; mono: number };

export type Clock = {
  /** What the clock read at its anchor. */
  bankedMs: number;
  anchor: Moment;
  /** The app has been in the background, or not running, since the anchor. */
  away: boolean;
};

export function readClock({ bankedMs, anchor, away }: Clock, now: Moment): number {
  const monoGap = now.mono - anchor.mono;
  // Even after a reboot the monotonic gap is no more than the true one.
  return bankedMs + Math.max(0, monoGap, away ? now.wall - anchor.wall : 0);
}

export function reanchor(clock: Clock, now: Moment, away = clock.away): Clock {
  return { bankedMs: readClock(clock, now), anchor: now, away };
}

const driftToleranceMs = 250;

/** True once the wall clock has been changed, which would mislead the next launch after a kill. */
export function hasDrifted({ anchor, away }: Clock, now: Moment): boolean {
  return !away && Math.abs(now.wall - anchor.wall - (now.mono - anchor.mono)) > driftToleranceMs;
}

const longestBelievableDelayMs = 1000;

/** How long ago a finger landed. A touch's timestamp is on the monotonic clock. */
export function delaySince(timestamp: number | undefined, now: Moment): number {
  const delay = now.mono - (timestamp ?? NaN);
  return delay >= 0 && delay <= longestBelievableDelayMs ? delay : 0;
}

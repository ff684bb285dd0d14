/**
 * One instant on both of the phone's clocks. The wall clock counts sleep but can be changed.
 * The monotonic clock cannot be changed, but stops in sleep and restarts with the phone.
 */
export type Moment = { wall: number; mono: number };

export type Since = {
  anchor: Moment;
  /** The app has been in the background, or not running, since the anchor. */
  away: boolean;
};

/** `bankedMs` is what the clock read at its anchor. */
export type Clock = Since & { bankedMs: number };

export function now(): Moment {
  return { wall: Date.now(), mono: performance.now() };
}

export function msSince({ anchor, away }: Since, now: Moment): number {
  const monoGap = now.mono - anchor.mono;
  // Even after a reboot the monotonic gap is no more than the true one.
  return Math.max(0, monoGap, away ? now.wall - anchor.wall : 0);
}

export function readClock(clock: Clock, now: Moment): number {
  return clock.bankedMs + msSince(clock, now);
}

export function reanchor(clock: Clock, now: Moment, away = clock.away): Clock {
  return { bankedMs: readClock(clock, now), anchor: now, away };
}

const driftToleranceMs = 250;

/** How far the wall clock has been set since the anchor. While away, forward looks like sleep. */
export function clockChangeMs(since: Since, now: Moment): number {
  const drift = now.wall - since.anchor.wall - msSince(since, now);
  return Math.abs(drift) > driftToleranceMs ? Math.round(drift) : 0;
}

const longestBelievableDelayMs = 1000;

/** How long ago a finger landed. A touch's timestamp is on the monotonic clock. */
export function delaySince(timestamp: number | undefined, now: Moment): number {
  const delay = now.mono - (timestamp ?? NaN);
  return delay >= 0 && delay <= longestBelievableDelayMs ? delay : 0;
}

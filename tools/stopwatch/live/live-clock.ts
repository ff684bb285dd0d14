import { useMemo, useSyncExternalStore } from 'react';
import type { Watch } from '../rules/watch';

/** It reads `offsetMs`, plus the monotonic clock while it is moving. */
export type LiveClock = { offsetMs: number; moving: boolean };

export function readLive({ offsetMs, moving }: LiveClock): number {
  return moving ? offsetMs + performance.now() : offsetMs;
}

/** The run's clock. It stays the same object from one mark to the next. */
export function useRunClock({ stoppedAtMs, clock }: Watch): LiveClock {
  const offsetMs = stoppedAtMs ?? Math.round(clock.bankedMs - clock.anchor.mono);
  const moving = stoppedAtMs === null;
  return useMemo(() => ({ offsetMs, moving }), [offsetMs, moving]);
}

/** A clock that reads zero when `clock` reads `ms`. */
export function countingFrom({ offsetMs, moving }: LiveClock, ms: number): LiveClock {
  return { offsetMs: offsetMs - ms, moving };
}

/** How far round a dial is, kept within `from` and `to`. */
export function turnDegrees(ms: number, periodMs: number, from: number, to: number): number {
  'worklet';
  return Math.min(to, Math.max(from, ((Math.max(0, ms) % periodMs) / periodMs) * 360));
}

// A timeout cannot be weeks long, so a far reading is approached a day at a time.
const longestWaitMs = 86_400_000;

/** Calls back once the clock has reached `ms`, and never early. Returns how to call it off. */
export function whenReached(clock: LiveClock, ms: number, reached: () => void): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  function wait(): void {
    timeout = setTimeout(
      () => (readLive(clock) >= ms ? reached() : wait()),
      Math.min(Math.ceil(ms - readLive(clock)), longestWaitMs),
    );
  }
  if (clock.moving) wait();
  return () => clearTimeout(timeout);
}

/** The last of the rising `readings` that the clock has reached. It renders only as that changes. */
export function useLastReached(clock: LiveClock, readings: readonly number[]): number | undefined {
  function subscribe(onChange: () => void): () => void {
    let cancel: (() => void) | undefined;
    function awaitNext(): void {
      const next = readings.find((ms) => ms > readLive(clock));
      if (next === undefined) return;
      cancel = whenReached(clock, next, () => {
        awaitNext();
        onChange();
      });
    }
    awaitNext();
    return () => cancel?.();
  }
  return useSyncExternalStore(subscribe, () => readings.findLast((ms) => ms <= readLive(clock)));
}

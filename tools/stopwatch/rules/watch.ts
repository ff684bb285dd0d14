import { readClock, reanchor, type Clock, type Moment } from '@/lib/clock';
import { lastSplit, maxLaps, type Laps } from './laps';

export type Watch = {
  runId: string;
  /** Null until the run's first Start. */
  startedAt: number | null;
  /** It goes on through a Stop, so that Undo stop can pick it up. Negative during a count-in. */
  clock: Clock;
  /** Null while running. */
  stoppedAtMs: number | null;
  laps: Laps;
};

/** A press, and how long before `now` the finger landed. */
export type Press = { now: Moment; delayMs: number };

/** For this long after Stop, a second tap or a late Lap falls on Start or Reset and is ignored. */
export const settleMs = 600;

// Each change returns the same watch when it does not apply.

export function newWatch(runId: string, now: Moment): Watch {
  return {
    runId,
    startedAt: null,
    stoppedAtMs: 0,
    laps: [],
    clock: { bankedMs: settleMs + 1000, anchor: now, away: false },
  };
}

export function isRunning(watch: Watch): boolean {
  return watch.stoppedAtMs === null;
}

export function elapsedMs(watch: Watch, now: Moment): number {
  return watch.stoppedAtMs ?? Math.max(0, Math.floor(readClock(watch.clock, now)));
}

function readAtPress(watch: Watch, { now, delayMs }: Press): number {
  return Math.floor(readClock(watch.clock, now) - delayMs);
}

function isAtRest(watch: Watch, press: Press): boolean {
  return watch.stoppedAtMs !== null && readAtPress(watch, press) - watch.stoppedAtMs >= settleMs;
}

export function start(watch: Watch, press: Press, countInMs = 0): Watch {
  if (!isAtRest(watch, press)) return watch;
  const fromMs = watch.startedAt === null ? -countInMs : elapsedMs(watch, press.now);
  const bankedMs = fromMs + press.delayMs;
  return {
    ...watch,
    startedAt: watch.startedAt ?? Math.round(press.now.wall - bankedMs),
    stoppedAtMs: null,
    clock: { ...watch.clock, bankedMs, anchor: press.now },
  };
}

/** Stop during a count-in calls the start off. */
export function stop(watch: Watch, press: Press): Watch {
  if (!isRunning(watch)) return watch;
  const ms = readAtPress(watch, press);
  if (ms < 0)
    return {
      ...watch,
      startedAt: null,
      stoppedAtMs: 0,
      clock: { ...watch.clock, bankedMs: 0, anchor: press.now },
    };
  return {
    ...watch,
    stoppedAtMs: Math.max(ms, lastSplit(watch.laps)),
    clock: reanchor(watch.clock, press.now),
  };
}

export function undoStop(watch: Watch): Watch {
  return watch.startedAt === null ? watch : { ...watch, stoppedAtMs: null };
}

/** On a stopped watch, this counts the unfinished lap as the final one. */
export function lap(watch: Watch, press: Press): Watch {
  const splitMs = watch.stoppedAtMs ?? readAtPress(watch, press);
  if (splitMs <= lastSplit(watch.laps) || watch.laps.length >= maxLaps) return watch;
  return {
    ...watch,
    laps: watch.laps.concat({ splitMs, name: '' }),
    clock: reanchor(watch.clock, press.now),
  };
}

export function reset(watch: Watch, press: Press, nextRunId: string): Watch {
  if (watch.startedAt === null || !isAtRest(watch, press)) return watch;
  return {
    runId: nextRunId,
    startedAt: null,
    stoppedAtMs: 0,
    laps: [],
    clock: reanchor(watch.clock, press.now),
  };
}

export function undoReset(watch: Watch, beforeReset: Watch): Watch {
  return { ...beforeReset, clock: watch.clock };
}

import { readClock, reanchor, type Clock, type Moment } from '@/lib/clock';
import type { Plan } from './plan';
import type { Run } from './run';
import { isComplete, lastMarkMs, timingOf, type Timing } from './timing';

/** The run being timed: one clock, a plan and its marks. */
export type Watch = Timing & {
  runId: string;
  name: string;
  rivalId: string | null;
  /** Null until the run's first Start. */
  startedAt: number | null;
  /** It goes on through a Stop, so that Undo stop can pick it up. Negative during a count-in. */
  clock: Clock;
  /** Null while running. */
  stoppedAtMs: number | null;
  /** Stop, or the plan's last mark. Null where there is no stop to undo, as in a continued run. */
  stoppedBy: 'press' | 'mark' | null;
};

/** A press, and how long before `now` the finger landed. */
export type Press = { now: Moment; delayMs: number };

/** For this long after a button changes job, a press was meant for the old job and is ignored. */
export const settleMs = 600;

function blankRun(runId: string, plan: Plan): Omit<Watch, 'clock' | 'rivalId'> {
  return {
    ...timingOf(plan, []),
    runId,
    name: '',
    startedAt: null,
    stoppedAtMs: 0,
    stoppedBy: null,
  };
}

export function newWatch(runId: string, plan: Plan, now: Moment): Watch {
  return {
    ...blankRun(runId, plan),
    rivalId: null,
    clock: { bankedMs: 0, anchor: now },
  };
}

export function isRunning(watch: Watch): boolean {
  return watch.stoppedAtMs === null;
}

/** Negative during a count-in. */
export function readingMs(watch: Watch, now: Moment): number {
  return watch.stoppedAtMs ?? Math.floor(readClock(watch.clock, now));
}

export function elapsedMs(watch: Watch, now: Moment): number {
  return Math.max(0, readingMs(watch, now));
}

export function readAtPress(watch: Watch, { now, delayMs }: Press): number {
  return Math.floor(readClock(watch.clock, now) - delayMs);
}

export function canUndoStop(watch: Watch): boolean {
  return watch.startedAt !== null && watch.stoppedBy !== null;
}

/** While the clock runs, it reaches only to the last mark. */
export function runOf(watch: Watch): Run {
  const { runId, name, rivalId, startedAt, stoppedAtMs, plan, marks, lanes } = watch;
  const totalMs = stoppedAtMs ?? lastMarkMs(watch);
  return { id: runId, name, rivalId, startedAt: startedAt ?? 0, totalMs, plan, marks, lanes };
}

function isAtRest(watch: Watch, press: Press): boolean {
  if (watch.stoppedAtMs === null) return false;
  return watch.stoppedBy === null || readAtPress(watch, press) - watch.stoppedAtMs >= settleMs;
}

// Each change returns what changes, or undefined when it does not apply.

export type Change = Partial<Watch> | undefined;

export function start(watch: Watch, press: Press, countInMs = 0): Change {
  if (!isAtRest(watch, press)) return undefined;
  const fromMs = watch.startedAt === null ? -countInMs : elapsedMs(watch, press.now);
  const bankedMs = fromMs + press.delayMs;
  return {
    startedAt: watch.startedAt ?? Math.round(press.now.wall - bankedMs),
    stoppedAtMs: null,
    stoppedBy: null,
    clock: { bankedMs, anchor: press.now },
  };
}

/** Stop during a count-in calls the start off. */
export function stop(watch: Watch, press: Press): Change {
  if (!isRunning(watch)) return undefined;
  const ms = readAtPress(watch, press);
  const clock = reanchor(watch.clock, press.now);
  const stopped = { stoppedAtMs: Math.max(ms, lastMarkMs(watch)), stoppedBy: 'press' } as const;
  return ms < 0 && watch.marks.length === 0
    ? { ...stopped, startedAt: null, clock: { ...clock, bankedMs: 0 } }
    : { ...stopped, clock };
}

export function undoStop(watch: Watch): Change {
  return canUndoStop(watch) ? { stoppedAtMs: null, stoppedBy: null } : undefined;
}

/** Takes Undo stop back. A mark made since is kept, so the clock then stops there. */
export function redoStop(watch: Watch, { runId, stoppedAtMs, stoppedBy }: Watch): Change {
  if (watch.runId !== runId || stoppedAtMs === null) return undefined;
  return { stoppedAtMs: Math.max(stoppedAtMs, lastMarkMs(watch)), stoppedBy };
}

/** The mark that completes the plan stops the clock, and without it the clock never stopped. */
export function withMarks(watch: Watch, timing: Timing): Partial<Watch> {
  const [wasComplete, complete] = [isComplete(watch), isComplete(timing)];
  const endMs = lastMarkMs(timing);
  if (watch.stoppedAtMs === null)
    return complete && !wasComplete ? { ...timing, stoppedAtMs: endMs, stoppedBy: 'mark' } : timing;
  return watch.stoppedBy === 'mark' && wasComplete && !complete
    ? { ...timing, ...undoStop(watch) }
    : { ...timing, stoppedAtMs: Math.max(watch.stoppedAtMs, endMs) };
}

export function clear(watch: Watch, nextRunId: string): Partial<Watch> {
  return blankRun(nextRunId, watch.plan);
}

export function reset(watch: Watch, press: Press, nextRunId: string): Change {
  return watch.startedAt !== null && isAtRest(watch, press) ? clear(watch, nextRunId) : undefined;
}

/** Puts a saved run back on the stopwatch, stopped at its total. */
export function reopen({ id, totalMs, ...run }: Run): Partial<Watch> {
  return { ...run, runId: id, stoppedAtMs: totalMs, stoppedBy: null };
}

import { clockChangeMs, delaySince, now, reanchor } from '@/lib/clock';
import { save, type Statement } from '@/lib/db/save';
import { upsert } from '@/lib/db/statements';
import { newId } from '@/lib/device/random';
import { currentOptions, type Options } from './options';
import { sessionQuery, type Session, type SessionRow } from './queries';
import { fileRun, unfileRun } from './runs';
import type { Run } from '../rules/run';
import * as rules from '../rules/watch';

export function liveRun(
  { runId, startedAt, laps }: rules.Watch,
  options: Options,
  totalMs: number,
): Run {
  const { lapMetres, paceUnit, targetMs } = options;
  return {
    id: runId,
    name: '',
    startedAt: startedAt ?? 0,
    totalMs,
    laps,
    lapMetres,
    paceUnit,
    targetMs,
  };
}

function sessionRow({ runId, startedAt, stoppedAtMs, clock }: Session): SessionRow {
  return {
    runId,
    startedAt,
    stoppedAtMs,
    accumulatedMs: clock.bankedMs,
    anchorWall: clock.anchor.wall,
    anchorMono: clock.anchor.mono,
  };
}

/** Shows and stores a change, with whatever else belongs in its transaction. Undefined if it did not apply. */
function change(
  apply: (session: Session) => Session,
  alsoStore: (before: Session, after: Session) => Statement[] = () => [],
): Session | undefined {
  const before = sessionQuery.peek();
  const after = before && apply(before);
  if (!before || !after || after === before) return undefined;
  sessionQuery.update(() => after);
  void save(
    upsert('stopwatchSession', { ...sessionRow(after), id: 1 }),
    ...alsoStore(before, after),
  );
  return after;
}

function pressAt(timestamp?: number): rules.Press {
  const moment = now();
  return { now: moment, delayMs: delaySince(timestamp, moment) };
}

export function startWatch(timestamp?: number): Session | undefined {
  return change((session) => {
    const started = rules.start(session, pressAt(timestamp), currentOptions().countInSec * 1000);
    return started === session ? session : { ...started, beforeReset: undefined };
  });
}

export function stopWatch(timestamp?: number): Session | undefined {
  return change((session) => rules.stop(session, pressAt(timestamp)));
}

export function undoStop(): Session | undefined {
  return change(rules.undoStop);
}

export function recordLap(timestamp?: number): Session | undefined {
  return change(
    (session) => rules.lap(session, pressAt(timestamp)),
    (_, { laps, runId }) => laps.slice(-1).map((lap) => upsert('stopwatchLaps', { ...lap, runId })),
  );
}

export function resetWatch(timestamp?: number): Session | undefined {
  return change(
    (session) => {
      const cleared = rules.reset(session, pressAt(timestamp), newId());
      return cleared === session ? session : { ...cleared, beforeReset: session };
    },
    (before) => [fileRun(liveRun(before, currentOptions(), rules.elapsedMs(before, now())))],
  );
}

export function undoReset(): Session | undefined {
  return change(
    (session) => (session.beforeReset ? rules.undoReset(session, session.beforeReset) : session),
    (_, after) => [unfileRun(after.runId)],
  );
}

/** Banks the time when the app leaves or returns, since a different clock is trusted while away. */
export function noteActivity(active: boolean): void {
  change((session) => ({ ...session, clock: reanchor(session.clock, now(), !active) }));
}

/** A changed wall clock would mislead the next launch after a kill. */
export function noteClockChange(): void {
  change((session) =>
    clockChangeMs(session.clock, now()) !== 0
      ? { ...session, clock: reanchor(session.clock, now()) }
      : session,
  );
}

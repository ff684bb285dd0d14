import { delaySince, now, reanchor, type Clock } from '@/lib/clock';
import { newId } from '@/lib/device/random';
import { changeSession } from './change-session';
import { newMark, type Undo } from './marks';
import { currentOptions, optionsQuery } from './options';
import { sessionQuery, type Session } from './queries';
import { insertMarks } from './rows';
import { fileRun, unfileRun } from './runs';
import { meaningOfTap, type Refusal } from '../rules/tap';
import { latestLap, maxMarks, withNewMark, type Lap, type Mark } from '../rules/timing';
import * as rules from '../rules/watch';

export type Tap = { timestamp?: number; person?: number; approximate?: boolean };

export type TapResult =
  | { kind: 'lap'; lap: Lap; session: Session }
  | { kind: 'go'; session: Session }
  | { kind: 'ignored' }
  | { kind: 'full' }
  | { kind: 'refused'; why: Refusal; atMs: number; recordAnyway: () => TapResult };

/** Every action needs the stopwatch to have been read. A screen's queries see to that. */
export async function loadStopwatch(): Promise<Session> {
  const [session] = await Promise.all([sessionQuery.load(), optionsQuery.load()]);
  return session;
}

function pressAt(timestamp?: number): rules.Press {
  const moment = now();
  return { now: moment, delayMs: delaySince(timestamp, moment) };
}

export function startWatch(timestamp?: number): Session | undefined {
  return changeSession((session) => {
    const started = rules.start(session, pressAt(timestamp), currentOptions().countInSec * 1000);
    return started && { ...started, beforeReset: undefined };
  });
}

export function stopWatch(timestamp?: number): Session | undefined {
  return changeSession((session) => rules.stop(session, pressAt(timestamp)));
}

/** Returns its own undo, or undefined if there was no stop to undo. */
export function undoStop(): Undo | undefined {
  const stopped = sessionQuery.peek();
  if (!stopped || !changeSession(rules.undoStop)) return undefined;
  return () => void changeSession((session) => rules.redoStop(session, stopped));
}

function addMark(runId: string, mark: Mark): TapResult {
  const session = changeSession(
    (before) => ({
      ...rules.withMarks(before, withNewMark(before, mark)),
      clock: reanchor(before.clock, now()),
    }),
    () => insertMarks(runId, [mark]),
  );
  if (!session) return { kind: 'ignored' };
  const lap = latestLap(session);
  return lap ? { kind: 'lap', lap, session } : { kind: 'go', session };
}

/** By now the run may have been reset or filled, or have this tap already. */
function recordRefused(runId: string, atMs: number, person: number): TapResult {
  const session = sessionQuery.peek();
  const known = session?.marks.some((mark) => mark.atMs === atMs && mark.person === person);
  if (session?.runId !== runId || known) return { kind: 'ignored' };
  if (session.marks.length >= maxMarks) return { kind: 'full' };
  return addMark(runId, newMark(session, atMs, { person }));
}

/** Lap, Finish, Go, Finisher, or a person's button. */
export function recordMark({ timestamp, person = 0, approximate = false }: Tap = {}): TapResult {
  const session = sessionQuery.peek();
  if (!session) return { kind: 'ignored' };
  const atMs = rules.readAtPress(session, pressAt(timestamp));
  const meaning = meaningOfTap(session, person, atMs);
  const { runId } = session;
  if (meaning === 'mark' || meaning === 'go')
    return addMark(runId, newMark(session, atMs, { person, approximate, go: meaning === 'go' }));
  if (meaning === 'ignored' || meaning === 'full') return { kind: meaning };
  return {
    kind: 'refused',
    why: meaning,
    atMs,
    recordAnyway: () => recordRefused(runId, atMs, person),
  };
}

export function resetWatch(timestamp?: number): Session | undefined {
  return changeSession(
    (session) => {
      const cleared = rules.reset(session, pressAt(timestamp), newId());
      return cleared && { ...cleared, beforeReset: session };
    },
    (before) => [fileRun(rules.runOf(before))],
  );
}

export function undoReset(): Session | undefined {
  return changeSession(
    ({ beforeReset, clock }) => beforeReset && { ...beforeReset, clock, beforeReset: undefined },
    (_, after) => [unfileRun(after.runId)],
  );
}

const clockWasSetMs = 250;

/**
 * Banks the clock's reading. Nothing is written for a stopped watch, unless a wall clock that was
 * set would mislead Undo stop after a restart.
 */
export function renewAnchor(): void {
  const session = sessionQuery.peek();
  if (!session) return;
  const clock = reanchor(session.clock, now());
  const zeroOf = ({ anchor, bankedMs }: Clock): number => anchor.wall - bankedMs;
  const wasSet = Math.abs(zeroOf(clock) - zeroOf(session.clock)) > clockWasSetMs;
  if (rules.isRunning(session) || (wasSet && rules.canUndoStop(session)))
    changeSession(() => ({ clock }));
  else sessionQuery.update((latest) => ({ ...latest, clock }));
}

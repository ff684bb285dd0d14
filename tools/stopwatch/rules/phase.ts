import { plannedLaps, type Plan } from './plan';
import { isDone, type Lane, type Timing } from './timing';

/** What a person is doing. Times are on the run's clock. */
export type Phase = {
  kind: 'waiting' | 'lap' | 'rest' | 'done';
  /** The lap or rep that is under way or comes next, or the last once all are done. */
  number: number;
  sinceMs: number;
  /** When it ends by itself, if it does. */
  untilMs: number | null;
};

export type ComingStart = { person: number; number: number; atMs: number };

/** A rest's end is worked out from the reading, so sleep or a kill cannot make it late. */
export function phaseOf(plan: Plan, lane: Lane, readingMs: number): Phase {
  const { laps, nextStartMs } = lane;
  const finishMs = laps.at(-1)?.mark.atMs ?? 0;
  const number = laps.length + 1;
  // One person's last finish stops the clock, so a later reading means that they chose to go on.
  const done =
    plan.kind === 'group'
      ? isDone(plan, lane)
      : laps.length === plannedLaps(plan) && readingMs === finishMs;
  if (done) return { kind: 'done', number: laps.length, sinceMs: finishMs, untilMs: null };
  if (nextStartMs !== null && nextStartMs <= readingMs)
    return { kind: 'lap', number, sinceMs: nextStartMs, untilMs: null };
  return { kind: number > 1 ? 'rest' : 'waiting', number, sinceMs: finishMs, untilMs: nextStartMs };
}

/** Every start still to come by itself, soonest first: a count-in, start gaps and timed rests. */
export function comingStarts({ plan, lanes }: Timing, readingMs: number): ComingStart[] {
  return lanes
    .flatMap((lane) => {
      const { number, untilMs } = phaseOf(plan, lane, readingMs);
      return untilMs === null ? [] : [{ person: lane.person, number, atMs: untilMs }];
    })
    .sort((first, second) => first.atMs - second.atMs);
}

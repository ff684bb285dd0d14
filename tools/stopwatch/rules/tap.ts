import { phaseOf } from './phase';
import { maxMarks } from './timing';
import { isRunning, settleMs, type Watch } from './watch';

export type Refusal = 'waiting' | 'rest' | 'done';

/** `go` cuts a timed rest short. A refusal is for a person who should not be finishing now. */
export type TapMeaning = 'mark' | 'go' | 'ignored' | 'full' | Refusal;

/** What a tap on Lap, Finish, Go, Finisher or a person does. */
export function meaningOfTap(watch: Watch, person: number, atMs: number): TapMeaning {
  const { kind, rest } = watch.plan;
  const lane = watch.lanes[person];
  if (!isRunning(watch) || atMs < 0 || !lane) return 'ignored';
  if (watch.marks.length >= maxMarks) return 'full';
  if (kind === 'finish') return 'mark';
  if (atMs <= lane.lastMarkMs) return 'ignored';
  if (kind === 'laps') return 'mark';

  const phase = phaseOf(watch.plan, lane, atMs);
  // The button has only just changed job, so this is a bounce, or a Go that came too late.
  if (lane.laps.length > 0 && atMs - phase.sinceMs < settleMs) return 'ignored';
  if (phase.kind === 'lap' || (phase.kind === 'rest' && rest === 'tap')) return 'mark';
  return kind === 'repeats' ? 'go' : phase.kind;
}

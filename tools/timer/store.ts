import { now, type Moment } from '@/lib/clock';
import { createQuery } from '@/lib/db/query';
import { save } from '@/lib/db/save';
import { deleteById } from '@/lib/db/statements';
import { isAppActive } from '@/lib/device/app-activity';
import { newId } from '@/lib/device/random';
import { accept, refuse, type Outcome } from '@/lib/outcome';
import { readTimers, writeTimer } from './rows';
import {
  anchorAt,
  createTimer,
  finish,
  isDue,
  maxTimers,
  soonestFirst,
  start,
  type RunningTimer,
  type Timer,
} from './rules';

export const timersQuery = createQuery(readTimers);

export function currentTimers(): readonly Timer[] {
  return timersQuery.peek() ?? [];
}

function append(timer: Timer): Outcome {
  if (currentTimers().length >= maxTimers)
    return refuse(`You already have ${maxTimers} timers. Delete one first.`);
  timersQuery.update((timers) => [...timers, timer]);
  void save(writeTimer(timer));
  return accept(undefined);
}

export function startNewTimer(label: string, durationSec: number): Outcome {
  const created = createTimer(newId(), label, durationSec);
  return created.ok ? append(start(created.value, now())) : created;
}

export function changeTimer(id: string, change: (timer: Timer, now: Moment) => Timer): void {
  const before = currentTimers().find((timer) => timer.id === id);
  const after = before && change(before, now());
  if (!after || after === before) return;
  timersQuery.update((timers) => timers.map((timer) => (timer.id === id ? after : timer)));
  void save(writeTimer(after));
}

export function renewAnchors(): void {
  currentTimers().forEach(({ id }) => changeTimer(id, anchorAt));
}

/** Marks the timers that have reached zero as done, and returns them as they were. */
export function finishDueTimers(): RunningTimer[] {
  // Finishing a timer cancels its alert, so in the background one that has an alert is left alone.
  const due = soonestFirst(currentTimers()).filter(
    (timer) => isDue(timer, now()) && (isAppActive() || timer.notificationId === null),
  );
  due.forEach(({ id }) => changeTimer(id, finish));
  return due;
}

/** The timer as if it had been left alone since. Its alert is gone, and is armed again. */
export function asIfUntouched(timer: Timer): Timer {
  return anchorAt({ ...timer, notificationId: null }, now());
}

/** Returns the undo, which puts the timer last. */
export function deleteTimer(timer: Timer): () => Outcome {
  timersQuery.update((timers) => timers.filter(({ id }) => id !== timer.id));
  void save(deleteById('timers', timer.id));
  return () => append(asIfUntouched(timer));
}

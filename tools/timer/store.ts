import { createQuery } from '@/lib/db/query';
import { save } from '@/lib/db/save';
import { deleteById, upsert } from '@/lib/db/statements';
import { newId } from '@/lib/device/random';
import { accept, refuse, type Outcome } from '@/lib/outcome';
import { takeClockChangeMs } from './clock-change';
import { createTimer, isRunning, maxTimers, start, type Timer } from './rules';

export const timersQuery = createQuery<readonly Timer[]>((db) =>
  db.getAllAsync<Timer>('SELECT * FROM timers ORDER BY rowid'),
);

export function currentTimers(): readonly Timer[] {
  return timersQuery.peek() ?? [];
}

function append(timer: Timer): Outcome {
  if (currentTimers().length >= maxTimers)
    return refuse(`You already have ${maxTimers} timers. Delete one first.`);
  timersQuery.update((timers) => [...timers, timer]);
  void save(upsert('timers', timer));
  return accept(undefined);
}

export function startNewTimer(label: string, durationSec: number): Outcome {
  const created = createTimer(newId(), label, durationSec);
  return created.ok ? append(start(created.value, timerNow())) : created;
}

export function changeTimer(id: string, change: (timer: Timer, now: number) => Timer): void {
  const now = timerNow();
  const before = currentTimers().find((timer) => timer.id === id);
  const after = before && change(before, now);
  if (after && after !== before) replace(after);
}

/** The wall clock. If it has been set, the running timers' ends are first moved with it. */
export function timerNow(): number {
  const changeMs = takeClockChangeMs();
  const moved = changeMs === 0 ? [] : currentTimers().filter(isRunning);
  moved.forEach((timer) => replace({ ...timer, endsAt: timer.endsAt + changeMs }));
  return Date.now();
}

function replace(after: Timer): void {
  const { id } = after;
  timersQuery.update((timers) => timers.map((timer) => (timer.id === id ? after : timer)));
  // Not an upsert: a timer that ends during Erase all must not bring its row back.
  void save([
    'UPDATE timers SET state = ?, remainingSec = ?, endsAt = ?, notificationId = ? WHERE id = ?',
    after.state,
    after.remainingSec,
    after.endsAt,
    after.notificationId,
    id,
  ]);
}

/** Returns the undo, which puts the timer last, as if it had never stopped. */
export function deleteTimer(timer: Timer): () => Outcome {
  timersQuery.update((timers) => timers.filter(({ id }) => id !== timer.id));
  void save(deleteById('timers', timer.id));
  return () => append({ ...timer, notificationId: null });
}

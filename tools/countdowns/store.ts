import { createQuery } from '@/lib/db/query';
import { save } from '@/lib/db/save';
import { deleteById, upsert, type Stored } from '@/lib/db/statements';
import { newId } from '@/lib/device/random';
import { checkTitle, tidyName } from '@/lib/text/short-name';
import type { Countdown } from './countdown';

export const countdownsQuery = createQuery<readonly Countdown[]>(async (db) => {
  const rows = await db.getAllAsync<Stored<Countdown>>('SELECT * FROM countdowns');
  return rows.map((row) => ({ ...row, repeatsYearly: Boolean(row.repeatsYearly) }));
});

/** It has its id from the start, so a double tap on Save stores it once. */
export function blankCountdown(): Countdown {
  return {
    id: newId(),
    title: '',
    date: '',
    category: 'other',
    repeatsYearly: false,
    createdAt: Date.now(),
  };
}

export function saveCountdown(draft: Countdown): void {
  if (checkTitle(draft.title)) return;
  const countdown = { ...draft, title: tidyName(draft.title) };
  countdownsQuery.update((all) => [...all.filter(({ id }) => id !== countdown.id), countdown]);
  void save(upsert('countdowns', countdown));
}

/** Returns the undo. */
export function deleteCountdown(countdown: Countdown): () => void {
  countdownsQuery.update((all) => all.filter(({ id }) => id !== countdown.id));
  void save(deleteById('countdowns', countdown.id));
  return () => saveCountdown(countdown);
}

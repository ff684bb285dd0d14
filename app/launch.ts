import { somethingToLoseQuery } from '@/lib/backup/holdings';
import type { OpenResult } from '@/lib/db/connection';
import { openStorage } from '@/lib/db/lifecycle';
import { holdSplash, loadFonts } from '@/lib/device/start-up';
import { loadKept } from '@/lib/kept';
import { settingsQuery } from '@/lib/settings';
import { createSignal } from '@/lib/signal';
import { favouritesQuery } from '@/lib/tool-prefs';

export const launchState = createSignal<OpenResult | 'launching'>('launching');

async function loadData(): Promise<OpenResult> {
  const result = await openStorage();
  if (result !== 'ready') return result;
  // Its note stands above Home's tiles, which it would move if it came late.
  const somethingToLose = somethingToLoseQuery.load().catch(() => undefined);
  return Promise.all([
    settingsQuery.load(),
    favouritesQuery.load(),
    loadKept(),
    somethingToLose,
  ]).then(
    () => 'ready',
    () => 'unreadable',
  );
}

/** Starts before the first render, so the database and fonts load while the screen is prepared. */
export async function launch(): Promise<void> {
  holdSplash();
  launchState.set('launching');
  // The system font is better than no app.
  const [result] = await Promise.all([loadData(), loadFonts().catch(() => undefined)]);
  launchState.set(result);
}

import { delaySince, now } from '@/lib/clock';
import { save } from '@/lib/db/save';
import { vibrate } from '@/lib/device/haptics';
import { createSignal } from '@/lib/signal';
import { buttonsOf, type ButtonId } from './card';
import { syncLockScreen } from './sync';
import { armRestAlerts } from '../feedback/rest-alerts';
import { lastMarkMs } from '../rules/timing';
import { readingMs, type Watch } from '../rules/watch';
import { loadStopwatch, recordMark, startWatch, stopWatch, type Tap } from '../store/session';

/** Set by a tap on the card, until there is a screen to open the stopwatch on. */
export const openAsked = createSignal(false);

const bounceMs = 300;

function mark(tap: Tap, watch: Watch): void {
  const atMs = readingMs(watch, now()) - delaySince(tap.timestamp, now());
  const bounce = watch.plan.kind === 'laps' && atMs - lastMarkMs(watch) < bounceMs;
  if (!bounce && recordMark(tap).kind === 'lap') vibrate('lap');
}

const actions: Record<ButtonId, (tap: Tap, watch: Watch) => void> = {
  mark,
  stop: ({ timestamp }) => stopWatch(timestamp),
  resume: ({ timestamp }) => startWatch(timestamp),
};

/** Resolves once all is stored and shown, since Android may end the process then. */
export async function pressCard(id: string, tap: Tap = {}): Promise<void> {
  if (id === 'open') return openAsked.set(true);
  const watch = await loadStopwatch();
  // The card on show can be older than the run.
  const button = buttonsOf(watch, now()).find((each) => each.id === id);
  if (button) actions[button.id](tap, watch);
  await Promise.all([save(), syncLockScreen(), loadStopwatch().then(armRestAlerts)]);
}

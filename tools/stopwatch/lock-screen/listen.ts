import { msBetween, now } from '@/lib/clock';
import { isAppActive, onActivityChange } from '@/lib/device/app-activity';
import { onPressWhileAway } from '@/lib/device/lock-screen';
import type * as Presses from './presses';

const longestStartMs = 3000;

/** Hears the lock screen's buttons while the app is away, or was not running at all. */
export function listenToLockScreen(launching: Promise<void>): void {
  const started = now();
  let opened = isAppActive();
  onActivityChange((active) => (opened ||= active));
  let answered = false;

  onPressWhileAway(async (id) => {
    // No time comes with a press. The nearest known to one that started the app is that start.
    const approximate = !opened && !answered;
    const heard = now();
    const { mono: timestamp } =
      approximate && msBetween(started, heard) < longestStartMs ? started : heard;
    await launching;
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- It keeps the stopwatch out of start-up.
    const { pressCard } = require('./presses') as typeof Presses;
    await pressCard(id, { timestamp, approximate });
    answered = true;
  });
}

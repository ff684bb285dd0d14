import { keepOnlyAlerts, readAlertPermission, scheduleAlert } from '@/lib/device/alerts';
import { alertTime, isDue, isRunning, type RunningTimer, type Timer } from './rules';
import { changeTimer } from './store';
import { durationText } from './text';

const alertId = ({ id }: Timer): string => `timer:${id}`;

async function arm(timer: RunningTimer, allowed: boolean): Promise<void> {
  const at = alertTime(timer);
  // Android drops a past date, and iOS rejects it.
  if (at <= Date.now()) return;
  const id = alertId(timer);
  const title = timer.label || 'Kitchen timer';
  const body = `Time’s up after ${durationText(timer.durationSec)}`;
  const notificationId = allowed && (await scheduleAlert({ id, title, body, at })) ? id : null;
  changeTimer(timer.id, (latest) =>
    latest.endsAt === timer.endsAt && latest.notificationId !== notificationId
      ? { ...latest, notificationId }
      : latest,
  );
}

async function reconcile(timers: readonly Timer[]): Promise<void> {
  const running = timers.filter(isRunning);
  const ended = timers.filter((timer) => timer.state === 'done' || isDue(timer, Date.now()));
  const allowed = running.length > 0 && (await readAlertPermission()) === 'granted';
  // Arming comes first, since the user may be about to put the phone away.
  for (const timer of running) await arm(timer, allowed);
  await keepOnlyAlerts({ pending: running.map(alertId), delivered: ended.map(alertId) });
}

let lastSync = Promise.resolve();

/**
 * Makes the system's alerts match the timers. Calls take turns, so a Pause cannot overtake the
 * Start before it. What a failed call left undone is done by the next.
 */
export function syncAlerts(timers: readonly Timer[]): void {
  lastSync = lastSync.then(() => reconcile(timers)).catch(() => undefined);
}

import { now } from '@/lib/clock';
import { setAlerts } from '@/lib/device/alerts';
import { isDue, isRunning, lengthSec, type Timer } from './rules';
import { changeTimer } from './store';
import { durationText } from './text';

/** Makes the system's alerts match the timers. */
export function syncAlerts(timers: readonly Timer[]): void {
  void setAlerts('timer', {
    coming: timers.filter(isRunning).map((timer) => ({
      key: timer.id,
      title: timer.label || 'Kitchen timer',
      body: `Time’s up after ${durationText(lengthSec(timer))}`,
      at: timer.endsAt,
    })),
    delivered: timers.filter((timer) => timer.unseen || isDue(timer, now())).map(({ id }) => id),
    onArmed: ({ key, at }, notificationId) =>
      changeTimer(key, (latest) =>
        isRunning(latest) && latest.endsAt === at && latest.notificationId !== notificationId
          ? { ...latest, notificationId }
          : latest,
      ),
  });
}

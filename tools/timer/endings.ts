import { isAppActive } from '@/lib/device/app-activity';
import { finish, isDue, ringsOnReturn, soonestFirst, type RunningTimer } from './rules';
import { changeTimer, currentTimers, timerNow } from './store';

/** Marks the timers that have reached zero as done, and returns those that the app must ring. */
export function finishDueTimers(wasAway: boolean): RunningTimer[] {
  const now = timerNow();
  // Finishing a timer cancels its alert, so in the background one that has an alert is left alone.
  const due = soonestFirst(currentTimers()).filter(
    (timer) => isDue(timer, now) && (isAppActive() || timer.notificationId === null),
  );
  due.forEach(({ id }) => changeTimer(id, finish));
  return wasAway ? due.filter((timer) => ringsOnReturn(timer, now)) : due;
}

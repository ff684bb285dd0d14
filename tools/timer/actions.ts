import { showToast } from '@/components/ui/toast';
import { askAlertPermission, readAlertPermission, type AlertPermission } from '@/lib/device/alerts';
import type { Outcome } from '@/lib/outcome';
import { createSignal } from '@/lib/signal';
import { syncAlerts } from './alert-sync';
import { addMinute, pause, reset, start, type Timer } from './rules';
import { asIfUntouched, changeTimer, currentTimers, deleteTimer, startNewTimer } from './store';

// What each of the timer's controls does, on its own screen, the alarm, the strip or Home.

export const alertPermission = createSignal<AlertPermission | undefined>(undefined);

export function checkAlertPermission(): void {
  void readAlertPermission('timer').then(alertPermission.set);
}

/** The timer is already running: it does not wait for the answer. */
function askForAlerts(): void {
  void askAlertPermission('timer').then((answer) => {
    alertPermission.set(answer);
    syncAlerts(currentTimers());
  });
}

export function sayIfRefused(outcome: Outcome<unknown>): void {
  if (!outcome.ok) showToast(outcome.error);
}

export function startTimer(durationSec: number, label = ''): Outcome {
  const outcome = startNewTimer(label, durationSec);
  if (outcome.ok) askForAlerts();
  return outcome;
}

export function resumeTimer({ id }: Timer): void {
  changeTimer(id, start);
  askForAlerts();
}

export function pauseTimer({ id }: Timer): void {
  changeTimer(id, pause);
}

export function lengthenTimer({ id }: Timer): void {
  changeTimer(id, (timer, now) => {
    const longer = addMinute(timer, now);
    sayIfRefused(longer);
    return longer.ok ? longer.value : timer;
  });
}

export function answerAlarm({ id }: Timer): void {
  changeTimer(id, (timer) => ({ ...timer, unseen: false }));
}

/** A timer with a name is worth using again. One without gives up its place. */
export function dismissTimer(timer: Timer): void {
  if (timer.label) changeTimer(timer.id, reset);
  else deleteTimer(timer);
}

export function resetWithUndo(timer: Timer): void {
  changeTimer(timer.id, reset);
  showToast('Timer reset', () => changeTimer(timer.id, () => asIfUntouched(timer)));
}

export function deleteWithUndo(timer: Timer): void {
  const undo = deleteTimer(timer);
  showToast('Timer deleted', () => sayIfRefused(undo()));
}

import { showToast } from '@/components/ui/toast';
import { now } from '@/lib/clock';
import { announce } from '@/lib/device/announce';
import { vibrate } from '@/lib/device/haptics';
import { playBeep } from './beeps';
import { markLimitMessage } from './text/kinds';
import { elapsedMs, isRunning } from './rules/watch';
import { currentOptions } from './store/options';
import { sessionQuery } from './store/queries';
import { undoMark } from './store/marks';
import { recordMark, resetWatch, startWatch, stopWatch } from './store/session';
import { spokenTime } from './text/time';

// What each press does, and how it is felt and heard by someone who is not looking.

function confirm(haptic: 'start' | 'lap' | 'stop', words: string): void {
  vibrate(haptic);
  if (currentOptions().beep) playBeep(haptic === 'lap' ? 'short' : 'go');
  announce(words);
}

export function pressStartOrStop(timestamp?: number): void {
  const stopped = stopWatch(timestamp);
  if (stopped) return confirm('stop', `Stopped at ${spokenTime(elapsedMs(stopped, now()))}`);
  const started = startWatch(timestamp);
  // A count-in makes its own sounds.
  if (started && started.clock.bankedMs >= 0) confirm('start', 'Started');
}

/** Also counts the unfinished lap of a stopped run. */
export function pressLap(timestamp?: number): void {
  const result = recordMark({ timestamp });
  const plan = sessionQuery.peek()?.plan;
  if (plan && result.kind === 'full') showToast(markLimitMessage(plan, true));
  if (result.kind === 'lap')
    confirm('lap', `Lap ${result.lap.number}, ${spokenTime(result.lap.ms)}`);
}

export function pressLapIfRunning(timestamp?: number): void {
  const session = sessionQuery.peek();
  if (session && isRunning(session)) pressLap(timestamp);
}

export function pressReset(timestamp?: number): void {
  if (!resetWatch(timestamp)) return;
  vibrate('press');
  announce('Reset. The run is under Saved runs.');
}

export function pressUndoLap(): void {
  const count = sessionQuery.peek()?.marks.length;
  if (count) showToast(`Lap ${count} removed`, undoMark());
}

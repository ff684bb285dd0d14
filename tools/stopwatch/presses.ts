import { showToast } from '@/components/ui/toast';
import { now } from '@/lib/clock';
import { announce } from '@/lib/device/announce';
import { vibrate } from '@/lib/device/haptics';
import { playBeep } from './beeps';
import { lapLimitMessage, maxLaps, shownLapMs } from './rules/laps';
import { elapsedMs, isRunning } from './rules/watch';
import { currentOptions } from './store/options';
import { sessionQuery } from './store/queries';
import { removeLap } from './store/runs';
import { recordLap, resetWatch, startWatch, stopWatch } from './store/session';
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
  if (sessionQuery.peek()?.laps.length === maxLaps) return showToast(lapLimitMessage);
  const laps = recordLap(timestamp)?.laps;
  if (laps) confirm('lap', `Lap ${laps.length}, ${spokenTime(shownLapMs(laps, laps.length - 1))}`);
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
  const session = sessionQuery.peek();
  const lap = session?.laps.at(-1);
  if (session && lap)
    showToast(`Lap ${session.laps.length} removed`, removeLap(session.runId, lap));
}

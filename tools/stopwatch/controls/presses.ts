import { showToast } from '@/components/ui/toast';
import { announce } from '@/lib/device/announce';
import { vibrate } from '@/lib/device/haptics';
import { speak } from '@/lib/device/speech';
import type { MakeOffer } from './offers';
import { playBeep } from '../feedback/beeps';
import { soundCount } from '../feedback/use-cues';
import { spokenLap } from '../feedback/verdict';
import type { Run } from '../rules/run';
import { latestLap } from '../rules/timing';
import { runOf } from '../rules/watch';
import { undoMark } from '../store/marks';
import { currentOptions } from '../store/options';
import { savedRunQuery, sessionQuery, type Session } from '../store/queries';
import {
  recordMark,
  resetWatch,
  startWatch,
  stopWatch,
  undoStop,
  type TapResult,
} from '../store/session';
import { raceText } from '../text/figures';
import { lapTitle, markLimitMessage } from '../text/kinds';
import { spokenTime } from '../text/time';

// What each press does, and how it is felt and heard by someone who is not looking.

function confirm(haptic: 'start' | 'lap' | 'stop', words: string, beep = false): void {
  vibrate(haptic);
  if (beep || currentOptions().beep) playBeep(haptic === 'lap' ? 'short' : 'go');
  announce(words);
}

function rivalOf({ rivalId }: Session): Run | undefined {
  return savedRunQuery(rivalId ?? '').peek() ?? undefined;
}

function spokenStop(session: Session): string {
  const [run, rival] = [runOf(session), rivalOf(session)];
  const verdict = rival ? `, ${raceText(run, rival, true)}` : '';
  return `Stopped at ${spokenTime(run.totalMs)}${verdict}`;
}

export function pressStart(timestamp?: number): void {
  const started = startWatch(timestamp);
  if (!started) return;
  if (started.clock.bankedMs < 0) soundCount();
  else confirm('start', 'Started', started.plan.startGapMs > 0);
}

export function pressStop(timestamp?: number): void {
  const stopped = stopWatch(timestamp);
  if (stopped) confirm('stop', spokenStop(stopped));
}

/** Lap, Finish, Go, Finisher, or one person's button. */
export function pressMark(timestamp?: number, person?: number): TapResult {
  return confirmMark(recordMark({ timestamp, person }));
}

export function confirmMark(outcome: TapResult): TapResult {
  if (outcome.kind === 'go') confirm('start', 'Go');
  if (outcome.kind === 'lap') {
    const { session, lap } = outcome;
    const last = session.stoppedAtMs !== null;
    const words =
      spokenLap(session, lap, rivalOf(session)) + (last ? `. ${spokenStop(session)}` : '');
    confirm(last ? 'stop' : 'lap', words);
    if (currentOptions().speak) speak(words);
  }
  const plan = sessionQuery.peek()?.plan;
  if (outcome.kind === 'full' && plan) showToast(markLimitMessage(plan, true));
  return outcome;
}

export function pressReset(timestamp?: number): void {
  if (!resetWatch(timestamp)) return;
  vibrate('press');
  announce('Reset. The run is under Saved runs.');
}

export function pressUndoMark(offer: MakeOffer): void {
  const before = sessionQuery.peek();
  const redo = undoMark();
  if (!before || !redo) return;
  const lap = latestLap(before);
  const name = before.plan.names[before.marks.at(-1)?.person ?? 0] ?? '';
  offer(`${name && `${name}: `}${lap ? lapTitle(before.plan, lap.number) : 'Go'} removed`, redo);
}

/** The time since Stop counts again, which can be far more than was meant. */
export function pressLateUndoStop(): void {
  const stopAgain = undoStop();
  if (stopAgain) showToast('Running as if never stopped', stopAgain);
}

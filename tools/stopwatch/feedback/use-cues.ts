import { useEffect } from 'react';
import { announce } from '@/lib/device/announce';
import { vibrate } from '@/lib/device/haptics';
import { playBeep } from './beeps';
import { readLive, useRunClock, whenReached } from '../live/live-clock';
import { comingStarts } from '../rules/phase';
import type { Watch } from '../rules/watch';

type Cue = { atMs: number; go: boolean };

const restCountSec = 3;
// A beep that was held up for longer would be a false start.
const latestUsefulMs = 250;

/** A count-in beeps each second and a rest its last three. A group hears only each person's go. */
function nextCue(watch: Watch, afterMs: number): Cue | undefined {
  const [start] = comingStarts(watch, afterMs);
  if (!start) return undefined;
  const countedSec = afterMs < 0 ? Infinity : watch.plan.kind === 'group' ? 0 : restCountSec;
  const secondsLeft = Math.min(countedSec, Math.ceil((start.atMs - afterMs) / 1000) - 1);
  return { atMs: start.atMs - secondsLeft * 1000, go: secondsLeft === 0 };
}

export function soundCount(): void {
  playBeep('short');
  vibrate('press');
}

function soundGo(): void {
  playBeep('go');
  vibrate('start');
  announce('Go');
}

/** Sounds each start that comes by itself. The beeps follow the clock, so none drifts. */
export function useCues(watch: Watch): void {
  const clock = useRunClock(watch);
  useEffect(() => {
    let cue: Cue | undefined;
    let cancel: (() => void) | undefined;
    function soundIfDue(): void {
      const lateMs = readLive(clock) - (cue?.atMs ?? Infinity);
      if (lateMs >= 0 && lateMs <= latestUsefulMs) (cue?.go ? soundGo : soundCount)();
    }
    function awaitCue(afterMs: number): void {
      cue = nextCue(watch, afterMs);
      if (!cue) return;
      const { atMs } = cue;
      cancel = whenReached(clock, atMs, () => {
        soundIfDue();
        awaitCue(atMs);
      });
    }
    awaitCue(readLive(clock));
    return () => {
      cancel?.();
      // One person's mark can come between another's start and its timeout.
      soundIfDue();
    };
  }, [watch, clock]);
}

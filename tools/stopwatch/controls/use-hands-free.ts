import { useEffect, useEffectEvent } from 'react';
import { useOverlayOpen } from '@/components/ui/overlay';
import { useInView } from '@/hooks/use-in-view';
import { useKeyboardShortcuts } from '@/hooks/use-keyboard-shortcuts';
import { keepScreenOn } from '@/lib/device/keep-awake';
import { listenForVolumeKeys, type VolumeKeyPress } from '@/lib/device/volume-keys';
import { pressMark, pressStart, pressStop } from './presses';
import type { Stopwatch } from '../live/use-stopwatch';
import { needsHoldToStop } from '../rules/plan';
import { isRunning } from '../rules/watch';

/** A presenter's clicker sends Page Down. */
const markKeys = ['l', 'L', 'PageDown'];

/** For the screens that time a run: the screen stays on, and keys work the main buttons. */
export function useHandsFree({ session, options }: Stopwatch, locked = false): void {
  const running = isRunning(session);
  const inView = useInView();
  const watched = inView && running;
  useEffect(() => (watched ? keepScreenOn() : undefined), [watched]);

  function startOrStop(timestamp: number): void {
    if (locked) return;
    if (!running) pressStart(timestamp);
    else if (!needsHoldToStop(session.plan)) pressStop(timestamp);
  }
  // A key cannot say whose mark it is.
  const mark = session.plan.kind === 'group' ? undefined : pressMark;

  useKeyboardShortcuts(({ key, timestamp, repeat, onControl }) => {
    const act = key === ' ' && !onControl ? startOrStop : markKeys.includes(key) ? mark : undefined;
    if (!repeat) act?.(timestamp);
    return act !== undefined;
  });

  const onVolumeKey = useEffectEvent(({ key, timestamp }: VolumeKeyPress) =>
    (key === 'up' ? startOrStop : mark)?.(timestamp),
  );
  const listening = !useOverlayOpen() && inView && options.volumeKeys;
  useEffect(
    () => (listening ? listenForVolumeKeys((press) => onVolumeKey(press)) : undefined),
    [listening],
  );
}

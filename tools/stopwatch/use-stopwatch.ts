import { useEffect } from 'react';
import { useInView } from '@/hooks/use-in-view';
import { useKeyboardShortcuts } from '@/hooks/use-keyboard-shortcuts';
import { useQuery } from '@/hooks/use-query';
import { keepScreenOn } from '@/lib/device/keep-awake';
import { pressLapIfRunning, pressStartOrStop } from './presses';
import type { Run } from './rules/run';
import { isRunning, runOf } from './rules/watch';
import { optionsQuery, type Options } from './store/options';
import { sessionQuery, type Session } from './store/queries';

/** While the clock runs, `run` reaches only to the last split. */
export type Stopwatch = { session: Session; options: Options; running: boolean; run: Run };

export function useStopwatch(): Stopwatch | undefined {
  const session = useQuery(sessionQuery);
  const options = useQuery(optionsQuery);
  if (!session || !options) return undefined;
  const run = runOf(session);
  return { session, options, running: isRunning(session), run };
}

/** For the screens that time a run: the screen stays on, Space starts and stops, and L laps. */
export function useHandsFree(running: boolean, locked = false): void {
  const watched = useInView() && running;
  useEffect(() => (watched ? keepScreenOn() : undefined), [watched]);
  useKeyboardShortcuts(({ key, timestamp, repeat, onControl }) => {
    const act =
      key === ' ' && !onControl
        ? pressStartOrStop
        : key.toLowerCase() === 'l'
          ? pressLapIfRunning
          : undefined;
    if (!act || locked) return false;
    if (!repeat) act(timestamp);
    return true;
  });
}

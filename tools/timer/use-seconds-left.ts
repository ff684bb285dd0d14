import { useSyncExternalStore } from 'react';
import { useInView } from '@/hooks/use-in-view';
import { now } from '@/lib/clock';
import { isRunning, msLeft, type Timer } from './rules';

/** Whole seconds, rounded up. It changes once a second while the timer runs and is in view. */
export function useSecondsLeft(timer: Timer): number {
  const ticking = useInView() && isRunning(timer);
  function subscribe(onTick: () => void): () => void {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    function tick(): void {
      const ms = msLeft(timer, now());
      onTick();
      if (ms > 0) timeout = setTimeout(tick, ms % 1000 || 1000);
    }
    if (ticking) tick();
    return () => clearTimeout(timeout);
  }
  return useSyncExternalStore(subscribe, () => Math.max(0, Math.ceil(msLeft(timer, now()) / 1000)));
}

import { useEffect, useRef } from 'react';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSignal } from '@/hooks/use-signal';
import { isAppActive, onActivityChange } from '@/lib/device/app-activity';
import { onPressInFront } from '@/lib/device/lock-screen';
import { openAsked, pressCard } from './presses';
import { syncLockScreen } from './sync';
import type { Watch } from '../rules/watch';

// Android drops updates that come faster than a few a second, the last one included.
const updateGapMs = 400;

/** Keeps the lock screen in step with the run, and answers it while the app is in front. */
export function useLockScreen(session: Watch): void {
  const navigation = useAppNavigation();
  const asked = useSignal(openAsked);
  const lastUpdate = useRef(-Infinity);

  useEffect(() => {
    function update(): void {
      lastUpdate.current = performance.now();
      void syncLockScreen();
    }
    const waitMs = lastUpdate.current + updateGapMs - performance.now();
    if (waitMs <= 0 || !isAppActive()) return update();
    const timeout = setTimeout(update, waitMs);
    return () => clearTimeout(timeout);
  }, [session]);
  // A timeout does not run once the app has left.
  useEffect(() => onActivityChange(() => void syncLockScreen()), []);
  useEffect(() => onPressInFront(pressCard), []);
  useEffect(() => {
    if (!asked) return;
    openAsked.set(false);
    navigation.navigate('stopwatch', undefined, { pop: true });
  }, [asked, navigation]);
}

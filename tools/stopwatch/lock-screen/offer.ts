import { useEffect } from 'react';
import { Linking } from 'react-native';
import { useInView } from '@/hooks/use-in-view';
import { useSignal } from '@/hooks/use-signal';
import { askAlertPermission, readAlertPermission, type AlertPermission } from '@/lib/device/alerts';
import { lockScreenNeedsPermission } from '@/lib/device/lock-screen';
import { createSignal } from '@/lib/signal';
import { syncLockScreen } from './sync';

const permission = createSignal<AlertPermission>('unavailable');

async function ask(): Promise<void> {
  // After two refusals Android asks no more, and only its settings can allow it.
  if (permission.get() === 'denied') return Linking.openSettings();
  permission.set(await askAlertPermission());
  await syncLockScreen();
}

/** What asks to show the run on the lock screen. Undefined where there is nothing to ask for. */
export function useLockScreenOffer(): (() => void) | undefined {
  const current = useSignal(permission);
  const inView = useInView();
  useEffect(() => {
    if (!lockScreenNeedsPermission()) permission.set('unavailable');
    else if (inView) void readAlertPermission().then(permission.set);
  }, [inView]);
  return current === 'askable' || current === 'denied' ? () => void ask() : undefined;
}

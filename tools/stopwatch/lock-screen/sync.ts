import { now } from '@/lib/clock';
import { showOnLockScreen } from '@/lib/device/lock-screen';
import { cardOf } from './card';
import { sessionQuery } from '../store/queries';

let lastSync = Promise.resolve();

/** Makes the lock screen match the run. Calls take turns, and the system is free to refuse. */
export function syncLockScreen(): Promise<void> {
  lastSync = lastSync
    .then(() => {
      const session = sessionQuery.peek();
      return session && showOnLockScreen(cardOf(session, now()));
    })
    .catch(() => undefined);
  return lastSync;
}

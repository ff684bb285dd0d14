import { Platform } from 'react-native';
import { clockChangeMs, now, type Since } from '@/lib/clock';
import { isAppActive } from '@/lib/device/app-activity';

let lastLook: Since | undefined;

/** How far the phone's clock has been set since the last call. */
export function takeClockChangeMs(): number {
  // A computer can sleep with the tab in front.
  const away = !isAppActive() || Platform.OS === 'web';
  const [earlier, anchor] = [lastLook, now()];
  lastLook = { anchor, away };
  return earlier ? clockChangeMs({ ...earlier, away: earlier.away || away }, anchor) : 0;
}

/** For when nothing will see the app leave, so that sleep is not taken for a change. */
export function forgetClock(): void {
  lastLook = undefined;
}

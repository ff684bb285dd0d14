import { useEffect, type ReactNode } from 'react';
import { useQuery } from '@/hooks/use-query';
import { now, readClock, watchClock } from '@/lib/clock';
import { announce } from '@/lib/device/announce';
import { vibrate } from '@/lib/device/haptics';
import { loadBeeps, playBeep } from './beeps';
import { isRunning } from './rules/watch';
import { optionsQuery } from './store/options';
import { sessionQuery } from './store/queries';
import { renewAnchor } from './store/session';

const latestUsefulBeepMs = 250;

function reading(): number {
  const session = sessionQuery.peek();
  return session ? readClock(session.clock, now()) : Infinity;
}

function soundCount(secondsLeft: number): void {
  // A timer that was held up in the background would be a false start.
  if (reading() + secondsLeft * 1000 > latestUsefulBeepMs) return;
  playBeep(secondsLeft === 0 ? 'go' : 'short');
  vibrate(secondsLeft === 0 ? 'start' : 'press');
  if (secondsLeft === 0) announce('Started');
}

/** The beeps follow the clock, so the last one is at zero however late the first was. */
function scheduleCountIn(): () => void {
  const msToGo = -reading();
  const beeps = msToGo > 0 ? Math.ceil(msToGo / 1000) + 1 : 0;
  const timeouts = Array.from({ length: beeps }, (_, secondsLeft) =>
    setTimeout(() => soundCount(secondsLeft), Math.max(0, msToGo - secondsLeft * 1000)),
  );
  return () => timeouts.forEach(clearTimeout);
}

/** Keeps the time right, and the count-in sounding, whichever screen is open. */
export function StopwatchWatcher(): ReactNode {
  const session = useQuery(sessionQuery);
  const options = useQuery(optionsQuery);
  const running = session !== undefined && isRunning(session);
  const audible = options !== undefined && (options.beep || options.countInSec > 0);

  useEffect(() => watchClock(renewAnchor), []);
  useEffect(() => (audible ? loadBeeps() : undefined), [audible]);
  useEffect(() => (running ? scheduleCountIn() : undefined), [running]);
  return null;
}

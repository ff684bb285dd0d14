import { useEffect, type ReactNode } from 'react';
import { useQuery } from '@/hooks/use-query';
import { now, readClock } from '@/lib/clock';
import { announce } from '@/lib/device/announce';
import { onActivityChange } from '@/lib/device/app-activity';
import { vibrate } from '@/lib/device/haptics';
import { loadBeeps, playBeep } from './beeps';
import { isRunning } from './rules/watch';
import { optionsQuery } from './store/options';
import { sessionQuery } from './store/queries';
import { noteActivity, noteClockChange } from './store/session';

const clockCheckMs = 2000;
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

  useEffect(() => onActivityChange(noteActivity), []);
  useEffect(() => (audible ? loadBeeps() : undefined), [audible]);
  useEffect(() => (running ? scheduleCountIn() : undefined), [running]);
  useEffect(() => {
    if (!running) return;
    const interval = setInterval(noteClockChange, clockCheckMs);
    return () => clearInterval(interval);
  }, [running]);
  return null;
}

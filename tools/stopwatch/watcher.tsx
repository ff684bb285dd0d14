import { useEffect, type ReactNode } from 'react';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { watchClock } from '@/lib/clock';
import { onAlertTap, setAlerts } from '@/lib/device/alerts';
import { loadVoice } from '@/lib/device/speech';
import { loadBeeps } from './feedback/beeps';
import { armRestAlerts, useAskToAlertRests } from './feedback/rest-alerts';
import { useCues } from './feedback/use-cues';
import { useStopwatch, type Stopwatch } from './live/use-stopwatch';
import { useLockScreen } from './lock-screen/use-lock-screen';
import { hasTimedRest } from './rules/plan';
import { renewAnchor } from './store/session';

/** Keeps the time right, and each start sounding, whichever screen is open. */
export function StopwatchWatcher(): ReactNode {
  const stopwatch = useStopwatch();
  const navigation = useAppNavigation();
  useEffect(
    () => onAlertTap('stopwatch', () => navigation.navigate('stopwatch', undefined, { pop: true })),
    [navigation],
  );
  return stopwatch && <Watching {...stopwatch} />;
}

function Watching({ session, options: { beep, countInSec, speak } }: Stopwatch): ReactNode {
  const timedRests = hasTimedRest(session.plan);
  const audible = beep || countInSec > 0 || timedRests || session.plan.startGapMs > 0;

  useEffect(() => watchClock(renewAnchor), []);
  useEffect(() => (audible ? loadBeeps() : undefined), [audible]);
  useEffect(() => {
    if (speak) void loadVoice();
  }, [speak]);
  useCues(session);
  useLockScreen(session);
  useAskToAlertRests(timedRests);
  // The session gets a new anchor as the app leaves or returns, so this runs then too.
  useEffect(() => {
    if (timedRests) void armRestAlerts(session);
  }, [timedRests, session]);
  useEffect(() => {
    if (!timedRests) void setAlerts('stopwatch', { coming: [] });
  }, [timedRests]);
  return null;
}

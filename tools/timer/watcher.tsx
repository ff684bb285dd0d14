import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { HueScope } from '@/contexts/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useQuery } from '@/hooks/use-query';
import { onErase } from '@/lib/db/lifecycle';
import { muteAlertsInFront, onAlertTap } from '@/lib/device/alerts';
import { onActivityChange } from '@/lib/device/app-activity';
import { Alarm } from './alarm';
import { syncAlerts } from './alert-sync';
import { finishDueTimers } from './endings';
import { ringMs, soonestFirst, type Timer } from './rules';
import { currentTimers, timersQuery } from './store';

// A timeout misses a computer's sleep and a change of its clock, so the clock is also checked.
const clockCheckMs = 1000;

const silence = { ids: [] as readonly string[], until: 0 };

function nowAndOnResume(listener: () => void): () => void {
  listener();
  return onActivityChange((active) => active && listener());
}

/** Ends and rings the timers, and keeps their alerts in step, whichever screen is open. */
export function TimerWatcher(): ReactNode {
  const timers = useQuery(timersQuery);
  return timers && <Watch timers={timers} />;
}

function Watch({ timers }: { timers: readonly Timer[] }): ReactNode {
  const navigation = useAppNavigation();
  const [ring, setRing] = useState(silence);
  const ringing = timers.filter(({ id, state }) => state === 'done' && ring.ids.includes(id));
  const nextEnd = soonestFirst(timers)[0]?.endsAt;
  // Changes with all that alerts depend on, but not when a sync notes that it has scheduled one.
  const plan = timers.map(({ id, state, endsAt }) => `${id} ${state} ${endsAt}`).join();

  const check = useEffectEvent((wasAway: boolean) => {
    const ids = finishDueTimers(wasAway).map(({ id }) => id);
    const until = Date.now() + ringMs;
    if (ids.length > 0) setRing((earlier) => ({ ids: [...earlier.ids, ...ids], until }));
  });

  useEffect(() => muteAlertsInFront(), []);
  useEffect(() => onAlertTap(() => navigation.navigate('timer')), [navigation]);
  useEffect(() => onErase(() => syncAlerts([])), []);
  useEffect(() => nowAndOnResume(() => check(true)), []);
  useEffect(() => nowAndOnResume(() => syncAlerts(currentTimers())), [plan]);
  useEffect(() => {
    if (nextEnd === undefined) return;
    const timeout = setTimeout(() => check(false), Math.max(0, nextEnd - Date.now()));
    const interval = setInterval(() => check(false), clockCheckMs);
    return () => {
      clearTimeout(timeout);
      clearInterval(interval);
    };
  }, [nextEnd]);

  return (
    ringing.length > 0 && (
      <HueScope hue="pink">
        <Alarm timers={ringing} until={ring.until} onStop={() => setRing(silence)} />
      </HueScope>
    )
  );
}

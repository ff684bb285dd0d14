import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { HueScope } from '@/contexts/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useQuery } from '@/hooks/use-query';
import { now, type Moment } from '@/lib/clock';
import { onErase } from '@/lib/db/lifecycle';
import { muteAlertsInFront, onAlertTap } from '@/lib/device/alerts';
import { onActivityChange } from '@/lib/device/app-activity';
import { Alarm } from './alarm';
import { syncAlerts } from './alert-sync';
import { forgetClock } from './clock-change';
import { finishDueTimers } from './endings';
import { soonestFirst, type Timer } from './rules';
import { currentTimers, timerNow, timersQuery } from './store';

// Android's alerts follow the wall clock, so a change to it must be seen soon.
const clockCheckMs = 1000;

type Ring = { ids: readonly string[]; since: Moment };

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
  const [ring, setRing] = useState<Ring>();
  const ringing = timers.filter(({ id, state }) => state === 'done' && ring?.ids.includes(id));
  const nextEnd = soonestFirst(timers)[0]?.endsAt;
  // Changes with all that alerts depend on, but not when a sync notes that it has scheduled one.
  const plan = timers.map(({ id, state, endsAt }) => `${id} ${state} ${endsAt}`).join();

  const check = useEffectEvent((wasAway: boolean) => {
    const ids = finishDueTimers(wasAway).map(({ id }) => id);
    const since = now();
    if (ids.length > 0) setRing((earlier) => ({ ids: [...(earlier?.ids ?? []), ...ids], since }));
  });

  useEffect(() => forgetClock, []);
  useEffect(() => onActivityChange(timerNow), []);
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
    ring &&
    ringing.length > 0 && (
      <HueScope hue="pink">
        <Alarm timers={ringing} since={ring.since} onStop={() => setRing(undefined)} />
      </HueScope>
    )
  );
}

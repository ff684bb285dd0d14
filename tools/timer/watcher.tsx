import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { HueScope } from '@/contexts/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useQuery } from '@/hooks/use-query';
import { now, watchClock, type Moment } from '@/lib/clock';
import { muteAlertsInFront, onAlertTap } from '@/lib/device/alerts';
import { onActivityChange } from '@/lib/device/app-activity';
import { Alarm } from './alarm';
import { syncAlerts } from './alert-sync';
import { msLeft, needsRinging, soonestFirst, type Timer } from './rules';
import { currentTimers, finishDueTimers, renewAnchors, timersQuery } from './store';

type Ring = { ids: readonly string[]; since: Moment };

function nowAndOnResume(listener: () => void): () => void {
  listener();
  return onActivityChange((active) => active && listener());
}

function whenDue(timer: Timer, listener: () => void): () => void {
  let timeout = setTimeout(wake, Math.max(0, msLeft(timer, now())));
  // A timeout can fire a moment early.
  function wake(): void {
    const ms = msLeft(timer, now());
    if (ms > 0) timeout = setTimeout(wake, ms);
    else listener();
  }
  return () => clearTimeout(timeout);
}

/** Ends and rings the timers, and keeps their alerts in step, whichever screen is open. */
export function TimerWatcher(): ReactNode {
  const timers = useQuery(timersQuery);
  return timers && <Watch timers={timers} />;
}

function Watch({ timers }: { timers: readonly Timer[] }): ReactNode {
  const navigation = useAppNavigation();
  const [ring, setRing] = useState<Ring>();
  const ringing = timers.filter(({ id, unseen }) => unseen && ring?.ids.includes(id));
  if (ring && ringing.length === 0) setRing(undefined);
  const [next] = soonestFirst(timers);
  // Changes with all that alerts depend on, but not when a sync notes that it has scheduled one.
  const plan = timers.map(({ id, state, endsAt, unseen }) => [id, state, endsAt, unseen]).join();

  const check = useEffectEvent(() => {
    const since = now();
    const ids = finishDueTimers()
      .filter((timer) => needsRinging(timer, since))
      .map(({ id }) => id);
    if (ids.length > 0) setRing((earlier) => ({ ids: [...(earlier?.ids ?? []), ...ids], since }));
  });

  useEffect(
    () =>
      watchClock(() => {
        // The old anchors tell whether a timer ended while the app was away.
        check();
        renewAnchors();
      }),
    [],
  );
  useEffect(() => next && whenDue(next, () => check()), [next]);
  useEffect(() => nowAndOnResume(() => syncAlerts(currentTimers())), [plan]);
  useEffect(() => muteAlertsInFront(), []);
  useEffect(
    () => onAlertTap('timer', () => navigation.navigate('timer', undefined, { pop: true })),
    [navigation],
  );

  return (
    ring &&
    ringing.length > 0 && (
      <HueScope hue="pink">
        <Alarm timers={ringing} since={ring.since} onEnd={() => setRing(undefined)} />
      </HueScope>
    )
  );
}

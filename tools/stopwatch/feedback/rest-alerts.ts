import { useEffect, useRef } from 'react';
import { now } from '@/lib/clock';
import { askAlertPermission, setAlerts } from '@/lib/device/alerts';
import { isAppActive } from '@/lib/device/app-activity';
import { comingStarts } from '../rules/phase';
import { isRunning, readingMs, type Watch } from '../rules/watch';
import { lapTitle } from '../text/kinds';

/** Asked as a timed rest is chosen, so that the question never stands in the way of a Start. */
export function useAskToAlertRests(timedRests: boolean): void {
  const hadThem = useRef(timedRests);
  useEffect(() => {
    if (timedRests && !hadThem.current) void askAlertPermission('stopwatch');
    hadThem.current = timedRests;
  }, [timedRests]);
}

/** Has the system mark the end of each rest under way, for when the app cannot beep. */
export function armRestAlerts(watch: Watch): Promise<void> {
  const moment = now();
  const reading = readingMs(watch, moment);
  const ends = isRunning(watch)
    ? comingStarts(watch, reading).filter(({ number }) => number > 1)
    : [];
  // A group's others wait until the app leaves, so that a tap does not arm thirty.
  const coming = (isAppActive() ? ends.slice(0, 1) : ends).map(({ person, number, atMs }) => ({
    key: `rest-${person}`,
    title: 'Rest is over',
    body: [watch.lanes[person]?.name, `${lapTitle(watch.plan, number)} has started`]
      .filter(Boolean)
      .join(': '),
    at: moment.wall + atMs - reading,
  }));
  return setAlerts('stopwatch', { coming });
}

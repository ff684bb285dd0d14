import { minuteMs } from '@/lib/dates/calendar';
import { zoneOffset } from '@/lib/zones/offset';
import { timeAtOffset, type ZonedTime } from '@/lib/zones/zoned-time';

export type LocalClock = ZonedTime & { instant: number; zone: string };

/** The present minute, in the zone that the phone is in now. */
export function readLocalClock(): LocalClock {
  const instant = Math.floor(Date.now() / minuteMs) * minuteMs;
  // Hermes keeps `Date` in the zone that the app started in. A new formatter knows the present one.
  const zone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  const offset = zoneOffset(zone, instant) ?? -new Date(instant).getTimezoneOffset();
  return { instant, zone, ...timeAtOffset(instant, offset) };
}

import {
  dayMs,
  minuteMs,
  wallTimeAsUtc,
  type CalendarDate,
  type WallTime,
} from '@/lib/dates/calendar';
import { dateText, timeText, type DateStyle } from '@/lib/dates/format';
import { readDate, type DateContext } from '@/lib/dates/read-date';
import { accept, refuse, type Outcome } from '@/lib/outcome';
import { refused, type Reading } from '@/lib/reading';
import { zoneOffset } from '@/lib/zones/offset';
import { offsetText, timeInZone, zoneUnavailable, type ZonedTime } from '@/lib/zones/zoned-time';

/**
 * The instant that a wall time names, and what the zone's clocks really show then. `offsets` has
 * each offset at which the clocks show that time: none if they skip it, and two if they repeat it.
 */
export type Resolved = ZonedTime & { instant: number; offsets: readonly number[] };

/** The zone database vouches for nothing before 1970. */
export function readZoneDate(text: string, context: DateContext): Reading<CalendarDate> {
  const date = readDate(text, context);
  const outside = date.value && (date.value < '1970' || date.value >= '2100');
  return outside ? refused('Enter a date from 1970 to 2099') : date;
}

/**
 * A skipped time moves forward by the gap. A repeated one is taken at `meantOffset`, or else at
 * its first occurrence. `TZDate` would answer both differently in different device zones.
 */
export function resolveTime(wall: WallTime, zone: string, meantOffset?: number): Outcome<Resolved> {
  const asUtc = wallTimeAsUtc(wall);
  const before = zoneOffset(zone, asUtc - dayMs);
  const after = zoneOffset(zone, asUtc + dayMs);
  if (before === undefined || after === undefined) return refuse(zoneUnavailable);

  const instantAt = (offset: number): number => asUtc - offset * minuteMs;
  const offsets = [...new Set([before, after])].filter(
    (offset) => zoneOffset(zone, instantAt(offset)) === offset,
  );
  const instant = instantAt(
    offsets.find((offset) => offset === meantOffset) ?? offsets[0] ?? before,
  );
  const time = timeInZone(instant, zone);
  if (!time) return refuse(zoneUnavailable);
  return accept({ ...time, instant, offsets });
}

export function clockChangeNote(
  typed: WallTime,
  resolved: Resolved,
  style: DateStyle,
): string | undefined {
  if (resolved.offsets.length === 1) return undefined;
  const time = timeText(typed.minutes, style);
  if (resolved.offsets.length > 1) {
    const which = resolved.offset === resolved.offsets[0] ? 'first' : 'second';
    return `${time} happens twice that day, as the clocks go back. This is the ${which}, at ${offsetText(resolved.offset)}.`;
  }
  const day = resolved.date === typed.date ? '' : ` on ${dateText(resolved.date, style)}`;
  return `${time} does not exist that day, as the clocks skip it. Moved forward to ${timeText(resolved.minutes, style)}${day}.`;
}

import {
  dayMs,
  minuteMs,
  wallTimeAsUtc,
  type CalendarDate,
  type WallTime,
} from '@/lib/dates/calendar';
import { dateText, timeText, type DateStyle } from '@/lib/dates/format';
import { accept, refuse, type Outcome } from '@/lib/outcome';
import { zoneOffset } from '@/lib/zones/offset';
import { offsetText, timeInZone, zoneUnavailable, type ZonedTime } from '@/lib/zones/zoned-time';

/** The instant that a wall time names, and what the zone's clocks really show then. */
export type Resolved = ZonedTime & {
  instant: number;
  status: 'normal' | 'nonexistent' | 'repeated';
};

/** The zone database vouches for nothing before 1970. */
export function checkYear(date: CalendarDate): string | undefined {
  return date < '1970' || date >= '2100' ? 'Enter a date from 1970 to 2099' : undefined;
}

/**
 * A skipped time moves forward by the gap, and a repeated one takes its first occurrence. Only
 * offsets are used, since `TZDate` answers both cases differently in different device zones.
 */
export function resolveTime(wall: WallTime, zone: string): Outcome<Resolved> {
  const asUtc = wallTimeAsUtc(wall);
  const before = zoneOffset(zone, asUtc - dayMs);
  const after = zoneOffset(zone, asUtc + dayMs);
  if (before === undefined || after === undefined) return refuse(zoneUnavailable);

  const instantAt = (offset: number): number => asUtc - offset * minuteMs;
  const fitting = [...new Set([before, after])].filter(
    (offset) => zoneOffset(zone, instantAt(offset)) === offset,
  );
  const instant = instantAt(fitting[0] ?? before);
  const time = timeInZone(instant, zone);
  if (!time) return refuse(zoneUnavailable);
  const status = fitting.length === 0 ? 'nonexistent' : fitting.length > 1 ? 'repeated' : 'normal';
  return accept({ ...time, instant, status });
}

export function clockChangeNote(
  typed: WallTime,
  resolved: Resolved,
  style: DateStyle,
): string | undefined {
  if (resolved.status === 'normal') return undefined;
  const time = timeText(typed.minutes, style);
  if (resolved.status === 'repeated') {
    return `${time} happens twice that day, as the clocks go back. This is the first, at ${offsetText(resolved.offset)}.`;
  }
  const day = resolved.date === typed.date ? '' : ` on ${dateText(resolved.date, style)}`;
  return `${time} does not exist that day, as the clocks skip it. Moved forward to ${timeText(resolved.minutes, style)}${day}.`;
}

import { minuteMs, utcWallTime, type WallTime } from '@/lib/dates/calendar';
import { twoDigits } from '@/lib/dates/format';
import { zoneOffset } from './offset';

/** `offset` is minutes ahead of UTC. */
export type ZonedTime = WallTime & { offset: number };

export const zoneUnavailable = 'Zone unavailable';

export function timeAtOffset(instant: number, offset: number): ZonedTime {
  return { ...utcWallTime(instant + offset * minuteMs), offset };
}

export function timeInZone(instant: number, zone: string): ZonedTime | undefined {
  const offset = zoneOffset(zone, instant);
  return offset === undefined ? undefined : timeAtOffset(instant, offset);
}

/** "UTC+5:30", "UTC−8", "UTC". */
export function offsetText(offset: number): string {
  if (offset === 0) return 'UTC';
  const size = Math.abs(offset);
  const minutes = size % 60 === 0 ? '' : `:${twoDigits(size % 60)}`;
  return `UTC${offset > 0 ? '+' : '−'}${Math.floor(size / 60)}${minutes}`;
}

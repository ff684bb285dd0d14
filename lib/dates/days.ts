import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isExists } from 'date-fns/isExists';
import { parseISO } from 'date-fns/parseISO';
import type { CalendarDate } from './calendar';

/** date-fns works in the engine's zone, where midnight can be skipped but noon is safe. */
function atNoon(date: CalendarDate): Date {
  return parseISO(`${date}T12:00`);
}

/** Negative when `to` is the earlier. */
export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return differenceInCalendarDays(atNoon(to), atNoon(from));
}

/** The same day in another year. 29 February falls on the 28th where there is none. */
export function inYear(date: CalendarDate, year: number): CalendarDate {
  const day = date.slice(4);
  return `${year}${day === '-02-29' && !isExists(year, 1, 29) ? '-02-28' : day}`;
}

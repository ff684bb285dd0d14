import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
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
  const noon = atNoon(date);
  return formatISO(addYears(noon, year - noon.getFullYear()), { representation: 'date' });
}

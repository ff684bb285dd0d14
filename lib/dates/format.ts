import type { CalendarDate } from './calendar';
import { english } from './names';

/** How the user's region writes dates and times. */
export type DateStyle = { monthFirst: boolean; hour12: boolean };

export function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "Wed 6 Jan 2027", or "Wed, Jan 6, 2027" where the month comes first. */
export function dateText(date: CalendarDate, { monthFirst }: DateStyle): string {
  const moment = new Date(date);
  const weekday = english.weekdays[moment.getUTCDay()]?.slice(0, 3);
  const month = english.months[moment.getUTCMonth()]?.slice(0, 3);
  const day = moment.getUTCDate();
  const year = moment.getUTCFullYear();
  return monthFirst ? `${weekday}, ${month} ${day}, ${year}` : `${weekday} ${day} ${month} ${year}`;
}

/** "14:30" or "2:30 PM". */
export function timeText(minutes: number, { hour12 }: DateStyle): string {
  const hour = Math.floor(minutes / 60);
  const minute = twoDigits(minutes % 60);
  return hour12
    ? `${hour % 12 || 12}:${minute} ${hour < 12 ? 'AM' : 'PM'}`
    : `${twoDigits(hour)}:${minute}`;
}

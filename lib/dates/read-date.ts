import { empty, readAs, refused, unfinished, type Reading } from '@/lib/reading';
import { tidyTyped } from '@/lib/text/tidy-typed';
import type { CalendarDate } from './calendar';
import { findDateParts, howToWriteDate, type DateParts } from './date-parts';
import { dateText, twoDigits, type DateStyle } from './format';
import { english } from './names';

/** `yearly` is for a date that repeats, whose year need not be one to come. */
export type DateContext = { style: DateStyle; today: CalendarDate; yearly?: boolean };

const leapYear = 2000;

function lastDayOf(year: number, month: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

function dateOf(year: number, month: number, day: number): CalendarDate {
  return `${year}-${twoDigits(month)}-${twoDigits(day)}`;
}

/** The next such day. A yearly 29 February takes the last, so that the years between count too. */
function impliedYear(month: number, day: number, { today, yearly }: DateContext): number {
  let year = Number(today.slice(0, 4));
  if (dateOf(year, month, day) < today) year += 1;
  while (day > lastDayOf(year, month)) year += yearly ? -1 : 1;
  return year;
}

function toDate(parts: DateParts, context: DateContext): Reading<CalendarDate> {
  const month = Number(parts.month);
  const day = Number(parts.day);
  const year = parts.year === undefined ? undefined : Number(parts.year);
  const monthName = english.months[month - 1];
  if (year !== undefined && (year < 1000 || year > 9999))
    return (year < 1000 ? unfinished : refused)('Write the year in four digits');
  if (parts.day.length > 2) return refused(howToWriteDate);
  if (!monthName) return (parts.month === '0' ? unfinished : refused)(`There is no month ${month}`);
  if (day === 0) return (parts.day === '0' ? unfinished : refused)('There is no day 0');
  const lastDay = lastDayOf(year ?? leapYear, month);
  if (day > lastDay)
    return refused(`${monthName}${year ? ` ${year}` : ''} has only ${lastDay} days`);
  return readAs(dateOf(year ?? impliedYear(month, day, context), month, day));
}

/** Reads 2027-12-25, 25/12/2027, 25 Dec, December 25th, 2027 and 25. Dezember 2027. */
export function readDate(typed: string, context: DateContext): Reading<CalendarDate> {
  const { style } = context;
  const text = tidyTyped(typed);
  if (text === undefined) return refused('That is too long to be a date');
  if (text === '') return empty;
  if (/\d:\d/.test(text)) return refused('Enter the date without a time');
  const parts = findDateParts(text, style.monthFirst);
  if (parts.kind !== 'value') return parts;
  const date = toDate(parts.value, context);
  if (date.kind !== 'value') return date;

  const { year, weekdays, ambiguous } = parts.value;
  const weekday = new Date(date.value).getUTCDay();
  if (weekdays.length > 0 && !weekdays.includes(weekday)) {
    const reason = `In ${date.value.slice(0, 4)} that date is a ${english.weekdays[weekday]}`;
    return year ? refused(reason) : unfinished(reason);
  }
  const inWords =
    context.yearly && !year
      ? `${Number(parts.value.day)} ${english.months[Number(parts.value.month) - 1]} each year`
      : dateText(date.value, style);
  const order = ambiguous ? `, ${style.monthFirst ? 'month' : 'day'} first` : '';
  return readAs(date.value, ambiguous || !year ? `Read as ${inWords}${order}` : inWords);
}

import type { CalendarDate } from '@/lib/dates/calendar';
import { daysBetween, inYear } from '@/lib/dates/days';
import { plural } from '@/lib/text/plural';

export type Category = 'birthday' | 'trip' | 'other';

export type Countdown = {
  id: string;
  title: string;
  date: CalendarDate;
  category: Category;
  repeatsYearly: boolean;
  createdAt: number;
};

export type Occurrence = { countdown: Countdown; date: CalendarDate };

/** The date counted to: a yearly event's next occurrence, today included, or else its own date. */
export function targetDate(
  { date, repeatsYearly }: Pick<Countdown, 'date' | 'repeatsYearly'>,
  today: CalendarDate,
): CalendarDate {
  if (!repeatsYearly || date >= today) return date;
  const year = Number(today.slice(0, 4));
  const thisYear = inYear(date, year);
  return thisYear >= today ? thisYear : inYear(date, year + 1);
}

/** Coming events, soonest first, then past ones, latest first. */
export function soonestFirst(countdowns: readonly Countdown[], today: CalendarDate): Occurrence[] {
  const occurrences = countdowns
    .map((countdown) => ({ countdown, date: targetDate(countdown, today) }))
    .sort((first, second) =>
      first.date === second.date
        ? first.countdown.createdAt - second.countdown.createdAt
        : first.date < second.date
          ? -1
          : 1,
    );
  return [
    ...occurrences.filter(({ date }) => date >= today),
    ...occurrences.filter(({ date }) => date < today).reverse(),
  ];
}

export function daysLeftText(date: CalendarDate, today: CalendarDate): string {
  const days = daysBetween(today, date);
  if (days === 0) return 'Today';
  return days > 0 ? plural(days, 'day') : `${plural(-days, 'day')} ago`;
}

import type { Day, Locale, Month } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';

/** Months from January, and weekdays from Sunday. */
export type CalendarNames = { months: readonly string[]; weekdays: readonly string[] };

export function namesIn({ localize }: Locale): CalendarNames {
  return {
    months: Array.from({ length: 12 }, (_, month) => localize.month(month as Month)),
    weekdays: Array.from({ length: 7 }, (_, day) => localize.day(day as Day)),
  };
}

export const english = namesIn(enUS);

/** A day of the calendar, as YYYY-MM-DD. These sort as text. */
export type CalendarDate = string;

/** What a clock on a wall shows, in no zone. `minutes` counts from midnight. */
export type WallTime = { date: CalendarDate; minutes: number };

export const minuteMs = 60_000;
export const dayMs = 24 * 60 * minuteMs;

// Wall times are worked on as if they were UTC, whose clocks never change.

export function wallTimeAsUtc({ date, minutes }: WallTime): number {
  return Date.parse(date) + minutes * minuteMs;
}

export function utcWallTime(epochMs: number): WallTime {
  const moment = new Date(epochMs);
  return {
    date: moment.toISOString().slice(0, 10),
    minutes: moment.getUTCHours() * 60 + moment.getUTCMinutes(),
  };
}

import { useState } from 'react';
import { readRegion } from '@/lib/device/region';

export type MomentFormat = (epochMs: number) => string;

function useDateFormat(more: Intl.DateTimeFormatOptions): MomentFormat {
  const [formatter] = useState(
    () =>
      new Intl.DateTimeFormat(readRegion().languageTag, {
        day: 'numeric',
        month: 'short',
        year: 'numeric',
        ...more,
      }),
  );
  return (epochMs) => formatter.format(epochMs);
}

/** Writes a past moment as "6 Jan 2027, 14:02", in the phone's locale and present zone. */
export function useMomentFormat(): MomentFormat {
  return useDateFormat({ hour: 'numeric', minute: '2-digit' });
}

/** Writes "2026-05-28" as "28 May 2026", in the phone's locale and as the same day in every zone. */
export function useDayFormat(): (isoDate: string) => string {
  // A date without a time is parsed as midnight UTC.
  const format = useDateFormat({ timeZone: 'UTC' });
  return (isoDate) => format(Date.parse(isoDate));
}

import { useState } from 'react';
import { readRegion } from '@/lib/device/region';

/** Writes "2026-05-28" as "28 May 2026", in the phone's locale and as the same day in every zone. */
export function useDayFormat(): (isoDate: string) => string {
  const [formatter] = useState(
    () =>
      new Intl.DateTimeFormat(readRegion().languageTag, {
        day: 'numeric',
        month: 'short',
        year: 'numeric',
        // A date without a time is parsed as midnight UTC.
        timeZone: 'UTC',
      }),
  );
  return (isoDate) => formatter.format(new Date(isoDate));
}

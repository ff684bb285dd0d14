import { useState } from 'react';
import { readRegion } from '@/lib/device/region';

export type MomentFormat = (epochMs: number) => string;

/** Writes a past moment as "6 Jan 2027, 14:02", in the phone's locale and present zone. */
export function useMomentFormat(): MomentFormat {
  const [formatter] = useState(
    () =>
      new Intl.DateTimeFormat(readRegion().languageTag, {
        day: 'numeric',
        month: 'short',
        year: 'numeric',
        hour: 'numeric',
        minute: '2-digit',
      }),
  );
  return (epochMs) => formatter.format(epochMs);
}

import type { DateStyle } from '@/lib/dates/format';
import { toPlainDigits } from '@/lib/numbers/typed-text';
import { readRegion, uses24HourClock } from './region';

/** 22 November at 15:00, in which no figure can be taken for another. */
const sample = Date.UTC(2033, 10, 22, 15);

function sampleText(options: Intl.DateTimeFormatOptions): string {
  const { languageTag } = readRegion();
  const format = new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' });
  return toPlainDigits(format.format(sample));
}

export function readDateStyle(): DateStyle {
  const date = sampleText({ calendar: 'gregory', month: 'numeric', day: 'numeric' });
  return {
    monthFirst: /11\D+22/.test(date),
    hour12: !(uses24HourClock() ?? sampleText({ hour: 'numeric' }).includes('15')),
  };
}

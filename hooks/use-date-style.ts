import { useState } from 'react';
import type { DateStyle } from '@/lib/dates/format';
import { readDateStyle } from '@/lib/device/date-style';

/** The phone's date order and clock, as they were when the screen opened. */
export function useDateStyle(): DateStyle {
  const [style] = useState(readDateStyle);
  return style;
}

import { useState } from 'react';
import { readRegion } from '@/lib/device/region';
import { createNumberFormatter, type NumberFormatter } from '@/lib/numbers/format';

/** The one number formatter, in the phone's locale as it was when the screen opened. */
export function useNumbers(): NumberFormatter {
  const [formatter] = useState(() => createNumberFormatter(readRegion().numbers));
  return formatter;
}

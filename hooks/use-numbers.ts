import { useState } from 'react';
import { readRegion } from '@/lib/device/region';
import { createNumberFormatter, type NumberFormatter } from '@/lib/numbers/format';

let ofThisRender: NumberFormatter | undefined;

/** Every field of an opening screen asks for one, and reading the locale is a call to the system. */
function currentFormatter(): NumberFormatter {
  if (!ofThisRender) queueMicrotask(() => (ofThisRender = undefined));
  return (ofThisRender ??= createNumberFormatter(readRegion().numbers));
}

/** The one number formatter, in the phone's locale as it was when the screen opened. */
export function useNumbers(): NumberFormatter {
  const [formatter] = useState(currentFormatter);
  return formatter;
}

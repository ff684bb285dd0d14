import { readRegion } from '@/lib/device/region';
import type { GlanceSource } from '@/lib/home/glance';
import { hasKept, onKeptChange } from '@/lib/kept';
import { createNumberFormatter } from '@/lib/numbers/format';
import { showEntry } from './entry';
import { keptEntry } from './kept';

export const calculatorGlance: GlanceSource = {
  follows: [onKeptChange],
  read() {
    if (!hasKept('calculator')) return undefined;
    const { answer } = showEntry(keptEntry(), createNumberFormatter(readRegion().numbers));
    return answer ? { figure: answer } : undefined;
  },
};

import { BigNumber } from 'bignumber.js';
import type { NumberFormatter } from '@/lib/numbers/format';

export type Level = { name: string; minimum: number };

/** The success criteria of WCAG 2. */
export const levels: readonly Level[] = [
  { name: 'AA normal text', minimum: 4.5 },
  { name: 'AA large text', minimum: 3 },
  { name: 'AAA normal text', minimum: 7 },
  { name: 'AAA large text', minimum: 4.5 },
];

export function passes(ratio: number, { minimum }: Level): boolean {
  return ratio >= minimum;
}

/** Cut, never rounded up, so that a failing ratio cannot look like a passing one. */
export function writeRatio(ratio: number, { exact }: NumberFormatter): string {
  return `${exact(new BigNumber(ratio).decimalPlaces(2, BigNumber.ROUND_DOWN))}:1`;
}

export function verdict(ratio: number): string {
  const passed = levels.filter((level) => passes(ratio, level)).length;
  if (passed === 0) return 'Fails every level';
  return passed === levels.length
    ? 'Passes every level'
    : `Passes ${passed} of ${levels.length} levels`;
}

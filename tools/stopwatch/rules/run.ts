import type { NumberReading, NumberRule } from '@/lib/numbers/parse';
import { cutToHundredths, shownLapMs, splitAt, type Laps } from './laps';

export type PaceUnit = 'km' | 'mile' | '100m';

/** What a run is measured against. */
export type Course = { lapMetres: number | null; paceUnit: PaceUnit; targetMs: number | null };

export type Run = Course & {
  id: string;
  name: string;
  startedAt: number;
  totalMs: number;
  laps: Laps;
};

export const paceUnits: Record<PaceUnit, { label: string; metres: number }> = {
  km: { label: 'km', metres: 1000 },
  mile: { label: 'mile', metres: 1609.344 },
  '100m': { label: '100 m', metres: 100 },
};

export const distanceRule: NumberRule = {
  min: 1,
  max: 100_000,
  message: 'Enter 1 to 100,000 metres',
};
export const minutesRule: NumberRule = { min: 0, max: 999, message: 'Enter 0 to 999 minutes' };
export const secondsRule: NumberRule = { min: 0, max: 9999, message: 'Enter 0 to 9,999 seconds' };

/** The target lap time in whole hundredths, or null when there is none. An empty field is zero. */
export function targetFrom(minutes: NumberReading, seconds: NumberReading): number | null {
  if (minutes.reason || seconds.reason) return null;
  const inMs = (reading: NumberReading, unitMs: number): number =>
    reading.value?.times(unitMs).toNumber() ?? 0;
  return cutToHundredths(inMs(minutes, 60_000) + inMs(seconds, 1000)) || null;
}

export function paceMs(ms: number, metres: number, unit: PaceUnit): number {
  return (ms / metres) * paceUnits[unit].metres;
}

// A gap is positive when behind, and uses the times as shown.

export function gapsToTarget(
  laps: Laps,
  index: number,
  targetMs: number,
): { lapMs: number; totalMs: number } {
  return {
    lapMs: shownLapMs(laps, index) - targetMs,
    totalMs: cutToHundredths(splitAt(laps, index)) - targetMs * (index + 1),
  };
}

/** Undefined where either run has no such lap. */
export function gapToRival(laps: Laps, rival: Laps, index: number): number | undefined {
  if (!laps[index] || !rival[index]) return undefined;
  return cutToHundredths(splitAt(laps, index)) - cutToHundredths(splitAt(rival, index));
}

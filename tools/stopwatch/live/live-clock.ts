import { useEffect, useState } from 'react';
import { cutToHundredths, lastMarkMs } from '../rules/timing';
import type { Watch } from '../rules/watch';

/** A reading that moves by itself from `sinceMono` on, or stands still when that is null. */
export type LiveClock = { baseMs: number; sinceMono: number | null };

export function readLive({ baseMs, sinceMono }: LiveClock): number {
  return sinceMono === null ? baseMs : baseMs + performance.now() - sinceMono;
}

export function totalClock({ stoppedAtMs, clock }: Watch): LiveClock {
  return stoppedAtMs === null
    ? { baseMs: clock.bankedMs, sinceMono: clock.anchor.mono }
    : { baseMs: stoppedAtMs, sinceMono: null };
}

export function lapClock(watch: Watch): LiveClock {
  const total = totalClock(watch);
  return { ...total, baseMs: total.baseMs - cutToHundredths(lastMarkMs(watch)) };
}

/** How far round a dial is, kept within `from` and `to`. */
export function turnDegrees(ms: number, periodMs: number, from: number, to: number): number {
  'worklet';
  return Math.min(to, Math.max(from, ((Math.max(0, ms) % periodMs) / periodMs) * 360));
}

const hour = 3_600_000;
/** The readings at which the face changes shape: a count-in ends, or the time gains a digit. */
const shapeChanges = [0, hour, 10 * hour, 100 * hour, 1000 * hour, 10_000 * hour];

/** A reading with the same shape as the live one. It renders again only when that shape changes. */
export function useShapeReading({ baseMs, sinceMono }: LiveClock): number {
  const [passed, setPassed] = useState({ baseMs, sinceMono, ms: baseMs });
  const reading = passed.baseMs === baseMs && passed.sinceMono === sinceMono ? passed.ms : baseMs;
  useEffect(() => {
    const next = shapeChanges.find((ms) => ms > reading);
    if (sinceMono === null || next === undefined) return;
    const wait = next - readLive({ baseMs, sinceMono });
    // A timeout cannot be weeks long, so a far change is approached a day at a time.
    const step = Math.min(wait, 24 * hour);
    const timeout = setTimeout(
      () => setPassed({ baseMs, sinceMono, ms: next - (wait - step) }),
      Math.max(0, step),
    );
    return () => clearTimeout(timeout);
  }, [baseMs, sinceMono, reading]);
  return reading;
}

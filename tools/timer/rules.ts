import type { NumberReading, NumberRule } from '@/lib/numbers/parse';
import { accept, refuse, type Outcome } from '@/lib/outcome';
import { checkLength, tidyName } from '@/lib/text/short-name';

type Common = {
  id: string;
  label: string;
  durationSec: number;
  /** What was left at the last start or pause. */
  remainingSec: number;
  /** Set once the system holds an alert for this run of the timer. */
  notificationId: string | null;
};

export type RunningTimer = Common & { state: 'running'; endsAt: number };
export type Timer = RunningTimer | (Common & { state: 'idle' | 'paused' | 'done'; endsAt: null });

export const maxTimers = 10;
export const ringMs = 60_000;
const maxLabelLength = 40;
const maxDurationSec = 100 * 3600 - 1;

/** No part has a limit of its own, so 90 minutes is an hour and a half. */
export const partRule: NumberRule = { min: 0, whole: true, message: 'Enter a whole number' };

/** Undefined when a part is not a usable number, which its own field explains. */
export function durationFrom(
  ...parts: [hours: NumberReading, minutes: NumberReading, seconds: NumberReading]
): number | undefined {
  if (parts.some(({ reason }) => reason)) return undefined;
  return parts.reduce((sum, part) => sum * 60 + (part.value?.toNumber() ?? 0), 0);
}

export function checkDuration(seconds: number): string | undefined {
  if (seconds < 1) return 'Set a time of at least 1 second';
  return seconds > maxDurationSec ? 'The longest timer is 99:59:59' : undefined;
}

export function checkLabel(label: string): string | undefined {
  return checkLength(label, maxLabelLength);
}

export function createTimer(id: string, label: string, durationSec: number): Outcome<Timer> {
  const error = checkDuration(durationSec) ?? checkLabel(label);
  return error ? refuse(error) : accept(reset({ id, label: tidyName(label), durationSec }));
}

export function isRunning(timer: Timer): timer is RunningTimer {
  return timer.state === 'running';
}

export function isDue(timer: Timer, now: number): boolean {
  return isRunning(timer) && timer.endsAt <= now;
}

/** The running timers, the first to end first. */
export function soonestFirst(timers: readonly Timer[]): RunningTimer[] {
  return timers.filter(isRunning).sort((first, second) => first.endsAt - second.endsAt);
}

const stopped = { endsAt: null, notificationId: null };

/** Goes on from a pause, and otherwise from the top. */
export function start(timer: Timer, now: number): Timer {
  if (isRunning(timer)) return timer;
  const remainingSec = timer.state === 'paused' ? timer.remainingSec : timer.durationSec;
  const endsAt = now + Math.round(remainingSec * 1000);
  return { ...timer, state: 'running', remainingSec, endsAt };
}

/** A timer that has reached zero is past pausing: it is about to ring. */
export function pause(timer: Timer, now: number): Timer {
  if (!isRunning(timer) || isDue(timer, now)) return timer;
  return { ...timer, ...stopped, state: 'paused', remainingSec: (timer.endsAt - now) / 1000 };
}

export function reset(timer: Pick<Timer, 'id' | 'label' | 'durationSec'>): Timer {
  return { ...timer, ...stopped, state: 'idle', remainingSec: timer.durationSec };
}

export function finish(timer: Timer): Timer {
  return { ...timer, ...stopped, state: 'done', remainingSec: 0 };
}

/** iOS cuts a trigger down to its second, so rounding up keeps it from ringing early. */
export function alertTime({ endsAt }: RunningTimer): number {
  return Math.ceil(endsAt / 1000) * 1000;
}

/** For a timer that ended while the app was away: it rings only if it is fresh and unheard. */
export function ringsOnReturn(timer: RunningTimer, now: number): boolean {
  const alerted = timer.notificationId !== null && alertTime(timer) <= now;
  return !alerted && now - timer.endsAt < ringMs;
}

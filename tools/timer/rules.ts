import { msBetween, wasAway, type Moment } from '@/lib/clock';
import { minuteMs } from '@/lib/dates/calendar';
import { alertTime } from '@/lib/device/alert-time';
import type { NumberReading } from '@/lib/numbers/parse';
import type { NumberRule } from '@/lib/numbers/rule';
import { accept, refuse, type Outcome } from '@/lib/outcome';
import { checkLength, tidyName } from '@/lib/text/short-name';

type Common = {
  id: string;
  label: string;
  durationSec: number;
  /** What +1 min has added to this run of the timer. */
  addedSec: number;
  /** What was left at the last start or pause. */
  remainingSec: number;
  /** Set once the system holds an alert for this run of the timer. */
  notificationId: string | null;
  /** It has ended, and nobody has answered its alarm. */
  unseen: boolean;
};

/** `endsAt` is on the wall clock as it stood at `anchor`. */
export type RunningTimer = Common & { state: 'running'; endsAt: number; anchor: Moment };
/** A timer that is done keeps the time at which it ended. */
export type Timer =
  RunningTimer | (Common & { state: 'idle' | 'paused' | 'done'; endsAt: number | null });

export const maxTimers = 10;
export const ringMs = 60_000;
const maxLabelLength = 40;
const maxDurationSec = 100 * 3600 - 1;
const clockNoiseMs = 50;

/** No part has a limit of its own, so 90 minutes is an hour and a half. */
export function partRule(unit: 'h' | 'min' | 's'): NumberRule {
  return { min: 0, whole: true, unit, message: 'Enter a whole number' };
}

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

export function msLeft(timer: Timer, now: Moment): number {
  return isRunning(timer)
    ? timer.endsAt - timer.anchor.wall - Math.round(msBetween(timer.anchor, now))
    : Math.round(timer.remainingSec * 1000);
}

export function isDue(timer: Timer, now: Moment): boolean {
  return isRunning(timer) && msLeft(timer, now) <= 0;
}

export function lengthSec({ durationSec, addedSec }: Timer): number {
  return durationSec + addedSec;
}

/** The running timers, the first to end first. */
export function soonestFirst(timers: readonly Timer[]): RunningTimer[] {
  return timers.filter(isRunning).sort((first, second) => first.endsAt - second.endsAt);
}

/** Keeps the time left, so that the end moves with a wall clock that has been set. */
export function anchorAt(timer: Timer, now: Moment): Timer {
  if (!isRunning(timer)) return timer;
  const end = now.wall + msLeft(timer, now);
  return {
    ...timer,
    anchor: now,
    endsAt: Math.abs(end - timer.endsAt) > clockNoiseMs ? end : timer.endsAt,
  };
}

const stopped = { endsAt: null, notificationId: null, unseen: false };

function runFor(timer: Timer, ms: number, now: Moment): RunningTimer {
  return {
    ...timer,
    state: 'running',
    unseen: false,
    remainingSec: ms / 1000,
    endsAt: now.wall + ms,
    anchor: now,
  };
}

/** Goes on from a pause, and after a reset from the top. */
export function start(timer: Timer, now: Moment): Timer {
  return isRunning(timer) || timer.state === 'done'
    ? timer
    : runFor(timer, msLeft(timer, now), now);
}

/** A timer that has reached zero is past pausing: it is about to ring. */
export function pause(timer: Timer, now: Moment): Timer {
  if (!isRunning(timer) || isDue(timer, now)) return timer;
  return { ...timer, ...stopped, state: 'paused', remainingSec: msLeft(timer, now) / 1000 };
}

/** A timer that has ended runs again, for a minute from now. */
export function addMinute(timer: Timer, now: Moment): Outcome<Timer> {
  const ms = Math.max(0, msLeft(timer, now)) + minuteMs;
  const error = checkDuration(ms / 1000);
  if (error) return refuse(error);
  const longer = { ...timer, addedSec: timer.addedSec + 60, remainingSec: ms / 1000 };
  return accept(isRunning(timer) || timer.state === 'done' ? runFor(longer, ms, now) : longer);
}

export function reset(timer: Pick<Timer, 'id' | 'label' | 'durationSec'>): Timer {
  return { ...timer, ...stopped, state: 'idle', addedSec: 0, remainingSec: timer.durationSec };
}

export function finish(timer: Timer, now: Moment): Timer {
  return {
    ...anchorAt(timer, now),
    state: 'done',
    remainingSec: 0,
    notificationId: null,
    unseen: true,
  };
}

/** Whether the app rings a timer that is due. One that ended while it was away must be fresh and unheard. */
export function needsRinging(timer: RunningTimer, now: Moment): boolean {
  const lateMs = -msLeft(timer, now);
  const alerted = timer.notificationId !== null && alertTime(timer.endsAt) - timer.endsAt <= lateMs;
  return !wasAway(timer.anchor, now) || (!alerted && lateMs < ringMs);
}

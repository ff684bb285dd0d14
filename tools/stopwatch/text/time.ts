import { plural } from '@/lib/text/plural';
import { roundToHundredths } from '../rules/timing';

// Worklets also run on the UI thread, and must be declared before the ones that call them.

function twoDigits(value: number): string {
  'worklet';
  return value < 10 ? `0${value}` : `${value}`;
}

/** 07:34, or 1:07:34 from the first hour on. */
export function wholeSeconds(ms: number): string {
  'worklet';
  const seconds = Math.floor(Math.max(0, ms) / 1000);
  const hours = Math.floor(seconds / 3600);
  const rest = `${twoDigits(Math.floor(seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;
  return hours > 0 ? `${hours}:${rest}` : rest;
}

export function hundredths(ms: number): string {
  'worklet';
  return `.${twoDigits(Math.floor(Math.max(0, ms) / 10) % 100)}`;
}

export function timeText(ms: number): string {
  'worklet';
  return wholeSeconds(ms) + hundredths(ms);
}

export function secondsToGo(ms: number): string {
  'worklet';
  return `${Math.max(1, Math.ceil(-ms / 1000))}`;
}

/** 4.74, or 1:04.74: the size of a difference. */
export function shortTime(ms: number): string {
  return timeText(roundToHundredths(Math.abs(ms))).replace(/^(00:)?0?/, '');
}

export function signedTime(ms: number): string {
  const size = shortTime(ms);
  return `${size === '0.00' ? '±' : ms < 0 ? '−' : '+'}${size}`;
}

export function aheadOrBehind(gapMs: number): string {
  return gapMs === 0 ? 'level' : `${shortTime(gapMs)} ${gapMs < 0 ? 'ahead' : 'behind'}`;
}

export function fasterOrSlower(gapMs: number): string {
  return gapMs === 0 ? 'Level' : `${shortTime(gapMs)} ${gapMs < 0 ? 'faster' : 'slower'}`;
}

/** 1:30, with hundredths only where there are some: a time that was set, not measured. */
export function clockText(ms: number): string {
  return timeText(ms).replace(/^0|\.00$/g, '');
}

/** 2:57, to the nearest second. */
export function paceText(ms: number): string {
  return wholeSeconds(ms + 500).replace(/^0/, '');
}

export function spokenTime(ms: number): string {
  const hours = Math.floor(ms / 3_600_000);
  const minutes = Math.floor(ms / 60_000) % 60;
  const seconds = `${Math.floor(ms / 1000) % 60}${hundredths(ms)} seconds`;
  return [hours > 0 && plural(hours, 'hour'), minutes > 0 && plural(minutes, 'minute'), seconds]
    .filter(Boolean)
    .join(' ');
}

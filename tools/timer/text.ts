import { twoDigits } from '@/lib/dates/format';
import { plural } from '@/lib/text/plural';
import type { Timer } from './rules';

function split(wholeSeconds: number): [hours: number, minutes: number, seconds: number] {
  return [Math.floor(wholeSeconds / 3600), Math.floor(wholeSeconds / 60) % 60, wholeSeconds % 60];
}

/** 04:59, or 1:04:59. It rounds up, so 00:00 means that the time is up. */
export function clockText(secondsLeft: number): string {
  const [hours, ...rest] = split(Math.ceil(Math.max(0, secondsLeft)));
  const short = rest.map(twoDigits).join(':');
  return hours > 0 ? `${hours}:${short}` : short;
}

const units = ['h', 'min', 's'];

/** 1 h 30 min. */
export function durationText(seconds: number): string {
  return split(seconds)
    .flatMap((part, index) => (part > 0 ? `${part} ${units[index]}` : []))
    .join(' ');
}

export function timerName({ label, durationSec }: Pick<Timer, 'label' | 'durationSec'>): string {
  return label || `${durationText(durationSec)} timer`;
}

/** Ended 2 min ago. */
export function endedText(minutesAgo: number): string {
  const days = Math.floor(minutesAgo / (24 * 60));
  if (minutesAgo < 1) return 'Ended just now';
  return `Ended ${days > 0 ? plural(days, 'day') : durationText(minutesAgo * 60)} ago`;
}

export function readingText({ state }: Timer, secondsLeft: number): string {
  return state === 'done' ? 'Done' : clockText(secondsLeft);
}

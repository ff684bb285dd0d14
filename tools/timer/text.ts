import { twoDigits } from '@/lib/dates/format';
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

export function timerName({ label, durationSec }: Timer): string {
  return label || `${durationText(durationSec)} timer`;
}

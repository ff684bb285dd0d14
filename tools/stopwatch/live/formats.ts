import { timeText, wholeSeconds } from '../text/time';

/** 1:09. Below zero it is the time to go, which reads 0:01 until it is up. */
function briefTime(ms: number): string {
  'worklet';
  const text = wholeSeconds(ms < 0 ? Math.ceil(-ms / 1000) * 1000 : ms);
  return text.startsWith('0') ? text.slice(1) : text;
}

/** `split` draws its hundredths smaller, after these digits. */
export const formats = {
  full: timeText,
  split: wholeSeconds,
  seconds: wholeSeconds,
  brief: briefTime,
};

export type Format = keyof typeof formats;

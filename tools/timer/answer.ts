import { BigNumber } from 'bignumber.js';
import { showToast } from '@/components/ui/toast';
import type { NumberLocale } from '@/lib/device/region';
import type { Answerer } from '@/lib/home/answer';
import { readNumber } from '@/lib/numbers/parse';
import { startTimer } from './actions';
import { checkDuration } from './rules';
import { clockText, durationText } from './text';

const part = (unit: string): string =>
  String.raw`(?:([^a-z -][^a-z-]*)-?(?:${unit})\.?,? ?(?:and )?)?`;
const duration = new RegExp(
  `^${['h|hrs?|hours?', 'm|mins?|minutes?', 's|secs?|seconds?'].map(part).join('')}$`,
);
const secondsInPart = [3600, 60, 1];

/** "10 min", "1h 30m" or "1.5 hours". A lone "10 m" is metres, unless a timer was asked for. */
function readSeconds(question: string, locale: NumberLocale): number | undefined {
  const text = question.replace(/^(?:(?:set|start) )?(?:a )?(?:timer (?:for )?)?| timer$/g, '');
  const parts = duration.exec(text);
  if (!parts || (text === question && /^[^a-z]+m\.?$/.test(text))) return undefined;
  const total = BigNumber.sum(
    ...secondsInPart.map(
      (seconds, index) => readNumber(parts[index + 1] ?? '0', locale).value?.times(seconds) ?? NaN,
    ),
  );
  return total.isInteger() ? total.toNumber() : undefined;
}

export const timerAnswer: Answerer = (question, { numbers }) => {
  const seconds = readSeconds(question.toLowerCase(), numbers.locale);
  if (seconds === undefined) return undefined;
  const refusal = checkDuration(seconds);
  if (refusal) return { caption: 'Timer', note: refusal };
  return {
    caption: `A timer for ${durationText(seconds)}`,
    figure: clockText(seconds),
    offer: 'Start timer',
    open() {
      const started = startTimer(seconds);
      if (!started.ok) showToast(started.error);
    },
  };
};

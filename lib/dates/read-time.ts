import { accept, refuse } from '@/lib/outcome';
import { timeText, type DateStyle } from './format';
import { tidyTyped, unfinished, type Reading } from './reading';

const howToWrite = 'Enter a time such as 14:30 or 2:30 pm';
const shape = /^(\d\d?)(?:[:.,h ]?(\d\d)(?:[:.](\d\d))?)? ?(?:([ap])\.? ?(?:m\.?)?|h)?$/;
const startOfTime = /^(\d\d?([:.,h ]\d?|[:.]\d\d[:.]\d?))?$/;
const namedTimes = new Map([
  ['midnight', 0],
  ['noon', 12 * 60],
  ['midday', 12 * 60],
]);

/** Reads 14:30, 2:30 pm, 2pm, 14.30 and 1430 as minutes from midnight. */
export function readTime(typed: string, style: DateStyle): Reading<number> {
  const text = tidyTyped(typed)?.replace(/ ?: ?/g, ':');
  if (text === undefined) return refuse('That is too long to be a time');
  const named = namedTimes.get(text);
  if (named !== undefined) return { ...accept(named), note: `Read as ${timeText(named, style)}` };

  const match = shape.exec(text);
  if (!match) return startOfTime.test(text) ? unfinished(howToWrite) : refuse(howToWrite);
  const [, hourText = '', minuteText = '0', secondText = '0', half] = match;
  const hour = Number(hourText);
  const minute = Number(minuteText);
  // "93" may be on its way to "930".
  if (hour > 23) return { ...refuse('Hours run from 0 to 23'), unfinished: text === hourText };
  if (minute > 59) return refuse('Minutes run from 00 to 59');
  if (Number(secondText) > 0) return refuse('Leave out the seconds');
  if (half === 'a' ? hour > 12 : half === 'p' && hour === 0) {
    return refuse(`There is no ${hour} ${half}m`);
  }

  const minutes = (half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour) * 60 + minute;
  const eitherHalf = style.hour12 && !half && hour >= 1 && hour <= 12;
  return {
    ...accept(minutes),
    note: eitherHalf ? `Read as ${timeText(minutes, style)}` : undefined,
  };
}

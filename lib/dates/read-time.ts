import { empty, readAs, refused, unfinished, type Reading } from '@/lib/reading';
import { tidyTyped } from '@/lib/text/tidy-typed';
import { timeText, type DateStyle } from './format';

const howToWrite = 'Enter a time such as 14:30 or 2:30 pm';
const shape = /^(\d\d?)(?:[:., ]?(\d\d)(?:[:.](\d\d))?)? ?([a-z][a-z.'’ ]*)?$/;
const startOfFigures = /^\d\d?([:., ]\d?|[:.]\d\d[:.]\d?)$/;

/** Each word that may follow the figures, and the half of the day that it names. */
const endings = new Map<string, 'am' | 'pm' | undefined>([
  ...['a', 'am', 'midnight', 'minuit', 'mitternacht'].map((word) => [word, 'am'] as const),
  ...['p', 'pm', 'noon', 'midday', 'midi', 'mittag'].map((word) => [word, 'pm'] as const),
  ...['h', 'hr', 'hrs', 'hours', 'heure', 'heures', 'uhr', 'oclock'].map(
    (word) => [word, undefined] as const,
  ),
]);
const namesTwelve = (word: string): boolean => word.length > 2 && endings.get(word) !== undefined;

/** Reads 14:30, 2:30 pm, 2pm, 14.30, 14 h 30, 14:30 Uhr and 1430 as minutes from midnight. */
export function readTime(typed: string, style: DateStyle): Reading<number> {
  const text = tidyTyped(typed)?.replace(/ ?: ?| ?(?:h|heures?|uhr) ?(?=\d)/g, ':');
  if (text === undefined) return refused('That is too long to be a time');
  if (text === '') return empty;

  const match = shape.exec(namesTwelve(text) ? `12 ${text}` : text);
  const [, hourText, minuteText = '0', secondText = '0', words = ''] = match ?? [];
  const ending = (match ? words : text).replace(/[.'’ ]/g, '');
  if (!match || (ending && !endings.has(ending))) {
    const begun =
      startOfFigures.test(text) || [...endings.keys()].some((word) => word.startsWith(ending));
    return (begun ? unfinished : refused)(howToWrite);
  }
  const hour = Number(hourText);
  const minute = Number(minuteText);
  const half = endings.get(ending);
  // "93" may be on its way to "930", and "173" to "1730".
  const outOfRange = /^\d{2,3}$/.test(text) ? unfinished : refused;
  if (hour > 23) return outOfRange('Hours run from 0 to 23');
  if (minute > 59) return outOfRange('Minutes run from 00 to 59');
  if (Number(secondText) > 0) return refused('Leave out the seconds');
  if (namesTwelve(ending) ? hour !== 12 : half === 'am' ? hour > 12 : half === 'pm' && hour === 0)
    return refused(`There is no ${hour} ${namesTwelve(ending) ? ending : half}`);

  const minutes = (half ? (hour % 12) + (half === 'pm' ? 12 : 0) : hour) * 60 + minute;
  const eitherHalf = style.hour12 && !half && hour >= 1 && hour <= 12;
  return readAs(
    minutes,
    eitherHalf || namesTwelve(ending) ? `Read as ${timeText(minutes, style)}` : undefined,
  );
}

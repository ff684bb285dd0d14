import { de } from 'date-fns/locale/de';
import { fr } from 'date-fns/locale/fr';
import { readAs, refused, unfinished, type Reading } from '@/lib/reading';
import { foldForSearch } from '@/lib/text/search';
import { english, namesIn, type CalendarNames } from './names';

/** The figures as they were typed. `weekdays` holds each day that a typed name could mean. */
export type DateParts = {
  year: string | undefined;
  month: string;
  day: string;
  weekdays: readonly number[];
  ambiguous?: boolean;
};

export const howToWriteDate = 'Enter a date such as 2027-12-25 or 25 Dec 2027';

const languages = [english, namesIn(de), namesIn(fr)].map(({ months, weekdays }) => ({
  months: months.map(foldForSearch),
  weekdays: weekdays.map(foldForSearch),
}));
const otherSpellings = new Map([
  ['mrz', 'marz'],
  ['maerz', 'marz'],
  ['janner', 'januar'],
]);
const fillers = [
  'st',
  'nd',
  'rd',
  'th',
  'of',
  'the',
  'er',
  'le',
  'am',
  'den',
  'der',
  '年',
  '月',
  '日',
];
const shortestMonth = 3;

/** The places in the year or the week of every name that starts so. */
function placesOf(kind: keyof CalendarNames, word: string): number[] {
  const start = otherSpellings.get(word) ?? word;
  const places = languages.flatMap((language) =>
    language[kind].flatMap((name, index) => (name.startsWith(start) ? index : [])),
  );
  return [...new Set(places)];
}

function monthOf(word: string): number | undefined {
  const [place, other] = placesOf('months', word);
  return place === undefined || other !== undefined || word.length < shortestMonth
    ? undefined
    : place + 1;
}

function startsKnownWord(word: string): boolean {
  return (
    [...fillers, ...otherSpellings.keys()].some((known) => known.startsWith(word)) ||
    placesOf('months', word).length + placesOf('weekdays', word).length > 0
  );
}

/** Sorts tidied text into a day, a month and perhaps a year, without checking the calendar. */
export function findDateParts(text: string, monthFirst: boolean): Reading<DateParts> {
  const numbers = text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3').match(/\d+/g) ?? [];
  const words = (text.match(/[^\d ,./\\()-]+/g) ?? []).filter((word) => !fillers.includes(word));
  // "mar." is March, unless the date is whole without it: then it is the French Tuesday.
  const monthWord = numbers.length < 3 ? words.findLastIndex(monthOf) : -1;
  const namedMonth = monthOf(words[monthWord] ?? '');
  const [weekday, extra] = words.filter((_, index) => index !== monthWord);
  const weekdays = weekday && weekday.length > 1 ? placesOf('weekdays', weekday) : [];
  if (numbers.length > 3 || !words.every(startsKnownWord)) return refused(howToWriteDate);
  if (extra || (weekday && weekdays.length === 0)) return unfinished(howToWriteDate);

  const yearFirst = (numbers[0] ?? '').length > 2;
  const [first, second, third] = yearFirst ? numbers.slice(1) : numbers;
  const year = yearFirst ? numbers[0] : namedMonth ? second : third;
  if (first && namedMonth) return readAs({ year, month: String(namedMonth), day: first, weekdays });
  if (!first || !second) return unfinished(howToWriteDate);
  if (yearFirst) return readAs({ year, month: first, day: second, weekdays });

  const [firstFits, secondFits] = [first, second].map((number) => Number(number) <= 12);
  const [month, day] = (firstFits === secondFits ? monthFirst : firstFits)
    ? [first, second]
    : [second, first];
  const ambiguous = firstFits && secondFits && Number(first) !== Number(second);
  return readAs({ year, month, day, weekdays, ambiguous });
}

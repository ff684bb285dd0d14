import { accept, refuse } from '@/lib/outcome';
import { monthNames, utcWallTime, weekdayNames, type CalendarDate } from './calendar';
import { dateText, type DateStyle } from './format';
import { tidyTyped, unfinished, type Reading } from './reading';

type Parts = { year: string; month: string; day: string; ambiguous?: boolean };

const howToWrite = 'Enter a date such as 2027-12-25 or 25 Dec 2027';
const shortestName = 3;
const fillers = /^(st|nd|rd|th|of|the|[年月日])$/;

function indexOfName(names: readonly string[], start: string): number {
  return names.findIndex((name) => name.toLowerCase().startsWith(start));
}

function findParts(text: string, monthFirst: boolean): Reading<Parts> {
  const spaced = text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3');
  const numbers: string[] = spaced.match(/\d+/g) ?? [];
  const words = (text.match(/\p{L}+/gu) ?? []).filter(
    (word) => !fillers.test(word) && (word.length < 2 || indexOfName(weekdayNames, word) < 0),
  );
  const [monthWord] = words;
  const namedMonth = monthWord ? indexOfName(monthNames, monthWord) + 1 : undefined;
  const partCount = numbers.length + words.length;
  if (namedMonth === 0 || words.length > 1 || partCount > 3) return refuse(howToWrite);
  if (monthWord && monthWord.length < shortestName) return unfinished(howToWrite);

  const [first = '', second = '', third = ''] = numbers;
  const yearFirst = first.length > 2;
  if (partCount < 3) {
    const lacksYear = partCount === 2 && numbers.every((number) => number.length <= 2);
    return unfinished(lacksYear ? 'Add the year' : howToWrite);
  }
  if (namedMonth) {
    const [year, day] = yearFirst ? [first, second] : [second, first];
    return accept({ year, month: String(namedMonth), day });
  }
  if (yearFirst) return accept({ year: first, month: second, day: third });

  const [firstFits, secondFits] = [first, second].map((number) => Number(number) <= 12);
  const [month, day] = (firstFits === secondFits ? monthFirst : firstFits)
    ? [first, second]
    : [second, first];
  const ambiguous = firstFits && secondFits && Number(first) !== Number(second);
  return accept({ year: third, month, day, ambiguous });
}

function toDate(parts: Parts): Reading<CalendarDate> {
  const year = Number(parts.year);
  const month = Number(parts.month);
  const day = Number(parts.day);
  const monthName = monthNames[month - 1];
  if (year > 9999) return refuse('Write the year in four digits');
  if (year < 1000) return unfinished('Write the year in four digits');
  if (!monthName) return refuse(`There is no month ${parts.month}`);
  if (day === 0) return { ...refuse('There is no day 0'), unfinished: parts.day === '0' };
  const lastDay = new Date(Date.UTC(year, month, 0)).getUTCDate();
  if (day > lastDay) return refuse(`${monthName} ${year} has only ${lastDay} days`);
  return accept(utcWallTime(Date.UTC(year, month - 1, day)).date);
}

/** Reads 2027-12-25, 25 Dec 2027, December 25th, 2027 and 25/12/2027. */
export function readDate(typed: string, style: DateStyle): Reading<CalendarDate> {
  const text = tidyTyped(typed);
  if (text === undefined) return refuse('That is too long to be a date');
  if (/\d:\d/.test(text)) return refuse('Enter the date without a time');
  const parts = findParts(text, style.monthFirst);
  if (!parts.ok) return parts;
  const date = toDate(parts.value);
  if (!date.ok) return date;

  const inWords = dateText(date.value, style);
  const order = style.monthFirst ? 'month first' : 'day first';
  return { ...date, note: parts.value.ambiguous ? `Read as ${inWords}, ${order}` : inWords };
}

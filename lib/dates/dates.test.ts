import fc from 'fast-check';
import { dayMs, utcWallTime } from './calendar';
import { dateText, timeText } from './format';
import { readDate } from './read-date';
import { readTime } from './read-time';

const british = { monthFirst: false, hour12: false };
const american = { monthFirst: true, hour12: true };
const anyStyle = fc.constantFrom(british, american);
const dateIn = (text, style, yearly) => readDate(text, { style, today: '2027-01-06', yearly });

describe('dates', () => {
  test.each([
    '2027-12-25',
    ' 2027/12/25\n',
    '2027.12.25',
    '2027–12–25',
    '20271225',
    '25 Dec 2027',
    '25dec2027',
    '25-DEC-2027',
    'Saturday, the 25th of December 2027',
    'December 25th, 2027',
    'Sat, Dec. 25, 2027',
    '2027 Dec 25',
    '25/12/2027',
    '12/25/2027',
    '25. 12. 2027',
    'Samstag, den 25. Dezember 2027',
    'Sa., 25. Dez. 2027',
    'le samedi 25 décembre 2027',
    '25 déc. 2027',
    '٢٥/١٢/٢٠٢٧',
    '2027年12月25日',
    '\u200e25\u00a0Dec\u00a02027',
  ])('%j is Christmas Day in any region', (text) => {
    expect(dateIn(text, british)).toEqual({
      kind: 'value',
      value: '2027-12-25',
      note: 'Sat 25 Dec 2027',
    });
    expect(dateIn(text, american)).toEqual({
      kind: 'value',
      value: '2027-12-25',
      note: 'Sat, Dec 25, 2027',
    });
  });

  test('an ambiguous date follows the region and says so', () => {
    expect(dateIn('01/02/2027', british)).toMatchObject({
      value: '2027-02-01',
      note: 'Read as Mon 1 Feb 2027, day first',
    });
    expect(dateIn('01/02/2027', american)).toMatchObject({
      value: '2027-01-02',
      note: 'Read as Sat, Jan 2, 2027, month first',
    });
    expect(dateIn('2/02/2027', british).note).toBe('Tue 2 Feb 2027');
  });

  test.each([
    ['2027-02-29', 'February 2027 has only 28 days', false],
    ['2100-02-29', 'February 2100 has only 28 days', false],
    ['30 Feb 2028', 'February 2028 has only 29 days', false],
    ['31/04/2027', 'April 2027 has only 30 days', false],
    ['2027-13-01', 'There is no month 13', false],
    ['2027-01-00', 'There is no day 0', false],
    ['2027-01-0', 'There is no day 0', true],
    ['25/12/27', 'Write the year in four digits', true],
    ['25/12/20277', 'Write the year in four digits', false],
    ['30 Feb', 'February has only 29 days', false],
    ['Mon 25 Dec 2027', 'is a Saturday', false],
    ['25$12#2027', 'Enter a date such as', false],
    ['16-18 Jan', 'Write the year in four digits', true],
    ['2027-12-25T14:30Z', 'Enter the date without a time', false],
    ['1 Ju 2027', 'Enter a date such as', true],
    ['Dec 2027', 'Enter a date such as', true],
    ['soon', 'Enter a date such as', false],
    ['1 2 3 2027', 'Enter a date such as', false],
    ['9'.repeat(101), 'too long', false],
  ])('%s is refused in words', (text, words, unfinished) => {
    const reading = dateIn(text, british);
    expect(reading.reason).toContain(words);
    expect(reading.kind === 'unfinished').toBe(unfinished);
  });

  test.each([
    ['16 Jan', false, '2027-01-16', 'Sat 16 Jan 2027'],
    ['6 janvier', false, '2027-01-06', 'Wed 6 Jan 2027'],
    ['Jan 5th', false, '2028-01-05', 'Wed 5 Jan 2028'],
    ['mar. 2 mars', false, '2027-03-02', 'Tue 2 Mar 2027'],
    ['29 Feb', false, '2028-02-29', 'Tue 29 Feb 2028'],
    ['29 Feb', true, '2024-02-29', '29 February each year'],
    ['4.5.', true, '2027-05-04', '4 May each year, day first'],
    ['1er août', true, '2027-08-01', '1 August each year'],
    ['3. März', true, '2027-03-03', '3 March each year'],
  ])('%s without a year (yearly: %s) is %s', (text, yearly, value, words) => {
    expect(dateIn(text, british, yearly)).toEqual({
      kind: 'value',
      value,
      note: `Read as ${words}`,
    });
  });

  test('every date that is written can be read back', () => {
    fc.assert(
      fc.property(fc.integer({ min: -300_000, max: 2_900_000 }), anyStyle, (days, style) => {
        const { date } = utcWallTime(days * dayMs);
        expect(dateIn(date, style).value).toBe(date);
        expect(dateIn(dateText(date, style), style).value).toBe(date);
      }),
    );
  });
});

describe('times', () => {
  test.each([
    ...[
      '14:30',
      ' 14 : 30 ',
      '2:30 pm',
      '2:30PM',
      '2:30\u202fp.m.',
      '2.30p',
      '230pm',
      '14.30',
      '14h30',
      '14 h 30',
      '14:30 Uhr',
      '14.30 h',
      '14 Uhr 30',
      '1430 hrs',
      '1430',
      '14:30:00',
      '١٤:٣٠',
    ].map((text) => [text, '14:30']),
    ['2pm', '14:00'],
    ['14h', '14:00'],
    ['930', '09:30'],
    ['12 am', '00:00'],
    ['12:15 pm', '12:15'],
    ['midi', '12:00'],
    ['12 midnight', '00:00'],
    ["3 o'clock", '03:00'],
    ['Noon', '12:00'],
    ['midnight', '00:00'],
  ])('%j is %s', (text, time) => {
    expect(timeText(readTime(text, american).value, british)).toBe(time);
  });

  test('on a 12-hour phone, a time without am or pm says how it was read', () => {
    expect(readTime('2:30', american).note).toBe('Read as 2:30 AM');
    expect(readTime('2:30', british).note).toBeUndefined();
  });

  test.each([
    ['24:00', 'Hours run from 0 to 23', false],
    ['14:60', 'Minutes run from 00 to 59', false],
    ['14:30:15', 'Leave out the seconds', false],
    ['14:30 am', 'There is no 14 am', false],
    ['0 pm', 'There is no 0 pm', false],
    ['14:3', 'Enter a time such as', true],
    ['14:30 EST', 'Enter a time such as', false],
    ['-1:30', 'Enter a time such as', false],
  ])('%s is refused in words', (text, words, unfinished) => {
    const reading = readTime(text, british);
    expect(reading.reason).toContain(words);
    expect(reading.kind === 'unfinished').toBe(unfinished);
  });

  test('every time that is written can be read back', () => {
    fc.assert(
      fc.property(fc.nat(24 * 60 - 1), anyStyle, (minutes, style) => {
        expect(readTime(timeText(minutes, style), style).value).toBe(minutes);
      }),
    );
  });
});

test.each([
  ...['2027-01-05', '05/01/2027', 'Tuesday, the 5th of January 2027', '14 juillet 2027'].map(
    (text) => [text, dateIn],
  ),
  ...['1730', '0930', '2:30 p.m.', '14 h 30', '14:30 Uhr', 'midnight'].map((text) => [
    text,
    readTime,
  ]),
])('nothing on the way to %s is called wrong', (text, read) => {
  const starts = [...text].map((_, length) => text.slice(0, length));
  expect(starts.filter((start) => read(start, british).kind === 'refused')).toEqual([]);
});

test('no text throws, and every value is a real date or time', () => {
  const part = fc.constantFrom('2027', '31', 'feb', 'mar', 'pm', ...'0129 ./-:h');
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: part }), fc.string({ unit: 'binary' })),
      anyStyle,
      (text, style) => {
        const date = dateIn(text, style).value ?? '2027-01-06';
        expect(utcWallTime(Date.parse(date)).date).toBe(date);
        expect(readTime(text, style).value ?? 0).toBeLessThan(24 * 60);
      },
    ),
    { numRuns: 2000 },
  );
});

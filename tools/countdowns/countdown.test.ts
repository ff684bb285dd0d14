import fc from 'fast-check';
import { dayMs, utcWallTime } from '@/lib/dates/calendar';
import { daysBetween } from '@/lib/dates/days';
import { checkTitle } from '@/lib/text/short-name';
import reference from '@/test/reference/countdown.json';
import { deviceZones, setDeviceZone } from '@/test/support/native/zone';
import { daysLeftText, soonestFirst, targetDate } from './countdown';

const changingZones = reference.cases.flatMap(({ dstZone }) => dstZone ?? []);
const anyDate = fc
  .integer({ min: -40_000, max: 60_000 })
  .map((days) => utcWallTime(days * dayMs).date);

describe.each([...new Set([...deviceZones, ...changingZones])])('with the device in %s', (zone) => {
  beforeEach(() => setDeviceZone(zone));

  test('every reference case counts right', () => {
    const counted = reference.cases.map((known) => {
      const target = targetDate({ date: known.date, repeatsYearly: known.yearly }, known.today);
      return { ...known, target, days: String(daysBetween(known.today, target)) };
    });
    expect(counted).toEqual(reference.cases);
  });

  test.each([
    ['2000-02-29', true, '2020-02-11', '18 days'],
    ['2026-12-25', false, '2026-12-23', '2 days'],
    ['2026-01-31', false, '2026-02-24', '24 days ago'],
  ])('reported fault: %s (yearly: %s) seen on %s is %s', (date, repeatsYearly, today, text) => {
    expect(daysLeftText(targetDate({ date, repeatsYearly }, today), today)).toBe(text);
  });

  test('days agree with UTC arithmetic, and a begun yearly event is within a year', () => {
    fc.assert(
      fc.property(anyDate, anyDate, (date, today) => {
        expect(daysBetween(today, date)).toBe((Date.parse(date) - Date.parse(today)) / dayMs);
        const days = daysBetween(today, targetDate({ date, repeatsYearly: true }, today));
        expect(days).toBeGreaterThanOrEqual(0);
        expect(days).toBeLessThanOrEqual(date < today ? 365 : daysBetween(today, date));
      }),
    );
  });
});

test('coming events go soonest first, then past ones latest first', () => {
  const countdowns = ['2020-01-01', '2027-03-01', '2027-01-05', '2027-01-06', '1990-02-01'].map(
    (date, createdAt) => ({ date, createdAt, repeatsYearly: date < '2000' }),
  );
  expect(soonestFirst(countdowns, '2027-01-06').map(({ date }) => date)).toEqual([
    '2027-01-06',
    '2027-02-01',
    '2027-03-01',
    '2027-01-05',
    '2020-01-01',
  ]);
});

test('a title has 1 to 80 characters, as people count them', () => {
  expect(checkTitle(' \n')).toBe('Enter a title');
  expect(checkTitle('👨‍👩‍👧'.repeat(80))).toBeUndefined();
  expect(checkTitle('a'.repeat(81))).toBe('Use at most 80 characters');
});

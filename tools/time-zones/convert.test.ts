import fc from 'fast-check';
import { utcWallTime, wallTimeAsUtc } from '@/lib/dates/calendar';
import { offsetText, timeInZone } from '@/lib/zones/zoned-time';
import reference from '@/test/reference/zones.json';
import { deviceZones, setDeviceZone } from '@/test/support/native/zone';
import { clockChangeNote, readZoneDate, resolveTime } from './convert';

const wall = (local) => utcWallTime(Date.parse(`${local}Z`));
const iso = (epochMs) => new Date(epochMs).toISOString().slice(0, 16);
const isoOffset = (offset) =>
  `${offset < 0 ? '-' : '+'}${iso(Math.abs(offset) * 60_000).slice(11)}`;

function convert({ fromZone, local, toZone }) {
  const from = resolveTime(wall(local), fromZone).value;
  const to = timeInZone(from.instant, toZone);
  return {
    fromZone,
    local,
    toZone,
    status: ['nonexistent', 'normal', 'repeated'][from.offsets.length],
    resolvedLocal: iso(wallTimeAsUtc(from)),
    utc: `${iso(from.instant)}Z`,
    result: iso(wallTimeAsUtc(to)),
    fromOffset: isoOffset(from.offset),
    toOffset: isoOffset(to.offset),
  };
}

describe.each(deviceZones)('with the device in %s', (deviceZone) => {
  beforeEach(() => setDeviceZone(deviceZone));

  test('every reference case converts', () => {
    expect(reference.cases).toMatchObject(reference.cases.map(convert));
  });

  test.each([
    [
      'a change day',
      'Europe/Prague',
      '2024-10-27T00:00',
      { fromOffset: '+02:00', utc: '2024-10-26T22:00Z' },
    ],
    [
      'a skipped time',
      'America/New_York',
      '2020-03-08T02:00',
      { resolvedLocal: '2020-03-08T03:00', utc: '2020-03-08T07:00Z' },
    ],
    [
      'a skipped midnight',
      'America/Santiago',
      '2023-09-03T00:00',
      { resolvedLocal: '2023-09-03T01:00' },
    ],
    [
      'a half-hour offset',
      'UTC',
      '2027-01-06T13:15',
      { result: '2027-01-06T18:45', toOffset: '+05:30' },
    ],
    [
      'a repeated time',
      'Europe/Berlin',
      '2027-10-31T02:30',
      { status: 'repeated', utc: '2027-10-31T00:30Z' },
    ],
  ])('reported fault: %s', (_fault, fromZone, local, expected) => {
    expect(convert({ fromZone, local, toZone: 'Asia/Kolkata' })).toMatchObject(expected);
  });
});

test('the time that a zone shows resolves to the same instant, given its offset', () => {
  const zones = fc.constantFrom(...new Set(reference.cases.map(({ fromZone }) => fromZone)));
  fc.assert(
    fc.property(zones, fc.integer({ min: 0, max: 130 * 365 * 24 * 60 }), (zone, minute) => {
      const shown = timeInZone(minute * 60_000, zone);
      expect(resolveTime(shown, zone, shown.offset).value).toMatchObject({
        ...shown,
        instant: minute * 60_000,
      });
    }),
  );
});

test('the note names the new day when a whole day was skipped', () => {
  const typed = wall('2011-12-30T09:00');
  const style = { monthFirst: false, hour12: false };
  expect(clockChangeNote(typed, resolveTime(typed, 'Pacific/Apia').value, style)).toContain(
    '09:00 on Sat 31 Dec 2011',
  );
});

test('years run from 1970 to 2099', () => {
  const dates = ['1969-12-31', '1970-01-01', '2099-12-31', '2100-01-01'];
  expect(dates.map((date) => readZoneDate(date, { style: {} }).kind === 'value')).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

test('offsets keep their sign and minutes', () => {
  expect([330, -210, -480, 0].map(offsetText)).toEqual(['UTC+5:30', 'UTC−3:30', 'UTC−8', 'UTC']);
});

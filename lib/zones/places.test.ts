import zoneGroups from '@vvo/tzdb/raw-time-zones.json';
import { moreCities, prominentPlaces } from '@/data/cities';
import { zoneOffset } from './offset';
import { searchPlaces } from './places';

test.each([
  ['sao paulo', 'São Paulo', 'America/Sao_Paulo'],
  ['  ZÜRICH ', 'Zürich', 'Europe/Zurich'],
  ['lodz', 'Łódź', 'Europe/Warsaw'],
  ['st johns', "St. John's", 'America/St_Johns'],
  ['new y', 'New York City', 'America/New_York'],
  ['new york city', 'New York City', 'America/New_York'],
  ['seattle', 'Seattle', 'America/Los_Angeles'],
  ['sydney', 'Sydney', 'Australia/Sydney'],
  ['sydney canada', 'Sydney', 'America/Halifax'],
  ['melbourne', 'Melbourne', 'Australia/Melbourne'],
  ['detroit', 'Detroit', 'America/Detroit'],
  ['kyiv', 'Kyiv', 'Europe/Kyiv'],
  ['india', 'Delhi', 'Asia/Kolkata'],
  ['nepal', 'Kathmandu', 'Asia/Kathmandu'],
  ['uk', 'London', 'Europe/London'],
  ['Asia/Kolkata', 'Kolkata', 'Asia/Kolkata'],
  ['America/Los_Angeles', 'Los Angeles', 'America/Los_Angeles'],
  ['pacific time', 'Los Angeles', 'America/Los_Angeles'],
  ['est', 'New York City', 'America/New_York'],
  ['utc', 'UTC', 'UTC'],
  ['gmt', 'UTC', 'UTC'],
])('%j finds %s first', (search, label, ianaZone) => {
  expect(searchPlaces(search)[0]).toMatchObject({ label, ianaZone });
});

test('offers the prominent places until something is typed, and nothing for nonsense', () => {
  expect(searchPlaces(' ').map(({ label }) => label)).toEqual(prominentPlaces);
  expect(searchPlaces('zzzz')).toEqual([]);
});

test('every zone is found by its name and has an offset, and every added city has a zone', () => {
  const lost = zoneGroups.filter(
    ({ name }) =>
      !searchPlaces(name).some(({ ianaZone }) => ianaZone === name) ||
      zoneOffset(name, Date.UTC(2027, 0, 6)) === undefined,
  );
  expect(lost).toEqual([]);
  expect(zoneGroups.map(({ name }) => name)).toEqual(
    expect.arrayContaining(Object.keys(moreCities)),
  );
});

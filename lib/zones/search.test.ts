import zoneGroups from '@vvo/tzdb/raw-time-zones.json';
import {
  leadingZones,
  moreCities,
  moreTimeNames,
  prominentPlaces,
  regionCities,
} from '@/data/cities';
import { zoneOffset } from './offset';
import { searchPlaces } from './search';
import { offsetText } from './zoned-time';

const january = Date.UTC(2027, 0, 6);
const find = (search, instant = january) => searchPlaces(search, instant);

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
  expect(find(search)[0]).toMatchObject({ label, ianaZone });
});

test('offers the prominent places until something is typed, and nothing for nonsense', () => {
  expect(find(' ').map(({ label }) => label)).toEqual(prominentPlaces);
  expect(find('zzzz')).toEqual([]);
});

test('every zone is found by its name and has an offset, and every added city has a zone', () => {
  const lost = zoneGroups.filter(
    ({ name }) =>
      !find(name).some(({ ianaZone }) => ianaZone === name) ||
      zoneOffset(name, january) === undefined,
  );
  expect(lost).toEqual([]);
  expect(zoneGroups.map(({ name }) => name)).toEqual(
    expect.arrayContaining([
      ...leadingZones,
      ...Object.keys({ ...moreCities, ...moreTimeNames, ...regionCities }),
    ]),
  );
});

test.each([
  ['Spain', 'Madrid'],
  ['Spanien', 'Madrid'],
  ['Portugal', 'Lisbon'],
  ['Chile', 'Santiago'],
  ['Ecuador', 'Guayaquil'],
  ['Brazil', 'São Paulo'],
  ['Canada', 'Toronto'],
  ['Mexico', 'Mexico City'],
  ['Russia', 'Moscow'],
  ['Australia', 'Sydney'],
  ['China', 'Shanghai'],
  ['Korea', 'Seoul'],
  ['Georgia', 'Tbilisi'],
  ['Ireland', 'Dublin'],
  ['Samoa', 'Apia'],
  ['Sudan', 'Khartoum'],
  ['Mongolia', 'Ulan Bator'],
  ['USA', 'New York City'],
  ['the Netherlands', 'Amsterdam'],
  ['Suisse', 'Zürich'],
  ['Hawaii', 'Honolulu'],
  ['California', 'Los Angeles'],
  ['Washington', 'Washington, D.C.'],
  ['Portland, Oregon', 'Portland'],
  ['Paris France', 'Paris'],
  ['Pacific Standard Time', 'Los Angeles'],
  ['pacific standa', 'Los Angeles'],
  ['Eastern Daylight Time', 'New York City'],
  ['Central Time', 'Chicago'],
  ['Mountain Time', 'Denver'],
  ['Atlantic Time', 'Halifax'],
  ['Central European Summer Time', 'Paris'],
  ['British Summer Time', 'London'],
  ['Indian Standard Time', 'Delhi'],
  ['ET', 'New York City'],
  ['CT', 'Chicago'],
  ['MT', 'Denver'],
  ['PT', 'Los Angeles'],
  ['HST', 'Honolulu'],
  ['IST', 'Delhi'],
  ['BST', 'London'],
  ['MEZ', 'Berlin'],
  ['GMT+2', 'Athens'],
  ['UTC+5:30', 'Delhi'],
  ['+0530', 'Delhi'],
  ['gmt +5,5', 'Delhi'],
  ['UTC+5.45', 'Kathmandu'],
  ['UTC−8', 'Los Angeles'],
  ['(UTC-05:00)', 'New York City'],
  ['Etc/GMT+5', 'New York City'],
  ['UTC-0', 'UTC'],
  ['UTC+10', 'Brisbane'],
  ['(UTC-08:00) Pacific Time (US & Canada)', 'Los Angeles'],
  ['Zuerich', 'Zürich'],
  ['lon', 'London'],
  ['tok', 'Tokyo'],
])('%j means %s', (search, label) => {
  expect(find(search)[0]?.label).toBe(label);
});

test('every country and region finds its own place first, and a country comes before a state', () => {
  const strayCountries = zoneGroups
    .map(({ countryName }) => countryName.trim())
    .filter((country) => !find(country)[0].detail.startsWith(`${country} ·`));
  const strayRegions = Object.values(regionCities)
    .flatMap(Object.entries)
    .filter(([region, city]) => find(region)[0].label !== city);
  expect([...strayCountries, ...strayRegions]).toEqual([['Georgia', 'Atlanta']]);
});

test.each([january, Date.UTC(2027, 6, 6)])(
  'at %i an offset finds every zone that is at it, and no other',
  (instant) => {
    const offsetOf = (name) => zoneOffset(name, instant);
    const names = ['UTC', ...zoneGroups.map(({ name }) => name)];
    for (const offset of new Set(names.map(offsetOf))) {
      const found = find(offset ? offsetText(offset) : '+0', instant).map(({ group }) => group);
      expect(new Set(found)).toEqual(new Set(names.filter((name) => offsetOf(name) === offset)));
    }
  },
);

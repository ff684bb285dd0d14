import zoneGroups from '@vvo/tzdb/raw-time-zones.json';
import { zoneChanges } from '@/data/zone-changes';
import reference from '@/test/reference/zones.json';

const SoundFormat = Intl.DateTimeFormat;
const { Locale } = Intl;
const { formatToParts } = Intl.NumberFormat.prototype;
const january = Date.UTC(2027, 0, 6);
let polyfillLoads;

/** Starts the module afresh on an engine that first passes each formatter's options through `fault`. */
function startOn(fault) {
  jest.resetModules();
  polyfillLoads = 0;
  jest.doMock('@formatjs/intl-datetimeformat', () => {
    polyfillLoads += 1;
    return jest.requireActual('@formatjs/intl-datetimeformat');
  });
  Intl.DateTimeFormat = function (locale, options) {
    return new SoundFormat(locale, fault(options));
  };
  // Hermes lacks these too, so the polyfill must not lean on them.
  delete Intl.Locale;
  delete Intl.NumberFormat.prototype.formatToParts;
  return require('./offset').zoneOffset;
}

afterEach(() => {
  Object.assign(Intl, { DateTimeFormat: SoundFormat, Locale });
  Object.assign(Intl.NumberFormat.prototype, { formatToParts });
});

const fixedAt = (offset) => `Etc/GMT${offset > 0 ? '-' : '+'}${Math.abs(offset) / 60}`;

/** Node's own rules may be older than the newest changes. */
function upToDate(options) {
  const change = zoneChanges.find(({ zones }) => zones.includes(options.timeZone));
  return change ? { ...options, timeZone: fixedAt(change.offset) } : options;
}

const almatyOf2022 = (options) =>
  options.timeZone === 'Asia/Almaty' ? { ...options, timeZone: fixedAt(360) } : options;
const rejecting =
  (...zones) =>
  (options) =>
    zones.includes(options.timeZone) ? { timeZone: 'No/Such' } : upToDate(options);
const minutesOf = (offset) =>
  (Date.parse('2000-01-01T00:00Z') - Date.parse(`2000-01-01T00:00${offset}`)) / 60_000;

test('a current engine keeps its own rules, and the polyfill is never evaluated', () => {
  const zoneOffset = startOn(upToDate);
  expect(zoneOffset('Asia/Kathmandu', january)).toBe(345);
  expect(zoneOffset('Mars/Olympus', january)).toBeUndefined();
  expect(polyfillLoads).toBe(0);
});

test('a zone name that the engine rejects is read under its older name', () => {
  const zoneOffset = startOn(rejecting('Asia/Kolkata', 'Europe/Kyiv', 'America/Ciudad_Juarez'));
  expect(zoneOffset('Asia/Kolkata', january)).toBe(330);
  expect(zoneOffset('Europe/Kyiv', january)).toBe(120);
  expect(zoneOffset('America/Ciudad_Juarez', january)).toBeUndefined();
  expect(polyfillLoads).toBe(0);
});

test('an offset with seconds is unavailable rather than wrong', () => {
  expect(startOn((options) => options)('Africa/Monrovia', Date.UTC(1971, 0))).toBeUndefined();
});

test.each([
  ['cannot write an offset', (options) => ({ ...options, timeZoneName: undefined })],
  ['ignores the zone', (options) => ({ ...options, timeZone: 'UTC' })],
  ['rejects every zone', () => ({ timeZone: 'No/Such' })],
])('on an engine that %s, the bundled rules give the reference offsets', (_fault, fault) => {
  const zoneOffset = startOn(fault);
  const engineFormat = Intl.DateTimeFormat;
  for (const { utc, fromZone, fromOffset, toZone, toOffset } of reference.cases) {
    const offsets = [fromZone, toZone].map((zone) => zoneOffset(zone, Date.parse(utc)));
    expect([utc, fromZone, toZone, ...offsets]).toEqual([
      utc,
      fromZone,
      toZone,
      minutesOf(fromOffset),
      minutesOf(toOffset),
    ]);
  }
  expect(zoneOffset('Mars/Olympus', january)).toBeUndefined();
  expect(polyfillLoads).toBe(1);
  expect(Intl.DateTimeFormat).toBe(engineFormat);
});

test('when the bundled rules fail the check too, no zone gets a time', () => {
  jest.doMock('./bundled-rules', () => ({ withBundledRules: (task) => task() }));
  const zoneOffset = startOn((options) => ({ ...options, timeZone: 'UTC' }));
  expect(zoneOffset('Asia/Tokyo', january)).toBeUndefined();
  jest.dontMock('./bundled-rules');
});

test('a phone that lacks a change gets the bundled rules, which have them all', () => {
  const zoneOffset = startOn((options) => upToDate(almatyOf2022(options)));
  expect(zoneOffset('Asia/Almaty', january)).toBe(300);
  expect(polyfillLoads).toBe(1);
  for (const { zones, from, offset } of zoneChanges)
    expect(zones.filter((zone) => zoneOffset(zone, Date.parse(from)) !== offset)).toEqual([]);
});

test('without bundled rules, the listed changes bring old rules up to date in every zone', () => {
  const zones = zoneGroups
    .flatMap(({ group }) => group)
    .filter((name) => /^(Africa|America|Asia|Europe|Pacific)\//.test(name));
  const offsetsBy = (zoneOffset) =>
    zones.map((zone) =>
      [zone, ...[0, 6, 12].map((month) => zoneOffset(zone, Date.UTC(2027, month, 15)))].join(),
    );
  const bundled = offsetsBy(startOn(almatyOf2022));
  jest.doMock('./bundled-rules', () => jest.requireActual('./bundled-rules.web'));
  expect(offsetsBy(startOn(almatyOf2022))).toEqual(bundled);
  jest.dontMock('./bundled-rules');
});

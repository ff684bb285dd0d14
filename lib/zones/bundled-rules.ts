/* eslint-disable @typescript-eslint/no-require-imports -- evaluated only on a phone that needs it */

// The only importer of FormatJS. It writes offsets alone and does not know which zone the phone is
// in, so it stands in for the engine's formatter during a call and is never installed for the app.

const inEveryStyle = (pattern: string): object => ({
  full: pattern,
  long: pattern,
  medium: pattern,
  short: pattern,
});

/** All that `tzOffset` asks for. FormatJS's own English takes many times as long to prepare. */
const offsetLocale = {
  locale: 'en-US',
  data: {
    gmtFormat: 'GMT{0}',
    hourFormat: '+HH:mm;-HH:mm',
    timeZoneName: {},
    formats: { gregory: { yMd: 'M/d/y', yMdz: 'M/d/y, z' } },
    dateFormat: inEveryStyle('M/d/y'),
    timeFormat: inEveryStyle('HH:mm'),
    dateTimeFormat: inEveryStyle('{1}, {0}'),
    intervalFormats: { intervalFormatFallback: '{0} – {1}' },
    hourCycle: 'h23',
    hc: ['h23'],
    nu: ['latn'],
    ca: ['gregory'],
  },
};

let bundledFormat: typeof Intl.DateTimeFormat | undefined;

function load(): typeof Intl.DateTimeFormat {
  const { DateTimeFormat } = require('@formatjs/intl-datetimeformat');
  DateTimeFormat.__addLocaleData(offsetLocale);
  // The data file adds itself to whichever formatter is in place.
  Intl.DateTimeFormat = DateTimeFormat;
  require('@formatjs/intl-datetimeformat/add-all-tz.js');
  return DateTimeFormat;
}

/** Runs the task with the app's own copy of the zone rules as `Intl.DateTimeFormat`. */
export const withBundledRules: (<Result>(task: () => Result) => Result) | undefined = (task) => {
  const engineFormat = Intl.DateTimeFormat;
  try {
    Intl.DateTimeFormat = bundledFormat ??= load();
    return task();
  } finally {
    Intl.DateTimeFormat = engineFormat;
  }
};

/* eslint-disable @typescript-eslint/no-require-imports -- evaluated only on a phone that needs it */

// The only importer of FormatJS. It knows English alone and not which zone the phone is in, so it
// stands in for the engine's formatter during a call and is never installed for the whole app.

let bundledFormat: typeof Intl.DateTimeFormat | undefined;

/** Runs the task with the app's own copy of the zone rules as `Intl.DateTimeFormat`. */
export function withBundledRules<Result>(task: () => Result): Result {
  const engineFormat = Intl.DateTimeFormat;
  try {
    Intl.DateTimeFormat = bundledFormat ??= load();
    return task();
  } finally {
    Intl.DateTimeFormat = engineFormat;
  }
}

function load(): typeof Intl.DateTimeFormat {
  // The data files add themselves to whichever formatter is in place.
  Intl.DateTimeFormat = require('@formatjs/intl-datetimeformat').DateTimeFormat;
  require('@formatjs/intl-datetimeformat/locale-data/en.js');
  require('@formatjs/intl-datetimeformat/add-all-tz.js');
  return Intl.DateTimeFormat;
}

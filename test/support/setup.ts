import fc from 'fast-check';
import { readdirSync } from 'node:fs';
import { format } from 'node:util';

fc.configureGlobal({ seed: 20270106 });

// Each file there stands in for one native module, and resets itself before each test.
for (const file of readdirSync(`${__dirname}/native`)) require(`./native/${file}`);

// Node has these and Hermes does not.
for (const name of [
  'supportedValuesOf',
  'Segmenter',
  'PluralRules',
  'RelativeTimeFormat',
  'DisplayNames',
  'ListFormat',
]) {
  delete Intl[name];
}
delete Array.prototype.toSorted;
delete Object.groupBy;

let consoleErrors = [];
beforeEach(() => {
  consoleErrors = [];
  jest
    .spyOn(console, 'error')
    .mockImplementation((...parts) => consoleErrors.push(format(...parts)));
});
afterEach(() => expect(consoleErrors).toEqual([]));

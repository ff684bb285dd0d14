import fc from 'fast-check';
import { ecbFeed } from '@/test/support/ecb-feed';
import { parseEcbFeed } from './ecb-feed';

const feed = ecbFeed();

test.each([
  ['as published', feed],
  ['in double quotes', feed.replaceAll("'", '"')],
  ['with a byte-order mark and Windows line ends', `\ufeff${feed.replaceAll('\n', '\r\n')}`],
  ['on one line', feed.replace(/>\s+</g, '><')],
  ['with prefixed names', feed.replaceAll('Cube', 'e:Cube').replace('xmlns=', 'xmlns:e=')],
  ['with a rate in a comment', feed.replace('/>', "/><!-- <Cube currency='XXX' rate='9'/> -->")],
])('reads the feed %s, and adds the euro', (_, text) => {
  expect(parseEcbFeed(text).value).toEqual({
    date: '2027-01-05',
    rates: { EUR: '1', USD: '1.25', JPY: '160.50', GBP: '0.8' },
  });
});

test.each([
  ['a login page', '<!DOCTYPE html><html><body><p>Sign in<br></body></html>', 'not complete XML'],
  ['a well-formed page', '<html><body>Sign in</body></html>', 'one day'],
  ['two days', feed.replace('<Cube>', "<Cube><Cube time='2027-01-04'/>"), 'one day'],
  ['a megabyte', feed.padEnd(1_000_000), 'too large'],
  ['endless nesting', '<a>'.repeat(100_000), 'not complete XML'],
  ['no rates', ecbFeed({}), 'no rates'],
  ['an impossible date', ecbFeed(undefined, '2027-02-30'), 'no date'],
  ['a date in another form', ecbFeed(undefined, '20270105'), 'no date'],
  ['a code that is not one', ecbFeed({ Dollar: '1.1' }), 'no currency code'],
  ['a repeated currency', feed.replace('JPY', 'USD'), 'USD is listed twice'],
])('refuses %s', (_, text, cause) => {
  expect(parseEcbFeed(text).error).toContain(cause);
});

test.each(['0', '0.000', '-1.2', '', 'N/A', 'NaN', 'Infinity', '1,25', '0x10', '9'.repeat(16)])(
  'refuses the rate "%s"',
  (rate) => {
    expect(parseEcbFeed(ecbFeed({ GBP: '0.8', USD: rate })).error).toBe('USD has no positive rate');
  },
);

test('refuses the feed wherever it is cut off', () => {
  const accepted = [...feed].filter((_, end) => parseEcbFeed(feed.slice(0, end)).ok);
  expect(accepted).toEqual([]);
});

test('a damaged feed is refused, or still holds only positive rates', () => {
  fc.assert(
    fc.property(fc.nat(feed.length), fc.string({ maxLength: 3 }), (at, noise) => {
      const { value } = parseEcbFeed(feed.slice(0, at) + noise + feed.slice(at + 1));
      expect(Object.values(value?.rates ?? {}).filter((rate) => !(Number(rate) > 0))).toEqual([]);
    }),
    { numRuns: 500 },
  );
});

import { enqueue } from '@/lib/db/connection';
import { eraseAllData, openStorage } from '@/lib/db/lifecycle';
import { disk } from '@/test/support/native/sqlite';
import { OfflineError } from './rates-source';
import { ratesQuery, refreshRates, setManualRate } from './store';

const monday = { date: '2027-01-04', rates: { EUR: '1', USD: '1.20', HRK: '7.5' } };
const tuesday = { date: '2027-01-05', rates: { EUR: '1', USD: '1.25' } };
const giving = (reply) => ({ fetchRates: async () => reply });
const failing = (error) => ({ fetchRates: () => Promise.reject(error) });
const typeRate = (from, to, rate) =>
  setManualRate({ from, to }, { fromCode: from, toCode: to, rate, rateDate: '2027-01-04' });

async function reopen() {
  await openStorage();
  return ratesQuery.load();
}

beforeEach(async () => {
  await reopen();
  await refreshRates(giving(monday));
  typeRate('EUR', 'USD', '2');
  await enqueue(async () => undefined);
});

test('a refresh replaces every rate and drops the manual ones', async () => {
  expect(await refreshRates(giving(tuesday))).toBe('ok');
  expect(await reopen()).toEqual({ daily: tuesday, manual: [] });
  expect(disk.rows('SELECT * FROM rateMeta')).toEqual([
    { id: 1, lastFetchedAt: expect.any(Number), lastStatus: 'ok' },
  ]);
});

test.each([
  ['offline', new OfflineError()],
  ['error', new Error('timeout')],
])('a refresh that ends as "%s" changes only the status', async (lastStatus, error) => {
  const [meta] = disk.rows('SELECT * FROM rateMeta');
  const before = await reopen();
  expect(await refreshRates(failing(error))).toBe(lastStatus);
  expect(await reopen()).toEqual(before);
  expect(disk.rows('SELECT * FROM rateMeta')).toEqual([{ ...meta, lastStatus }]);
});

test.each([1, 2, 3])('a kill at call %i of a refresh leaves the old rates', async (call) => {
  const before = await reopen();
  disk.killAfter(call);
  await refreshRates(giving(tuesday));
  expect(await reopen()).toEqual(before);
});

test('a pair keeps one manual rate, and never one that is not positive', async () => {
  typeRate('GBP', 'USD', '1.5');
  typeRate('USD', 'EUR', '0.4');
  typeRate('USD', 'EUR', '0');
  const shown = ratesQuery.peek().manual;
  expect(shown).toMatchObject([
    { fromCode: 'GBP', toCode: 'USD', rate: '1.5' },
    { fromCode: 'USD', toCode: 'EUR', rate: '0.4' },
  ]);
  expect((await reopen()).manual).toEqual(shown);
});

test('a reply that arrives after Erase all is not stored', async () => {
  let reply;
  const refreshing = refreshRates(giving(new Promise((resolve) => (reply = resolve))));
  await eraseAllData();
  reply(tuesday);
  await refreshing;
  expect(await reopen()).toEqual({ daily: undefined, manual: [] });
  expect(disk.rows('SELECT * FROM rateMeta')).toEqual([]);
});

import type { BigNumber } from 'bignumber.js';
import { formatISO } from 'date-fns/formatISO';
import { onErase } from '@/lib/db/lifecycle';
import { createQuery } from '@/lib/db/query';
import { save, type Statement } from '@/lib/db/save';
import { insertAll, upsert } from '@/lib/db/statements';
import { breaksRule } from '@/lib/numbers/parse';
import { covers, rateRule, type KnownRates, type ManualRate, type Pair } from './exchange';
import { OfflineError, type DailyRates, type RatesSource } from './rates-source';

export type RefreshFailure = 'offline' | 'error';

type RateRow = { code: string; perEuro: string; rateDate: string };

export const ratesQuery = createQuery<KnownRates>(async (db) => {
  const rows = await db.getAllAsync<RateRow>('SELECT * FROM currencyRates');
  const manual = await db.getAllAsync<ManualRate>('SELECT * FROM manualRates');
  const rates = Object.fromEntries(rows.map(({ code, perEuro }) => [code, perEuro]));
  return { daily: rows[0] && { date: rows[0].rateDate, rates }, manual };
});

function replaceRates(daily: DailyRates): void {
  const rows = Object.entries(daily.rates).map(([code, perEuro]): RateRow => ({
    code,
    perEuro,
    rateDate: daily.date,
  }));
  ratesQuery.update(() => ({ daily, manual: [] }));
  void save(
    ['DELETE FROM currencyRates'],
    ['DELETE FROM manualRates'],
    ...insertAll('currencyRates', rows),
    upsert('rateMeta', { id: 1, lastFetchedAt: Date.now(), lastStatus: 'ok' }),
  );
}

/** A failure leaves every rate as it was. A reply that arrives after Erase all is thrown away. */
export async function refreshRates(source: RatesSource): Promise<'ok' | 'erased' | RefreshFailure> {
  let erased = false;
  const stopListening = onErase(() => (erased = true));
  const reply = await source
    .fetchRates()
    .catch((error): RefreshFailure => (error instanceof OfflineError ? 'offline' : 'error'));
  stopListening();

  if (erased) return 'erased';
  if (typeof reply === 'string') {
    void save(upsert('rateMeta', { id: 1, lastStatus: reply }));
    return reply;
  }
  replaceRates(reply);
  return 'ok';
}

/** Shows the pair without a manual rate, and returns the statement that stores that. */
function withdrawManualRate(pair: Pair): Statement {
  ratesQuery.update((known) => ({
    ...known,
    manual: known.manual.filter((each) => !covers(each, pair)),
  }));
  return [
    'DELETE FROM manualRates WHERE (fromCode, toCode) IN (VALUES (?, ?), (?, ?))',
    pair.from,
    pair.to,
    pair.to,
    pair.from,
  ];
}

export function clearManualRate(pair: Pair): void {
  void save(withdrawManualRate(pair));
}

/** A pair has one manual rate, whichever way round it was typed. */
export function setManualRate(pair: Pair, rate: BigNumber): void {
  if (pair.from === pair.to || breaksRule(rate, rateRule)) return;
  const row: ManualRate = {
    fromCode: pair.from,
    toCode: pair.to,
    rate: rate.toFixed(),
    rateDate: formatISO(Date.now(), { representation: 'date' }),
  };
  const withdrawal = withdrawManualRate(pair);
  ratesQuery.update((known) => ({ ...known, manual: [...known.manual, row] }));
  void save(withdrawal, upsert('manualRates', row));
}

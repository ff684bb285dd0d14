import { BigNumber } from 'bignumber.js';
import { onErase } from '@/lib/db/lifecycle';
import { createQuery } from '@/lib/db/query';
import { save } from '@/lib/db/save';
import { insertAll, upsert } from '@/lib/db/statements';
import { breaksRule } from '@/lib/numbers/rule';
import {
  covers,
  outlivesRefresh,
  rateRule,
  type KnownRates,
  type ManualRate,
  type Pair,
} from './exchange';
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
  ratesQuery.update(({ manual }) => ({
    daily,
    manual: manual.filter((each) => outlivesRefresh(each, daily)),
  }));
  void save(
    ['DELETE FROM currencyRates'],
    ...insertAll('currencyRates', rows),
    [
      `DELETE FROM manualRates WHERE fromCode IN (SELECT code FROM currencyRates)
         AND toCode IN (SELECT code FROM currencyRates)`,
    ],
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

/** A pair has one manual rate, whichever way round it was typed. Undefined clears it. */
export function setManualRate(pair: Pair, typed: ManualRate | undefined): void {
  const { from, to } = pair;
  if (from === to || (typed && breaksRule(new BigNumber(typed.rate), rateRule))) return;
  const rows = typed ? [typed] : [];
  ratesQuery.update((known) => ({
    ...known,
    manual: [...known.manual.filter((each) => !covers(each, pair)), ...rows],
  }));
  void save(
    [
      'DELETE FROM manualRates WHERE (fromCode, toCode) IN (VALUES (?, ?), (?, ?))',
      from,
      to,
      to,
      from,
    ],
    ...rows.map((row) => upsert('manualRates', row)),
  );
}

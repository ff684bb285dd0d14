import { BigNumber } from 'bignumber.js';
import type { Currency } from '@/data/currencies';
import { moneyRule, type NumberRule } from '@/lib/numbers/rule';
import type { DailyRates } from './rates-source';

export type Pair = { from: string; to: string };

/** One `fromCode` buys `rate` of `toCode`, as typed on `rateDate`. */
export type ManualRate = { fromCode: string; toCode: string; rate: string; rateDate: string };

export type KnownRates = { daily: DailyRates | undefined; manual: readonly ManualRate[] };

/** `pay` of one currency buys `get` of the other. Kept as a ratio so that it is never rounded. */
export type Quote = { pay: string; get: string; typedOn?: string };

export function amountRule({ code, places }: Currency): NumberRule {
  return {
    ...moneyRule,
    unit: code,
    // 1.500 dinars may well be one and a half.
    ...(places === 3 && { threeDigits: undefined }),
    message: 'The amount cannot be negative',
  };
}

/** A euro buys 1.085 of one currency and 1,085 of another. */
export const rateRule: NumberRule = {
  above: 0,
  threeDigits: 'ask',
  message: 'The rate must be more than 0',
};

const shownRateDigits = 7;

export function covers({ fromCode, toCode }: ManualRate, { from, to }: Pair): boolean {
  return (fromCode === from && toCode === to) || (fromCode === to && toCode === from);
}

/** A rate that the feed cannot give overrides nothing, so a refresh keeps it. */
export function outlivesRefresh({ fromCode, toCode }: ManualRate, { rates }: DailyRates): boolean {
  return !rates[fromCode] || !rates[toCode];
}

export function findQuote({ daily, manual }: KnownRates, pair: Pair): Quote | undefined {
  if (pair.from === pair.to) return { pay: '1', get: '1' };
  const typed = manual.find((each) => covers(each, pair));
  if (typed) {
    const { fromCode, rate, rateDate: typedOn } = typed;
    return fromCode === pair.from
      ? { pay: '1', get: rate, typedOn }
      : { pay: rate, get: '1', typedOn };
  }
  const pay = daily?.rates[pair.from];
  const get = daily?.rates[pair.to];
  return pay && get ? { pay, get } : undefined;
}

export function exchange(amount: BigNumber, { pay, get }: Quote): BigNumber {
  return amount.times(get).div(pay);
}

/** What one unit buys, for showing. Only a rate that had to be worked out is rounded. */
export function unitRate({ pay, get }: Quote): BigNumber {
  const rate = new BigNumber(get).div(pay);
  return pay === '1' ? rate : rate.precision(shownRateDigits, BigNumber.ROUND_HALF_UP);
}

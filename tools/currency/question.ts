import type { BigNumber } from 'bignumber.js';
import type { Currency } from '@/data/currencies';
import type { Region } from '@/lib/device/region';
import { readNumber } from '@/lib/numbers/parse';
import { sidesOf } from '@/lib/numbers/question';
import { splitAmount } from '@/lib/numbers/typed-text';
import { currenciesCalled, unitsCalled } from '@/lib/numbers/unit-words';
import { amountRule, type Pair } from './exchange';

/** What "$", "pounds" or "rupees" mean to someone whose own currency is not called that. */
const bestKnown = ['USD', 'GBP', 'JPY', 'INR', 'CHF', 'KRW'];

function currencyCalled(word: string, region: Region): Currency | undefined {
  const named = currenciesCalled(word);
  if (named.length === 1) return named[0];
  return (
    named.find(({ code }) => code === region.currency) ??
    named.find(({ code }) => bestKnown.includes(code))
  );
}

/** Reads "20 usd to eur" or "€20 in yen". "20 usd" alone goes into a currency of the usual pair. */
export function readExchange(
  question: string,
  region: Region,
  usual: Pair,
): { amount: BigNumber; pair: Pair } | undefined {
  for (const { given, wanted } of sidesOf(question)) {
    const word = splitAmount(given).words.at(-1) ?? '';
    const from = currencyCalled(word, region);
    // "5 pounds" alone and "1 cup to pounds" are not money.
    if (!from || [word, wanted || word].every((each) => unitsCalled(each).length > 0)) continue;
    const to = wanted
      ? currencyCalled(wanted, region)?.code
      : [usual.to, usual.from].find((code) => code !== from.code);
    const amount = readNumber(given, region.numbers, amountRule(from)).value;
    if (amount && to) return { amount, pair: { from: from.code, to } };
  }
  return undefined;
}

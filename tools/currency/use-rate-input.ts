import type { BigNumber } from 'bignumber.js';
import { useNumbers } from '@/hooks/use-numbers';
import { useStoredInput } from '@/hooks/use-stored-input';
import { readLocalClock } from '@/lib/device/local-clock';
import { readNumber } from '@/lib/numbers/parse';
import type { TypedInput } from '@/lib/reading';
import {
  covers,
  findQuote,
  rateRule,
  unitRate,
  type KnownRates,
  type ManualRate,
  type Pair,
} from './exchange';
import { setManualRate } from './store';

function typedToday({ from, to }: Pair, rate: BigNumber): ManualRate {
  return { fromCode: from, toCode: to, rate: rate.toFixed(), rateDate: readLocalClock().date };
}

/** The Rate field, which shows and saves the pair's manual rate. */
export function useRateInput(known: KnownRates, pair: Pair): TypedInput<BigNumber> {
  const { locale, editable } = useNumbers();
  const quote = findQuote(known, pair);
  return useStoredInput({
    // With the pair in it, text typed for one pair is never shown for another.
    stored: { pair, typed: known.manual.find((each) => covers(each, pair)) },
    store: ({ typed }) => setManualRate(pair, typed),
    write: () => (quote?.typedOn ? editable(unitRate(quote)) : ''),
    read: (text) => readNumber(text, locale, { ...rateRule, unit: pair.to }),
    toStored: (rate) => ({ pair, typed: rate && typedToday(pair, rate) }),
  });
}

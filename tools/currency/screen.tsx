import type { BigNumber } from 'bignumber.js';
import type { ReactNode } from 'react';
import { NumberField } from '@/components/number-field';
import { PairSelect } from '@/components/pair-select';
import { ResultCard } from '@/components/result-card';
import { Screen } from '@/components/ui/screen';
import { useDayFormat } from '@/hooks/use-date-format';
import { useKept } from '@/hooks/use-kept';
import { useKeptNumber } from '@/hooks/use-number-input';
import { useNumbers } from '@/hooks/use-numbers';
import { useQuery } from '@/hooks/use-query';
import { useSettings } from '@/hooks/use-settings';
import { describeCurrency, listCurrencies } from './catalogue';
import {
  amountRule,
  exchange,
  findQuote,
  unitRate,
  type KnownRates,
  type Pair,
  type Quote,
} from './exchange';
import { pairKeeping } from './kept';
import { RefreshPanel } from './refresh-panel';
import { ratesQuery } from './store';
import { useRateInput } from './use-rate-input';

export function CurrencyScreen(): ReactNode {
  const known = useQuery(ratesQuery);
  // "No rates yet" must not flash while stored ones load.
  return known ? <Converter known={known} /> : <Screen />;
}

function Converter({ known }: { known: KnownRates }): ReactNode {
  const { defaultFrom, defaultTo } = useSettings();
  const writeDay = useDayFormat();
  const [pair, setPair] = useKept<Pair>(
    'currency',
    'pair',
    { from: defaultFrom, to: defaultTo },
    pairKeeping,
  );
  const amount = useKeptNumber('currency', 'amount', '', amountRule(describeCurrency(pair.from)));
  const rate = useRateInput(known, pair);
  const quote = findQuote(known, pair);

  const { daily } = known;
  const missing = quote
    ? undefined
    : [pair.from, pair.to].find((code) => daily && !daily.rates[code]);
  const rateNote = quote?.typedOn
    ? `Typed on ${writeDay(quote.typedOn)}, and used both ways.`
    : `To use your own rate, type what 1 ${pair.from} buys.`;
  const usableQuote = rate.reading.reason ? undefined : quote;
  return (
    <Screen
      clears="currency"
      answer={<Answer amount={amount.value} pair={pair} quote={usableQuote} missing={missing} />}
    >
      <RefreshPanel day={daily && writeDay(daily.date)} />
      <NumberField label="Amount" unit={pair.from} input={amount} />
      <PairSelect options={listCurrencies(known, pair)} value={pair} onChange={setPair} />
      {pair.from !== pair.to && (
        <NumberField
          label="Rate"
          unit={pair.to}
          note={rate.reading.reason ?? rateNote}
          input={rate}
        />
      )}
    </Screen>
  );
}

type AnswerProps = {
  amount: BigNumber | undefined;
  pair: Pair;
  quote: Quote | undefined;
  /** A currency of the pair that the feed does not quote. */
  missing: string | undefined;
};

function Answer({ amount, pair, quote, missing }: AnswerProps): ReactNode {
  const { money, exact, plain } = useNumbers();
  const { name, places } = describeCurrency(pair.to);
  const rateLine =
    quote &&
    `${quote.typedOn ? 'Manual rate: ' : ''}1 ${pair.from} = ${exact(unitRate(quote))} ${pair.to}`;
  const value = amount && quote && money(exchange(amount, quote), places);
  const askForRate = missing
    ? `The latest rates have no ${missing}. Type a rate.`
    : 'Refresh, or type a rate';
  return (
    <ResultCard
      caption={name}
      value={value}
      copy={value && plain(value)}
      hint={rateLine ?? askForRate}
      note={rateLine}
    />
  );
}

import type { BigNumber } from 'bignumber.js';
import { useState, type ReactNode } from 'react';
import { NumberField } from '@/components/number-field';
import { PairSelect } from '@/components/pair-select';
import { ResultCard } from '@/components/result-card';
import { Screen } from '@/components/ui/screen';
import { useDayFormat } from '@/hooks/use-date-format';
import { useNumberInput } from '@/hooks/use-number-input';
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
  const [pair, setPair] = useState<Pair>({ from: defaultFrom, to: defaultTo });
  const amount = useNumberInput('', amountRule);
  const quote = findQuote(known, pair);
  const rate = useRateInput(pair, quote);

  const { daily } = known;
  const missing = (code: string): string | undefined =>
    daily && !quote && !daily.rates[code]
      ? `The latest rates have no ${code}. Choose another currency or type a rate.`
      : undefined;
  const rateNote = quote?.typedOn
    ? `Typed on ${writeDay(quote.typedOn)}. Used both ways until you clear it or refresh.`
    : `To use your own rate, type what 1 ${pair.from} buys.`;
  const usableQuote = rate.reading.kind === 'error' ? undefined : quote;
  return (
    <Screen answer={<Answer amount={amount.value} pair={pair} quote={usableQuote} />}>
      <RefreshPanel day={daily && writeDay(daily.date)} onRefreshed={rate.reset} />
      <NumberField label="Amount" unit={pair.from} input={amount} />
      <PairSelect
        options={listCurrencies(known, pair)}
        value={pair}
        errors={{ from: missing(pair.from), to: missing(pair.to) }}
        onChange={(next) => {
          setPair(next);
          rate.reset();
        }}
      />
      {pair.from !== pair.to && (
        <NumberField label="Rate" unit={pair.to} note={rateNote} input={rate} />
      )}
    </Screen>
  );
}

type AnswerProps = { amount: BigNumber | undefined; pair: Pair; quote: Quote | undefined };

function Answer({ amount, pair, quote }: AnswerProps): ReactNode {
  const { money, exact } = useNumbers();
  const { name, places } = describeCurrency(pair.to);
  const rateLine =
    quote &&
    `${quote.typedOn ? 'Manual rate: ' : ''}1 ${pair.from} = ${exact(unitRate(quote))} ${pair.to}`;
  return (
    <ResultCard
      caption={name}
      value={amount && quote && money(exchange(amount, quote), places)}
      hint={rateLine ?? 'Refresh, or type a rate below'}
      note={rateLine}
    />
  );
}

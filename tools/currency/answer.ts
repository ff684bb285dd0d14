import { dateText } from '@/lib/dates/format';
import type { Answerer } from '@/lib/home/answer';
import { describeCurrency } from './catalogue';
import { exchange, findQuote } from './exchange';
import { fillIn } from './kept';
import { readExchange } from './question';
import { ratesQuery } from './store';

export const currencyAnswer: Answerer = (question, { region, numbers, dateStyle, settings }) => {
  const usual = { from: settings.defaultFrom, to: settings.defaultTo };
  const asked = readExchange(question, region, usual);
  const known = ratesQuery.peek();
  if (!asked || !known) return undefined;
  const { amount, pair } = asked;
  // The Amount field could take exactly three decimals for thousands.
  const text = numbers.editable(amount) + (amount.decimalPlaces() === 3 ? '0' : '');
  const quote = findQuote(known, pair);
  const day = quote?.typedOn ?? known.daily?.date;
  const source = quote?.typedOn ? 'Manual rate' : 'Rates';
  return {
    caption: `${numbers.exact(amount)} ${pair.from} ${quote ? 'is' : `in ${pair.to}`}`,
    figure: quote && numbers.money(exchange(amount, quote), describeCurrency(pair.to).places),
    unit: pair.to,
    note: quote
      ? day && `${source} from ${dateText(day, dateStyle)}`
      : 'No rate yet. Refresh or type one in Currency.',
    open: () => fillIn(text, pair),
  };
};

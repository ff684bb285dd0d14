import type { Option } from '@/components/ui/segments';
import { currencies, currencyOptions, type Currency } from '@/data/currencies';
import type { KnownRates, Pair } from './exchange';

/** A currency that is newer than the app goes by its code. */
export function describeCurrency(code: string): Currency {
  return currencies.find((each) => each.code === code) ?? { code, name: code, places: 2 };
}

/** The bundled currencies, any others that have a rate, and the chosen two even if they lost theirs. */
export function listCurrencies({ daily, manual }: KnownRates, pair: Pair): Option<string>[] {
  const others = new Set([
    ...Object.keys(daily?.rates ?? {}),
    ...manual.flatMap(({ fromCode, toCode }) => [fromCode, toCode]),
    pair.from,
    pair.to,
  ]);
  currencies.forEach(({ code }) => others.delete(code));
  // The same list each time spares a key the redrawing of both pickers.
  if (others.size === 0) return currencyOptions;
  return [...currencyOptions, ...[...others].sort().map((code) => ({ value: code, label: code }))];
}

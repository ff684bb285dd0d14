import type { Option } from '@/components/ui/segments';
import { currencies, currencyOptions, type Currency } from '@/data/currencies';
import type { KnownRates, Pair } from './exchange';

/** A currency that is newer than the app goes by its code. */
export function describeCurrency(code: string): Currency {
  return currencies.find((each) => each.code === code) ?? { code, name: code, places: 2 };
}

/** The bundled currencies, any others that have a rate, and the chosen two even if they lost theirs. */
export function listCurrencies({ daily, manual }: KnownRates, pair: Pair): Option<string>[] {
  const codes = new Set([
    ...currencies.map(({ code }) => code),
    ...Object.keys(daily?.rates ?? {}),
    ...manual.flatMap(({ fromCode, toCode }) => [fromCode, toCode]),
    pair.from,
    pair.to,
  ]);
  return [...codes]
    .sort()
    .map(
      (code) => currencyOptions.find(({ value }) => value === code) ?? { value: code, label: code },
    );
}

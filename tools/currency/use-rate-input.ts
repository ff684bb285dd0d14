import { useState } from 'react';
import type { NumberInput } from '@/hooks/use-number-input';
import { useNumbers } from '@/hooks/use-numbers';
import { readNumber } from '@/lib/numbers/parse';
import { rateRule, unitRate, type Pair, type Quote } from './exchange';
import { clearManualRate, setManualRate } from './store';

/**
 * The Rate field. It saves as the user types, and shows the pair's stored manual rate until then.
 * Call `reset` when what was typed no longer applies.
 */
export function useRateInput(
  pair: Pair,
  quote: Quote | undefined,
): NumberInput & { reset: () => void } {
  const { locale, editable } = useNumbers();
  const [typed, setTyped] = useState<string>();
  const text = typed ?? (quote?.typedOn ? editable(unitRate(quote)) : '');
  const reading = readNumber(text, locale, rateRule);
  return {
    text,
    reading,
    value: reading.kind === 'number' ? reading.value : undefined,
    reset: () => setTyped(undefined),
    setText(next) {
      setTyped(next);
      const rate = readNumber(next, locale, rateRule);
      if (rate.kind === 'number') setManualRate(pair, rate.value);
      if (rate.kind === 'empty') clearManualRate(pair);
    },
  };
}

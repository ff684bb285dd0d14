import { BigNumber } from 'bignumber.js';
import type { NumberRule } from '@/lib/numbers/parse';
import { useNumberInput, type NumberInput } from './use-number-input';

const zero = new BigNumber(0);

/** A number field that counts as 0 while it is empty. Wrong text still gives no value. */
export function useOptionalNumber(rule: NumberRule): NumberInput {
  const input = useNumberInput('', rule);
  return input.reading.kind === 'empty' ? { ...input, value: zero } : input;
}

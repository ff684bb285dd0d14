import { BigNumber } from 'bignumber.js';
import type { ToolId } from '@/constants/routes';
import { readNumber } from '@/lib/numbers/parse';
import type { NumberRule } from '@/lib/numbers/rule';
import type { TypedInput } from '@/lib/reading';
import { useKept } from './use-kept';
import { useNumbers } from './use-numbers';

export type NumberInput = TypedInput<BigNumber> & {
  /** Undefined while the field is empty or wrong, so that no answer can go stale. */
  value: BigNumber | undefined;
};

const zero = new BigNumber(0);

/** One number field: what was typed and what it means. Its tool reopens with it. */
export function useKeptNumber(
  toolId: ToolId,
  name: string,
  initialText = '',
  rule?: NumberRule,
): NumberInput {
  const [text, setText] = useKept(toolId, name, initialText);
  const reading = readNumber(text, useNumbers().locale, rule);
  return { text, setText, reading, value: reading.value };
}

/** For an optional field. Wrong text still gives no value. */
export function zeroIfEmpty({ reading }: NumberInput): BigNumber | undefined {
  return reading.kind === 'empty' ? zero : reading.value;
}

import type { BigNumber } from 'bignumber.js';
import { useState } from 'react';
import { readNumber, type NumberReading, type NumberRule } from '@/lib/numbers/parse';
import { useNumbers } from './use-numbers';

export type NumberInput = {
  text: string;
  setText: (text: string) => void;
  reading: NumberReading;
  /** Undefined while the field is empty or wrong, so that no answer can go stale. */
  value: BigNumber | undefined;
};

/** The state of one number field: what was typed and what it means. */
export function useNumberInput(initialText = '', rule?: NumberRule): NumberInput {
  const [text, setText] = useState(initialText);
  const reading = readNumber(text, useNumbers().locale, rule);
  return { text, setText, reading, value: reading.kind === 'number' ? reading.value : undefined };
}

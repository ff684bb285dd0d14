import type { Answerer } from '@/lib/home/answer';
import { showEntry } from './entry';
import { keepEntry } from './kept';
import { readSum } from './typing';

export const calculatorAnswer: Answerer = (question, { numbers }) => {
  const entry = readSum(question, numbers.locale);
  if (!entry) return undefined;
  const { expression, answer } = showEntry(entry, numbers);
  return { caption: `${expression} is`, figure: answer, open: () => keepEntry(entry) };
};

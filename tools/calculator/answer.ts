import type { Answerer } from '@/lib/home/answer';
import { toPlainMarks, withoutFlourish } from '@/lib/numbers/typed-text';
import { showEntry } from './entry';
import { keepEntry } from './kept';
import { readSum } from './typing';

export const calculatorAnswer: Answerer = (question, { numbers }) => {
  // The keypad drops a last operator, which would answer a question that is still being typed.
  if (/(?:[-+*×x/÷]|of)$/i.test(withoutFlourish(toPlainMarks(question)))) return undefined;
  const entry = readSum(question, numbers.locale);
  if (!entry) return undefined;
  const { expression, answer } = showEntry(entry, numbers);
  return { caption: `${expression} is`, figure: answer, open: () => keepEntry(entry) };
};

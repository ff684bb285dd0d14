import type { Answer, AnswerContext } from '@/lib/home/answer';
import { toPlainDigits } from '@/lib/numbers/typed-text';
import { tools, type Tool } from '@/tools/registry';

/** `value` is the figure with its unit, and `copy` the bare number. */
export type ToolAnswer = Answer & { tool: Tool; value?: string; copy?: string };

/** Takes off what people put around a question: "What is 2 + 2?" is "2 + 2". */
function bareQuestion(search: string): string {
  return toPlainDigits(search)
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .replace(/^ ?(?:what is|what['’]?s|how much is|convert|calculate|=)|[ =?]+$/gi, '')
    .trim();
}

/** The answer of a tool that can read all of the search. */
export function findAnswer(search: string, context: AnswerContext): ToolAnswer | undefined {
  const question = bareQuestion(search);
  if (!/\p{N}/u.test(question)) return undefined;
  // The calculator is listed first, and gets only what no more particular tool reads.
  for (const tool of [...tools].reverse()) {
    const answer = tool.answer?.()(question, context);
    if (!answer) continue;
    const { figure, unit } = answer;
    const value = figure && unit ? `${figure} ${unit}` : figure;
    return { ...answer, tool, value, copy: figure && context.numbers.plain(figure) };
  }
  return undefined;
}

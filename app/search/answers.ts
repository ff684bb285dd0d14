import type { Answer, AnswerContext } from '@/lib/home/answer';
import { toPlainDigits } from '@/lib/numbers/parse';
import { tools, type Tool } from '@/tools/registry';

export type ToolAnswer = Answer & { tool: Tool };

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
  if (!/[\d¼½¾⅓⅔⅛]/.test(question)) return undefined;
  // The calculator is listed first, and gets only what no more particular tool reads.
  for (const tool of [...tools].reverse()) {
    const answer = tool.answer?.()(question, context);
    if (answer) return { ...answer, tool };
  }
  return undefined;
}

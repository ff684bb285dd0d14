import type { NumberFormatter } from '@/lib/numbers/format';
import type { Settings } from '@/lib/settings';

export type Answer = {
  /** The question, as the tool read it. */
  caption: string;
  /** Undefined when the tool's rules refuse the question. The note then says why. */
  figure?: string;
  unit?: string;
  note?: string;
  /** Names what `open` does, for an answer that is something to do and not a figure to copy. */
  offer?: string;
  /** Fills the tool in. It is shown straight after. */
  open: () => void;
};

export type AnswerContext = { numbers: NumberFormatter; settings: Settings };

/** Reads all of the question, which has single spaces and plain digits, or gives no answer. */
export type Answerer = (question: string, context: AnswerContext) => Answer | undefined;

/** Each way to read "5 in in cm" as an amount and what to turn it into, then as an amount alone. */
export function conversionsIn(question: string): { source: string; target?: string }[] {
  const splits = [...question.matchAll(/ (?:in|to|into|as)(?= )|->|[=→]/gi)].map((match) => ({
    source: question.slice(0, match.index).trim(),
    target: question.slice(match.index + match[0].length).trim(),
  }));
  return [...splits, { source: question }];
}

import type { DateStyle } from '@/lib/dates/format';
import type { Region } from '@/lib/device/region';
import type { NumberFormatter } from '@/lib/numbers/format';
import type { Settings } from '@/lib/settings';

export type Answer = {
  /** The question, as the tool read it. */
  caption: string;
  /** Undefined when the tool's rules refuse the question. The note then says why. */
  figure?: string;
  unit?: string;
  note?: string;
  /** Names what `open` does, for an answer that is something to do. */
  offer?: string;
  /** Fills the tool in. It is shown straight after. */
  open?: () => void;
};

export type AnswerContext = {
  region: Region;
  numbers: NumberFormatter;
  dateStyle: DateStyle;
  settings: Settings;
};

/** Reads all of the question, which has single spaces and plain digits, or gives no answer. */
export type Answerer = (question: string, context: AnswerContext) => Answer | undefined;

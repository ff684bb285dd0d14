import { showToast } from '@/components/ui/toast';
import { addHistoryEntry, type HistoryEntry } from '@/lib/history';
import type { Outcome } from '@/lib/outcome';
import { createSignal, type Readable } from '@/lib/signal';
import { emptyEntry, pressKey, reuseAnswer, termsOf, type Entry, type Key } from './entry';
import { readFraction, writeFraction } from './fraction';
import { writeExpression } from './text';

export type Calculator = {
  entry: Readable<Entry>;
  press: (key: Key) => void;
  reuse: (past: HistoryEntry) => void;
};

/** The entry is a signal that only the display follows, so a key redraws nothing else. */
export function createCalculator(): Calculator {
  const entry = createSignal(emptyEntry);

  function advance(step: Outcome<Entry>): void {
    if (!step.ok) return showToast(step.error);
    const next = step.value;
    if (next === entry.get()) return;
    entry.set(next);
    if (next.outcome?.ok)
      addHistoryEntry(
        'calculator',
        writeExpression(termsOf(next)),
        writeFraction(next.outcome.value),
      );
  }

  return {
    entry,
    press: (key) => advance(pressKey(entry.get(), key)),
    reuse: (past) => advance(reuseAnswer(entry.get(), readFraction(past.output))),
  };
}

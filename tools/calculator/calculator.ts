import { showToast } from '@/components/ui/toast';
import type { NumberLocale } from '@/lib/device/region';
import { addHistoryEntry, type HistoryEntry } from '@/lib/history';
import {
  answerOf,
  pressKey,
  readyForNumber,
  reuseAnswer,
  termsOf,
  type Entry,
  type Key,
} from './entry';
import { readFraction, writeFraction } from './fraction';
import { keepEntry, keptEntry } from './kept';
import { writeExpression } from './text';
import { pasteText, typeCharacter } from './typing';

export type Calculator = {
  press: (key: Key) => void;
  type: (character: string) => void;
  paste: (text: string) => void;
  reuse: (past: HistoryEntry) => void;
};

function advance(next: Entry): void {
  if (next === keptEntry()) return;
  keepEntry(next);
  const answer = !next.overflowed && answerOf(next);
  if (answer) addHistoryEntry('calculator', writeExpression(termsOf(next)), writeFraction(answer));
}

/** Works on the kept entry, for one visit to the screen. */
export function createCalculator(locale: NumberLocale): Calculator {
  const opening = keptEntry();

  /** A sum left half done carries on, but a lone number from an earlier visit is typed over. */
  function entryFor(key: string): Entry {
    const entry = keptEntry();
    const stale = entry === opening && entry.earlier.length === 0;
    return stale && /[\d.,]/.test(key) ? readyForNumber(entry) : entry;
  }

  return {
    press: (key) => advance(pressKey(entryFor(key), key, locale)),
    type: (character) => advance(typeCharacter(entryFor(character), character, locale)),
    paste: (text) =>
      text.trim() ? advance(pasteText(keptEntry(), text, locale)) : showToast('Nothing to paste'),
    reuse: (past) => advance(reuseAnswer(keptEntry(), readFraction(past.output))),
  };
}

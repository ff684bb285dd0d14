import { useState } from 'react';
import type { Reading, TypedInput } from '@/lib/reading';

type Binding<Value, Stored> = {
  /** Plain data. */
  stored: Stored;
  store: (stored: Stored) => void;
  write: (stored: Stored) => string;
  read: (text: string) => Reading<Value>;
  /** Gets undefined for an empty field. */
  toStored: (value: Value | undefined) => Stored;
};

/** `stands` is what this text left in the store, and `earlier` what was there before the entry. */
type Draft<Stored> = { text: string; stands: Stored; earlier: Stored };

const same = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

/** Typing or pasting over the text begins another entry. Adding to it, or one key's edit, does not. */
function replaces(text: string, next: string): boolean {
  return !next.startsWith(text) && Math.abs(next.length - text.length) !== 1;
}

/**
 * A field that saves as it is typed in. Text that cannot be read puts back the value from before
 * the entry, so "1..25" never leaves its "1" behind. A change from elsewhere replaces the text.
 */
export function useStoredInput<Value, Stored>({
  stored,
  store,
  write,
  read,
  toStored,
}: Binding<Value, Stored>): TypedInput<Value> {
  const [lastDraft, setDraft] = useState<Draft<Stored>>();
  const draft = same(lastDraft?.stands, stored) ? lastDraft : undefined;
  if (lastDraft && !draft) setDraft(undefined);
  const text = draft?.text ?? write(stored);
  return {
    text,
    reading: read(text),
    setText(next) {
      const earlier = !draft || replaces(text, next) ? stored : draft.earlier;
      const { value, reason } = read(next);
      const stands = reason === undefined ? toStored(value) : earlier;
      setDraft({ text: next, stands, earlier });
      if (!same(stands, stored)) store(stands);
    },
    finish: () => setDraft(draft && { ...draft, earlier: stored }),
  };
}

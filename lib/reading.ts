/**
 * What typed text means. Every reader of numbers, dates and colours returns one and never throws.
 * `value`, `reason` and `note` can be looked at without checking `kind` first.
 */
export type Reading<Value> =
  | { kind: 'empty'; value?: undefined; reason?: undefined; note?: undefined }
  | { kind: 'unfinished' | 'refused'; reason: string; value?: undefined; note?: undefined }
  | { kind: 'value'; value: Value; note?: string; reason?: undefined };

/** The state of one field: its text and what that means. */
export type TypedInput<Value> = {
  text: string;
  setText: (text: string) => void;
  reading: Reading<Value>;
  /** Called when the user leaves the field. */
  finish?: () => void;
};

export const empty: Reading<never> = { kind: 'empty' };

/** More typing may put it right, so the reason is held back until the field is left. */
export function unfinished(reason: string): Reading<never> {
  return { kind: 'unfinished', reason };
}

export function refused(reason: string): Reading<never> {
  return { kind: 'refused', reason };
}

/** `note` says how the text was read, where it could have meant something else. */
export function readAs<Value>(value: Value, note?: string): Reading<Value> {
  return { kind: 'value', value, note };
}

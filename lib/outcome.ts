/** Bad input is a value, never an exception. `error` is written for the user. */
export type Outcome<Value = undefined> = { ok: true; value: Value } | { ok: false; error: string };

export function accept<Value>(value: Value): { ok: true; value: Value } {
  return { ok: true, value };
}

export function refuse(error: string): { ok: false; error: string } {
  return { ok: false, error };
}

export type Readable<Value> = {
  get: () => Value;
  subscribe: (listener: () => void) => () => void;
};

export type Signal<Value> = Readable<Value> & { set: (next: Value) => void };

/** A value outside React that components can follow with `useSignal`. */
export function createSignal<Value>(initial: Value): Signal<Value> {
  let value = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    set(next) {
      if (Object.is(next, value)) return;
      value = next;
      [...listeners].forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

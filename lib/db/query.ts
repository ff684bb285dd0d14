import { createSignal, type Readable } from '@/lib/signal';
import { enqueue, withDatabase, type Reader } from './connection';
import { noteEdit, saveFailed, withWaitingEdits } from './save';

type Change<Value> = (value: Value) => Value;

/** With `outlastsDamage`, a value that can no longer be read again stays, in place of the error. */
type Options = { outlastsDamage?: boolean };

export type QueryState<Value> = { value?: Value; error?: Error };

/** The cached answer of one read. It loads when first needed and is then kept current by `update`. */
export type Query<Value> = {
  state: Readable<QueryState<Value>>;
  /** The cached value, or undefined until it has loaded. */
  peek: () => Value | undefined;
  load: () => Promise<Value>;
  /** Shows a change at once, or on the first read. Call `save` with the same change straight after. */
  update: (change: Change<Value>) => void;
  /** Reads again, after the saves already made, for values that are awkward to `update`. */
  refresh: () => void;
};

/** One function per query in use, which forgets its value and reloads it if it is on screen. */
const resets = new Set<() => void>();

/** The refreshes that ran ahead of saves which the disk would not take. */
const overtaken = new Set<() => void>();
saveFailed.subscribe(() => {
  overtaken.forEach((refresh) => refresh());
  overtaken.clear();
});

export function createQuery<Value>(
  read: (db: Reader) => Promise<Value>,
  { outlastsDamage }: Options = {},
): Query<Value> {
  const state = createSignal<QueryState<Value>>({});
  let subscribers = 0;
  let latest: Promise<Value> | undefined;

  function startRead(): Promise<Value> {
    resets.add(reset);
    // Within one job the disk stands still, so it lacks exactly the changes that wait.
    const reading: Promise<Value> = withDatabase(async (db) => {
      const value = withWaitingEdits(query, await read(db));
      if (latest === reading) state.set({ value });
      return value;
    });
    reading.catch((error: Error) => {
      if (latest !== reading) return;
      latest = undefined;
      if (!outlastsDamage || state.get().value === undefined) state.set({ error });
    });
    latest = reading;
    return reading;
  }

  function reset(): void {
    latest = undefined;
    if (subscribers > 0) void startRead();
    state.set({});
  }

  const query: Query<Value> = {
    state: {
      get: state.get,
      subscribe(listener) {
        subscribers += 1;
        if (!latest) void startRead();
        const unsubscribe = state.subscribe(listener);
        return () => {
          subscribers -= 1;
          unsubscribe();
        };
      },
    },
    peek: () => state.get().value,
    load: () => (latest ?? startRead()).then((loaded) => state.get().value ?? loaded),
    update(change) {
      noteEdit(query, change);
      const { value } = state.get();
      if (value !== undefined) state.set({ value: change(value) });
    },
    refresh() {
      if (latest) void startRead();
      void enqueue(async () => saveFailed.get() && overtaken.add(query.refresh));
    },
  };
  return query;
}

/** One query per key, such as the items of each list. */
export function createQueryFamily<Value>(
  read: (db: Reader, key: string) => Promise<Value>,
  options?: Options,
): (key: string) => Query<Value> {
  const queries = new Map<string, Query<Value>>();
  return (key) => {
    const query = queries.get(key) ?? createQuery((db) => read(db, key), options);
    queries.set(key, query);
    return query;
  };
}

export function resetQueries(): void {
  [...resets].forEach((reset) => reset());
}

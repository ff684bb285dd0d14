import { createSignal, type Readable } from '@/lib/signal';
import { withDatabase, type Reader } from './connection';
import { saveFailed } from './save';

type Change<Value> = (value: Value) => Value;

export type QueryState<Value> = { value?: Value; error?: Error };

/** The cached answer of one read. It loads when first needed and is then kept current by `update`. */
export type Query<Value> = {
  state: Readable<QueryState<Value>>;
  /** The cached value, or undefined until it has loaded. */
  peek: () => Value | undefined;
  load: () => Promise<Value>;
  /** Shows a change at once. Call `save` with the same change straight after. */
  update: (change: Change<Value>) => void;
  /** Reads again, after the saves already made, for values that are awkward to `update`. */
  refresh: () => void;
};

/** One function per query in use, which forgets its value and reloads it if it is on screen. */
const resets = new Set<() => void>();

export function createQuery<Value>(read: (db: Reader) => Promise<Value>): Query<Value> {
  const state = createSignal<QueryState<Value>>({});
  let subscribers = 0;
  let latest: Promise<Value> | undefined;
  // Changes made while a read is queued are saved after it, so its answer lacks them.
  let missedChanges: Change<Value>[] | undefined;
  let stopAwaitingRetry: (() => void) | undefined;

  function readAgainOnceSaved(): void {
    stopAwaitingRetry ??= saveFailed.subscribe(() => {
      stopAwaitingRetry?.();
      stopAwaitingRetry = undefined;
      refresh();
    });
  }

  function startRead(): Promise<Value> {
    resets.add(reset);
    const missed: Change<Value>[] = [];
    missedChanges = missed;
    const reading: Promise<Value> = withDatabase(read).then((stored) => {
      if (latest !== reading) return latest ?? stored;
      missedChanges = undefined;
      const cached = state.get().value;
      // While a save is failing, the cache knows more than the disk.
      if (saveFailed.get()) readAgainOnceSaved();
      const value =
        saveFailed.get() && cached !== undefined
          ? cached
          : missed.reduce((sofar, change) => change(sofar), stored);
      state.set({ value });
      return value;
    });
    reading.catch((error: Error) => {
      if (latest !== reading) return;
      latest = missedChanges = undefined;
      // With no screen to show the failure, the next one to open tries the read afresh.
      state.set(subscribers > 0 ? { error } : {});
    });
    latest = reading;
    return reading;
  }

  function refresh(): void {
    if (latest) void startRead();
  }

  function reset(): void {
    latest = missedChanges = undefined;
    if (subscribers > 0) void startRead();
    else state.set({});
  }

  return {
    state: {
      get: state.get,
      subscribe(listener) {
        subscribers += 1;
        if (!latest) void startRead();
        const unsubscribe = state.subscribe(listener);
        return () => {
          subscribers -= 1;
          unsubscribe();
          // The next screen to open tries the read afresh.
          if (subscribers === 0 && state.get().error) state.set({});
        };
      },
    },
    peek: () => state.get().value,
    load: () => (latest ?? startRead()).then((loaded) => state.get().value ?? loaded),
    update(change) {
      missedChanges?.push(change);
      const { value } = state.get();
      if (value !== undefined) state.set({ value: change(value) });
    },
    refresh,
  };
}

/** One query per key, such as the items of each list. */
export function createQueryFamily<Value>(
  read: (db: Reader, key: string) => Promise<Value>,
): (key: string) => Query<Value> {
  const queries = new Map<string, Query<Value>>();
  return (key) => {
    const query = queries.get(key) ?? createQuery((db) => read(db, key));
    queries.set(key, query);
    return query;
  };
}

export function resetQueries(): void {
  [...resets].forEach((reset) => reset());
}

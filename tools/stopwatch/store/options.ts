import { createQuery } from '@/lib/db/query';
import { save } from '@/lib/db/save';
import { upsert, type Stored } from '@/lib/db/statements';

export type Options = {
  bigFigure: 'total' | 'lap';
  beep: boolean;
  countInSec: number;
  speak: boolean;
  volumeKeys: boolean;
  /** The lock screen is offered only once. */
  lockScreenOffered: boolean;
};

const defaultOptions: Options = {
  bigFigure: 'total',
  beep: false,
  countInSec: 0,
  speak: false,
  volumeKeys: false,
  lockScreenOffered: false,
};

export const optionsQuery = createQuery<Options>(async (db) => {
  const row = await db.getFirstAsync<Stored<Options>>('SELECT * FROM stopwatchOptions');
  if (!row) return defaultOptions;
  return {
    ...row,
    beep: Boolean(row.beep),
    speak: Boolean(row.speak),
    volumeKeys: Boolean(row.volumeKeys),
    lockScreenOffered: Boolean(row.lockScreenOffered),
  };
});

export function currentOptions(): Options {
  return optionsQuery.peek() ?? defaultOptions;
}

export function changeOptions(changes: Partial<Options>): void {
  optionsQuery.update((options) => ({ ...options, ...changes }));
  const options = optionsQuery.peek();
  if (options) void save(upsert('stopwatchOptions', { ...options, id: 1 }));
}

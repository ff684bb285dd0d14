import { createQuery } from '@/lib/db/query';
import { save } from '@/lib/db/save';
import { upsert, type Stored } from '@/lib/db/statements';
import type { Course } from '../rules/run';

export type Options = Course & {
  bigFigure: 'total' | 'lap';
  beep: boolean;
  countInSec: number;
  /** The saved run that the live one is racing. */
  rivalRunId: string | null;
};

const defaultOptions: Options = {
  bigFigure: 'total',
  beep: false,
  countInSec: 0,
  lapMetres: null,
  paceUnit: 'km',
  targetMs: null,
  rivalRunId: null,
};

export const optionsQuery = createQuery<Options>(async (db) => {
  const row = await db.getFirstAsync<Stored<Options>>('SELECT * FROM stopwatchOptions');
  return row ? { ...row, beep: Boolean(row.beep) } : defaultOptions;
});

export function currentOptions(): Options {
  return optionsQuery.peek() ?? defaultOptions;
}

export function changeOptions(changes: Partial<Options>): void {
  optionsQuery.update((options) => ({ ...options, ...changes }));
  const options = optionsQuery.peek();
  if (options) void save(upsert('stopwatchOptions', { ...options, id: 1 }));
}

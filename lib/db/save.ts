import type { SQLiteDatabase } from 'expo-sqlite';
import { createSignal } from '@/lib/signal';
import { enqueue, withDatabase } from './connection';

export type SqlValue = string | number | boolean | null;
export type Statement = readonly [sql: string, ...values: SqlValue[]];

/** True while changes that the screens already show have failed to reach the disk. */
export const saveFailed = createSignal(false);

let unsaved: Statement[] = [];

async function run(db: SQLiteDatabase, statements: readonly Statement[]): Promise<void> {
  for (const [sql, ...values] of statements) await db.runAsync(sql, values);
}

/**
 * Writes the statements as one transaction, after every earlier save. If that fails they are kept,
 * and go first in the next attempt, so changes never reach the disk out of order.
 * Resolves to whether they are stored. With no statements, it retries.
 */
export function save(...statements: Statement[]): Promise<boolean> {
  return withDatabase(async (db) => {
    const batch = unsaved.concat(statements);
    unsaved = batch;
    if (batch.length > 1) await db.withTransactionAsync(() => run(db, batch));
    else await run(db, batch);
    unsaved = [];
  }).then(
    () => {
      saveFailed.set(false);
      return true;
    },
    () => {
      saveFailed.set(true);
      return false;
    },
  );
}

/** Gives up on every failed save made so far, including those still in the queue. */
export function dropUnsavedChanges(): void {
  void enqueue(async () => {
    unsaved = [];
    saveFailed.set(false);
  });
}

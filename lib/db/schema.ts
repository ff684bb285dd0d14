import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { migrations } from './migrations/versions';

export const formatVersion = migrations.length;

/**
 * Unlike `withTransactionAsync`, this reports the first error. On a full disk SQLite rolls back by
 * itself, and the library then reports only that its own rollback failed.
 */
export async function inTransaction(db: SQLiteDatabase, work: () => Promise<void>): Promise<void> {
  try {
    await db.execAsync('BEGIN');
    await work();
    await db.execAsync('COMMIT');
  } catch (error) {
    await db.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

export async function migrate(db: SQLiteDatabase, from: number, to = formatVersion): Promise<void> {
  if (from === to) return;
  const script = `${migrations.slice(from, to).join('\n')} PRAGMA user_version = ${to};`;
  await inTransaction(db, () => db.execAsync(script));
}

/** Lends an empty database in memory, in the given version's format. */
export async function withDraft<Result>(
  version: number,
  work: (draft: SQLiteDatabase) => Promise<Result>,
): Promise<Result> {
  const draft = await openDatabaseAsync(':memory:', { useNewConnection: true });
  try {
    await draft.execAsync('PRAGMA auto_vacuum = FULL; PRAGMA foreign_keys = ON;');
    await migrate(draft, 0, version);
    return await work(draft);
  } finally {
    await draft.closeAsync();
  }
}

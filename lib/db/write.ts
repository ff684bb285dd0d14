import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';
import type { Statement } from './save';
import { inTransaction } from './schema';

/** Runs all of the statements or none, preparing each distinct one once. */
export async function writeAll(
  db: SQLiteDatabase,
  statements: readonly Statement[],
): Promise<void> {
  const prepared = new Map<string, SQLiteStatement>();
  async function run(): Promise<void> {
    for (const [sql, ...values] of statements) {
      const statement = prepared.get(sql) ?? (await db.prepareAsync(sql));
      prepared.set(sql, statement);
      await statement.executeAsync(values);
    }
  }
  try {
    await (statements.length > 1 ? inTransaction(db, run) : run());
  } finally {
    // A statement that failed fails again here, and in a browser with a message that hides the cause.
    await Promise.allSettled([...prepared.values()].map((statement) => statement.finalizeAsync()));
  }
}

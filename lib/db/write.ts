import type { SQLiteDatabase } from 'expo-sqlite';
import type { SqlValue, Statement } from './save';

/** Points each `?` or `?n` at its value's row, given how many rows earlier statements take. */
function withValuesFromTable(sql: string, rowsBefore: number): string {
  let highest = 0;
  return sql.replace(/'[^']*'|\?(\d*)/g, (quoted, number?: string) => {
    if (number === undefined) return quoted;
    const position = Number(number) || highest + 1;
    highest = Math.max(highest, position);
    return `(SELECT value FROM temp.bound WHERE rowid = ${rowsBefore + position})`;
  });
}

/**
 * Runs all of the statements or none. Each call to SQLite waits its turn behind rendering, so with a
 * call per statement the disk falls ever further behind fast input. Instead all the values are bound
 * at once, into a temporary table, and one script reads them from there.
 */
export async function writeAll(
  db: SQLiteDatabase,
  statements: readonly Statement[],
): Promise<void> {
  if (statements.length === 0) return;
  const bound: SqlValue[] = [];
  let script = '';
  for (const [sql, ...values] of statements) {
    script += `${withValuesFromTable(sql, bound.length)};\n`;
    bound.push(...values);
  }
  try {
    await db.runAsync(
      'CREATE TEMP TABLE bound AS SELECT value FROM json_each(?)',
      JSON.stringify(bound),
    );
    await db.execAsync(`BEGIN; ${script} DROP TABLE temp.bound; COMMIT;`);
  } catch (error) {
    // After some failures SQLite has rolled back by itself. The savepoint opens a transaction then.
    await db.execAsync('SAVEPOINT failed; ROLLBACK; DROP TABLE IF EXISTS temp.bound;');
    throw error;
  }
}

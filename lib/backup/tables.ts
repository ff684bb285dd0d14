import type { SQLiteDatabase } from 'expo-sqlite';
import type { Reader } from '@/lib/db/connection';
import { inTransaction } from '@/lib/db/schema';
import type { Table } from './file';
import type { Progress } from './progress';

type Column = { name: string; type: string; pk: number };

const rowsPerInsert = 5000;

/** The database says what its tables are, so a new one is backed up with no change here. */
async function readSchema(db: Reader): Promise<Map<string, Column[]>> {
  const columns = await db.getAllAsync<Column & { owner: string }>(
    `SELECT t.name AS owner, c.name, c.type, c.pk FROM sqlite_master t, pragma_table_info(t.name) c
     WHERE t.type = 'table' AND t.name NOT LIKE 'sqlite_%' ORDER BY t.rowid, c.cid`,
  );
  const schema = new Map<string, Column[]>();
  for (const column of columns) {
    schema.set(column.owner, [...(schema.get(column.owner) ?? []), column]);
  }
  return schema;
}

/** In stored order, which sorts history and timers. One JSON text crosses far faster than cells do. */
async function readRows(db: Reader, table: string, columns: string[]): Promise<unknown[][]> {
  // SQLite's JSON may round a fraction to 15 digits. `quote` keeps it exact.
  const values = columns.map(
    (name) => `CASE typeof("${name}") WHEN 'real' THEN json(quote("${name}")) ELSE "${name}" END`,
  );
  const result = await db.getFirstAsync<{ json: string }>(
    `SELECT json_group_array(json_array(${values.join()})) AS json FROM "${table}" NOT INDEXED`,
  );
  return JSON.parse(result?.json ?? '[]') as unknown[][];
}

export async function readTables(db: Reader, onProgress: Progress): Promise<Table[]> {
  const schema = await readSchema(db);
  const tables: Table[] = [];
  for (const [name, described] of schema) {
    const columns = described.map((column) => column.name);
    tables.push({ name, columns, rows: await readRows(db, name, columns) });
    onProgress(tables.length / schema.size);
  }
  return tables;
}

function fits(value: unknown, { type, pk }: Column): boolean {
  if (value === null) return !pk;
  return type === 'TEXT' ? typeof value === 'string' : Number.isFinite(value);
}

function matches({ columns, rows }: Table, expected: readonly Column[]): boolean {
  return (
    JSON.stringify(columns) === JSON.stringify(expected.map(({ name }) => name)) &&
    rows.every(
      (row) => row.length === expected.length && expected.every((each, at) => fits(row[at], each)),
    )
  );
}

/**
 * Fills an empty database, and rejects unless the tables are exactly its own and obey its rules.
 * Names in the SQL come from the database. The file supplies only bound values.
 */
export async function fillTables(
  draft: SQLiteDatabase,
  tables: readonly Table[],
  onProgress: Progress,
): Promise<void> {
  const schema = await readSchema(draft);
  if (tables.length !== schema.size) throw new Error('The tables are not those of this version');
  const total = tables.reduce((sum, { rows }) => sum + rows.length, 0);
  let done = 0;
  await inTransaction(draft, async () => {
    await draft.execAsync('PRAGMA defer_foreign_keys = ON');
    for (const [name, columns] of schema) {
      const table = tables.find((each) => each.name === name);
      if (!table || !matches(table, columns)) throw new Error(`${name} is not as it should be`);
      const values = columns.map((_, at) => `value ->> ${at}`).join();
      for (let from = 0; from < table.rows.length; from += rowsPerInsert) {
        const rows = table.rows.slice(from, from + rowsPerInsert);
        await draft.runAsync(
          `INSERT INTO "${name}" SELECT ${values} FROM json_each(?)`,
          JSON.stringify(rows),
        );
        done += rows.length;
        onProgress(done / total);
      }
    }
  });
}

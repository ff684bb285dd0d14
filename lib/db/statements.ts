import type { SqlValue, Statement } from './save';

type Row = Readonly<Record<string, SqlValue>>;

/** Booleans come back from SQLite as 0 or 1. */
export type Stored<Shape> = {
  [Key in keyof Shape]: Shape[Key] extends boolean ? number : Shape[Key];
};

// Table and column names come from the code. Values are always bound.

/** Inserts the row, or updates the row that has its primary key. */
export function upsert(table: string, row: Row): Statement {
  const columns = Object.keys(row);
  const updates = columns.map((column) => `${column} = excluded.${column}`);
  return [
    `INSERT INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})
     ON CONFLICT DO UPDATE SET ${updates.join()}`,
    ...Object.values(row),
  ];
}

/** Inserts any number of rows of one shape in a single statement. */
export function insertAll(table: string, rows: readonly Row[]): Statement[] {
  const [first] = rows;
  if (!first) return [];
  const columns = Object.keys(first);
  const values = columns.map((column) => `value ->> '${column}'`);
  return [
    [
      `INSERT INTO ${table} (${columns.join()}) SELECT ${values.join()} FROM json_each(?)`,
      JSON.stringify(rows),
    ],
  ];
}

export function deleteById(table: string, id: string): Statement {
  return [`DELETE FROM ${table} WHERE id = ?`, id];
}

/** The table that a statement writes to. */
export function tableOf([sql]: Statement): string {
  return /\b(?:INTO|UPDATE|DELETE FROM)\s+(\w+)/.exec(sql)?.[1] ?? '';
}

import initSqlJs from 'sql.js';

export function rowsOf(database, sql, values = []) {
  const [result] = database.exec(sql, values.length ? values : undefined);
  return (result?.values ?? []).map((row) =>
    Object.fromEntries(result.columns.map((column, index) => [column, row[index]])),
  );
}

/** Every table's rows, in their stored order. */
export function allRows(database) {
  const tables = rowsOf(database, "SELECT name FROM sqlite_master WHERE type = 'table'");
  return Object.fromEntries(
    tables.map(({ name }) => [name, rowsOf(database, `SELECT * FROM ${name} NOT INDEXED`)]),
  );
}

export async function tablesOf(file) {
  return allRows(new (await initSqlJs()).Database(new Uint8Array(file)));
}

/** Picks from the same options share one list. An index on `options` would store each twice. */
export const picksPart = `
  CREATE TABLE pickerLists (
    id INTEGER PRIMARY KEY,
    options TEXT NOT NULL
  );
  INSERT INTO pickerLists (options) SELECT DISTINCT options FROM pickerEntries;

  ALTER TABLE pickerEntries RENAME TO picksWithOptions;
  CREATE TABLE pickerEntries (
    id TEXT PRIMARY KEY,
    createdAt INTEGER NOT NULL,
    result TEXT NOT NULL,
    listId INTEGER NOT NULL REFERENCES pickerLists (id)
  );
  INSERT INTO pickerEntries (id, createdAt, result, listId)
    SELECT id, createdAt, result, (SELECT id FROM pickerLists WHERE options = pick.options)
    FROM picksWithOptions AS pick ORDER BY rowid;
  DROP TABLE picksWithOptions;
`;

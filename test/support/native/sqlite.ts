// Real SQLite behind expo-sqlite's native module, so the library's own JavaScript runs.
import initSqlJs from 'sql.js';

let SQL;
let database;
let generation = 0;
let statementsUntilKill = Infinity;
let full = false;

function live(owner) {
  statementsUntilKill -= 1;
  if (statementsUntilKill === 0) disk.kill();
  if (owner.generation !== generation) throw new Error('The process was killed');
  return database;
}

function refuseWritesWhenFull(sql) {
  if (!/\b(INSERT|UPDATE|DELETE|DROP|CREATE|VACUUM)\b/i.test(sql)) return;
  disk.writesTried += 1;
  if (full) throw new Error('database or disk is full');
}

export const disk = {
  /** Since the file was last replaced. */
  writesTried: 0,
  /** Ends the connection as a killed process would: an open transaction is rolled back. */
  kill() {
    generation += 1;
    statementsUntilKill = Infinity;
    // The savepoint opens a transaction if there is none, so the rollback cannot fail.
    database.exec('SAVEPOINT killed; ROLLBACK;');
  },
  /** Kills the process part-way through its next `count` calls to SQLite. */
  killAfter(count) {
    statementsUntilKill = count;
  },
  setFull(value) {
    full = value;
  },
  /** The file as it stands. Taking it resets the connection's pragmas, so take it last. */
  bytes: () => Buffer.from(database.export()),
  replace(bytes?) {
    generation += 1;
    disk.writesTried = 0;
    database?.close();
    database = new SQL.Database(bytes && new Uint8Array(bytes));
  },
  /** Runs SQL behind the app's back and returns the rows as objects. */
  rows(sql, values = []) {
    const [result] = database.exec(sql, values.length ? values : undefined);
    return (result?.values ?? []).map((row) =>
      Object.fromEntries(result.columns.map((column, index) => [column, row[index]])),
    );
  },
};

class NativeDatabase {
  generation = generation;
  async initAsync() {
    // One sql.js connection stands for many, and each new one starts with these off.
    database.exec('PRAGMA foreign_keys = OFF; PRAGMA secure_delete = OFF;');
  }
  async closeAsync() {}
  async execAsync(sql) {
    refuseWritesWhenFull(sql);
    live(this).exec(sql);
  }
  async prepareAsync(statement, sql) {
    refuseWritesWhenFull(sql);
    statement.handle = live(this).prepare(sql);
  }
}

class NativeStatement {
  handle;
  async runAsync(owner, values, _blobs, positional) {
    const db = live(owner);
    this.handle.bind(positional ? Object.values(values) : values);
    const firstRowValues = (await this.stepAsync()) ?? [];
    return { lastInsertRowId: 0, changes: db.getRowsModified(), firstRowValues };
  }
  async stepAsync() {
    return this.handle.step() ? this.handle.get() : null;
  }
  async getAllAsync() {
    const rows = [];
    while (this.handle.step()) rows.push(this.handle.get());
    return rows;
  }
  async getColumnNamesAsync() {
    return this.handle.getColumnNames();
  }
  async finalizeAsync() {
    this.handle.free();
  }
}

const mockNativeModule = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/data',
  ensureDatabasePathExistsAsync: async () => undefined,
};
jest.mock('@/node_modules/expo-sqlite/build/ExpoSQLite', () => ({
  __esModule: true,
  default: mockNativeModule,
}));
jest.mock('@/node_modules/expo-sqlite/build/SQLiteDevToolsClient');

beforeAll(async () => {
  SQL = await initSqlJs();
});
beforeEach(() => {
  full = false;
  statementsUntilKill = Infinity;
  disk.replace();
});

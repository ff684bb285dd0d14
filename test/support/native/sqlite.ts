// Real SQLite behind expo-sqlite's native module, so the library's own JavaScript runs.
import initSqlJs from 'sql.js';
import { allRows, rowsOf } from '../tables';

let SQL;
let database;
let lastGiven;
let holder;
let generation = 0;
let statementsUntilKill = Infinity;
let full = false;
let beforeCheckpoint;

function live(owner) {
  if (owner.memory) return owner.memory;
  disk.calls += 1;
  statementsUntilKill -= 1;
  if (statementsUntilKill === 0) disk.kill();
  if (owner.generation !== generation) throw new Error('disk I/O error: the process was killed');
  return database;
}

function rollBack() {
  // The savepoint opens a transaction if there is none, so the rollback cannot fail.
  database.exec('SAVEPOINT ended; ROLLBACK;');
}

function refuseWhenFull() {
  disk.writesTried += 1;
  if (!full) return;
  // As SQLite may, so that the app's own ROLLBACK fails too.
  rollBack();
  throw new Error('database or disk is full');
}

const writesToDisk = (owner, sql) =>
  !owner.memory &&
  /\b(INSERT|UPDATE|DELETE|DROP|CREATE|ALTER|VACUUM)\b(?![^;(]*\btemp\b)/i.test(sql);

function setFile(bytes?) {
  lastGiven = bytes;
  database?.close();
  database = new SQL.Database(bytes && new Uint8Array(bytes));
}

export const disk = {
  /** Since the file was last replaced. */
  writesTried: 0,
  calls: 0,
  commits: 0,
  /** Ends the connection as a killed process would: an open transaction is rolled back. */
  kill() {
    generation += 1;
    statementsUntilKill = Infinity;
    rollBack();
  },
  /** Kills the process part-way through its next `count` calls to SQLite. */
  killAfter(count) {
    statementsUntilKill = count;
  },
  setFull(value) {
    full = value;
  },
  /** The file as it stands. Taking it resets the connection's pragmas, so take it last. */
  bytes() {
    try {
      database.exec('PRAGMA user_version');
    } catch {
      // sql.js can neither change nor export a file that is not a database.
      return Buffer.from(lastGiven);
    }
    return Buffer.from(database.export());
  },
  replace(bytes?) {
    generation += 1;
    Object.assign(disk, { writesTried: 0, calls: 0, commits: 0 });
    beforeCheckpoint = undefined;
    setFile(bytes);
  },
  /** Whether the text can be read from the disk, where old pages last until the log is folded in. */
  holds: (text) => disk.bytes().includes(text) || Boolean(beforeCheckpoint?.includes(text)),
  /** Overwrites the start of a table's root page. */
  damage(table) {
    const [{ at }] = disk.rows(
      'SELECT (rootpage - 1) * page_size AS at FROM sqlite_master, pragma_page_size WHERE name = ?',
      [table],
    );
    setFile(disk.bytes().fill('!', at, at + 64));
  },
  /** Gives the header a write version that SQLite does not know. */
  forbidWriting: () => setFile(disk.bytes().fill(0xff, 18, 19)),
  tables: () => allRows(database),
  /** Runs SQL behind the app's back and returns the rows as objects. */
  rows: (sql, values?) => rowsOf(database, sql, values),
};

class NativeDatabase {
  generation = generation;
  constructor(path) {
    if (path === ':memory:') this.memory = new SQL.Database();
  }
  async initAsync() {
    if (this.memory) return;
    holder = this;
    // One sql.js connection stands for many, and each new one starts with these off.
    database.exec('PRAGMA foreign_keys = OFF; PRAGMA secure_delete = OFF;');
    // Changing where temporary tables are stored drops them, as closing does.
    database.exec('PRAGMA temp_store = FILE;');
  }
  async closeAsync() {
    this.memory?.close();
    if (holder === this) holder = undefined;
  }
  async execAsync(sql) {
    const db = live(this);
    if (writesToDisk(this, sql)) refuseWhenFull();
    db.exec(sql);
    if (!this.memory && /COMMIT;?$/.test(sql)) disk.commits += 1;
    if (sql.includes('wal_checkpoint(TRUNCATE)')) beforeCheckpoint = undefined;
  }
  async prepareAsync(statement, sql) {
    Object.assign(statement, { sql, handle: live(this).prepare(sql) });
  }
}

class NativeStatement {
  handle;
  async runAsync(owner, values, _blobs, positional) {
    const db = live(owner);
    this.failed = true;
    if (writesToDisk(owner, this.sql)) refuseWhenFull();
    this.handle.bind(positional ? Object.values(values) : values);
    const firstRowValues = (await this.stepAsync()) ?? [];
    this.failed = false;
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
    if (this.failed) throw new Error('Error finalizing statement');
  }
}

const mockNativeModule = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/data',
  ensureDatabasePathExistsAsync: async () => undefined,
  async backupDatabaseAsync(destination, _name, source) {
    // A copy needs to read and write the old file's header, and nothing else of it.
    live(destination).exec('PRAGMA user_version');
    try {
      database.exec('BEGIN; PRAGMA user_version = 0;');
    } finally {
      rollBack();
    }
    refuseWhenFull();
    const [{ foreign_keys }] = disk.rows('PRAGMA foreign_keys');
    const [{ secure_delete }] = disk.rows('PRAGMA secure_delete');
    beforeCheckpoint = disk.bytes();
    setFile(source.memory.export());
    database.exec(`PRAGMA foreign_keys = ${foreign_keys}; PRAGMA secure_delete = ${secure_delete}`);
  },
  async deleteDatabaseAsync() {
    if (holder?.generation === generation) throw new Error('Unable to delete an open database');
    setFile();
  },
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

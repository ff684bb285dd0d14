import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { migrations } from './migrations/versions';

export type Reader = Pick<SQLiteDatabase, 'getAllAsync' | 'getFirstAsync'>;
export type OpenResult = 'ready' | 'newer' | 'other-tab' | 'unreadable';

let database: SQLiteDatabase | undefined;
let lastJob: Promise<unknown> = Promise.resolve();

export function enqueue<Result>(job: () => Promise<Result>): Promise<Result> {
  const result = lastJob.then(job);
  // The job's own caller gets its failure; the next job must still run.
  lastJob = result.catch(() => undefined);
  return result;
}

/** All access goes through one queue, because overlapping transactions roll each other back. */
export function withDatabase<Result>(
  job: (db: SQLiteDatabase) => Promise<Result>,
): Promise<Result> {
  return enqueue(() =>
    database ? job(database) : Promise.reject(new Error('The database is not open')),
  );
}

function migrationScript(fromVersion: number): string {
  return `${migrations.slice(fromVersion).join('\n')} PRAGMA user_version = ${migrations.length};`;
}

async function prepare(db: SQLiteDatabase): Promise<OpenResult> {
  const row = await db.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > migrations.length) return 'newer';
  await db.execAsync(
    'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;',
  );
  if (version < migrations.length) {
    await db.withTransactionAsync(() => db.execAsync(migrationScript(version)));
  }
  return 'ready';
}

/** Opens and migrates the database. A file that it cannot use is left exactly as it was. */
export function connect(): Promise<OpenResult> {
  return enqueue(async () => {
    try {
      const previous = database;
      database = undefined;
      await previous?.closeAsync();
      const db = await openDatabaseAsync('everyday.db');
      const result = await prepare(db).catch((): OpenResult => 'unreadable');
      if (result === 'ready') database = db;
      else await db.closeAsync();
      return result;
    } catch (error) {
      // A browser gives the file's access handle to one tab at a time.
      return /access ?handle/i.test(String(error)) ? 'other-tab' : 'unreadable';
    }
  });
}

export function recreateTables(): Promise<void> {
  return withDatabase(async (db) => {
    const tables = await db.getAllAsync<{ name: string }>(
      "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%' ORDER BY rowid DESC",
    );
    const drops = tables.map(({ name }) => `DROP TABLE "${name}";`).join('');
    await db.withTransactionAsync(() => db.execAsync(drops + migrationScript(0)));
  });
}

/** Deleted text stays readable in the file and its log until both are rewritten. */
export function scrubFile(): Promise<void> {
  return withDatabase((db) => db.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);'));
}

import {
  backupDatabaseAsync,
  defaultDatabaseDirectory,
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';
import { keepOutOfCloudBackup } from '@/lib/device/cloud-backup';
import { isDamage } from './failure';
import { formatVersion, migrate } from './schema';

export type Reader = Pick<SQLiteDatabase, 'getAllAsync' | 'getFirstAsync'>;
export type OpenResult = 'ready' | 'newer' | 'other-tab' | 'unreadable';

export const databaseName = 'everyday.db';

const connectionSettings =
  'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY; PRAGMA journal_mode = WAL;';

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

/** Deleted text stays readable, and its space taken, until the log has been folded into the file. */
export function scrubFile(): Promise<void> {
  return withDatabase((db) => db.execAsync('PRAGMA wal_checkpoint(TRUNCATE)'));
}

async function close(): Promise<void> {
  const closing = database;
  database = undefined;
  await closing?.closeAsync();
}

async function prepare(db: SQLiteDatabase): Promise<OpenResult> {
  const file = await db.getFirstAsync<{ user_version: number; auto_vacuum: number }>(
    'SELECT * FROM pragma_user_version, pragma_auto_vacuum',
  );
  const version = file?.user_version ?? 0;
  if (version > formatVersion) return 'newer';
  if (!file?.auto_vacuum) {
    // This makes deletions shrink the file. If there is no room to rewrite it, the next start tries.
    const rewrite = version > 0 ? 'VACUUM;' : '';
    await db.execAsync(`PRAGMA auto_vacuum = FULL; ${rewrite}`).catch(() => undefined);
  }
  await db.execAsync(connectionSettings);
  await migrate(db, version);
  return 'ready';
}

/** Opens and migrates the database, within a job. A file that it cannot use keeps its contents. */
export async function connect(): Promise<OpenResult> {
  try {
    await close();
    database = await openDatabaseAsync(databaseName);
    void keepOutOfCloudBackup(defaultDatabaseDirectory);
    const result = await prepare(database).catch((): OpenResult => 'unreadable');
    if (result !== 'ready') await close();
    return result;
  } catch (error) {
    // A browser gives the file's access handle to one tab at a time.
    return /access ?handle/i.test(String(error)) ? 'other-tab' : 'unreadable';
  }
}

async function copyPages(source: SQLiteDatabase): Promise<void> {
  const wasOpen = database !== undefined;
  database ??= await openDatabaseAsync(databaseName);
  await backupDatabaseAsync({ sourceDatabase: source, destDatabase: database });
  if (!wasOpen) await database.execAsync(connectionSettings);
}

/**
 * Makes the file a copy of `source`, within a job. It is one transaction and reads no old table,
 * so damage to one does not stop it. Only a file that is no longer a database is deleted first.
 */
export async function overwriteFile(source: SQLiteDatabase): Promise<void> {
  try {
    await copyPages(source);
  } catch (error) {
    if (!isDamage(error)) throw error;
    await close();
    await deleteDatabaseAsync(databaseName);
    await copyPages(source);
  }
}

import { File } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { databaseName } from './connection';

/** The database's bytes, read without SQLite, which may be unable to open them. */
export async function readRawFile(): Promise<Uint8Array<ArrayBuffer>> {
  return new File(`file://${defaultDatabaseDirectory}/${databaseName}`).bytes();
}

/** A phone never clears an app's documents to make room. */
export function askToKeepFile(): void {}

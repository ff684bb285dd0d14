import { databaseName } from './connection';
import type * as Phone from './raw-file';

// expo-sqlite keeps each file in a pool, behind a header that starts with the file's path.
const headerBytes = 4096;

export const readRawFile: typeof Phone.readRawFile = async () => {
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle('expo-sqlite');
  for await (const handle of pool.values()) {
    if (handle.kind !== 'file') continue;
    const file = await handle.getFile();
    const [path] = (await file.slice(0, headerBytes).text()).split('\0');
    if (path?.endsWith(databaseName)) {
      return new Uint8Array(await file.slice(headerBytes).arrayBuffer());
    }
  }
  throw new Error('There is no database file');
};

export const askToKeepFile: typeof Phone.askToKeepFile = () => {
  // The browser decides, and a refusal changes nothing here.
  navigator.storage.persist().catch(() => undefined);
};

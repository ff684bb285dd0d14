import type { Page } from '@playwright/test';
import initSqlJs from 'sql.js';
import { migrations } from '../lib/db/migrations/versions';

/** A database file in today's format, filled by the SQL. */
export async function buildDatabase(sql: string): Promise<Buffer> {
  const database = new (await initSqlJs()).Database();
  database.exec(
    `PRAGMA auto_vacuum = FULL; ${migrations.join('\n')} PRAGMA user_version = ${migrations.length}; ${sql}`,
  );
  return Buffer.from(database.export());
}

// expo-sqlite keeps each file in a pool, behind a header that starts with the file's path.
const useStoredFile = `async (replacement) => {
  const headerSize = 4096;
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  for await (const handle of pool.values()) {
    const file = await handle.getFile();
    if (!(await file.slice(0, 512).text()).split('\\0')[0].endsWith('everyday.db')) continue;
    if (replacement === null) return new Uint8Array(await file.slice(headerSize).arrayBuffer()).toBase64();
    const writer = await handle.createWritable();
    await writer.write(await file.slice(0, headerSize).arrayBuffer());
    await writer.write(Uint8Array.fromBase64(replacement));
    await writer.close();
    return '';
  }
  throw new Error('The app has not created its database');
}`;

/** Leaves the app, which must have run in this browser before, so that its file is free. */
async function withAppClosed(page: Page, replacement: Buffer | null): Promise<string> {
  await page.goto('/metadata.json');
  const script = `(${useStoredFile})(${JSON.stringify(replacement && replacement.toString('base64'))})`;
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await page.evaluate<string>(script);
    } catch (error) {
      // The database's worker lets go a moment after its page has gone.
      if (attempt === 40) throw error;
      await page.waitForTimeout(100);
    }
  }
}

export async function readStoredDatabase(page: Page): Promise<Buffer> {
  return Buffer.from(await withAppClosed(page, null), 'base64');
}

const pagesWithFile = new WeakSet<Page>();

export async function storeDatabase(page: Page, bytes: Buffer): Promise<void> {
  if (!pagesWithFile.has(page)) {
    await page.goto('/');
    await page.getByRole('textbox', { name: 'Search tools' }).waitFor();
    pagesWithFile.add(page);
  }
  await withAppClosed(page, bytes);
}

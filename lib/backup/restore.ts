import type { SQLiteDatabase } from 'expo-sqlite';
import { mayPass } from '@/lib/db/failure';
import { replaceAllData } from '@/lib/db/lifecycle';
import { migrate, withDraft } from '@/lib/db/schema';
import { writeAll } from '@/lib/db/write';
import { withPickedFile } from '@/lib/device/pick-file';
import { accept, refuse, type Outcome } from '@/lib/outcome';
import type { BackupClock } from './clock';
import { damaged, readBackupFile, type Backup } from './file';
import { inTenths, type Progress } from './progress';
import { fillTables } from './tables';

const unreadable = refuse("Couldn't read this file. It is damaged, or not an Everyday backup.");
const noRoom = refuse("Couldn't restore. Free some storage and try again.");

/** Resolves to undefined if no file is picked. */
export function pickBackup(onPicked: () => void): Promise<Outcome<Backup> | undefined> {
  return withPickedFile((file) => {
    onPicked();
    return readBackupFile(file);
  }).catch(() => unreadable);
}

async function bringUpToDate(
  draft: SQLiteDatabase,
  { version, savedAt }: Backup,
  clocks: readonly BackupClock[],
): Promise<void> {
  await migrate(draft, version);
  for (const clock of clocks) await writeAll(draft, await clock.pauseAt(savedAt, draft));
  await draft.runAsync('UPDATE settings SET lastBackupAt = ?', savedAt);
}

/** The new database is finished in memory before the stored one is touched. */
export function restoreBackup(
  backup: Backup,
  clocks: readonly BackupClock[],
  onProgress: Progress,
): Promise<Outcome> {
  const report = inTenths(onProgress);
  return withDraft(backup.version, async (draft) => {
    await fillTables(draft, backup.tables, (done) => report(0.8 * done));
    await bringUpToDate(draft, backup, clocks);
    return replaceAllData(draft).then(
      () => accept(undefined),
      () => noRoom,
    );
  }).catch((error: unknown) => (mayPass(error) ? noRoom : damaged));
}

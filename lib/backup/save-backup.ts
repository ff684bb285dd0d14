import { withDatabase } from '@/lib/db/connection';
import { mayPass } from '@/lib/db/failure';
import { save } from '@/lib/db/save';
import { formatVersion, withDraft } from '@/lib/db/schema';
import { readLocalClock } from '@/lib/device/local-clock';
import { shareFile } from '@/lib/device/share-file';
import { accept, refuse, type Outcome } from '@/lib/outcome';
import { changeSettings } from '@/lib/settings';
import type { BackupClock } from './clock';
import { writeBackupFile } from './file';
import { inTenths, type Progress } from './progress';
import { fillTables, readTables } from './tables';

const noRoom = refuse("Couldn't make a backup. Free some storage and try again.");
const unreadable = refuse(
  "Couldn't make a backup, because part of the stored data cannot be read.",
);

async function shareBackup(savedAt: number, onProgress: Progress): Promise<Outcome> {
  const tables = await withDatabase((db) => readTables(db, (done) => onProgress(0.5 * done)));
  // A trial restore, so that no file is written which a real one would refuse.
  await withDraft(formatVersion, (draft) =>
    fillTables(draft, tables, (done) => onProgress(0.5 + 0.4 * done)),
  );
  const file = await writeBackupFile({ version: formatVersion, savedAt, tables });
  if (!file.ok) return file;
  onProgress(1);
  const shared = await shareFile({
    name: `everyday-backup-${readLocalClock().date}.json`,
    mimeType: 'application/json',
    uti: 'public.json',
    content: file.value,
  });
  return shared ? accept(undefined) : noRoom;
}

export async function saveBackup(
  clocks: readonly BackupClock[],
  onProgress: Progress,
): Promise<Outcome> {
  clocks.forEach((clock) => clock.bank?.());
  const savedAt = Date.now();
  // Settings that were never changed are stored too, as another device's defaults may differ.
  changeSettings({});
  if (!(await save())) return noRoom;
  const outcome = await shareBackup(savedAt, inTenths(onProgress)).catch((error: unknown) =>
    mayPass(error) ? noRoom : unreadable,
  );
  if (outcome.ok) changeSettings({ lastBackupAt: savedAt });
  return outcome;
}

import type { BackupClock } from '@/lib/backup/clock';

/** A function, so that the tools' code is not loaded with Settings. */
export function backupClocks(): BackupClock[] {
  return [];
}

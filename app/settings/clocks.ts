import type { BackupClock } from '@/lib/backup/clock';
import { stopwatchBackup } from '@/tools/stopwatch/store/backup';
import { timerBackup } from '@/tools/timer/backup';

/** A function, so that the tools' code is not loaded with Settings. */
export function backupClocks(): BackupClock[] {
  return [stopwatchBackup, timerBackup];
}

import type { BackupClock } from '@/lib/backup/clock';
import { renewAnchor } from './session';

export const stopwatchBackup: BackupClock = {
  bank: renewAnchor,
  pauseAt: (savedAt) => [
    [
      `UPDATE stopwatchSession
       SET stoppedAtMs = max(0, CAST(accumulatedMs + max(0, ? - anchorWall) AS INTEGER))
       WHERE stoppedAtMs IS NULL`,
      savedAt,
    ],
    // A count-in is called off.
    ['UPDATE stopwatchSession SET startedAt = NULL WHERE accumulatedMs < 0 AND stoppedAtMs = 0'],
    ['UPDATE stopwatchSession SET anchorBootId = NULL, anchorBootMs = NULL'],
  ],
};

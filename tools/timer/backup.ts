import type { BackupClock } from '@/lib/backup/clock';
import { readTimers, writeTimer } from './rows';
import { finish, isDue, isRunning, pause } from './rules';
import { renewAnchors } from './store';

export const timerBackup: BackupClock = {
  bank: renewAnchors,
  async pauseAt(savedAt, backup) {
    // Of the old phone's clocks, only the wall clock's reading at the backup is known.
    const saved = { wall: savedAt, mono: -Infinity };
    return (await readTimers(backup))
      .filter(isRunning)
      .map((timer) => writeTimer(isDue(timer, saved) ? finish(timer, saved) : pause(timer, saved)));
  },
};

import type { Reader } from '@/lib/db/connection';
import type { Statement } from '@/lib/db/save';

/** How a tool's running clocks come back from a backup paused at the reading that they had. */
export type BackupClock = {
  /** Saves the present reading, just before a backup is taken. */
  bank?: () => void;
  /** What pauses the clocks in a backup's rows, which are by then in today's format. */
  pauseAt: (savedAt: number, backup: Reader) => Statement[] | Promise<Statement[]>;
};

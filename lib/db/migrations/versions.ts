import { versionOne } from './version-1';
import { backupsPart } from './version-2-backups';
import { keptPart } from './version-2-kept';
import { picksPart } from './version-2-picks';
import { stopwatchPart } from './version-2-stopwatch';
import { timerPart } from './version-2-timer';

/**
 * Migration n takes the database from `user_version` n − 1 to n. Released migrations never change.
 * Times are epoch milliseconds, dates are YYYY-MM-DD, and exact decimals are text.
 */
export const migrations: readonly string[] = [
  versionOne,
  [keptPart, picksPart, stopwatchPart, timerPart, backupsPart].join('\n'),
];

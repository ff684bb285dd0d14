import { now, reanchor } from '@/lib/clock';
import type { Reader } from '@/lib/db/connection';
import { createQuery, createQueryFamily } from '@/lib/db/query';
import { newId } from '@/lib/device/random';
import type { Lap } from '../rules/laps';
import type { Run } from '../rules/run';
import { newWatch, type Watch } from '../rules/watch';

/** `beforeReset` is what Undo reset brings back. After a restart the run is under Saved runs. */
export type Session = Watch & { beforeReset?: Watch };

export type SessionRow = Pick<Watch, 'runId' | 'startedAt' | 'stoppedAtMs'> & {
  accumulatedMs: number;
  anchorWall: number;
  anchorMono: number;
};

export type RunSummary = Pick<Run, 'id' | 'name' | 'startedAt' | 'totalMs'> & { lapCount: number };

function readLaps(db: Reader, runId: string): Promise<Lap[]> {
  return db.getAllAsync<Lap>(
    'SELECT splitMs, name FROM stopwatchLaps WHERE runId = ? ORDER BY splitMs',
    runId,
  );
}

export const sessionQuery = createQuery<Session>(async (db) => {
  const row = await db.getFirstAsync<SessionRow>('SELECT * FROM stopwatchSession');
  if (!row) return newWatch(newId(), now());
  const { runId, startedAt, stoppedAtMs } = row;
  const laps = await readLaps(db, runId);
  const stored = {
    bankedMs: row.accumulatedMs,
    anchor: { wall: row.anchorWall, mono: row.anchorMono },
    away: true,
  };
  return { runId, startedAt, stoppedAtMs, laps, clock: reanchor(stored, now(), false) };
});

export const runsQuery = createQuery((db) =>
  db.getAllAsync<RunSummary>(
    `SELECT id, name, startedAt, totalMs, (SELECT count(*) FROM stopwatchLaps WHERE runId = id) AS lapCount
     FROM stopwatchRuns ORDER BY startedAt DESC`,
  ),
);

/** Null for an id that no saved run has. */
export const savedRunQuery = createQueryFamily<Run | null>(async (db, id) => {
  const row = await db.getFirstAsync<Omit<Run, 'laps'>>(
    'SELECT * FROM stopwatchRuns WHERE id = ?',
    id,
  );
  return row && { ...row, laps: await readLaps(db, id) };
});

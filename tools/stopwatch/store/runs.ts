import { save, type Statement } from '@/lib/db/save';
import { deleteById, insertAll, upsert } from '@/lib/db/statements';
import { checkName, tidyName } from '@/lib/text/short-name';
import { runsQuery, savedRunQuery, sessionQuery } from './queries';
import { maxLaps, withLap, withoutLap, type Lap, type Laps } from '../rules/laps';
import type { Run } from '../rules/run';

// A run's laps stay under its id whether it is live or saved, so filing it moves no rows.

/** Shows the run among the saved ones, and returns the statement that stores it there. */
export function fileRun(run: Run): Statement {
  const { laps, ...row } = run;
  const { id, name, startedAt, totalMs } = run;
  savedRunQuery(id).update(() => run);
  runsQuery.update((runs) =>
    [
      { id, name, startedAt, totalMs, lapCount: laps.length },
      ...runs.filter((each) => each.id !== id),
    ].sort((first, second) => second.startedAt - first.startedAt),
  );
  return upsert('stopwatchRuns', row);
}

export function unfileRun(id: string): Statement {
  savedRunQuery(id).update(() => null);
  runsQuery.update((runs) => runs.filter((run) => run.id !== id));
  return deleteById('stopwatchRuns', id);
}

/** Undo reset would bring back the run as it was, so it lapses once the saved run is changed. */
function endUndoReset(runId: string): void {
  sessionQuery.update((session) =>
    session.beforeReset?.runId === runId ? { ...session, beforeReset: undefined } : session,
  );
}

export function renameRun(run: Run, name: string): void {
  if (checkName(name)) return;
  endUndoReset(run.id);
  void save(fileRun({ ...run, name: tidyName(name) }));
}

/** Returns the undo. */
export function deleteRun(run: Run): () => void {
  endUndoReset(run.id);
  void save(unfileRun(run.id), ['DELETE FROM stopwatchLaps WHERE runId = ?', run.id]);
  return () =>
    void save(
      fileRun(run),
      ...insertAll(
        'stopwatchLaps',
        run.laps.map((lap) => ({ ...lap, runId: run.id })),
      ),
    );
}

function changeLaps(runId: string, change: (laps: Laps) => Laps, statement: Statement): void {
  endUndoReset(runId);
  sessionQuery.update((session) =>
    session.runId === runId ? { ...session, laps: change(session.laps) } : session,
  );
  savedRunQuery(runId).update((run) => run && { ...run, laps: change(run.laps) });
  void save(statement);
  if (sessionQuery.peek()?.runId !== runId) runsQuery.refresh();
}

export function putLap(runId: string, lap: Lap): void {
  changeLaps(runId, (laps) => withLap(laps, lap), upsert('stopwatchLaps', { ...lap, runId }));
}

export function nameLap(runId: string, lap: Lap, name: string): void {
  if (!checkName(name)) putLap(runId, { ...lap, name: tidyName(name) });
}

/** Merges the lap into the next. Returns the undo. */
export function removeLap(runId: string, lap: Lap): () => void {
  changeLaps(runId, (laps) => withoutLap(laps, lap), [
    'DELETE FROM stopwatchLaps WHERE runId = ? AND splitMs = ?',
    runId,
    lap.splitMs,
  ]);
  return () => {
    const session = sessionQuery.peek();
    const refilled = session?.runId === runId && session.laps.length >= maxLaps;
    if (!refilled) putLap(runId, lap);
  };
}

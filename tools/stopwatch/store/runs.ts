import { save, type Statement } from '@/lib/db/save';
import { deleteById, upsert } from '@/lib/db/statements';
import { checkName, tidyName } from '@/lib/text/short-name';
import { runsQuery, savedRunQuery, sessionQuery } from './queries';
import { deleteMarks, insertMarks, planColumns } from './rows';
import { planInForce, type Plan } from '../rules/plan';
import type { Run } from '../rules/run';
import { lastMarkMs, timingOf } from '../rules/timing';
import { summaryOf } from '../rules/trend';

/** Shows the run among the saved ones, and returns the statement that stores it there. */
export function fileRun(run: Run): Statement {
  const summary = summaryOf(run);
  savedRunQuery(run.id).update(() => run);
  runsQuery.update((runs) =>
    [summary, ...runs.filter((each) => each.id !== run.id)].sort(
      (first, second) => second.startedAt - first.startedAt,
    ),
  );
  const { plan, markNames, ...row } = summary;
  return upsert('stopwatchRuns', { ...row, ...planColumns(plan) });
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

export function saveChangedRun(run: Run, ...alsoStore: Statement[]): void {
  endUndoReset(run.id);
  void save(fileRun(run), ...alsoStore);
}

export function renameRun(run: Run, name: string): void {
  if (!checkName(name)) saveChangedRun({ ...run, name: tidyName(name) });
}

export function mendPlan(run: Run, changes: Partial<Plan>): void {
  saveChangedRun({ ...run, ...timingOf(planInForce({ ...run.plan, ...changes }), run.marks) });
}

/** Returns the undo, which acts once. */
export function deleteRun(run: Run): () => void {
  const { id, marks } = run;
  let deleted = sessionQuery.peek()?.runId !== id;
  if (deleted) {
    endUndoReset(id);
    void save(unfileRun(id), deleteMarks(id, marks));
  }
  return () => {
    if (deleted) saveChangedRun(run, deleteMarks(id, marks), ...insertMarks(id, marks));
    deleted = false;
  };
}

/** For a run whose Stop came some time after its last lap. Returns the undo. */
export function endAtLastLap(run: Run): () => void {
  saveChangedRun({ ...run, totalMs: lastMarkMs(run) });
  return () => {
    const saved = savedRunQuery(run.id).peek();
    if (saved) saveChangedRun({ ...saved, totalMs: Math.max(saved.totalMs, run.totalMs) });
  };
}

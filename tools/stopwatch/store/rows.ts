import type { Reader } from '@/lib/db/connection';
import type { Statement } from '@/lib/db/save';
import { insertAll, type Stored } from '@/lib/db/statements';
import type { Plan } from '../rules/plan';
import type { Mark } from '../rules/timing';

/** The columns that the session and each saved run have for their plan. Names are one a line. */
export type PlanColumns = Omit<Plan, 'names'> & { names: string };

export function planColumns(plan: Plan): PlanColumns {
  return { ...plan, names: plan.names.join('\n') };
}

export function planFrom(row: PlanColumns): Plan {
  return {
    kind: row.kind,
    rest: row.rest,
    restMs: row.restMs,
    reps: row.reps,
    names: row.names ? row.names.split('\n') : [],
    startGapMs: row.startGapMs,
    lapMetres: row.lapMetres,
    lapUnit: row.lapUnit,
    raceMetres: row.raceMetres,
    raceUnit: row.raceUnit,
    paceUnit: row.paceUnit,
    targetMs: row.targetMs,
  };
}

// A run's marks stay under its id whether it is live or saved, so filing it moves no rows.

export async function readMarks(db: Reader, runId: string): Promise<Mark[]> {
  const rows = await db.getAllAsync<Stored<Mark>>(
    'SELECT id, atMs, person, go, name, approximate FROM stopwatchMarks WHERE runId = ? ORDER BY id',
    runId,
  );
  return rows.map((row) => ({
    ...row,
    go: Boolean(row.go),
    approximate: Boolean(row.approximate),
  }));
}

export function insertMarks(runId: string, marks: readonly Mark[]): Statement[] {
  return insertAll(
    'stopwatchMarks',
    marks.map((mark) => ({ ...mark, runId })),
  );
}

export function deleteMarks(runId: string, marks: readonly Mark[]): Statement {
  return [
    'DELETE FROM stopwatchMarks WHERE runId = ? AND id IN (SELECT value FROM json_each(?))',
    runId,
    JSON.stringify(marks.map((mark) => mark.id)),
  ];
}

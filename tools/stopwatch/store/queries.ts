import { now, reanchor, storedAnchor, type AnchorColumns } from '@/lib/clock';
import { createQuery, createQueryFamily } from '@/lib/db/query';
import { newId } from '@/lib/device/random';
import { planFrom, readMarks, type PlanColumns } from './rows';
import { plainPlan, planInForce, type Plan } from '../rules/plan';
import type { Run } from '../rules/run';
import { timingOf } from '../rules/timing';
import type { RunSummary } from '../rules/trend';
import { newWatch, type Watch } from '../rules/watch';

export type Session = Watch & {
  /** All that was last chosen, for every kind, so that trying another kind loses nothing. */
  choices: Plan;
  /** What Undo reset brings back. After a restart the run is under Saved runs. */
  beforeReset?: Session;
};

export type SessionRow = PlanColumns &
  AnchorColumns &
  Pick<Watch, 'runId' | 'name' | 'rivalId' | 'startedAt' | 'stoppedAtMs' | 'stoppedBy'> & {
    accumulatedMs: number;
  };

type RunRow = PlanColumns & Omit<RunSummary, 'plan' | 'markNames'>;

function runFrom(row: RunRow): Omit<Run, 'marks' | 'lanes'> {
  const { id, name, startedAt, totalMs, rivalId } = row;
  return { id, name, startedAt, totalMs, rivalId, plan: planFrom(row) };
}

export const sessionQuery = createQuery<Session>(async (db) => {
  const row = await db.getFirstAsync<SessionRow>('SELECT * FROM stopwatchSession');
  if (!row) return { ...newWatch(newId(), plainPlan, now()), choices: plainPlan };
  const { runId, name, rivalId, startedAt, stoppedAtMs, stoppedBy } = row;
  const choices = planFrom(row);
  const timing = timingOf(planInForce(choices), await readMarks(db, runId));
  const clock = reanchor({ bankedMs: row.accumulatedMs, anchor: storedAnchor(row) }, now());
  return { ...timing, choices, runId, name, rivalId, startedAt, stoppedAtMs, stoppedBy, clock };
});

export const runsQuery = createQuery<readonly RunSummary[]>(async (db) => {
  const rows = await db.getAllAsync<RunRow & { markNames: string }>(
    `SELECT *, (
       SELECT coalesce(group_concat(name, ' '), '') FROM stopwatchMarks
       WHERE runId = stopwatchRuns.id AND name <> ''
     ) AS markNames
     FROM stopwatchRuns ORDER BY startedAt DESC`,
  );
  return rows.map((row) => {
    const { lapCount, typicalMs, markNames } = row;
    return { ...runFrom(row), lapCount, typicalMs, markNames };
  });
});

/** Null for an id that no saved run has. */
export const savedRunQuery = createQueryFamily<Run | null>(async (db, id) => {
  const row = await db.getFirstAsync<RunRow>('SELECT * FROM stopwatchRuns WHERE id = ?', id);
  const run = row && runFrom(row);
  return run && { ...run, ...timingOf(run.plan, await readMarks(db, id)) };
});

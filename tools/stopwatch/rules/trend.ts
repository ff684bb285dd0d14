import { isSolo, plannedLaps } from './plan';
import type { Run } from './run';
import { averageMs, countLaps, cutToHundredths } from './timing';

/** What the list of saved runs knows of a run, without reading its marks. */
export type RunSummary = Omit<Run, 'marks' | 'lanes'> & {
  lapCount: number;
  /** The average lap or rep, or a finish line's winning time. */
  typicalMs: number | null;
  /** The names given to its laps or finishers, for search. */
  markNames: string;
};

export type Measure = 'total' | 'average' | 'winner';
export type Scored = { run: RunSummary; ms: number };

/** Two or more runs of one plan, oldest first. */
export type Trend = {
  newest: RunSummary;
  measure: Measure;
  runs: Scored[];
  bestMs: number;
  changeMs: number;
};

export function summaryOf(run: Run): RunSummary {
  const { id, name, startedAt, totalMs, rivalId, plan, lanes } = run;
  const typicalMs =
    (plan.kind === 'finish' ? lanes[0].laps[0]?.splitMs : averageMs(...lanes)) ?? null;
  const lapCount = countLaps(run);
  const markNames = run.marks.flatMap((mark) => mark.name || []).join(' ');
  return { id, name, startedAt, totalMs, rivalId, plan, lapCount, typicalMs, markNames };
}

function measureOf({ plan, lapCount }: RunSummary): Measure {
  if (plan.kind === 'finish') return 'winner';
  const byLap = plan.kind !== 'laps' || (plan.lapMetres !== null && plan.raceMetres === null);
  return byLap && lapCount > 0 ? 'average' : 'total';
}

/** Null for a run that was given up, or is a bare time of no one knows what. */
function scoreOf(run: RunSummary): number | null {
  const { plan, lapCount, name } = run;
  if (isSolo(plan) && lapCount < (plannedLaps(plan) ?? 0)) return null;
  if (lapCount === 0 && !name) return null;
  return measureOf(run) === 'total' ? cutToHundredths(run.totalMs) : run.typicalMs;
}

/** A target, pace unit or start gap does not change the work, so it makes no other plan. */
function planKey(run: RunSummary): string {
  const { kind, rest, restMs, reps, names, lapMetres, raceMetres } = run.plan;
  // A finish line or a bare time has only its name to say what the course was.
  const byName = kind === 'finish' || run.lapCount === 0;
  const extent = byName ? run.name.toLowerCase() : measureOf(run) === 'total' && run.lapCount;
  return JSON.stringify([
    kind,
    rest,
    restMs,
    reps,
    [...names].sort(),
    lapMetres,
    raceMetres,
    extent,
  ]);
}

/** Takes the runs newest first, and gives the trends in the order of their newest runs. */
export function findTrends(runs: readonly RunSummary[]): Trend[] {
  const byPlan = new Map<string, Trend>();
  for (const run of runs) {
    const ms = scoreOf(run);
    if (ms === null) continue;
    const key = planKey(run);
    const trend = byPlan.get(key) ?? {
      newest: run,
      measure: measureOf(run),
      runs: [],
      bestMs: ms,
      changeMs: 0,
    };
    trend.changeMs = (trend.runs.at(-1)?.ms ?? ms) - ms;
    trend.bestMs = Math.min(trend.bestMs, ms);
    trend.runs.unshift({ run, ms });
    byPlan.set(key, trend);
  }
  return [...byPlan.values()].filter((trend) => trend.runs.length > 1);
}

/** The ids of the runs that hold the best time of their plan. */
export function findBestRuns(runs: readonly RunSummary[]): Set<string> {
  const best = findTrends(runs).flatMap((trend) =>
    trend.runs.filter(({ ms }) => ms === trend.bestMs),
  );
  return new Set(best.map(({ run }) => run.id));
}

import { now } from '@/lib/clock';
import type { Statement } from '@/lib/db/save';
import { newId } from '@/lib/device/random';
import { changeSession } from './change-session';
import type { Undo } from './marks';
import { changeOptions, currentOptions } from './options';
import { sessionQuery, type Session } from './queries';
import { fileRun, unfileRun } from './runs';
import { isSolo, partsInUse, plainPlan, planInForce, type Plan } from '../rules/plan';
import { isSound, keepsMarks } from '../rules/plan-checks';
import type { Run } from '../rules/run';
import { timingOf } from '../rules/timing';
import { clear, elapsedMs, reopen, runOf } from '../rules/watch';

function withChoices(session: Session, changes: Partial<Plan>): Session {
  const choices = { ...session.choices, ...changes };
  const rivalId = isSolo(choices) ? session.rivalId : null;
  return { ...session, ...timingOf(planInForce(choices), session.marks), choices, rivalId };
}

/** Undefined if the plan is not a sound one, or would spoil the marks already made. */
export function changePlan(changes: Partial<Plan>): Session | undefined {
  return changeSession((session) => {
    const after = withChoices(session, changes);
    return isSound(after.plan) && keepsMarks(session, after.plan) ? after : undefined;
  });
}

export function raceAgainst(rivalId: string | null): void {
  changeSession(({ plan }) => (isSolo(plan) ? { rivalId } : undefined));
}

type Setup = Pick<Session, 'name' | 'choices' | 'rivalId'>;

function setUp({ name, choices, rivalId }: Setup, countInSec: number): void {
  const changed = changeSession((session) =>
    session.marks.length > 0 ? undefined : withChoices({ ...session, name, rivalId }, choices),
  );
  if (changed) changeOptions({ countInSec });
}

/** Back to plain Laps. A group's names are kept for the next time that Group is chosen. */
export function clearPlan(): Undo | undefined {
  const before = sessionQuery.peek();
  if (!before) return undefined;
  const { countInSec } = currentOptions();
  setUp({ name: '', rivalId: null, choices: { ...plainPlan, names: before.choices.names } }, 0);
  return () => setUp(before, countInSec);
}

/** A run that has to make way for another is saved as it stands. */
function fileIfBegun(session: Session): Statement[] {
  if (session.startedAt === null) return [];
  return [fileRun({ ...runOf(session), totalMs: elapsedMs(session, now()) })];
}

/** Readies the stopwatch with a saved run's name, plan and people. */
export function runAgain({ name, plan }: Pick<Run, 'name' | 'plan'>): void {
  changeSession((session) => {
    const fresh = { ...clear(session, newId()), name, rivalId: null, beforeReset: undefined };
    return withChoices({ ...session, ...fresh }, partsInUse(plan));
  }, fileIfBegun);
}

/** Moves a saved run back to the stopwatch, where Resume carries it on. */
export function continueRun(run: Run): void {
  changeSession(
    ({ runId, choices }) =>
      runId === run.id
        ? undefined
        : {
            ...reopen(run),
            choices: { ...choices, ...partsInUse(run.plan) },
            beforeReset: undefined,
          },
    (before) => [...fileIfBegun(before), unfileRun(run.id)],
  );
}

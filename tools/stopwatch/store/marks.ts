import { checkName, tidyName } from '@/lib/text/short-name';
import { changeSession } from './change-session';
import { savedRunQuery, sessionQuery } from './queries';
import { deleteMarks, insertMarks } from './rows';
import { saveChangedRun } from './runs';
import { isSolo } from '../rules/plan';
import type { Run } from '../rules/run';
import { lastMarkMs, maxMarks, timingOf, withItsGo, type Mark, type Timing } from '../rules/timing';
import { withMarks } from '../rules/watch';

// Each mends the run with that id, whether it is live or saved.

export type Undo = () => void;

let lastId = 0;

/** An id is not used again, since an Undo may yet bring back the mark that had it. */
export function newMark(timing: Timing | undefined, atMs: number, more?: Partial<Mark>): Mark {
  lastId = Math.max(lastId, timing?.marks.at(-1)?.id ?? 0) + 1;
  return { id: lastId, atMs, person: 0, go: false, name: '', approximate: false, ...more };
}

function findRun(runId: string): Timing | undefined {
  const session = sessionQuery.peek();
  return session?.runId === runId ? session : (savedRunQuery(runId).peek() ?? undefined);
}

/** An Undo that comes late may find its marks gone, their time taken, or the run full. */
function canSwap({ plan, marks }: Timing, out: readonly Mark[], into: readonly Mark[]): boolean {
  const ids = new Set(marks.map((mark) => mark.id));
  const added = into.filter((mark) => !ids.has(mark.id));
  const isTaken = ({ atMs }: Mark): boolean => marks.some((mark) => mark.atMs === atMs);
  return (
    out.every((mark) => ids.has(mark.id)) &&
    marks.length + added.length <= maxMarks &&
    !(isSolo(plan) && added.some(isTaken))
  );
}

function swapMarks(runId: string, out: readonly Mark[], into: readonly Mark[]): void {
  const before = findRun(runId);
  const touched = [...out, ...into];
  if (!before || touched.length === 0 || !canSwap(before, out, into)) return;

  const ids = new Set(touched.map((mark) => mark.id));
  const marks = before.marks
    .filter((mark) => !ids.has(mark.id))
    .concat(into)
    .sort((first, second) => first.id - second.id);
  const timing = timingOf(before.plan, marks);
  const statements = [deleteMarks(runId, touched), ...insertMarks(runId, into)];
  const live = changeSession(
    (session) => (session.runId === runId ? withMarks(session, timing) : undefined),
    () => statements,
  );
  const saved = !live && savedRunQuery(runId).peek();
  if (!saved) return;
  const totalMs = Math.max(saved.totalMs, lastMarkMs(timing));
  saveChangedRun({ ...saved, ...timing, totalMs }, ...statements);
}

function editMarks(runId: string, out: readonly Mark[], into: readonly Mark[]): Undo {
  swapMarks(runId, out, into);
  const undo = (): void => swapMarks(runId, into, out);
  // A run that has been reset since is among the saved ones, and may not have been read yet.
  return () => (findRun(runId) ? undo() : void savedRunQuery(runId).load().then(undo));
}

/** Its time goes to the next lap, or to the one still running. */
export function removeMark(runId: string, mark: Mark): Undo {
  const timing = findRun(runId);
  return editMarks(runId, timing ? withItsGo(timing, mark) : [], []);
}

/** Takes back the live run's newest tap. */
export function undoMark(): Undo | undefined {
  const session = sessionQuery.peek();
  const mark = session?.marks.at(-1);
  return session && mark && editMarks(session.runId, [mark], []);
}

export function moveMark(runId: string, mark: Mark, person: number): Undo {
  return editMarks(runId, [mark], [{ ...mark, person }]);
}

export function insertMark(runId: string, atMs: number, name = ''): Undo {
  const mark = newMark(findRun(runId), atMs, { name: tidyName(name) });
  return editMarks(runId, [], checkName(name) ? [] : [mark]);
}

/** Makes the time that Stop cut off a lap like the others. */
export function countLastLap(run: Run): Undo {
  return insertMark(run.id, run.totalMs);
}

export function nameMarks(runId: string, namings: readonly { mark: Mark; name: string }[]): Undo {
  const valid = namings.filter(({ name }) => !checkName(name));
  return editMarks(
    runId,
    valid.map(({ mark }) => mark),
    valid.map(({ mark, name }) => ({ ...mark, name: tidyName(name) })),
  );
}

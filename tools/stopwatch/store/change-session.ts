import { anchorColumns } from '@/lib/clock';
import { save, type Statement } from '@/lib/db/save';
import { upsert } from '@/lib/db/statements';
import { sessionQuery, type Session, type SessionRow } from './queries';
import { planColumns } from './rows';

function sessionRow({ clock, choices, ...session }: Session): SessionRow {
  const { runId, name, rivalId, startedAt, stoppedAtMs, stoppedBy } = session;
  return {
    ...planColumns(choices),
    runId,
    name,
    rivalId,
    startedAt,
    stoppedAtMs,
    stoppedBy,
    accumulatedMs: clock.bankedMs,
    ...anchorColumns(clock.anchor),
  };
}

/** Shows and stores a change, with whatever else belongs in its transaction. Undefined if it did not apply. */
export function changeSession(
  apply: (session: Session) => Partial<Session> | undefined,
  alsoStore: (before: Session, after: Session) => Statement[] = () => [],
): Session | undefined {
  const before = sessionQuery.peek();
  const changes = before && apply(before);
  if (!before || !changes) return undefined;
  const after = { ...before, ...changes };
  sessionQuery.update(() => after);
  void save(
    upsert('stopwatchSession', { ...sessionRow(after), id: 1 }),
    ...alsoStore(before, after),
  );
  return after;
}

import { useLastReached, type LiveClock } from './live-clock';
import { phaseOf, type Phase } from '../rules/phase';
import type { Plan } from '../rules/plan';
import type { Lane } from '../rules/timing';

/** What a person is doing now. It renders again when a wait or a timed rest ends by itself. */
export function usePhase(plan: Plan, lane: Lane, clock: LiveClock): Phase {
  const first = phaseOf(plan, lane, -Infinity);
  const endedAtMs = useLastReached(clock, first.untilMs === null ? [] : [first.untilMs]);
  return endedAtMs === undefined ? first : phaseOf(plan, lane, endedAtMs);
}

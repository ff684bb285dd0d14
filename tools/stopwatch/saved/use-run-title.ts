import { useMomentFormat } from '@/hooks/use-date-format';
import type { Run } from '../rules/run';

/** A run goes by its start time until it is named. */
export function useRunTitle(): (run: Pick<Run, 'name' | 'startedAt'>) => string {
  const formatMoment = useMomentFormat();
  return ({ name, startedAt }) => name || formatMoment(startedAt);
}

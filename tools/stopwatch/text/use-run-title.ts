import { useMomentFormat } from '@/hooks/use-date-format';
import { joinFacts } from './plan';
import type { Run } from '../rules/run';

export type RunTitle = (run: Pick<Run, 'name' | 'startedAt'>) => string;

/** A run's name, if it has one, and when it started. */
export function useRunTitle(): RunTitle {
  const formatMoment = useMomentFormat();
  return ({ name, startedAt }) => joinFacts([name, formatMoment(startedAt)]);
}

import { useQuery } from '@/hooks/use-query';
import type { Run } from '../rules/run';
import { optionsQuery, type Options } from '../store/options';
import { savedRunQuery, sessionQuery, type Session } from '../store/queries';

export type Stopwatch = { session: Session; options: Options; rival: Run | undefined };

export function useStopwatch(): Stopwatch | undefined {
  const session = useQuery(sessionQuery);
  const options = useQuery(optionsQuery);
  const rival = useQuery(savedRunQuery(session?.rivalId ?? '')) ?? undefined;
  return session && options && { session, options, rival };
}

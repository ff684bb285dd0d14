import type { Query } from '@/lib/db/query';
import { useSignal } from './use-signal';

/** Undefined until the first read ends. A failed read goes to the screen's crash guard. */
export function useQuery<Value>(query: Query<Value>): Value | undefined {
  const { value, error } = useSignal(query.state);
  if (error) throw error;
  return value;
}

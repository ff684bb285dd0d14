import { useState } from 'react';
import type { Query } from '@/lib/db/query';
import { useSignal } from './use-signal';

/** Undefined until the first read ends. A failed read goes to the screen's crash guard. */
export function useQuery<Value>(query: Query<Value>): Value | undefined {
  const { value, error } = useSignal(query.state);
  // Subscribing tries a failed read afresh, so a failure from before this screen opened is not its own.
  const [earlierError] = useState(error);
  if (error && error !== earlierError) throw error;
  return value;
}

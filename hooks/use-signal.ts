import { useSyncExternalStore } from 'react';
import type { Readable } from '@/lib/signal';

export function useSignal<Value>(signal: Readable<Value>): Value {
  return useSyncExternalStore(signal.subscribe, signal.get);
}

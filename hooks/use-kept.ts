import { useSyncExternalStore, type Dispatch, type SetStateAction } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { ToolId } from '@/constants/routes';
import {
  hasKept,
  keep,
  onKeptChange,
  readKept,
  uncheckedKept,
  usableOr,
  type Check,
  type Keeping,
} from '@/lib/kept';

/** `useState` for what a tool reopens with, after Back or a restart. */
export function useKept<Value>(
  toolId: ToolId,
  name: string,
  initial: Value,
  options?: Check<Value> & Keeping,
): [Value, Dispatch<SetStateAction<Value>>] {
  const stored = useSyncExternalStore(onKeptChange, () => uncheckedKept(toolId, name));
  const set = useLatestCallback((next: SetStateAction<Value>): void => {
    const value = next instanceof Function ? next(readKept(toolId, name, initial, options)) : next;
    keep(toolId, name, value, options);
  });
  return [usableOr(initial, stored, options), set];
}

/** Whether the tool has anything to clear. */
export function useHasKept(toolId: ToolId): boolean {
  return useSyncExternalStore(onKeptChange, () => hasKept(toolId));
}

import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList } from 'react-native';
import useLatestCallback from 'use-latest-callback';

const followMs = 1000;

/**
 * Brings a row into sight. Its place is a guess until the rows near it are drawn, so call the
 * returned function whenever the content changes size.
 */
export function useScrollTo(
  list: RefObject<FlatList<string> | null>,
  ids: readonly string[],
  id: string | undefined,
): () => void {
  const followUntil = useRef(0);
  const follow = useLatestCallback(() => {
    const index = id && performance.now() < followUntil.current ? ids.indexOf(id) : -1;
    if (index >= 0) list.current?.scrollToIndex({ index, viewPosition: 0.9, animated: false });
  });
  useEffect(() => {
    followUntil.current = performance.now() + followMs;
    follow();
  }, [id, follow]);
  return follow;
}

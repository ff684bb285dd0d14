import { useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { Items } from './rules';

export type Sinking = {
  /** The items as shown: those that have sunk come last. */
  shown: Items;
  sunk: ReadonlySet<string>;
  onTouch: (down: boolean) => void;
  onScroll: () => void;
};

const stillMs = 2000;

const idsOf = (items: Items): Set<string> => new Set(items.map(({ id }) => id));

/** Ticked items sink once the list has been left alone, so that no row moves under a finger. */
export function useSinking(items: Items): Sinking {
  const ticked = items.filter(({ checked }) => checked);
  const [sunk, setSunk] = useState(() => idsOf(ticked));
  const below = ticked.filter(({ id }) => sunk.has(id));
  if (below.length < sunk.size) setSunk(idsOf(below));

  const touching = useRef(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const waitAfresh = useLatestCallback(() => {
    clearTimeout(timer.current);
    if (touching.current || below.length === ticked.length) return;
    timer.current = setTimeout(() => setSunk(idsOf(ticked)), stillMs);
  });
  useEffect(() => {
    waitAfresh();
    return () => clearTimeout(timer.current);
  }, [items, waitAfresh]);
  const onTouch = useLatestCallback((down: boolean) => {
    touching.current = down;
    waitAfresh();
  });

  const shown = items.filter(({ id }) => !sunk.has(id)).concat(below);
  return { shown, sunk, onTouch, onScroll: waitAfresh };
}

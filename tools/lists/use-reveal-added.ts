import { useRef, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import { showToast } from '@/components/ui/toast';
import { announce } from '@/lib/device/announce';
import { plural } from '@/lib/text/plural';

export type Scrolling = Pick<
  FlatListProps<string>,
  'onViewableItemsChanged' | 'onContentSizeChange'
> & { ref: RefObject<FlatList<string> | null> };

// Rows differ in height, so the list reaches its end only by drawing every row on the way.
const farthestRows = 30;
const followMs = 1000;

/** Scrolls to items just added at the end, or says where they went when that is far off. */
export function useRevealAdded(): {
  scrolling: Scrolling;
  reveal: (added: number, total: number) => void;
} {
  const list = useRef<FlatList<string>>(null);
  const lastInSight = useRef(0);
  const followUntil = useRef(0);
  return {
    scrolling: {
      ref: list,
      onViewableItemsChanged({ viewableItems }) {
        lastInSight.current = viewableItems.at(-1)?.index ?? 0;
      },
      onContentSizeChange(_width, height) {
        if (performance.now() > followUntil.current) return;
        list.current?.scrollToOffset({ offset: height, animated: false });
      },
    },
    reveal(added, total) {
      const words = `${plural(added, 'item')} added`;
      if (total - lastInSight.current > farthestRows) return showToast(`${words} at the end`);
      followUntil.current = performance.now() + followMs;
      announce(words);
    },
  };
}

import type { Item, Items } from './rules';

// Items are held in order, and their sort orders rise strictly. Deletions leave gaps.

/** An item that was taken out, and where it stood. */
export type Removed = { item: Item; index: number };

function withSortOrder(item: Item, sortOrder: number): Item {
  return item.sortOrder === sortOrder ? item : { ...item, sortOrder };
}

/** The items between the two places trade sort orders, and no other item changes. */
export function withMove(items: Items, from: number, to: number): Items {
  const moved = [...items];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved.map((item, index) => withSortOrder(item, (items[index] ?? item).sortOrder));
}

/** Puts items back where they stood. One added since may have taken a sort order, and gives way. */
export function withRestored(items: Items, removed: readonly Removed[]): Items {
  const merged = [...items];
  for (const { item, index } of removed) merged.splice(index, 0, item);
  let previous = -Infinity;
  return merged.map((item) => {
    previous = Math.max(item.sortOrder, previous + 1);
    return withSortOrder(item, previous);
  });
}

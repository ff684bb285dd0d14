import { announce } from '@/lib/device/announce';
import { moveItem } from './store/items';
import { itemsQuery } from './store/queries';
import type { Sinking } from './use-sinking';

type Shown = Pick<Sinking, 'shown' | 'sunk'>;

/** Moves a row among the sunk or the rest, whichever it is of. Returns where it then shows. */
export function moveShown({ shown, sunk }: Shown, from: number, wanted: number): number {
  const firstSunk = shown.length - sunk.size;
  const [first, last] = from < firstSunk ? [0, firstSunk - 1] : [firstSunk, shown.length - 1];
  const to = Math.min(last, Math.max(first, wanted));
  const [item, target] = [shown[from], shown[to]];
  if (!item || !target || to === from) return from;
  const stored = itemsQuery(item.listId).peek() ?? [];
  moveItem(item, stored.indexOf(target) - stored.indexOf(item));
  return to;
}

/** A move made without dragging, by someone who may not see where the item lands. */
export function moveAloud(order: Shown, id: string, places: 1 | -1): void {
  const from = order.shown.findIndex((item) => item.id === id);
  const to = moveShown(order, from, from + places);
  announce(
    to === from ? `Already ${places === 1 ? 'last' : 'first'}` : `Moved to position ${to + 1}`,
  );
}

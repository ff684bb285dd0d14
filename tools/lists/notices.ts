import { showToast } from '@/components/ui/toast';
import { announce } from '@/lib/device/announce';
import { plural } from '@/lib/text/plural';
import type { Item } from './rules';
import { moveItem, type Removal } from './store/items';

export function offerUndo(removal: Removal | undefined): void {
  if (!removal) return;
  showToast(`${plural(removal.count, 'item')} deleted`, () => {
    const undone = removal.undo();
    if (!undone.ok) showToast(`Couldn't undo. ${undone.error}.`);
  });
}

/** A move made without dragging, by someone who may not see where the item lands. */
export function moveAloud(item: Item, places: 1 | -1): void {
  const index = moveItem(item, places);
  announce(
    index === undefined
      ? `Already ${places === 1 ? 'last' : 'first'}`
      : `Moved to position ${index + 1}`,
  );
}

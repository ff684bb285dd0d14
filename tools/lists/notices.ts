import { showToast } from '@/components/ui/toast';
import { plural } from '@/lib/text/plural';
import type { Undoable } from './store/items';

export function offerUndo(done: 'deleted' | 'unchecked', change: Undoable | undefined): void {
  if (!change) return;
  showToast(`${plural(change.count, 'item')} ${done}`, () => {
    const undone = change.undo();
    if (!undone.ok) showToast(`Couldn't undo. ${undone.error}.`);
  });
}

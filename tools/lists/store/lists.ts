import { save, type Statement } from '@/lib/db/save';
import { deleteById, insertAll, upsert } from '@/lib/db/statements';
import { newId } from '@/lib/device/random';
import { checkTitle, tidyName } from '@/lib/text/short-name';
import { setDraft } from './draft';
import { findList, itemsQuery, listsQuery } from './queries';
import { countItems, type Checklist, type Kind } from '../rules';

/** Shows the list, and returns the statement that stores it. */
function putList(list: Checklist): Statement {
  const { itemCount: _items, checkedCount: _checked, ...row } = list;
  listsQuery.update((lists) =>
    lists.some(({ id }) => id === list.id)
      ? lists.map((each) => (each.id === list.id ? list : each))
      : [list, ...lists],
  );
  return upsert('lists', row);
}

/** Saves a change to a list together with any changes to its items. */
export function changeList(id: string, change: Partial<Checklist>, ...more: Statement[]): void {
  const list = findList(id);
  if (list) void save(putList({ ...list, ...change, updatedAt: Date.now() }), ...more);
}

/** False for a list that is archived or gone. */
export function isEditable(id: string): boolean {
  return findList(id)?.archived === false;
}

/** Returns the new list's id, unless the title is refused. */
export function createList(title: string, kind: Kind): string | undefined {
  if (checkTitle(title)) return undefined;
  const id = newId();
  const now = Date.now();
  void save(
    putList({
      id,
      title: tidyName(title),
      kind,
      pinned: false,
      archived: false,
      createdAt: now,
      updatedAt: now,
      ...countItems([]),
    }),
  );
  return id;
}

export function renameList(id: string, title: string): void {
  if (isEditable(id) && !checkTitle(title)) changeList(id, { title: tidyName(title) });
}

// A list is never both pinned and archived.

export function setPinned(id: string, pinned: boolean): void {
  changeList(id, pinned ? { pinned, archived: false } : { pinned });
}

export function setArchived(id: string, archived: boolean): void {
  changeList(id, archived ? { archived, pinned: false } : { archived });
}

/** Returns the undo. It needs the items, so a list whose items are not loaded is left alone. */
export function deleteList(id: string): (() => void) | undefined {
  const list = findList(id);
  const items = itemsQuery(id).peek();
  if (!list || !items) return undefined;
  listsQuery.update((lists) => lists.filter((each) => each.id !== id));
  itemsQuery(id).update(() => []);
  void save(deleteById('lists', id));
  setDraft(id, '');
  return () => {
    if (findList(id)) return;
    itemsQuery(id).update(() => items);
    void save(putList(list), ...insertAll('listItems', items));
  };
}

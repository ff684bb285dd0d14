import type { Statement } from '@/lib/db/save';
import { insertAll, upsert } from '@/lib/db/statements';
import { newId } from '@/lib/device/random';
import { accept, refuse, type Outcome } from '@/lib/outcome';
import { tidyName } from '@/lib/text/short-name';
import { changeList, isEditable } from './lists';
import { itemsQuery } from './queries';
import { withMove, withRestored, type Removed } from '../order';
import { readItems } from '../read-items';
import {
  checkQuantity,
  checkText,
  countItems,
  listFull,
  maxItems,
  type Item,
  type Items,
} from '../rules';

const locked = refuse('This list is archived or deleted');

/** Every change starts here, so none reaches a list that is archived or gone. */
function editableItems(listId: string): Items | undefined {
  return isEditable(listId) ? itemsQuery(listId).peek() : undefined;
}

function commit(listId: string, items: Items, ...statements: Statement[]): void {
  itemsQuery(listId).update(() => items);
  changeList(listId, countItems(items), ...statements);
}

/** Stores the sort orders that differ. An item that has not changed is the same object. */
function storeOrder(before: Items, after: Items): Statement {
  const unchanged = new Set(before);
  const orders = after.filter((item) => !unchanged.has(item)).map((it) => [it.id, it.sortOrder]);
  return [
    `UPDATE listItems SET sortOrder = moved.value
     FROM json_each(?) AS moved WHERE listItems.id = moved.key`,
    JSON.stringify(Object.fromEntries(orders)),
  ];
}

/** Adds an item for each line, at the end. `title` is a shared list's first line, which was left out. */
export function addItems(listId: string, typed: string): Outcome<{ added: Items; title?: string }> {
  const items = editableItems(listId);
  if (!items) return locked;
  const read = readItems(typed, items.length);
  if (!read.ok) return read;
  const next = (items.at(-1)?.sortOrder ?? 0) + 1;
  const added = read.value.entries.map((entry, index) => ({
    id: newId(),
    listId,
    ...entry,
    sortOrder: next + index,
  }));
  commit(listId, items.concat(added), ...insertAll('listItems', added));
  return accept({ added, title: read.value.title });
}

function changeItem({ id, listId }: Item, change: Partial<Item>): void {
  const items = editableItems(listId);
  const current = items?.find((item) => item.id === id);
  if (!items || !current) return;
  const changed = { ...current, ...change };
  commit(
    listId,
    items.map((item) => (item === current ? changed : item)),
    upsert('listItems', changed),
  );
}

export function setChecked(item: Item, checked: boolean): void {
  changeItem(item, { checked });
}

export function editItem(item: Item, text: string, quantity: string): void {
  if (checkText(text) || checkQuantity(quantity)) return;
  changeItem(item, { text: tidyName(text), quantity: tidyName(quantity) || null });
}

/** Moves the item down by so many places, or up if negative. Returns the index that it then has. */
export function moveItem({ id, listId }: Item, places: number): number | undefined {
  const items = editableItems(listId) ?? [];
  const from = items.findIndex((item) => item.id === id);
  const to = from + places;
  if (from === -1 || !items[to]) return undefined;
  const moved = withMove(items, from, to);
  commit(listId, moved, storeOrder(items, moved));
  return to;
}

export type Undoable = { count: number; undo: () => Outcome };

function restore(listId: string, removed: readonly Removed[]): Outcome {
  const items = editableItems(listId);
  if (!items) return locked;
  const present = new Set(items.map((item) => item.id));
  const missing = removed.filter(({ item }) => !present.has(item.id));
  if (items.length + missing.length > maxItems) return refuse(listFull);
  const rows = missing.map(({ item }) => item);
  const restored = withRestored(items, missing);
  const order = storeOrder(items.concat(rows), restored);
  commit(listId, restored, ...insertAll('listItems', rows), order);
  return accept(undefined);
}

function removeItems(listId: string, goes: (item: Item) => boolean): Undoable | undefined {
  const items = editableItems(listId) ?? [];
  const removed = items.flatMap((item, index) => (goes(item) ? [{ item, index }] : []));
  if (removed.length === 0) return undefined;
  commit(
    listId,
    items.filter((item) => !goes(item)),
    [
      'DELETE FROM listItems WHERE id IN (SELECT value FROM json_each(?))',
      JSON.stringify(removed.map(({ item }) => item.id)),
    ],
  );
  return { count: removed.length, undo: () => restore(listId, removed) };
}

export function deleteItem({ id, listId }: Item): Undoable | undefined {
  return removeItems(listId, (item) => item.id === id);
}

export function clearChecked(listId: string): Undoable | undefined {
  return removeItems(listId, (item) => item.checked);
}

function setAllChecked(listId: string, ids: ReadonlySet<string>, checked: boolean): Outcome {
  const items = editableItems(listId);
  if (!items) return locked;
  commit(
    listId,
    items.map((item) => (ids.has(item.id) ? { ...item, checked } : item)),
    [
      'UPDATE listItems SET checked = ? WHERE id IN (SELECT value FROM json_each(?))',
      checked,
      JSON.stringify([...ids]),
    ],
  );
  return accept(undefined);
}

export function uncheckAll(listId: string): Undoable | undefined {
  const ids = new Set(editableItems(listId)?.flatMap(({ id, checked }) => (checked ? [id] : [])));
  if (ids.size === 0) return undefined;
  setAllChecked(listId, ids, false);
  return { count: ids.size, undo: () => setAllChecked(listId, ids, true) };
}

import { createQuery, createQueryFamily } from '@/lib/db/query';
import type { Stored } from '@/lib/db/statements';
import type { Checklist, Item, Items } from '../rules';

export const listsQuery = createQuery<readonly Checklist[]>(async (db) => {
  const rows = await db.getAllAsync<Stored<Checklist>>(
    `SELECT lists.*, count(checked) AS itemCount, total(checked) AS checkedCount
     FROM lists LEFT JOIN listItems ON listId = lists.id
     GROUP BY lists.id ORDER BY lists.rowid DESC`,
  );
  return rows.map((row) => ({
    ...row,
    pinned: Boolean(row.pinned),
    archived: Boolean(row.archived),
  }));
});

export const itemsQuery = createQueryFamily<Items>(async (db, listId) => {
  const rows = await db.getAllAsync<Stored<Item>>(
    'SELECT * FROM listItems WHERE listId = ? ORDER BY sortOrder',
    listId,
  );
  return rows.map((row) => ({ ...row, checked: Boolean(row.checked) }));
});

export function findList(id: string): Checklist | undefined {
  return listsQuery.peek()?.find((list) => list.id === id);
}

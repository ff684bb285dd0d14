import type { Finder } from '@/lib/home/find';
import { foldForSearch, hasTerms } from '@/lib/text/search';
import { itemsQuery } from './store/queries';
import { itemText } from './wording';

/** The first item with all of the terms, or else with one of them. */
async function matchingItem(listId: string, terms: readonly string[]): Promise<string | undefined> {
  // The list's own screen shows a failed read.
  const items = await itemsQuery(listId)
    .load()
    .catch(() => []);
  const texts = items.map((item) => foldForSearch(itemText(item)));
  const withAll = texts.findIndex((text) => hasTerms(text, terms));
  const withOne = texts.findIndex((text) => terms.some((term) => text.includes(term)));
  return (items[withAll] ?? items[withOne])?.id;
}

/** A row for each list, since one for each item would be a hundred times as many to read. */
export const findLists: Finder = async (db) => {
  const lists = await db.getAllAsync<{ id: string; title: string; items: string | null }>(
    `SELECT id, title,
       (SELECT group_concat(text || coalesce(' (' || quantity || ')', ''), ', ' ORDER BY sortOrder)
        FROM listItems WHERE listId = lists.id) AS items
     FROM lists ORDER BY archived, pinned DESC, createdAt DESC`,
  );
  return lists.map(({ id, title, items }) => ({
    id,
    title,
    text: items ?? '',
    locate: async (terms) => ({
      name: 'list',
      params: { id, item: await matchingItem(id, terms) },
    }),
  }));
};

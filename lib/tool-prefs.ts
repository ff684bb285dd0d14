import type { ToolId } from '@/constants/routes';
import { createQuery } from '@/lib/db/query';
import { save } from '@/lib/db/save';
import { upsert } from '@/lib/db/statements';

export const favouritesQuery = createQuery<readonly ToolId[]>(async (db) => {
  const rows = await db.getAllAsync<{ toolId: ToolId }>(
    'SELECT toolId FROM toolPrefs WHERE favourite',
  );
  return rows.map((row) => row.toolId);
});

/** The tools that have been opened, latest first. */
export const recentsQuery = createQuery<readonly ToolId[]>(async (db) => {
  const rows = await db.getAllAsync<{ toolId: ToolId }>(
    'SELECT toolId FROM toolPrefs WHERE lastUsedAt IS NOT NULL ORDER BY lastUsedAt DESC',
  );
  return rows.map((row) => row.toolId);
});

/** Returns whether the tool is now a favourite. */
export function toggleFavourite(toolId: ToolId): boolean {
  const favourite = !favouritesQuery.peek()?.includes(toolId);
  favouritesQuery.update((ids) =>
    favourite ? [...ids, toolId] : ids.filter((id) => id !== toolId),
  );
  void save(upsert('toolPrefs', { toolId, favourite }));
  return favourite;
}

export function recordToolUse(toolId: ToolId): void {
  recentsQuery.update((ids) => [toolId, ...ids.filter((id) => id !== toolId)]);
  void save(upsert('toolPrefs', { toolId, lastUsedAt: Date.now() }));
}

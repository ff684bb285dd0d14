import { scrubFile } from '@/lib/db/connection';
import { createQuery, createQueryFamily } from '@/lib/db/query';
import { save, type Statement } from '@/lib/db/save';
import { upsert } from '@/lib/db/statements';
import { newId } from '@/lib/device/random';
import { clearAllKept } from '@/lib/kept';

export type HistoryEntry = { id: string; input: string; output: string; createdAt: number };
export type PickEntry = {
  id: string;
  result: string;
  createdAt: number;
  optionCount: number;
  firstOptions: string[];
};

/** The tools whose entries Clear history empties. Passwords are never among them. */
const toolsWithHistory = ['calculator'] as const;
type HistoryTool = (typeof toolsWithHistory)[number];

const entriesKept = 200;
const optionsNamed = 3;

// Newest first by row order, which a changed clock cannot shuffle.
export const historyQuery = createQueryFamily((db, toolId) =>
  db.getAllAsync<HistoryEntry>(
    'SELECT id, input, output, createdAt FROM historyEntries WHERE toolId = ? ORDER BY rowid DESC',
    toolId,
  ),
);

export const picksQuery = createQuery<PickEntry[]>(async (db) => {
  // Materialised, so that a long list is parsed once however many picks share it.
  const rows = await db.getAllAsync<Omit<PickEntry, 'firstOptions'> & { firstOptions: string }>(
    `WITH summaries AS MATERIALIZED (
       SELECT id AS listId, json_array_length(options) AS optionCount,
         (SELECT json_group_array(value)
          FROM (SELECT value FROM json_each(options) LIMIT ${optionsNamed})) AS firstOptions
       FROM pickerLists)
     SELECT id, result, createdAt, optionCount, firstOptions
     FROM pickerEntries JOIN summaries USING (listId) ORDER BY pickerEntries.rowid DESC`,
  );
  return rows.map((row) => ({ ...row, firstOptions: JSON.parse(row.firstOptions) as string[] }));
});

function dropOldest(table: string, filter = 'TRUE', ...values: string[]): Statement {
  return [
    `DELETE FROM ${table} WHERE rowid IN
       (SELECT rowid FROM ${table} WHERE ${filter} ORDER BY rowid DESC LIMIT -1 OFFSET ${entriesKept})`,
    ...values,
  ];
}

export function addHistoryEntry(toolId: HistoryTool, input: string, output: string): void {
  const entry = { id: newId(), input, output, createdAt: Date.now() };
  historyQuery(toolId).update((entries) => [entry, ...entries].slice(0, entriesKept));
  void save(
    upsert('historyEntries', { ...entry, toolId }),
    dropOldest('historyEntries', 'toolId = ?', toolId),
  );
}

export function addPick(options: readonly string[], result: string): void {
  const pick = { id: newId(), result, createdAt: Date.now() };
  const entry = {
    ...pick,
    optionCount: options.length,
    firstOptions: options.slice(0, optionsNamed),
  };
  picksQuery.update((picks) => [entry, ...picks].slice(0, entriesKept));
  const list = JSON.stringify(options);
  void save(
    [
      `INSERT INTO pickerLists (options) SELECT ?1
       WHERE NOT EXISTS (SELECT 1 FROM pickerLists WHERE options = ?1)`,
      list,
    ],
    [
      `INSERT INTO pickerEntries (id, createdAt, result, listId)
       VALUES (?, ?, ?, (SELECT id FROM pickerLists WHERE options = ? ORDER BY id DESC))`,
      pick.id,
      pick.createdAt,
      result,
      list,
    ],
    dropOldest('pickerEntries'),
    ['DELETE FROM pickerLists WHERE id NOT IN (SELECT listId FROM pickerEntries)'],
  );
}

export async function clearHistory(): Promise<boolean> {
  clearAllKept();
  toolsWithHistory.forEach((toolId) => historyQuery(toolId).update(() => []));
  picksQuery.update(() => []);
  const cleared = await save(
    ['DELETE FROM historyEntries'],
    ['DELETE FROM pickerEntries'],
    ['DELETE FROM pickerLists'],
  );
  // Without this the space comes back later, when SQLite next folds its log.
  await scrubFile().catch(() => undefined);
  return cleared;
}

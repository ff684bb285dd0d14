import { withDatabase } from '@/lib/db/connection';
import { createQuery } from '@/lib/db/query';
import { lastStored } from '@/lib/db/save';
import { tableOf } from '@/lib/db/statements';
import { plural } from '@/lib/text/plural';
import type { Backup } from './file';

/** What users make, by table. This only words a summary: a backup holds every table. */
const nouns = {
  lists: 'list',
  notes: 'note',
  stopwatchRuns: 'saved run',
  countdowns: 'countdown',
  paletteColors: 'colour',
  clockZones: 'time zone',
  timers: 'timer',
};

const hardToRemake: readonly string[] = [
  'lists',
  'notes',
  'stopwatchRuns',
  'countdowns',
  'paletteColors',
];

function describe(countOf: (table: string) => number | undefined): string {
  const things = Object.entries(nouns).flatMap(([table, noun]) => {
    const count = countOf(table);
    return count ? plural(count, noun) : [];
  });
  return things.length > 0
    ? `${things.join(', ')}, history and settings`
    : 'only history and settings';
}

/** "3 lists, 1 note, history and settings" */
export function describeBackup({ tables }: Backup): string {
  return describe((table) => tables.find(({ name }) => name === table)?.rows.length);
}

/** Undefined where the stored data cannot be read. */
export function describeStored(): Promise<string | undefined> {
  const counts = Object.keys(nouns).map((table) => `(SELECT count(*) FROM ${table}) AS ${table}`);
  return withDatabase((db) =>
    db.getFirstAsync<Record<string, number>>(`SELECT ${counts.join()}`),
  ).then(
    (row) => describe((table) => row?.[table]),
    () => undefined,
  );
}

export const somethingToLoseQuery = createQuery(async (db) => {
  const anyRow = hardToRemake.map((table) => `SELECT 1 FROM ${table}`).join(' UNION ALL ');
  return (await db.getFirstAsync(`${anyRow} LIMIT 1`)) !== null;
});

lastStored.subscribe(() => {
  if (somethingToLoseQuery.peek()) return;
  const tables = lastStored.get().map(tableOf);
  if (tables.some((table) => hardToRemake.includes(table))) somethingToLoseQuery.refresh();
});

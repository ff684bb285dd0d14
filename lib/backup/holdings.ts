import { withDatabase } from '@/lib/db/connection';
import { createQuery } from '@/lib/db/query';
import { lastStored } from '@/lib/db/save';
import { tableOf } from '@/lib/db/statements';
import { plural } from '@/lib/text/plural';
import type { Backup } from './file';

/** `needs` is a column without which a row stands for nothing. */
type Holding = { table: string; noun: string; needs?: string };

/** What users make. This only words a summary: a backup holds every table. */
const holdings: readonly Holding[] = [
  { table: 'lists', noun: 'list' },
  { table: 'notes', noun: 'note' },
  { table: 'stopwatchRuns', noun: 'saved run' },
  { table: 'stopwatchSession', noun: 'run on the stopwatch', needs: 'startedAt' },
  { table: 'countdowns', noun: 'countdown' },
  { table: 'paletteColors', noun: 'colour' },
  { table: 'clockZones', noun: 'time zone' },
  { table: 'timers', noun: 'timer' },
];

const hardToRemake: readonly string[] = [
  'lists',
  'notes',
  'stopwatchRuns',
  'countdowns',
  'paletteColors',
];

function describe(countOf: (holding: Holding) => number | undefined): string {
  const things = holdings.flatMap((holding) => {
    const count = countOf(holding);
    return count ? plural(count, holding.noun) : [];
  });
  return things.length > 0
    ? `${things.join(', ')}, history and settings`
    : 'only history and settings';
}

/** "3 lists, 1 note, history and settings" */
export function describeBackup({ tables }: Backup): string {
  return describe(({ table, needs }) => {
    const held = tables.find(({ name }) => name === table);
    return held?.rows.filter((row) => !needs || row[held.columns.indexOf(needs)]).length;
  });
}

/** Undefined where the stored data cannot be read. */
export function describeStored(): Promise<string | undefined> {
  const counts = holdings.map(
    ({ table, needs = '*' }) => `(SELECT count(${needs}) FROM ${table}) AS ${table}`,
  );
  return withDatabase((db) =>
    db.getFirstAsync<Record<string, number>>(`SELECT ${counts.join()}`),
  ).then(
    (row) => describe(({ table }) => row?.[table]),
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

import type { Finder } from '@/lib/home/find';
import type { Run } from './rules/run';

export const findRuns: Finder = async (db) => {
  const runs = await db.getAllAsync<Pick<Run, 'id' | 'name'>>(
    "SELECT id, name FROM stopwatchRuns WHERE name <> '' ORDER BY startedAt DESC",
  );
  return runs.map(({ id, name }) => ({
    id,
    title: name,
    text: '',
    locate: () => ({ name: 'saved-run', params: { id } }),
  }));
};

import { shareFileWithNotice } from '@/components/share';
import { showToast } from '@/components/ui/toast';
import type { NumberFormatter } from '@/lib/numbers/format';
import { runsAsCsv } from './run-csv';
import type { SharedRun } from './run-text';
import { savedRunQuery } from '../store/queries';

export function shareCsv(
  title: string,
  shared: readonly SharedRun[],
  numbers: NumberFormatter,
): void {
  const name = title
    .replace(/[^\p{L}\p{N}]+/gu, '-')
    .slice(0, 60)
    .replace(/^-|-$/g, '');
  void shareFileWithNotice({
    name: `${name}.csv`,
    mimeType: 'text/csv',
    uti: 'public.comma-separated-values-text',
    content: runsAsCsv(shared, numbers),
  });
}

async function loadWithRival(id: string): Promise<SharedRun[]> {
  const run = await savedRunQuery(id).load();
  if (!run) return [];
  return [{ run, rival: run.rivalId ? await savedRunQuery(run.rivalId).load() : null }];
}

export function shareSavedRuns(ids: readonly string[], numbers: NumberFormatter): void {
  Promise.all(ids.map(loadWithRival)).then(
    (shared) => shareCsv('Saved runs', shared.flat(), numbers),
    () => showToast("Couldn't read the runs"),
  );
}

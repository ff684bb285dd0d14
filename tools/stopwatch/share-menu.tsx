import type { ReactNode } from 'react';
import { copyWithNotice, shareFileWithNotice, shareOrCopy } from '@/components/share';
import { Menu } from '@/components/ui/menu';
import { useNumbers } from '@/hooks/use-numbers';
import { now } from '@/lib/clock';
import type { Run } from './rules/run';
import { elapsedMs } from './rules/watch';
import { useRunTitle } from './saved/use-run-title';
import { sessionQuery } from './store/queries';
import { runAsCsv, runAsText } from './text/export';

/** A run whose clock is still going is shared as it stands at the tap. */
function upToNow(run: Run): Run {
  const session = sessionQuery.peek();
  return session?.runId === run.id ? { ...run, totalMs: elapsedMs(session, now()) } : run;
}

export function ShareMenu({ run, onClose }: { run: Run; onClose: () => void }): ReactNode {
  const numbers = useNumbers();
  const title = useRunTitle()(run);
  const text = (): string => runAsText(upToNow(run), title, numbers);

  function shareCsv(): void {
    void shareFileWithNotice({
      name: `${
        title
          .replace(/[^\p{L}\p{N}]+/gu, '-')
          .slice(0, 60)
          .replace(/^-|-$/g, '') || 'run'
      }.csv`,
      mimeType: 'text/csv',
      uti: 'public.comma-separated-values-text',
      content: runAsCsv(upToNow(run), numbers.locale.decimal),
    });
  }
  return (
    <Menu
      title="Share run"
      onClose={onClose}
      items={[
        { label: 'Share as text', icon: 'share', onPress: () => void shareOrCopy(text()) },
        { label: 'Copy', icon: 'content-copy', onPress: () => void copyWithNotice(text()) },
        { label: 'Export CSV', icon: 'table-chart', onPress: shareCsv },
      ]}
    />
  );
}

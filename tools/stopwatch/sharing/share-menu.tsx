import type { ReactNode } from 'react';
import { copyWithNotice, shareOrCopy } from '@/components/share';
import { Menu, type MenuItem } from '@/components/ui/menu';
import { useNumbers } from '@/hooks/use-numbers';
import { useQuery } from '@/hooks/use-query';
import { now } from '@/lib/clock';
import { runAsText, type SharedRun } from './run-text';
import { shareCsv } from './share-csv';
import type { Run } from '../rules/run';
import type { Lane } from '../rules/timing';
import { elapsedMs, isRunning } from '../rules/watch';
import { savedRunQuery, sessionQuery } from '../store/queries';
import { joinFacts } from '../text/plan';
import { useRunTitle } from '../text/use-run-title';

export function waysToShareText(write: () => string): MenuItem[] {
  return [
    { label: 'Share as text', icon: 'share', onPress: () => void shareOrCopy(write()) },
    { label: 'Copy', icon: 'content-copy', onPress: () => void copyWithNotice(write()) },
  ];
}

type Props = {
  run: Run;
  /** One person of a group, in place of everyone. */
  only?: Lane;
  onClose: () => void;
};

export function ShareMenu({ run, only, onClose }: Props): ReactNode {
  const numbers = useNumbers();
  const titleOf = useRunTitle();
  const rival = useQuery(savedRunQuery(run.rivalId ?? ''));

  /** A run whose clock is still going is shared as it stands at the tap. */
  function asItStands(): SharedRun {
    const session = sessionQuery.peek();
    const running = session?.runId === run.id && isRunning(session);
    const totalMs = running ? elapsedMs(session, now()) : run.totalMs;
    return { run: { ...run, totalMs, lanes: only ? [only] : run.lanes }, rival, running };
  }
  return (
    <Menu
      title={only ? `Share times of ${only.name}` : 'Share run'}
      onClose={onClose}
      items={[
        ...waysToShareText(() => runAsText(asItStands(), titleOf, numbers)),
        {
          label: 'Export CSV',
          icon: 'table-chart',
          onPress: () => shareCsv(joinFacts([only?.name, titleOf(run)]), [asItStands()], numbers),
        },
      ]}
    />
  );
}

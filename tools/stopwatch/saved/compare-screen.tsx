import { useState, type ReactNode } from 'react';
import { IconButton } from '@/components/ui/icon-button';
import { Menu } from '@/components/ui/menu';
import { Screen } from '@/components/ui/screen';
import { usePageParams } from '@/hooks/use-app-navigation';
import { useNumbers } from '@/hooks/use-numbers';
import { useQuery } from '@/hooks/use-query';
import { MissingRun } from './missing-run';
import { ComparisonView } from '../compare/comparison-view';
import { compareRuns, type Comparison } from '../rules/comparison';
import { runOf } from '../rules/watch';
import { waysToShareText } from '../sharing/share-menu';
import { savedRunQuery, sessionQuery } from '../store/queries';
import { comparisonAsText } from '../text/comparison';
import { useRunTitle } from '../text/use-run-title';

export function CompareScreen(): ReactNode {
  const { id, otherId } = usePageParams<'compare-runs'>();
  const session = useQuery(sessionQuery);
  const saved = useQuery(savedRunQuery(id));
  const first = session?.runId === id ? runOf(session) : saved;
  const second = useQuery(savedRunQuery(otherId));
  const comparison = first && second && compareRuns(first, second);
  return (
    <Screen
      title="Compare"
      scroll={false}
      wide
      actions={comparison && <ShareButton comparison={comparison} />}
    >
      {comparison && <ComparisonView comparison={comparison} />}
      {(first === null || second === null) && <MissingRun />}
    </Screen>
  );
}

function ShareButton({ comparison }: { comparison: Comparison }): ReactNode {
  const [open, setOpen] = useState(false);
  const titleOf = useRunTitle();
  const numbers = useNumbers();
  return (
    <>
      <IconButton icon="share" label="Share" onPress={() => setOpen(true)} />
      {open && (
        <Menu
          title="Share comparison"
          items={waysToShareText(() => comparisonAsText(comparison, titleOf, numbers))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

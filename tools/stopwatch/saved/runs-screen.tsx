import { useState, type ReactNode } from 'react';
import { SearchField } from '@/components/search-field';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useNumbers } from '@/hooks/use-numbers';
import { useQuery } from '@/hooks/use-query';
import { TrendCard } from './trend-card';
import { SummaryAndList } from '../compare/summary-and-list';
import { RunList } from '../picker/run-list';
import { findTrends, type RunSummary } from '../rules/trend';
import { shareSavedRuns } from '../sharing/share-csv';
import { runsQuery } from '../store/queries';
import { searchRuns } from '../text/search';

const title = 'Saved runs';

export function RunsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const runs = useQuery(runsQuery);
  if (runs && runs.length > 0) return <SearchedRuns runs={runs} />;
  return (
    <Screen title={title}>
      {runs && (
        <EmptyState
          icon="history"
          title="No saved runs"
          message="Reset files each run here, with all its laps."
          action={
            <Button label="Time a run" icon="timer" onPress={() => navigation.popTo('stopwatch')} />
          }
        />
      )}
    </Screen>
  );
}

function SearchedRuns({ runs }: { runs: readonly RunSummary[] }): ReactNode {
  const navigation = useAppNavigation();
  const numbers = useNumbers();
  const [search, setSearch] = useState('');
  const found = searchRuns(runs, search, numbers);
  const [trend] = findTrends(found);
  const exportFound = (): void =>
    shareSavedRuns(
      found.map((run) => run.id),
      numbers,
    );
  return (
    <Screen
      title={title}
      scroll={false}
      wide
      actions={
        <IconButton
          icon="share"
          label="Export CSV"
          disabled={found.length === 0}
          onPress={exportFound}
        />
      }
    >
      <SearchField
        label="Search runs"
        placeholder="Name, person or distance"
        value={search}
        onChangeText={setSearch}
      />
      <SummaryAndList
        summary={trend && <TrendCard trend={trend} />}
        list={(above) => (
          <RunList
            runs={found}
            above={above}
            onPress={(id) => navigation.navigate('saved-run', { id })}
            empty={
              <EmptyState
                icon="search"
                title="No runs found"
                message="Try another name, person or distance."
              />
            }
          />
        )}
      />
    </Screen>
  );
}

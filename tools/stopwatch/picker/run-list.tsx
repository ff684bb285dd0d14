import type { ReactElement, ReactNode } from 'react';
import { List } from '@/components/ui/list';
import { useMomentFormat } from '@/hooks/use-date-format';
import { useQuery } from '@/hooks/use-query';
import { RunRow } from './run-row';
import { findBestRuns, type RunSummary } from '../rules/trend';
import { runsQuery } from '../store/queries';

type Props = {
  runs: readonly RunSummary[];
  onPress: (id: string) => void;
  above?: ReactElement;
  empty: ReactElement;
};

export function RunList({ runs, onPress, above, empty }: Props): ReactNode {
  // Among all the saved runs, so that a search makes no other run the best.
  const bestIds = findBestRuns(useQuery(runsQuery) ?? runs);
  const formatMoment = useMomentFormat();
  return (
    <List
      data={runs}
      keyExtractor={(run) => run.id}
      renderItem={({ item: run }) => (
        <RunRow
          run={run}
          date={formatMoment(run.startedAt)}
          best={bestIds.has(run.id)}
          onPress={onPress}
        />
      )}
      ListHeaderComponent={above}
      ListEmptyComponent={empty}
    />
  );
}

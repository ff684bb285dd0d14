import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { useMomentFormat } from '@/hooks/use-date-format';
import { useQuery } from '@/hooks/use-query';
import { plural } from '@/lib/text/plural';
import { runsQuery } from '../store/queries';
import { timeText } from '../text/time';

type Props = { exceptId?: string; onPress: (id: string) => void; emptyAction?: ReactNode };

export function RunList({ exceptId, onPress, emptyAction }: Props): ReactNode {
  const runs = useQuery(runsQuery);
  const formatMoment = useMomentFormat();
  if (!runs) return null;
  return (
    <List
      data={runs.filter((run) => run.id !== exceptId)}
      renderItem={({ item: { id, name, startedAt, totalMs, lapCount } }) => (
        <ListRow
          title={name || formatMoment(startedAt)}
          detail={[plural(lapCount, 'lap'), name && formatMoment(startedAt)]
            .filter(Boolean)
            .join(' · ')}
          value={timeText(totalMs)}
          onPress={() => onPress(id)}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          icon="history"
          title={runs.length > 0 ? 'No other saved runs' : 'No saved runs'}
          message="Reset files each run here, with all its laps."
          action={emptyAction}
        />
      }
    />
  );
}

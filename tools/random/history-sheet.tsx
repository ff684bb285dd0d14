import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useMomentFormat } from '@/hooks/use-date-format';
import { useNumbers } from '@/hooks/use-numbers';
import { useQuery } from '@/hooks/use-query';
import { picksQuery } from '@/lib/history';
import { sourceText } from './pool';

export function HistorySheet({ onClose }: { onClose: () => void }): ReactNode {
  const picks = useQuery(picksQuery);
  const formatMoment = useMomentFormat();
  const numbers = useNumbers();
  if (!picks) return null;
  return (
    <Sheet title="History" scroll={false} onClose={onClose}>
      <List
        data={picks}
        // The rows take no focus, so a keyboard needs the list itself to scroll it.
        tabIndex={0}
        renderItem={({ item }) => (
          <ListRow
            testID="past-pick"
            title={item.result}
            detail={`${sourceText(item, numbers)}\n${formatMoment(item.createdAt)}`}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="history"
            title="No picks yet"
            message="Tap Pick, and each result is kept here."
          />
        }
      />
    </Sheet>
  );
}

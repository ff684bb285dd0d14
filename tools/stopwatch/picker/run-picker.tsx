import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { Sheet } from '@/components/ui/sheet';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useQuery } from '@/hooks/use-query';
import { RunList } from './run-list';
import { isSolo } from '../rules/plan';
import { runsQuery } from '../store/queries';

type Props = {
  title: string;
  exceptId?: string;
  onPick: (id: string) => void;
  onClose: () => void;
};

/** Offers the saved runs that can be raced or compared. */
export function RunPicker({ title, exceptId, onPick, onClose }: Props): ReactNode {
  const runs = useQuery(runsQuery);
  function pick(id: string): void {
    onClose();
    onPick(id);
  }
  return (
    <Sheet title={title} scroll={false} tall onClose={onClose}>
      {runs && (
        <RunList
          runs={runs.filter(({ id, plan }) => id !== exceptId && isSolo(plan))}
          onPress={pick}
          empty={
            <EmptyState
              icon="history"
              title={runs.length > 0 ? 'No other saved runs' : 'No saved runs'}
              message="Time some laps or repeats, and Reset files them here."
            />
          }
        />
      )}
    </Sheet>
  );
}

export function ComparePicker({ id, onClose }: { id: string; onClose: () => void }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <RunPicker
      title="Compare with"
      exceptId={id}
      onPick={(otherId) => navigation.navigate('compare-runs', { id, otherId })}
      onClose={onClose}
    />
  );
}

import type { ReactNode } from 'react';
import { Sheet } from '@/components/ui/sheet';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { RunList } from './run-list';

type Props = {
  title: string;
  exceptId?: string;
  onPick: (id: string) => void;
  onClose: () => void;
};

export function RunPicker({ title, exceptId, onPick, onClose }: Props): ReactNode {
  function pick(id: string): void {
    onClose();
    onPick(id);
  }
  return (
    <Sheet title={title} scroll={false} onClose={onClose}>
      <RunList exceptId={exceptId} onPress={pick} />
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

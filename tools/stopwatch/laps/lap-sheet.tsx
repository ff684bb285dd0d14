import type { ReactNode } from 'react';
import { NameSheet } from '@/components/name-sheet';
import { Button } from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { checkName } from '@/lib/text/short-name';
import { type Lap } from '../rules/timing';
import { nameMarks, removeMark } from '../store/marks';

type Props = { runId: string; lap: Lap; number: number; onClose: () => void };

export function LapSheet({ runId, lap, number, onClose }: Props): ReactNode {
  function merge(): void {
    onClose();
    showToast(`Lap ${number} merged into the next`, removeMark(runId, lap.mark));
  }
  return (
    <NameSheet
      title={`Lap ${number}`}
      label="Lap name"
      name={lap.mark.name}
      check={checkName}
      onSave={(name) => nameMarks(runId, [{ mark: lap.mark, name }])}
      onClose={onClose}
      actions={<Button variant="plain" icon="merge" label="Merge into next lap" onPress={merge} />}
    />
  );
}

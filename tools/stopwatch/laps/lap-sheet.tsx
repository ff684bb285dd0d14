import type { ReactNode } from 'react';
import { NameSheet } from '@/components/name-sheet';
import { Button } from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { checkName } from '@/lib/text/short-name';
import { type Lap } from '../rules/laps';
import { nameLap, removeLap } from '../store/runs';

type Props = { runId: string; lap: Lap; number: number; onClose: () => void };

export function LapSheet({ runId, lap, number, onClose }: Props): ReactNode {
  function merge(): void {
    onClose();
    showToast(`Lap ${number} merged into the next`, removeLap(runId, lap));
  }
  return (
    <NameSheet
      title={`Lap ${number}`}
      label="Lap name"
      name={lap.name}
      check={checkName}
      onSave={(name) => nameLap(runId, lap, name)}
      onClose={onClose}
      actions={<Button variant="plain" icon="merge" label="Merge into next lap" onPress={merge} />}
    />
  );
}

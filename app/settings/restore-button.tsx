import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useMomentFormat } from '@/hooks/use-date-format';
import type { Backup } from '@/lib/backup/file';
import { describeBackup, describeStored } from '@/lib/backup/holdings';
import { pickBackup, restoreBackup } from '@/lib/backup/restore';
import { backupClocks } from './clocks';
import { ProgressSheet } from './progress-sheet';

type Step =
  | { kind: 'working'; title: string; fraction: number }
  | { kind: 'asking'; backup: Backup; stored: string | undefined }
  | { kind: 'failed'; error: string };

export function RestoreButton({ onRestored }: { onRestored: () => void }): ReactNode {
  const [step, setStep] = useState<Step>();
  const momentText = useMomentFormat();

  async function pick(): Promise<void> {
    const picked = await pickBackup(() =>
      setStep({ kind: 'working', title: 'Reading the file…', fraction: 0 }),
    );
    if (!picked) return;
    if (picked.ok)
      setStep({ kind: 'asking', backup: picked.value, stored: await describeStored() });
    else setStep({ kind: 'failed', error: picked.error });
  }

  async function restore(backup: Backup): Promise<void> {
    const show = (fraction: number): void =>
      setStep({ kind: 'working', title: 'Restoring…', fraction });
    show(0);
    const outcome = await restoreBackup(backup, backupClocks(), show);
    setStep(outcome.ok ? undefined : { kind: 'failed', error: outcome.error });
    if (outcome.ok) onRestored();
  }

  return (
    <>
      <Button
        variant="plain"
        icon="file-open"
        label="Restore a backup"
        onPress={() => void pick()}
      />
      {step?.kind === 'working' && <ProgressSheet title={step.title} fraction={step.fraction} />}
      {step?.kind === 'failed' && (
        <Banner tone="error" message={`${step.error} Nothing was changed.`} />
      )}
      {step?.kind === 'asking' && (
        <ConfirmDialog
          title="Restore this backup?"
          message={[
            `It was made on ${momentText(step.backup.savedAt)}, and holds ${describeBackup(step.backup)}.`,
            `It will replace all the data in this app${step.stored ? `, which is now ${step.stored}` : ''}. This cannot be undone.`,
          ].join('\n\n')}
          confirmLabel="Restore"
          onConfirm={() => void restore(step.backup)}
          onClose={() => setStep(undefined)}
        />
      )}
    </>
  );
}

import { useEffect, useState, type ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { saveBackup } from '@/lib/backup/save-backup';
import { onErase } from '@/lib/db/lifecycle';
import { backupClocks } from './clocks';
import { ProgressSheet } from './progress-sheet';

export function SaveBackupButton(): ReactNode {
  // At 1 the sheet goes, so that the app is not locked while it waits for the share sheet.
  const [progress, setProgress] = useState(1);
  const [error, setError] = useState<string>();
  useEffect(() => onErase(() => setError(undefined)), []);

  async function save(): Promise<void> {
    setError(undefined);
    setProgress(0);
    const outcome = await saveBackup(backupClocks(), setProgress);
    setProgress(1);
    // Not "saved": a share sheet does not tell whether the file was sent anywhere.
    if (outcome.ok) showToast('Backup made. Keep it off this device.');
    else setError(outcome.error);
  }

  return (
    <>
      <Button icon="save-alt" label="Save a backup" onPress={() => void save()} />
      {error && <Banner tone="error" message={error} />}
      {progress < 1 && <ProgressSheet title="Making a backup…" fraction={progress} />}
    </>
  );
}

import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Rule, Stack } from '@/components/ui/layout';
import { usePanes } from '@/components/ui/panes';
import { Heading, Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useMomentFormat } from '@/hooks/use-date-format';
import { useSettings } from '@/hooks/use-settings';
import { eraseAllData, type EraseResult } from '@/lib/db/lifecycle';
import { clearHistory } from '@/lib/history';
import { ProgressSheet } from './progress-sheet';
import { RestoreButton } from './restore-button';
import { SaveBackupButton } from './save-backup-button';

const eraseNotices: Record<EraseResult, string> = {
  erased: 'All data erased',
  'not-scrubbed': 'Erased, but traces may remain. Free some storage and erase again.',
  failed: "Couldn't erase. Nothing was changed.",
};

async function clear(): Promise<void> {
  if (await clearHistory()) showToast('History cleared');
}

export function DataSection(): ReactNode {
  const [asking, setAsking] = useState<'clear' | 'erase'>();
  const [erasing, setErasing] = useState(false);
  const { twoPanes } = usePanes();
  const { lastBackupAt } = useSettings();
  const momentText = useMomentFormat();
  const close = (): void => setAsking(undefined);

  async function erase(): Promise<void> {
    setErasing(true);
    const result = await eraseAllData();
    setErasing(false);
    showToast(eraseNotices[result]);
  }

  return (
    <Stack gap="md">
      {!twoPanes && <Rule />}
      <Heading>Your data</Heading>
      <Text variant="caption" tone="quiet">
        Everything stays on this device. There is no account, and there are no ads or tracking. The
        app goes online only when you refresh currency rates.
      </Text>
      <Text>
        This is the only copy, and no cloud backup includes it. A backup file keeps it safe, and
        moves it to a new phone.
      </Text>
      <Text variant="strong">
        {lastBackupAt === null ? 'No backup yet' : `Last backup: ${momentText(lastBackupAt)}`}
      </Text>
      <SaveBackupButton />
      <RestoreButton onRestored={() => showToast('Backup restored')} />
      <Rule />
      <Button
        variant="plain"
        icon="history"
        label="Clear history"
        onPress={() => setAsking('clear')}
      />
      <Button
        variant="danger"
        icon="delete-forever"
        label="Erase all data"
        onPress={() => setAsking('erase')}
      />
      {asking === 'clear' && (
        <ConfirmDialog
          title="Clear history?"
          message="This empties the calculator’s and the random picker’s history, and the inputs that each tool reopens with. Saved runs, lists and notes stay."
          confirmLabel="Clear"
          onConfirm={() => void clear()}
          onClose={close}
        />
      )}
      {asking === 'erase' && (
        <ConfirmDialog
          title="Erase all data?"
          message="Lists, notes, countdowns, timers, stopwatch runs, history and settings will be removed from this device. This cannot be undone."
          confirmLabel="Erase"
          onConfirm={() => void erase()}
          onClose={close}
        />
      )}
      {erasing && <ProgressSheet title="Erasing…" fraction={0} />}
    </Stack>
  );
}

import { reloadAppAsync } from 'expo';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { EmptyState } from '@/components/ui/empty-state';
import { Stack } from '@/components/ui/layout';
import { OverlayHost } from '@/components/ui/overlay';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import type { OpenResult } from '@/lib/db/connection';
import { eraseAllData } from '@/lib/db/lifecycle';
import { readRawFile } from '@/lib/db/raw-file';
import { shareFile } from '@/lib/device/share-file';
import { launch } from './launch';
import { RestoreButton } from './settings/restore-button';

type Problem = Exclude<OpenResult, 'ready'>;

const explanations: Record<Problem, ComponentProps<typeof EmptyState>> = {
  newer: {
    icon: 'system-update',
    title: 'Update the app to open your data',
    message: 'It was saved by a newer version of Everyday. Nothing has been changed or erased.',
  },
  'other-tab': {
    icon: 'tab',
    title: 'Everyday is open in another tab',
    message:
      'Your data can be open in one tab at a time. Close the other tab, then reload this one.',
  },
  unreadable: {
    icon: 'sd-card-alert',
    title: "Couldn't open your data",
    message:
      'Nothing has been changed or erased. Free some storage or restart the device, then reload.',
  },
};

export function StorageProblem({ problem }: { problem: Problem }): ReactNode {
  return (
    <OverlayHost>
      <SafeAreaView style={styles.screen}>
        <ScrollView contentContainerStyle={styles.page}>
          <Stack gap="md" style={styles.column}>
            <EmptyState {...explanations[problem]} />
            <Button label="Reload" icon="refresh" onPress={() => void reloadAppAsync()} />
            {problem === 'unreadable' && <WaysOut />}
          </Stack>
        </ScrollView>
      </SafeAreaView>
    </OverlayHost>
  );
}

function WaysOut(): ReactNode {
  const [asking, setAsking] = useState(false);
  const [error, setError] = useState<string>();

  async function share(): Promise<void> {
    const type = { mimeType: 'application/octet-stream', uti: 'public.data' };
    const shared = await readRawFile().then(
      (content) => shareFile({ name: 'everyday-damaged.db', ...type, content }),
      () => false,
    );
    setError(shared ? undefined : "Couldn't share the file. Free some storage and try again.");
  }

  async function startAfresh(): Promise<void> {
    if ((await eraseAllData()) !== 'failed') await launch();
    else setError("Couldn't start afresh. Free some storage and try again.");
  }

  return (
    <>
      <Text variant="caption" tone="quiet" align="center">
        If that doesn’t help, the file is damaged. Share it first, as part of it may be recoverable.
      </Text>
      <Button
        variant="plain"
        icon="share"
        label="Share the damaged file"
        onPress={() => void share()}
      />
      <RestoreButton onRestored={() => void launch()} />
      <Button
        variant="danger"
        icon="delete-forever"
        label="Start afresh"
        onPress={() => setAsking(true)}
      />
      {error && <Banner tone="error" message={error} />}
      {asking && (
        <ConfirmDialog
          title="Start afresh?"
          message="The damaged file will be erased, with every list, note and saved run in it. This cannot be undone."
          confirmLabel="Erase"
          onConfirm={() => void startAfresh()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  page: { flexGrow: 1, justifyContent: 'center', padding: space.xl },
  column: { width: '100%', maxWidth: 400, alignSelf: 'center' },
});

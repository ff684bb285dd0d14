import { reloadAppAsync } from 'expo';
import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { space } from '@/constants/tokens';
import type { OpenResult } from '@/lib/db/connection';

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
      'Nothing has been changed or erased. Free some storage or restart the device, then reload. To start afresh without it, reinstall the app or clear its storage.',
  },
};

export function StorageProblem({ problem }: { problem: Problem }): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <EmptyState
        {...explanations[problem]}
        action={<Button label="Reload" icon="refresh" onPress={() => void reloadAppAsync()} />}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', padding: space.xl },
});

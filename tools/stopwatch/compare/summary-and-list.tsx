import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Panes, usePanes } from '@/components/ui/panes';
import { space } from '@/constants/tokens';

type Props = { summary: ReactNode; list: (above?: ReactElement) => ReactNode };

/** A summary beside a list where there are two panes, and otherwise scrolling away above it. */
export function SummaryAndList({ summary, list }: Props): ReactNode {
  const { twoPanes } = usePanes();
  if (!summary) return list();
  if (!twoPanes) return list(<View style={styles.summary}>{summary}</View>);
  return (
    <Panes
      first={
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.summary}
        >
          {summary}
        </ScrollView>
      }
    >
      {list()}
    </Panes>
  );
}

const styles = StyleSheet.create({ summary: { gap: space.md, paddingBottom: space.sm } });

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { rowPadding } from './row-frame';
import { unfinishedMs, type Run } from '../rules/run';
import { countLastLap } from '../store/marks';
import { timeText } from '../text/time';

/** The time after the last split of a stopped run. It is in no statistic until it is counted. */
export function UnfinishedLap({ run }: { run: Run }): ReactNode {
  const { colours } = useTheme();
  return (
    <Row wrap testID="unfinished-lap" style={[styles.row, { borderColor: colours.hairline }]}>
      <View accessible style={styles.words}>
        <Text variant="figure" tone="quiet">
          {timeText(unfinishedMs(run))}
        </Text>
        <Text variant="caption" tone="quiet">
          Unfinished
        </Text>
      </View>
      <Button
        label="Count as final lap"
        title="Count it"
        icon="sports-score"
        onPress={() => countLastLap(run)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: rowPadding, paddingBottom: space.xs, borderBottomWidth: 1 },
  words: { flexGrow: 1 },
});

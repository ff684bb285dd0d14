import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Row } from '@/components/ui/layout';
import { fittedSize, Text } from '@/components/ui/text';
import { space, stroke } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { useNumbers } from '@/hooks/use-numbers';
import { Chart } from './chart';
import type { Run } from '../rules/run';
import { summarise } from '../rules/statistics';
import { ComparePicker } from '../saved/run-picker';
import { ShareMenu } from '../share-menu';
import { runFigures } from '../text/figures';

export function StatsPanel({ run, width }: { run: Run; width: number }): ReactNode {
  const numbers = useNumbers();
  const { textScale } = useTheme();
  const [sheet, setSheet] = useState<'share' | 'compare'>();
  const close = (): void => setSheet(undefined);
  const statistics = summarise(run.laps);
  const perRow = width / textScale > 330 ? 3 : 2;
  const cardWidth = Math.floor((width - (perRow - 1) * space.sm) / perRow);
  const room = cardWidth - 2 * (space.sm + stroke.thin);

  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      {statistics ? (
        <>
          <Chart laps={run.laps} statistics={statistics} width={width} />
          <Row wrap align="stretch">
            {runFigures(run, numbers).map(({ label, value }) => (
              <Card
                key={label}
                accessible
                testID={`detail-${label}`}
                style={[styles.figure, { flexBasis: cardWidth }]}
              >
                <Text
                  variant="label"
                  tone="quiet"
                  size={fittedSize(label, room, 'label', textScale)}
                >
                  {label}
                </Text>
                <Text variant="figure" size={fittedSize(value, room, 'figure', textScale)}>
                  {value}
                </Text>
              </Card>
            ))}
          </Row>
          <Row wrap>
            <Button
              variant="plain"
              grow
              icon="share"
              label="Share"
              onPress={() => setSheet('share')}
            />
            <Button
              variant="plain"
              grow
              icon="compare-arrows"
              label="Compare"
              onPress={() => setSheet('compare')}
            />
          </Row>
        </>
      ) : (
        <EmptyState
          icon="bar-chart"
          title="No laps yet"
          message="The average, the spread and a chart appear from the first lap."
        />
      )}
      {sheet === 'share' && <ShareMenu run={run} onClose={close} />}
      {sheet === 'compare' && <ComparePicker id={run.id} onClose={close} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm },
  figure: { flexGrow: 1, padding: space.sm, gap: 2 },
});

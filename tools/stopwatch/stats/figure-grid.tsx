import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { fittedSize, Text } from '@/components/ui/text';
import { space, stroke } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { useNumbers } from '@/hooks/use-numbers';
import type { Timing } from '../rules/timing';
import { runFigures } from '../text/figures';

export function FigureGrid({ run, width }: { run: Timing; width: number }): ReactNode {
  const numbers = useNumbers();
  const { textScale } = useTheme();
  const perRow = width / textScale > 320 ? 3 : 2;
  const cardWidth = Math.floor((width - (perRow - 1) * space.sm) / perRow);
  const room = cardWidth - 2 * (space.sm + stroke.thin);
  return (
    <Row wrap align="stretch">
      {runFigures(run, numbers).map(({ label, value }) => (
        <Card
          key={label}
          accessible
          testID={`detail-${label}`}
          style={[styles.figure, { flexBasis: cardWidth }]}
        >
          <Text variant="label" tone="quiet" size={fittedSize(label, room, 'label', textScale)}>
            {label}
          </Text>
          <Text
            variant="figure"
            size={fittedSize(value, room, 'figure', textScale)}
            testID={label === 'Average' ? 'stat-average' : undefined}
          >
            {value}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, padding: space.sm, gap: 2 } });

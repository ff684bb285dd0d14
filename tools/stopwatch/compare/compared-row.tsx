import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Row, useContentWidth } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { size, space } from '@/constants/tokens';
import { TextScaleLimit, useTheme } from '@/contexts/theme';
import type { ComparedLap } from '../rules/comparison';
import { legText } from '../text/comparison';
import { fasterOrSlower } from '../text/time';

export function ComparedHead({ names: [first, second] }: { names: readonly string[] }): ReactNode {
  const { colours } = useTheme();
  const look = { variant: 'name', tone: 'quiet', numberOfLines: 1 } as const;
  return (
    <Row aria-hidden style={[styles.line, { borderColor: colours.hairline }]}>
      <Text {...look} style={styles.number}>
        #
      </Text>
      <Text {...look} grow>
        {first}
      </Text>
      <Text {...look} grow align="right">
        {second}
      </Text>
    </Row>
  );
}

const oneLineWidth = 320;

export function ComparedRow({
  lap: { number, first, second, gaps },
}: {
  lap: ComparedLap;
}): ReactNode {
  const { colours, textScale } = useTheme();
  const oneLine = useContentWidth().width / textScale >= oneLineWidth;
  const badge = gaps && (
    <Badge
      label={fasterOrSlower(gaps.lapMs)}
      tone={gaps.lapMs < 0 ? 'good' : gaps.lapMs > 0 ? 'bad' : 'plain'}
    />
  );
  return (
    <Row
      wrap
      accessible
      testID={`compared-${number}`}
      style={[styles.line, styles.row, { borderColor: colours.hairline }]}
    >
      <TextScaleLimit max={1.6}>
        <Text variant="strong" style={styles.number}>
          {number}
        </Text>
        <Text variant="figure">{legText(first)}</Text>
        <View style={styles.gap}>{oneLine && badge}</View>
        <Text variant="strong">{legText(second)}</Text>
      </TextScaleLimit>
      {!oneLine && badge}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: space.xs, borderBottomWidth: 1, columnGap: 6, rowGap: 0 },
  row: { minHeight: size.control, alignContent: 'center' },
  number: { minWidth: 20 },
  gap: { flexGrow: 1, alignItems: 'flex-start' },
});

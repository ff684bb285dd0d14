import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/layout';
import { fittedSize, Text } from '@/components/ui/text';
import { hues } from '@/constants/palette';
import { space, stroke } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';

const name = 'Everyday';
const blockWidth = 14;
const blocks = [
  { fill: hues.yellow.to, height: 16 },
  { fill: hues.blue.to, height: 26 },
  { fill: hues.pink.to, height: 20 },
  { fill: hues.green.to, height: 30 },
  { fill: hues.violet.to, height: 22 },
];

export function Wordmark({ width }: { width: number }): ReactNode {
  const { colours, textScale } = useTheme();
  const room = width - space.sm - blocks.length * (blockWidth + space.xs);
  return (
    <Row>
      <Text
        variant="wordmark"
        role="heading"
        size={fittedSize(name, room, 'wordmark', textScale)}
        grow
      >
        {name}
      </Text>
      <Row gap="xs">
        {blocks.map(({ fill, height }) => (
          <View
            key={fill}
            style={[styles.block, { height, backgroundColor: fill, borderColor: colours.outline }]}
          />
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ block: { width: blockWidth, borderWidth: stroke.thin } });

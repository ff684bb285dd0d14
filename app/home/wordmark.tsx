import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/layout';
import { FitText } from '@/components/ui/text';
import { hues } from '@/constants/palette';
import { stroke } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';

const blocks = [
  { fill: hues.yellow.to, height: 16 },
  { fill: hues.blue.to, height: 26 },
  { fill: hues.pink.to, height: 20 },
  { fill: hues.green.to, height: 30 },
  { fill: hues.violet.to, height: 22 },
];

export function Wordmark(): ReactNode {
  const { colours } = useTheme();
  return (
    <Row>
      <FitText variant="wordmark" role="heading" grow>
        Everyday
      </FitText>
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

const styles = StyleSheet.create({ block: { width: 14, borderWidth: stroke.thin } });

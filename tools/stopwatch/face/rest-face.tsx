import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import { MainDigits } from './main-digits';
import type { Readouts } from './readouts';
import { faceSizes, type Fit } from './sizes';
import { Dial } from '../live/dial';
import { Digits } from '../live/digits';

/** A rest, as large as the face allows. */
export function RestFace({
  big,
  small,
  caption,
  turn,
  width,
  fit,
}: Readouts & { width: number; fit: Fit }): ReactNode {
  const scale = faceSizes[fit];
  const tall = fit === 'tall';
  const height = scale.big + scale.below;
  const dialSize = tall ? scale.dial : 2 * Math.round(Math.min(height * 0.4, width * 0.16));
  const wordsWidth = tall ? width : width - dialSize - space.sm;
  const digitsHeight = tall ? height - dialSize - 5 * scale.caption : height - 3 * scale.caption;
  return (
    <View style={[styles.both, { height, flexDirection: tall ? 'column' : 'row' }]}>
      <Dial {...turn} size={dialSize} />
      <View style={[styles.words, { width: wordsWidth }]}>
        <MainDigits {...big} width={wordsWidth} height={digitsHeight} />
        <Row gap="xs">
          <Text variant="strong" size={scale.caption}>
            {small.label}
          </Text>
          <Digits
            clock={small.clock}
            testID={small.testID}
            width={wordsWidth / 2}
            size={scale.caption}
          />
        </Row>
        <Text variant="strong" size={scale.caption}>
          {caption}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  both: { alignItems: 'center', justifyContent: 'space-around' },
  words: { alignItems: 'center' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { stroke } from '@/constants/tokens';

const holdMs = 450;

/** Lies over a tile's face instead of around it, so that it can be added once the tile is drawn. */
export function HoldArea({ testID, onHold }: { testID: string; onHold: () => void }): ReactNode {
  const hold = Gesture.LongPress()
    .minDuration(holdMs)
    .runOnJS(true)
    .withTestId(testID)
    .onStart(onHold);
  return (
    <GestureDetector gesture={hold} touchAction="manipulation">
      <View collapsable={false} style={styles.area} />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { position: 'absolute', inset: -stroke.thick } });

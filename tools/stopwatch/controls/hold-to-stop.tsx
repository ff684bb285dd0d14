import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { hues } from '@/constants/palette';
import { pressStop } from './presses';
import { ThumbButton } from './thumb-button';
import { useFingerControl } from '../touch/finger-controls';
import { onHold, type Act } from '../touch/gestures';

type Props = { width: number; height?: number; disabled?: boolean; onShort?: Act };

const holdMs = 600;

/** Stops at the moment when the finger landed, once it has stayed. It fills up meanwhile. */
export function HoldToStop({ onShort, disabled, ...shape }: Props): ReactNode {
  const [holding, setHolding] = useState(false);
  const hold = onHold({ holdMs, onHeld: pressStop, onShort, onHolding: setHolding });
  return (
    <ThumbButton
      label="Hold to stop"
      icon="pause"
      {...shape}
      {...useFingerControl(hold, pressStop, { disabled })}
    >
      {holding && <Animated.View style={[styles.fill, filling]} />}
    </ThumbButton>
  );
}

const filling = {
  animationName: { from: { width: '0%' }, to: { width: '100%' } },
  animationDuration: holdMs,
  animationTimingFunction: 'linear',
} as const;

const styles = StyleSheet.create({
  fill: { ...StyleSheet.absoluteFill, backgroundColor: hues.pink.shadow, opacity: 0.55 },
});

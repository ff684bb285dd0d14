import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSignal } from '@/hooks/use-signal';
import { doubleTap, forgetPresses, shieldedSpot } from './press-rule';

/** Lies unseen over the spot just tapped, since the system's own controls cannot be asked to wait. */
export function TapShield(): ReactNode {
  const spot = useSignal(shieldedSpot);
  useEffect(() => forgetPresses, []);
  useEffect(() => {
    if (!spot) return;
    const lifting = setTimeout(() => shieldedSpot.set(undefined), doubleTap.ms);
    return () => clearTimeout(lifting);
  }, [spot]);
  if (!spot) return null;
  return (
    <View style={styles.window}>
      <View
        testID="tap-shield"
        collapsable={false}
        // In a browser the tap would take the focus from a field that has just opened.
        onTouchEnd={(event) => event.cancelable && event.preventDefault()}
        style={[styles.shield, { left: spot.x, top: spot.y }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { ...StyleSheet.absoluteFill, zIndex: 2, overflow: 'hidden', pointerEvents: 'box-none' },
  shield: {
    position: 'absolute',
    width: 2 * doubleTap.distance,
    height: 2 * doubleTap.distance,
    margin: -doubleTap.distance,
    borderRadius: doubleTap.distance,
  },
});

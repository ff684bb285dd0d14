import type { ViewStyle } from 'react-native';
import {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const spinDegrees = 360;
const spinMs = 600;

type Spin = { style: ReturnType<typeof useAnimatedStyle<ViewStyle>>; spin: () => void };

/** Rolls a view over like a reel. It already holds the pick, so it can land on nothing else. */
export function useSpin(): Spin {
  const reduceMotion = useReducedMotion();
  const degreesLeft = useSharedValue(0);
  const style = useAnimatedStyle<ViewStyle>(() => ({
    // Squashed rather than turned in depth, so that the pick is never seen upside down.
    transform: [{ scaleY: Math.abs(Math.cos((degreesLeft.get() * Math.PI) / 180)) }],
  }));
  function spin(): void {
    if (reduceMotion) return;
    degreesLeft.set(
      withSequence(
        withTiming(spinDegrees, { duration: 0 }),
        withTiming(0, { duration: spinMs, easing: Easing.out(Easing.cubic) }),
      ),
    );
  }
  return { style, spin };
}

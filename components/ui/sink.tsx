import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  Animated,
  Easing,
  Platform,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { duration } from '@/constants/tokens';

type Props = { distance: number; style?: StyleProp<ViewStyle>; children: ReactNode };

function slide(offset: Animated.Value, toValue: number, still: boolean): void {
  Animated.timing(offset, {
    toValue,
    duration: still ? 0 : duration.press,
    easing: Easing.out(Easing.exp),
    useNativeDriver: Platform.OS !== 'web',
  }).start();
}

/**
 * Slides down and right by `distance`, into the shadow behind it. Every tile has one, so it uses
 * React Native's own `Animated`, which navigation has loaded already.
 */
export function Sink({ distance, style, children }: Props): ReactNode {
  const [offset] = useState(() => new Animated.Value(distance));
  const goal = useRef(distance);
  useEffect(() => {
    if (goal.current === distance) return;
    goal.current = distance;
    let wanted = true;
    void AccessibilityInfo.isReduceMotionEnabled().then(
      (still) => wanted && slide(offset, distance, still),
    );
    return () => {
      wanted = false;
    };
  }, [offset, distance]);
  return (
    <Animated.View style={[style, { transform: [{ translateX: offset }, { translateY: offset }] }]}>
      {children}
    </Animated.View>
  );
}

import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { duration } from '@/constants/tokens';
import { entrances } from './entrances';

type Props = { style?: StyleProp<ViewStyle>; children: ReactNode };

/** Slides down and right by `distance`, into the shadow behind it. */
export function Sink({ distance, style, children }: Props & { distance: number }): ReactNode {
  const transitionDuration = useReducedMotion() ? 0 : duration.press;
  const transform = [{ translateX: distance }, { translateY: distance }];
  return (
    <Animated.View
      style={[style, { transform, transitionProperty: 'transform', transitionDuration }]}
    >
      {children}
    </Animated.View>
  );
}

/** Plays once when `effect` is first given. The content is usable from the first frame. */
export function Enter({
  effect,
  style,
  children,
}: Props & { effect?: keyof typeof entrances }): ReactNode {
  const still = useReducedMotion() || !effect;
  return (
    <Animated.View
      style={[
        style,
        !still && {
          animationName: entrances[effect],
          animationDuration: duration.move,
          animationTimingFunction: 'ease-out',
        },
      ]}
    >
      {children}
    </Animated.View>
  );
}

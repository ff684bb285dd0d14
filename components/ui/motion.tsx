import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { LinearTransition, useReducedMotion } from 'react-native-reanimated';
import { duration } from '@/constants/tokens';

type Props = { style?: StyleProp<ViewStyle>; children: ReactNode };

const entrances = {
  pop: {
    from: { transform: [{ scale: 0.4 }] },
    '60%': { transform: [{ scale: 1.4 }] },
    to: { transform: [{ scale: 1 }] },
  },
  drop: { from: { transform: [{ translateY: -20 }] }, to: { transform: [{ translateY: 0 }] } },
  rise: { from: { transform: [{ translateY: 96 }] }, to: { transform: [{ translateY: 0 }] } },
};

const reflow = LinearTransition.duration(duration.move);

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

/** Glides to its new place when the layout around it changes. */
export function Reflow({ style, children }: Props): ReactNode {
  return (
    <Animated.View style={style} layout={useReducedMotion() ? undefined : reflow}>
      {children}
    </Animated.View>
  );
}

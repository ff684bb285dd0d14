import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { duration } from '@/constants/tokens';

const entrances = {
  pop: {
    '0%': { transform: [{ scale: 0.4 }] },
    '60%': { transform: [{ scale: 1.4 }] },
    '100%': { transform: [{ scale: 1 }] },
  },
  drop: { '0%': { transform: [{ translateY: -20 }] }, '100%': { transform: [{ translateY: 0 }] } },
  rise: { '0%': { transform: [{ translateY: 96 }] }, '100%': { transform: [{ translateY: 0 }] } },
};

type Props = { effect?: keyof typeof entrances; style?: StyleProp<ViewStyle>; children: ReactNode };

/** Plays once when `effect` is first given. The content is usable from the first frame. */
export function Enter({ effect, style, children }: Props): ReactNode {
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

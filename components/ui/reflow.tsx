import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { LinearTransition, useReducedMotion } from 'react-native-reanimated';
import { duration } from '@/constants/tokens';

type Props = { style?: StyleProp<ViewStyle>; children: ReactNode };

const reflow = LinearTransition.duration(duration.move);

/** Glides to its new place when the layout around it changes. */
export function Reflow({ style, children }: Props): ReactNode {
  return (
    <Animated.View style={style} layout={useReducedMotion() ? undefined : reflow}>
      {children}
    </Animated.View>
  );
}

import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { duration } from '@/constants/tokens';
import { entrances } from './entrances';
import type * as Phone from './motion';

// Reanimated brings CSS animations to phones. A browser has its own, at a fraction of the cost.

export const Sink: typeof Phone.Sink = ({ distance, style, children }) => {
  const sunk = {
    transform: `translate(${distance}px, ${distance}px)`,
    transitionProperty: 'transform',
    transitionDuration: `${useReducedMotion() ? 0 : duration.press}ms`,
  };
  return <View style={[style, sunk as ViewStyle]}>{children}</View>;
};

// Keyframes work only in a compiled style sheet.
const entranceStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(entrances).map(([effect, animationKeyframes]) => [
      effect,
      {
        animationKeyframes,
        animationDuration: `${duration.move}ms`,
        animationTimingFunction: 'ease-out',
      } as ViewStyle,
    ]),
  ),
);

export const Enter: typeof Phone.Enter = ({ effect, style, children }) => (
  <View style={[style, !useReducedMotion() && effect && entranceStyles[effect]]}>{children}</View>
);

import { useId, type ReactNode } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

/** Fills its parent with the colours, evenly spaced from left to right. */
export function SliderTrack({ gradient }: { gradient: readonly string[] }): ReactNode {
  const id = useId();
  return (
    <Svg width="100%" height="100%">
      <Defs>
        <LinearGradient id={id} x1={0} y1={0} x2={1} y2={0}>
          {gradient.map((colour, index) => (
            <Stop key={index} offset={index / (gradient.length - 1)} stopColor={colour} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}

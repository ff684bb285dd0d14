import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { OnFill, useTheme } from '@/contexts/theme';

const topLeft = { x: 0, y: 0 };
const bottomRight = { x: 1, y: 1 };

/** The current hue as a gradient, with ink on top. */
export function Fill({ children, style, ...props }: ViewProps): ReactNode {
  const { hue } = useTheme();
  return (
    <LinearGradient
      colors={[hue.from, hue.to]}
      start={topLeft}
      end={bottomRight}
      style={style}
      {...props}
    >
      <OnFill>{children}</OnFill>
    </LinearGradient>
  );
}

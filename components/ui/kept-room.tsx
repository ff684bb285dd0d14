import { useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

/**
 * Room for words that come and go, so that the controls below stay under the finger. If they ever
 * need more than `height`, it keeps that too.
 */
export function KeptRoom({ height, style, ...props }: ViewProps & { height: number }): ReactNode {
  const [grown, setGrown] = useState<{ width: number; height: number }>();
  const minHeight = Math.max(height, grown?.height ?? 0);
  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (grown && grown.width !== layout.width) setGrown(undefined);
    else if (layout.height > minHeight + 1)
      setGrown({ width: layout.width, height: layout.height });
  }
  return <View style={[style, { minHeight }]} onLayout={measure} {...props} />;
}

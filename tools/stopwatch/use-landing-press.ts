import { useEffect, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';
import type { ControlProps } from '@/components/ui/touchable';

type Handlers = Pick<ControlProps, 'onPress' | 'onPressIn' | 'onPressOut' | 'haptic'>;

// A browser's click can come this long after the finger lifts.
const clickGraceMs = 400;

/** Acts when the finger lands. A screen reader sends only `onPress`, which acts if nothing landed. */
export function useLandingPress(act: (timestamp?: number) => void): Handlers {
  const landed = useRef(false);
  const forgetting = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(forgetting.current), []);
  return {
    haptic: 'none',
    onPressIn(event: GestureResponderEvent) {
      clearTimeout(forgetting.current);
      landed.current = true;
      act(event.nativeEvent.timestamp);
    },
    onPressOut() {
      // A finger that slid off gets no `onPress`.
      forgetting.current = setTimeout(() => (landed.current = false), clickGraceMs);
    },
    onPress() {
      if (!landed.current) act();
      landed.current = false;
    },
  };
}

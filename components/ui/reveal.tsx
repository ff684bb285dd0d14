import { createContext, use, useRef, type ReactNode, type RefObject } from 'react';
import { View, type ScrollView, type ScrollViewProps } from 'react-native';
import { size, space } from '@/constants/tokens';
import { FormScroll } from './keyboard';

const Scroller = createContext<RefObject<ScrollView | null> | undefined>(undefined);

export function RevealingScroll(props: ScrollViewProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  return (
    <Scroller value={scroller}>
      <FormScroll ref={scroller} keyboardShouldPersistTaps="handled" {...props} />
    </Scroller>
  );
}

const roomForOpener = size.control + 2 * space.lg;

/** A direct child of a Screen that scrolls into sight as it appears, with the button above it. */
export function Reveal({ children }: { children: ReactNode }): ReactNode {
  const scroller = use(Scroller);
  const revealed = useRef(false);
  return (
    <View
      onLayout={({ nativeEvent }) => {
        if (!revealed.current)
          scroller?.current?.scrollTo({ y: nativeEvent.layout.y - roomForOpener });
        revealed.current = true;
      }}
    >
      {children}
    </View>
  );
}

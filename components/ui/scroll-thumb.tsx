import { useEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
import {
  StyleSheet,
  View,
  type FlatList,
  type NativeScrollEvent,
  type ViewStyle,
} from 'react-native';
import { ink } from '@/constants/palette';
import { radius, size, space, stroke } from '@/constants/tokens';
import { OnFill, useTheme } from '@/contexts/theme';
import { useSignal } from '@/hooks/use-signal';
import { createSignal, type Signal } from '@/lib/signal';
import { Icon } from './icon';

/** How far a list has scrolled, how far it can, and how much of it is in sight. */
type Scrolled = { offset: number; range: number; height: number };

type Props = { scrolled: Signal<Scrolled | undefined>; onDrag: (offset: number) => void };

const lingerMs = 1500;
const fewestScreens = 5;

/**
 * A thumb that shows while a long list moves. Dragging it reaches any row, as a phone's own scroll
 * bar may not. Put `thumb` after the list, in a view of the list's size.
 */
export function useScrollThumb(list: RefObject<Pick<FlatList, 'scrollToOffset'> | null>): {
  thumb: ReactNode;
  follow: (
    scroll: Pick<NativeScrollEvent, 'contentOffset' | 'contentSize' | 'layoutMeasurement'>,
  ) => void;
} {
  const [scrolled] = useState(() => createSignal<Scrolled | undefined>(undefined));
  return {
    thumb: (
      <ScrollThumb
        scrolled={scrolled}
        onDrag={(offset) => list.current?.scrollToOffset({ offset, animated: false })}
      />
    ),
    follow: ({ contentOffset, contentSize, layoutMeasurement: { height } }) =>
      scrolled.set({ offset: contentOffset.y, range: contentSize.height - height, height }),
  };
}

function ScrollThumb({ scrolled, onDrag }: Props): ReactNode {
  const { hue } = useTheme();
  const position = useSignal(scrolled);
  const [held, setHeld] = useState(false);
  const grip = useRef(0);
  useEffect(() => {
    if (held || !position) return;
    const hiding = setTimeout(() => scrolled.set(undefined), lingerMs);
    return () => clearTimeout(hiding);
  }, [scrolled, position, held]);
  if (!position || position.range < fewestScreens * position.height) return null;

  const travel = position.height - size.target;
  const withinTravel = (top: number): number => Math.min(travel, Math.max(0, top));
  const top = withinTravel((travel * position.offset) / position.range);
  return (
    <View
      aria-hidden
      testID="scroll-thumb"
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent }) => {
        grip.current = nativeEvent.pageY - top;
        setHeld(true);
      }}
      onResponderMove={({ nativeEvent }) =>
        onDrag((position.range * withinTravel(nativeEvent.pageY - grip.current)) / travel)
      }
      onResponderRelease={() => setHeld(false)}
      onResponderTerminate={() => setHeld(false)}
      style={[styles.thumb, { top, backgroundColor: held ? hue.to : hue.from }]}
    >
      <OnFill>
        <Icon name="unfold-more" size={18} />
      </OnFill>
    </View>
  );
}

const styles = StyleSheet.create({
  // It lies mostly in the screen's margin, clear of the buttons at the end of a row.
  thumb: {
    position: 'absolute',
    right: -space.lg,
    width: 26,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: stroke.thin,
    borderColor: ink,
    borderRadius: radius.control,
    ...({ touchAction: 'none', userSelect: 'none' } as ViewStyle),
  },
});

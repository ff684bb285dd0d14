import { useEffect, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps, type TextStyle } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useFrameCallback,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { useInView } from '@/hooks/use-in-view';
import { readLive, turnDegrees, type LiveClock } from './live-clock';

// These repaint on the UI thread, with no React render, and only while they can be seen.

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

function useLiveMs({ baseMs, sinceMono }: LiveClock): SharedValue<number> {
  const moving = useInView() && sinceMono !== null;
  const ms = useSharedValue(baseMs);
  const zeroAt = useSharedValue<number | null>(null);
  // A frame can still arrive after Stop, so the callback checks for itself.
  const frames = useFrameCallback(() => {
    'worklet';
    const zero = zeroAt.get();
    if (zero !== null) ms.set(performance.now() - zero);
  }, false);

  useEffect(() => {
    const reading = readLive({ baseMs, sinceMono });
    const sentAt = Date.now();
    // The UI thread's monotonic clock has its own zero on iOS, so the wall clock times the hop.
    scheduleOnUI(() => {
      'worklet';
      const current = moving ? reading + Math.max(0, Date.now() - sentAt) : reading;
      zeroAt.set(moving ? performance.now() - current : null);
      ms.set(current);
    });
    frames.setActive(moving);
  }, [baseMs, sinceMono, moving, frames, ms, zeroAt]);
  return ms;
}

type TextProps = {
  clock: LiveClock;
  /** A worklet. */
  format: (ms: number) => string;
  /** It must give a width and a height, so that new digits never move anything. */
  style: TextStyle;
};

export function LiveText({ clock, format, style }: TextProps): ReactNode {
  const ms = useLiveMs(clock);
  const animatedProps = useAnimatedProps(() => {
    const text = format(ms.get());
    return { text, defaultValue: text } as TextInputProps;
  });
  return (
    <AnimatedTextInput
      animatedProps={animatedProps}
      editable={false}
      accessible={false}
      importantForAccessibility="no"
      allowFontScaling={false}
      style={[style, styles.text]}
    />
  );
}

type TurnProps = {
  clock: LiveClock;
  periodMs: number;
  from?: number;
  to?: number;
  children: ReactNode;
};

/** Fills its parent and turns about its centre, once per period. */
export function LiveTurn({ clock, periodMs, from = 0, to = 360, children }: TurnProps): ReactNode {
  const ms = useLiveMs(clock);
  const turn = useAnimatedStyle(() => ({
    transform: [{ rotate: `${turnDegrees(ms.get(), periodMs, from, to)}deg` }],
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, turn]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  text: {
    padding: 0,
    includeFontPadding: false,
    textAlignVertical: 'center',
    pointerEvents: 'none',
  },
});

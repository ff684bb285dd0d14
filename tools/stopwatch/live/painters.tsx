import { useLayoutEffect, type ReactNode } from 'react';
import {
  StyleSheet,
  Text,
  TextInput,
  View,
  type TextInputProps,
  type TextStyle,
} from 'react-native';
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
// A clock at rest is drawn by React, because Reanimated can drop an animated value that has settled.

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

function useLiveMs({ offsetMs }: LiveClock): SharedValue<number> {
  const inView = useInView();
  const ms = useSharedValue(() => readLive({ offsetMs, moving: true }));
  const zeroAt = useSharedValue<number | null>(null);
  // A frame can still arrive after it is switched off, so the callback checks for itself.
  const frames = useFrameCallback(() => {
    'worklet';
    const zero = zeroAt.get();
    if (zero !== null) ms.set(performance.now() - zero);
  }, false);

  useLayoutEffect(() => {
    const reading = readLive({ offsetMs, moving: true });
    const sentAt = Date.now();
    // The UI thread's monotonic clock has its own zero on iOS, so the wall clock times the hop.
    scheduleOnUI(() => {
      'worklet';
      const current = inView ? reading + Math.max(0, Date.now() - sentAt) : reading;
      zeroAt.set(inView ? performance.now() - current : null);
      ms.set(current);
    });
    frames.setActive(inView);
  }, [offsetMs, inView, frames, ms, zeroAt]);
  return ms;
}

type TextProps = {
  clock: LiveClock;
  /** A worklet. */
  format: (ms: number) => string;
  /** It must give a width and a height, so that new digits never move anything. */
  style: TextStyle;
};

export function LiveText(props: TextProps): ReactNode {
  const { clock, format, style } = props;
  if (clock.moving) return <MovingText {...props} />;
  return (
    <View style={[styles.still, { width: style.width, height: style.height }]}>
      <Text allowFontScaling={false} style={[style, styles.text, styles.stillText]}>
        {format(clock.offsetMs)}
      </Text>
    </View>
  );
}

function MovingText({ clock, format, style }: TextProps): ReactNode {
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
export function LiveTurn({ from = 0, to = 360, ...props }: TurnProps): ReactNode {
  const { clock, periodMs, children } = props;
  if (clock.moving) return <MovingTurn {...props} from={from} to={to} />;
  const rotate = `${turnDegrees(clock.offsetMs, periodMs, from, to)}deg`;
  return <View style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}>{children}</View>;
}

function MovingTurn({ clock, periodMs, from, to, children }: Required<TurnProps>): ReactNode {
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
  still: { justifyContent: 'center' },
  stillText: { height: 'auto' },
});

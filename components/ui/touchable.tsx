import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { onFill, paper } from '@/constants/palette';
import { OnFill, useTheme } from '@/contexts/theme';
import { vibrate, type Haptic } from '@/lib/device/haptics';
import { admitLanding, admitPress, isPointed } from './press-rule';

export type ControlProps = Omit<PressableProps, 'onPress' | 'style' | 'children' | 'disabled'> & {
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  /** Takes the place of `onPress` for a key or a screen reader, where fingers are followed apart. */
  onActivate?: () => void;
  /** Meant to be tapped in a burst, as a key is, or has a rule of its own for quick taps. */
  repeatable?: boolean;
  disabled?: boolean;
  haptic?: Haptic | 'none';
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
};

/** For a control in a list: long enough that the start of a scroll does not light it up. */
export const scrollGraceMs = 60;

type BareProps = Omit<ControlProps, 'style'> & Pick<PressableProps, 'style' | 'children'>;

type KeyEvent = GestureResponderEvent & { key: string };

/** The behaviour that every control shares, with no look of its own. */
export function Control({
  label,
  role = 'button',
  haptic = 'press',
  repeatable = false,
  onPress,
  onActivate,
  onPressIn,
  ...props
}: BareProps): ReactNode {
  function press(pointed: boolean): void {
    if (haptic !== 'none') vibrate(haptic);
    if (pointed || !onActivate) onPress();
    else onActivate();
  }
  // react-native-web waits 50 ms before a press begins, and answers Space on buttons only.
  const browserProps = {
    delayPressIn: 0,
    onKeyDown(event: KeyEvent) {
      if (event.key !== ' ' || role === 'button' || props.disabled) return;
      event.preventDefault();
      press(false);
    },
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPressIn={(event) => admitLanding(event, repeatable) && onPressIn?.(event)}
      onPress={(event) => admitPress(event, repeatable) && press(isPointed(event))}
      // Without this, VoiceOver presses by faking a touch.
      onAccessibilityTap={props.disabled ? undefined : () => press(false)}
      {...browserProps}
      {...props}
    />
  );
}

type Props = ControlProps & {
  /** A colour behind the content, which turns its text to ink. */
  fill?: string;
  children: ReactNode;
};

/** A flat control. It lights up while pressed. */
export function Touchable({ fill, style, children, ...props }: Props): ReactNode {
  const { colours, hue } = useTheme();
  const pressedFill = colours === onFill && fill === undefined ? paper : hue.to;
  return (
    <Control
      {...props}
      style={({ pressed }) => [
        style,
        (pressed || fill !== undefined) && { backgroundColor: pressed ? pressedFill : fill },
      ]}
    >
      {({ pressed }) => <OnFill when={pressed || fill !== undefined}>{children}</OnFill>}
    </Control>
  );
}

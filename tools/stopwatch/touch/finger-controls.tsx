import { useRef, useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { doubleTap } from '@/components/ui/press-rule';
import type { ControlProps } from '@/components/ui/touchable';
import { useFingers } from './fingers';
import { createBounceCheck, ignore, onLanding, onTap, type Act, type Follow } from './gestures';

export type Behaviour = Omit<ControlProps, 'label'>;

type Options = { disabled?: boolean; within?: RefObject<View | null> };

const leaveToFingers = (): void => undefined;

/** Props for a kit control that `follow` works. A screen reader or a key runs `act` instead. */
export function useFingerControl(follow: Follow, act: Act, options: Options = {}): Behaviour {
  const { disabled, within } = options;
  return {
    ...useFingers(disabled ? ignore : follow, within),
    disabled,
    repeatable: true,
    haptic: 'none',
    onPress: leaveToFingers,
    onActivate: () => act(),
  };
}

/** Props for a control that acts once for each finger, as it lands. */
export function useLandingPress(act: Act, disabled?: boolean): Behaviour {
  return useFingerControl(onLanding(act), act, { disabled });
}

/** Props for an ordinary button that must also answer while another finger rests on the screen. */
export function useGripProofPress(press: () => void, disabled = false): Behaviour {
  const pressed = useRef(false);
  const [isBounce] = useState(() => createBounceCheck(doubleTap.ms));
  const fingers = useFingers((landing) => {
    pressed.current = false;
    if (landing.alone || disabled) return {};
    return onTap((timestamp) => {
      if (!pressed.current && !isBounce(timestamp)) press();
    })(landing);
  });
  return {
    ...fingers,
    disabled,
    onPress() {
      pressed.current = true;
      press();
    },
  };
}

/** Goes around a screen's finger controls, so that a finger resting between them blocks none. */
export function FingerField({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} {...useFingers(ignore)} style={[styles.field, style]} />;
}

const styles = StyleSheet.create({ field: { flex: 1 } });

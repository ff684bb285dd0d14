import type { ReactNode, Ref } from 'react';
import { StyleSheet, type ScrollView, type ScrollViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  useKeyboardState,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { space } from '@/constants/tokens';

type Parent = { children: ReactNode };

// Android draws edge to edge and no longer resizes for the keyboard, so both phones do it here.

export function KeyboardRoot({ children }: Parent): ReactNode {
  return <KeyboardProvider preload={false}>{children}</KeyboardProvider>;
}

/** Fills its parent, which must start at the top of the window, down to the keyboard. */
export function AboveKeyboard({ children }: Parent): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** Scrolls the focused field, and the message under it, clear of the keyboard. */
export function FormScroll({
  ref,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  return (
    <KeyboardAwareScrollView
      ref={ref as Ref<KeyboardAwareScrollViewRef>}
      bottomOffset={2 * space.xxl}
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}

export function useKeyboardOpen(): boolean {
  return useKeyboardState((state) => state.isVisible);
}

export function useKeyboardHeight(): number {
  return useKeyboardState((state) => (state.isVisible ? state.height : 0));
}

const styles = StyleSheet.create({ fill: { flex: 1, pointerEvents: 'box-none' } });

import type { ReactNode } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  useKeyboardState,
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
export function FormScroll(props: ScrollViewProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={2 * space.xxl}
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}

export function useKeyboardOpen(): boolean {
  return useKeyboardState((state) => state.isVisible);
}

const styles = StyleSheet.create({ fill: { flex: 1, pointerEvents: 'box-none' } });

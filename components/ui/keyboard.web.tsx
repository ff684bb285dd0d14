import { ScrollView, StyleSheet, View } from 'react-native';
import type * as Phone from './keyboard';

// A browser resizes the page for its keyboard and scrolls to the focused field by itself.

export const KeyboardRoot: typeof Phone.KeyboardRoot = ({ children }) => children;

export const AboveKeyboard: typeof Phone.AboveKeyboard = ({ children }) => (
  <View style={styles.fill}>{children}</View>
);

export const FormScroll: typeof Phone.FormScroll = (props) => (
  <ScrollView tabIndex={0} {...props} />
);

export const useKeyboardOpen: typeof Phone.useKeyboardOpen = () => false;

export const useKeyboardHeight: typeof Phone.useKeyboardHeight = () => 0;

const styles = StyleSheet.create({ fill: { flex: 1, pointerEvents: 'box-none' } });

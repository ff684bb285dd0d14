import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { depth, radius, size, space, stroke } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { onErase } from '@/lib/db/lifecycle';
import { announce } from '@/lib/device/announce';
import { Button } from './button';
import { useContentWidth } from './layout';
import { Text } from './text';

const noticeMs = 2500;
const undoMs = 5000;
// Above the tabs with their running strip, and above the stopwatch's buttons.
const clearOfButtons = 164;

export function showToast(message: string, onUndo?: () => void): void {
  announce(onUndo ? `${message}. Undo is available.` : message);
  Toast.show({
    type: 'notice',
    text1: message,
    visibilityTime: onUndo ? undoMs : noticeMs,
    props: { onUndo },
  });
}

function hideToast(): void {
  Toast.hide();
}

const config = {
  notice: ({ isVisible, text1, props }: ToastConfigParams<{ onUndo?: () => void }>) =>
    isVisible && <Notice message={text1} onUndo={props.onUndo} />,
};

export function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  useEffect(() => onErase(hideToast), []);
  return (
    <Toast
      config={config}
      type="notice"
      position="bottom"
      bottomOffset={bottom + clearOfButtons}
      swipeable={false}
    />
  );
}

function Notice({ message, onUndo }: { message?: string; onUndo?: () => void }): ReactNode {
  const { colours, hue } = useTheme();
  const { width } = useContentWidth();
  const look = {
    maxWidth: width - depth.tile,
    backgroundColor: colours.surface,
    borderColor: colours.outline,
    boxShadow: `${depth.tile}px ${depth.tile}px 0 ${hue.shadow}`,
  };
  return (
    <View testID="toast" style={[styles.notice, look, !onUndo && styles.untouchable]}>
      <Text variant="strong" style={styles.message}>
        {message}
      </Text>
      {onUndo && (
        <Button
          label="Undo"
          onPress={() => {
            hideToast();
            onUndo();
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.control,
    padding: space.sm,
    borderWidth: stroke.thick,
    borderRadius: radius.card,
  },
  untouchable: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingHorizontal: space.sm },
});

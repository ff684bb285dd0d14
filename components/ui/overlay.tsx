import { useId, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import {
  Keyboard,
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { schemes } from '@/constants/palette';
import { space } from '@/constants/tokens';
import { ThemeContext, useTheme } from '@/contexts/theme';
import { useSignal } from '@/hooks/use-signal';
import { createSignal } from '@/lib/signal';
import { AboveKeyboard } from './keyboard';
import { Enter } from './motion';
import { coveredProps, useOverlayFocus } from './overlay-focus';

const openOverlays = createSignal<readonly string[]>([]);

export function useOverlayOpen(): boolean {
  return useSignal(openOverlays).length > 0;
}

/** Draws overlays above the app. They are not native modals, which iOS cannot open back to back. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const covered = useOverlayOpen();
  return (
    <Portal.Host>
      <View style={styles.fill} {...coveredProps(covered)}>
        {children}
      </View>
    </Portal.Host>
  );
}

type Props = {
  label: string;
  role?: 'dialog' | 'alertdialog';
  placement: 'bottom' | 'centre';
  style?: StyleProp<ViewStyle>;
  onDismiss: () => void;
  children: ReactNode;
};

/** A panel over a dimmed app, open for as long as it is mounted. */
export function Overlay(props: Props): ReactNode {
  const theme = useTheme();
  const id = useId();
  useLayoutEffect(() => {
    Keyboard.dismiss();
    openOverlays.set([...openOverlays.get(), id]);
    return () => openOverlays.set(openOverlays.get().filter((open) => open !== id));
  }, [id]);
  return (
    <Portal>
      <ThemeContext value={{ ...theme, colours: schemes[theme.scheme] }}>
        <Panel {...props} id={id} />
      </ThemeContext>
    </Portal>
  );
}

function Panel({
  id,
  label,
  role = 'dialog',
  placement,
  style,
  onDismiss,
  children,
}: Props & { id: string }): ReactNode {
  const onTop = useSignal(openOverlays).at(-1) === id;
  const { top } = useSafeAreaInsets();
  const [room, setRoom] = useState(useWindowDimensions().height);
  const panel = useRef<View>(null);
  useOverlayFocus(panel, onTop ? onDismiss : undefined);
  return (
    <View style={styles.fill} {...coveredProps(!onTop)}>
      <AboveKeyboard>
        <View style={styles.fill} onLayout={(event) => setRoom(event.nativeEvent.layout.height)}>
          <Modal
            visible
            onDismiss={onDismiss}
            overlayAccessibilityLabel="Dismiss"
            style={styles[placement]}
          >
            <Enter effect="rise">
              <View
                ref={panel}
                role={role}
                aria-modal
                aria-label={label}
                tabIndex={-1}
                style={[styles.panel, { maxHeight: room - top - 2 * space.xl }, style]}
              >
                {children}
              </View>
            </Enter>
          </Modal>
        </View>
      </AboveKeyboard>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bottom: { justifyContent: 'flex-end', alignItems: 'center', marginBottom: 0, overflow: 'hidden' },
  centre: { justifyContent: 'center', alignItems: 'center' },
  panel: { outlineStyle: 'solid', outlineWidth: 0 },
});

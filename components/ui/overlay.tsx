import { useId, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import {
  Keyboard,
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { backdrop, schemes } from '@/constants/palette';
import { size, space } from '@/constants/tokens';
import { ThemeContext, useTheme } from '@/contexts/theme';
import { useSignal } from '@/hooks/use-signal';
import { createSignal } from '@/lib/signal';
import { AboveKeyboard } from './keyboard';
import { Enter } from './motion';
import { coveredProps, useOverlayFocus } from './overlay-focus';
import { Portal, PortalHost } from './portal';
import { TapShield } from './tap-shield';
import { Control } from './touchable';

const openOverlays = createSignal<readonly string[]>([]);

export function useOverlayOpen(): boolean {
  return useSignal(openOverlays).length > 0;
}

/** Draws overlays above the app. They are not native modals, which iOS cannot open back to back. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const covered = useOverlayOpen();
  return (
    <>
      <PortalHost>
        <View style={styles.fill} {...coveredProps(covered)}>
          {children}
        </View>
      </PortalHost>
      <TapShield />
    </>
  );
}

type Props = {
  label: string;
  role?: 'dialog' | 'alertdialog';
  placement: 'bottom' | 'centre';
  style?: StyleProp<ViewStyle>;
  /** For the backdrop, Back and Escape. Without it, only the panel's own buttons close it. */
  onDismiss?: () => void;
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
  const margin = top + size.toastRoom + space.xs;
  const maxHeight = room - (placement === 'centre' ? 2 : 1) * margin;
  const panel = useRef<View>(null);
  useOverlayFocus(panel, onTop, onDismiss);
  return (
    <View style={styles.dimmed} onAccessibilityEscape={onDismiss} {...coveredProps(!onTop)}>
      {onDismiss && (
        <Control
          label="Dismiss"
          testID="modal-backdrop"
          haptic="none"
          importantForAccessibility="no"
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
      )}
      <AboveKeyboard>
        <View
          style={[styles.stage, styles[placement]]}
          onLayout={(event) => setRoom(event.nativeEvent.layout.height)}
        >
          <Enter effect="rise">
            <View
              ref={panel}
              role={role}
              aria-modal
              aria-label={label}
              tabIndex={-1}
              style={[styles.panel, { maxHeight }, style]}
            >
              {children}
            </View>
          </Enter>
        </View>
      </AboveKeyboard>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dimmed: { flex: 1, backgroundColor: backdrop },
  stage: { flex: 1, alignItems: 'center', overflow: 'hidden', pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  centre: { justifyContent: 'center' },
  panel: { outlineStyle: 'solid', outlineWidth: 0 },
});

import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { schemes } from '@/constants/palette';
import { radius, size, space, stroke } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { ConfirmDialog } from './confirm-dialog';
import { Fill } from './fill';
import { IconButton } from './icon-button';
import { useKeyboardOpen } from './keyboard';
import { useContentWidth } from './layout';
import { Overlay } from './overlay';
import { Text } from './text';

type Props = {
  title: string;
  /** Without it there is no Close, and the backdrop, Back and Escape do nothing. */
  onClose?: () => void;
  /** Typed text would be lost, so closing asks first. */
  unsaved?: boolean;
  /** False when the content is a List. */
  scroll?: boolean;
  /** Takes the full height, for content whose length changes as the user types. */
  tall?: boolean;
  children: ReactNode;
};

/**
 * Open for as long as it is mounted. Its content reaches the screen one render late, so keep the
 * state of a text field in a component inside the sheet, or the cursor jumps on a phone.
 */
export function Sheet({
  title,
  onClose,
  unsaved,
  scroll = true,
  tall,
  children,
}: Props): ReactNode {
  const colours = schemes[useTheme().scheme];
  const { width } = useContentWidth(size.readableWidth);
  const { bottom } = useSafeAreaInsets();
  const keyboardOpen = useKeyboardOpen();
  const [asking, setAsking] = useState(false);
  const close = onClose && unsaved ? (): void => setAsking(true) : onClose;
  const end = { paddingBottom: space.lg + (keyboardOpen ? 0 : bottom) };
  return (
    <>
      <Overlay
        label={title}
        placement="bottom"
        onDismiss={close}
        style={[
          styles.sheet,
          {
            width: width + 2 * space.lg,
            backgroundColor: colours.background,
            borderColor: colours.outline,
          },
          tall && styles.tall,
        ]}
      >
        <Fill style={styles.header}>
          <Text variant="heading" role="heading" aria-level={2} grow>
            {title}
          </Text>
          {close && <IconButton icon="close" label="Close" onPress={close} />}
        </Fill>
        <View style={[styles.rule, { backgroundColor: colours.outline }]} />
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, end]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.flexible, end]}>{children}</View>
        )}
      </Overlay>
      {asking && onClose && (
        <ConfirmDialog
          title="Discard changes?"
          message="What you typed has not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={onClose}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopWidth: stroke.thick,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    overflow: 'hidden',
  },
  tall: { height: 720 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.target + 2 * space.xs,
    padding: space.xs,
    paddingLeft: space.lg,
  },
  rule: { height: stroke.thick },
  content: { padding: space.lg, gap: space.lg },
  flexible: { flexGrow: 1, flexShrink: 1 },
});

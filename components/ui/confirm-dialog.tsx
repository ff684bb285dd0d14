import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { schemes } from '@/constants/palette';
import { depth, radius, size, space, stroke } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { Button } from './button';
import { Row, useContentWidth } from './layout';
import { Overlay } from './overlay';
import { SlowToArm } from './slow-to-arm';
import { Text } from './text';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  /** Called for either answer. */
  onClose: () => void;
};

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
}: Props): ReactNode {
  const { scheme, hue } = useTheme();
  const colours = schemes[scheme];
  const { width } = useContentWidth(size.dialogWidth);
  const look = {
    width: width - depth.hero,
    backgroundColor: colours.background,
    borderColor: colours.outline,
    boxShadow: `${depth.hero}px ${depth.hero}px 0 ${hue.shadow}`,
  };
  return (
    <Overlay
      label={title}
      role="alertdialog"
      placement="centre"
      onDismiss={onClose}
      style={[styles.dialog, look]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Text variant="large" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text>{message}</Text>
        <Row wrap gap="md" align="flex-start">
          <Button variant="plain" grow label={cancelLabel} onPress={onClose} />
          <SlowToArm>
            <Button
              variant="danger"
              label={confirmLabel}
              onPress={() => {
                onClose();
                onConfirm();
              }}
            />
          </SlowToArm>
        </Row>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { borderWidth: stroke.thick, borderRadius: radius.card },
  content: { padding: space.lg, gap: space.lg },
});

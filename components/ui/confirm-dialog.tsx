import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { schemes } from '@/constants/palette';
import { depth, radius, space, stroke } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { Button } from './button';
import { Row, useContentWidth } from './layout';
import { Overlay } from './overlay';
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

const widest = 420;
const armingMs = 600;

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
  const { width } = useContentWidth(widest);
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

/** Out of a finger's reach until the question can have been seen. Keys and screen readers pass. */
function SlowToArm({ children }: { children: ReactNode }): ReactNode {
  const [armed, setArmed] = useState(false);
  useEffect(() => {
    const arming = setTimeout(() => setArmed(true), armingMs);
    return () => clearTimeout(arming);
  }, []);
  return (
    <View collapsable={false} style={[styles.grow, !armed && styles.unarmed]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1, flexShrink: 1 },
  unarmed: { pointerEvents: 'box-only' },
  dialog: { borderWidth: stroke.thick, borderRadius: radius.card },
  content: { padding: space.lg, gap: space.lg },
});

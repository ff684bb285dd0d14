import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { depth, radius, size, space, stroke } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { Icon } from './icon';
import { KeptRoom } from './kept-room';
import { Row } from './layout';
import { lineHeightOf, Text } from './text';

export type FieldProps = {
  /** Shown above the control, and its accessible name. */
  label: string;
  hideLabel?: boolean;
  error?: string;
  note?: string;
  /** The lines kept under the control for its note or error, so that nothing below it moves. */
  messageLines?: number;
  disabled?: boolean;
};

/** A label, a control, and the words under it. */
export function Field({
  label,
  hideLabel,
  error,
  note,
  messageLines = 0,
  grow,
  children,
}: FieldProps & { grow?: boolean; children: ReactNode }): ReactNode {
  const keptHeight = messageLines * lineHeightOf('caption', useTheme().textScale);
  useAnnouncement(error);
  const message = error ? (
    <ErrorText>{error}</ErrorText>
  ) : note ? (
    <Text variant="caption" tone="quiet">
      {note}
    </Text>
  ) : null;
  return (
    <View style={grow && styles.grow}>
      {!hideLabel && (
        <Text
          variant="label"
          accessible={false}
          importantForAccessibility="no"
          style={styles.label}
        >
          {label}
        </Text>
      )}
      {children}
      {keptHeight > 0 ? (
        <KeptRoom height={keptHeight} style={[styles.message, styles.kept]}>
          {message}
        </KeptRoom>
      ) : (
        message && <View style={styles.message}>{message}</View>
      )}
    </View>
  );
}

export function ErrorText({ children }: { children: string }): ReactNode {
  return (
    <Row gap="xs" align="flex-start">
      <Icon name="error" size={18} tone="error" />
      <Text variant="caption" tone="error" grow>
        {children}
      </Text>
    </Row>
  );
}

type FrameProps = ViewProps & { focused?: boolean; invalid?: boolean; disabled?: boolean };

/** The outlined box of a field. Focus gives it a shadow in the tool's hue. */
export function FieldFrame({ focused, invalid, disabled, style, ...props }: FrameProps): ReactNode {
  const { colours, hue } = useTheme();
  return (
    <View
      style={[
        styles.frame,
        {
          backgroundColor: colours.surface,
          borderColor: colours[invalid ? 'error' : disabled ? 'quiet' : 'outline'],
        },
        focused && { boxShadow: `${depth.tile}px ${depth.tile}px 0 ${hue.shadow}` },
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  label: { marginBottom: space.sm },
  message: { marginTop: space.xs },
  // Part of a kept line lies in the gap before the next field.
  kept: { marginBottom: -space.sm, pointerEvents: 'none' },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.control,
    borderWidth: stroke.thin,
    borderRadius: radius.control,
  },
  disabled: { borderStyle: 'dashed' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { depth, radius, size, stroke } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { Icon } from './icon';
import { Row, Stack } from './layout';
import { withSteadyFrame } from './steady-frame';
import { Text } from './text';

export type FieldProps = {
  /** Shown above the control, and its accessible name. */
  label: string;
  hideLabel?: boolean;
  error?: string;
  note?: string;
  disabled?: boolean;
};

/** A label, a control, and the words under it. */
export const Field = withSteadyFrame(FieldBox);

function FieldBox({
  label,
  hideLabel,
  error,
  note,
  grow,
  children,
}: FieldProps & { grow?: boolean; children: ReactNode }): ReactNode {
  useAnnouncement(error);
  return (
    <Stack gap="sm" grow={grow}>
      {!hideLabel && (
        <Text variant="label" accessible={false} importantForAccessibility="no">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <ErrorText>{error}</ErrorText>
      ) : note ? (
        <Text variant="caption" tone="quiet">
          {note}
        </Text>
      ) : null}
    </Stack>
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
export const FieldFrame = withSteadyFrame(FieldFrameBox);

function FieldFrameBox({ focused, invalid, disabled, style, ...props }: FrameProps): ReactNode {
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
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.control,
    borderWidth: stroke.thin,
    borderRadius: radius.control,
  },
  disabled: { borderStyle: 'dashed' },
});

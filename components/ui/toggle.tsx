import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ink } from '@/constants/palette';
import { radius, size, space, stroke } from '@/constants/tokens';
import { OnFill, useTheme } from '@/contexts/theme';
import { Icon } from './icon';
import { Text } from './text';
import { scrollGraceMs, Touchable, type ControlProps } from './touchable';

type Props = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

/** A setting that takes effect at once. */
export function Switch({ label, value, onChange, disabled }: Props): ReactNode {
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Text variant="strong" tone={disabled ? 'quiet' : 'text'} grow>
        {label}
      </Text>
      <Box on={value} disabled={disabled} shape="track">
        <Thumb />
      </Box>
    </Touchable>
  );
}

type CheckboxProps = Props &
  Omit<ControlProps, 'onPress'> & {
    /** Shown in place of the label. */
    children?: ReactNode;
  };

export function Checkbox({
  label,
  value,
  onChange,
  disabled,
  style,
  children,
  ...control
}: CheckboxProps): ReactNode {
  return (
    <Touchable
      {...control}
      unstable_pressDelay={scrollGraceMs}
      role="checkbox"
      label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
    >
      <Box on={value} disabled={disabled} shape="box">
        <View style={!value && styles.unticked}>
          <Icon name="check" size={22} />
        </View>
      </Box>
      {children ?? (
        <Text variant="strong" tone={disabled ? 'quiet' : 'text'} grow>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

type BoxProps = { on: boolean; disabled?: boolean; shape: 'box' | 'track'; children: ReactNode };

function Box({ on, disabled, shape, children }: BoxProps): ReactNode {
  const { colours, hue } = useTheme();
  return (
    <View
      style={[
        styles.outlined,
        styles[shape],
        {
          backgroundColor: on ? hue.from : colours.surface,
          borderColor: on ? ink : colours.outline,
        },
        on && shape === 'track' && styles.thumbAtEnd,
        disabled && styles.disabled,
      ]}
    >
      <OnFill when={on}>{children}</OnFill>
    </View>
  );
}

function Thumb(): ReactNode {
  return <View style={[styles.thumb, { backgroundColor: useTheme().colours.text }]} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.target,
    borderRadius: radius.control,
  },
  outlined: { borderWidth: stroke.thin, borderRadius: radius.control, justifyContent: 'center' },
  box: { width: 28, height: 28, alignItems: 'center' },
  // Unseen rather than absent, so that a tick in a long list needs no layout.
  unticked: { opacity: 0 },
  track: { width: 56, height: 32, paddingHorizontal: space.xs },
  thumbAtEnd: { alignItems: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: radius.badge },
  disabled: { borderStyle: 'dashed', opacity: 0.6 },
});

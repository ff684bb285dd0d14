import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, space, stroke } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { widthInEms } from '@/lib/text/fit';
import { Field, type FieldProps } from './field';
import { scaledSize, Text } from './text';
import { Touchable } from './touchable';

export type Option<Value> = { value: Value; label: string };

export type ChoiceProps<Value> = FieldProps & {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** One choice of a few, all in sight. */
export function Segments<Value>(props: ChoiceProps<Value>): ReactNode {
  return (
    <Field label={props.label} hideLabel={props.hideLabel} error={props.error} note={props.note}>
      <SegmentBar {...props} role="radio" />
    </Field>
  );
}

/** Switches between views. */
export function Tabs<Value>(props: ChoiceProps<Value>): ReactNode {
  return <SegmentBar {...props} role="tab" />;
}

function SegmentBar<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
  error,
  role,
}: ChoiceProps<Value> & { role: 'radio' | 'tab' }): ReactNode {
  const { colours, hue, textScale } = useTheme();
  const fontSize = scaledSize('heading', textScale);
  const lines = colours[error ? 'error' : disabled ? 'quiet' : 'outline'];
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.bar, { backgroundColor: lines }]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        // Segments share a line equally, and wrap before a label would be cut.
        const labelWidth = widthInEms(option.label.toUpperCase()) * fontSize + option.label.length;
        return (
          <Touchable
            key={option.label}
            role={role}
            label={option.label}
            {...(role === 'tab' ? { 'aria-selected': chosen } : { 'aria-checked': chosen })}
            disabled={disabled}
            fill={chosen ? hue.from : undefined}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              {
                backgroundColor: colours.surface,
                minWidth: Math.max(size.target, labelWidth + 2 * space.sm),
              },
            ]}
          >
            <Text variant="heading" tone={disabled ? 'quiet' : 'text'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: stroke.thin,
    padding: stroke.thin,
    borderRadius: radius.control,
  },
  segment: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 1,
  },
});

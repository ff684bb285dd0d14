import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, size, space, stroke } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { widthInEms } from '@/lib/text/fit';
import { Field, type FieldProps } from './field';
import { withSteadyPress } from './steady-press';
import { scaledSize, Text } from './text';
import { Touchable, type ControlProps } from './touchable';

export type Option<Value> = {
  value: Value;
  label: string;
  /** Shorter words to show in a segment. */
  title?: string;
};

export type ChoiceProps<Value> = FieldProps & {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** One choice of a few, all in sight. */
export function Segments<Value>(props: ChoiceProps<Value>): ReactNode {
  return (
    <Field {...props}>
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
  const { colours } = useTheme();
  const lines = colours[error ? 'error' : disabled ? 'quiet' : 'outline'];
  return (
    <SegmentFrame role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} lines={lines}>
      {options.map((option) => (
        <Segment
          key={option.label}
          role={role}
          label={option.label}
          title={option.title ?? option.label}
          chosen={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </SegmentFrame>
  );
}

/** Joins flat controls into one bar, with `lines` showing around and between them. */
export function SegmentFrame({ lines, ...props }: ViewProps & { lines: string }): ReactNode {
  return <View {...props} style={[styles.bar, { backgroundColor: lines }]} />;
}

const Segment = withSteadyPress(SegmentFace);

function SegmentFace({
  chosen,
  title,
  ...control
}: ControlProps & { chosen: boolean; title: string }): ReactNode {
  const { colours, hue, textScale } = useTheme();
  const { role, disabled } = control;
  // Segments share a line equally, and wrap before a label would be cut.
  const labelWidth =
    widthInEms(title.toUpperCase()) * scaledSize('heading', textScale) + title.length;
  const minWidth = Math.max(size.target, labelWidth + 2 * space.sm);
  return (
    <Touchable
      {...control}
      {...(role === 'tab' ? { 'aria-selected': chosen } : { 'aria-checked': chosen })}
      fill={chosen ? hue.from : undefined}
      style={[styles.segment, { backgroundColor: colours.surface, minWidth }]}
    >
      <Text variant="heading" tone={disabled ? 'quiet' : 'text'}>
        {title}
      </Text>
    </Touchable>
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

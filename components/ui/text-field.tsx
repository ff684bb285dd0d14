import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { font, size, space } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { Field, FieldFrame, type FieldProps } from './field';
import { Icon, type IconName } from './icon';
import { scaledSize, Text } from './text';

// There is no `maxLength`: text past a limit gets a message, never a silent cut.
export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'style' | 'maxLength' | 'editable'> & {
    icon?: IconName;
    /** A unit shown after the text. */
    unit?: string;
    /** Buttons inside the box, before and after the text. */
    leading?: ReactNode;
    trailing?: ReactNode;
    /** The height of a multiline field in lines, or all the free height. */
    lines?: number | 'fill';
    centred?: boolean;
    ref?: Ref<TextInput>;
  };

export function TextField({
  label,
  hideLabel,
  error,
  note,
  disabled,
  icon,
  unit,
  leading,
  trailing,
  lines,
  centred,
  onFocus,
  onBlur,
  onChangeText,
  ...input
}: TextFieldProps): ReactNode {
  const { colours, scheme, hue, textScale } = useTheme();
  const [focused, setFocused] = useState(false);
  const fontSize = scaledSize('body', textScale);
  const fill = lines === 'fill';
  const lineHeight = fontSize * 1.25;
  return (
    <Field label={label} hideLabel={hideLabel} error={error} note={note} grow={fill}>
      <FieldFrame
        focused={focused}
        invalid={Boolean(error)}
        disabled={disabled}
        style={fill && styles.fill}
      >
        {leading}
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} tone="quiet" />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? note}
          editable={!disabled}
          multiline={lines !== undefined}
          allowFontScaling={false}
          autoComplete="off"
          disableFullscreenUI
          keyboardAppearance={scheme}
          placeholderTextColor={colours.quiet}
          cursorColor={hue.shadow}
          // SQLite would drop all that follows a pasted NUL, which nobody can see.
          onChangeText={(text) => onChangeText?.(text.replaceAll('\0', ''))}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            { fontSize, color: colours[disabled ? 'quiet' : 'text'] },
            lines !== undefined && [styles.multiline, { lineHeight }],
            typeof lines === 'number' && { height: lines * lineHeight + 2 * space.md },
            centred && styles.centred,
          ]}
          {...input}
        />
        {unit ? (
          <Text variant="strong" tone="quiet" style={styles.unit}>
            {unit}
          </Text>
        ) : null}
        {trailing}
      </FieldFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: size.target,
    minHeight: size.target,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    fontFamily: font.medium,
    // The frame shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { paddingVertical: space.md, textAlignVertical: 'top' },
  centred: { textAlign: 'center', fontFamily: font.black },
  fill: { flex: 1 },
  icon: { paddingLeft: space.md, marginRight: -space.xs },
  unit: { paddingRight: space.md },
});

import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { font, size, space } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { isLongerThan } from '@/lib/text/length';
import { Field, FieldFrame, type FieldProps } from './field';
import { Icon, type IconName } from './icon';
import { noteFieldTap } from './press-rule';
import { scaledSize, Text } from './text';
import { useEarlyLimit } from './text-limit';

const defaultLimits = { oneLine: 10_000, multiline: 100_000 };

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
    /** An edit that takes `value` past this many characters is refused whole, never cut. */
    limit?: number;
    limitMessage?: string;
    centred?: boolean;
    ref?: Ref<TextInput>;
  };

export function TextField({
  label,
  hideLabel,
  error: ownError,
  note,
  disabled,
  icon,
  unit,
  leading,
  trailing,
  lines,
  limit: ownLimit,
  limitMessage = 'That is too much text for this field.',
  messageLines,
  centred,
  ref,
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
  const box = useRef<TextInput>(null);
  useImperativeHandle(ref, () => box.current as TextInput, []);

  const limit = ownLimit ?? defaultLimits[lines === undefined ? 'oneLine' : 'multiline'];
  const text = input.value ?? '';
  const [refusedAt, setRefusedAt] = useState<string>();
  const error = refusedAt === text ? limitMessage : ownError;
  function admit(typed: string): boolean {
    // Text that is already too long can still be shortened.
    const refused =
      isLongerThan(typed, limit) && !(typed.length < text.length && isLongerThan(text, limit));
    setRefusedAt(refused ? text : undefined);
    return !refused;
  }
  const earlyLimit = useEarlyLimit(box, limit, admit);

  return (
    <Field
      {...{ label, hideLabel, error, note }}
      messageLines={messageLines ?? (hideLabel ? 0 : 1)}
      grow={fill}
    >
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
          {...earlyLimit}
          ref={box}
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
          onChangeText={(typed) => admit(typed) && onChangeText?.(typed.replaceAll('\0', ''))}
          onTouchEnd={noteFieldTap}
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
            earlyLimit.style,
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

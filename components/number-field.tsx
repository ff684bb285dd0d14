import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { size } from '@/constants/tokens';
import type { NumberInput } from '@/hooks/use-number-input';
import { flipSign } from '@/lib/numbers/parse';
import { withSteadyPress } from './ui/steady-press';
import { Text } from './ui/text';
import { TextField, type TextFieldProps } from './ui/text-field';
import { Touchable, type ControlProps } from './ui/touchable';

export type NumberFieldProps = Omit<TextFieldProps, 'value' | 'onChangeText'> & {
  input: NumberInput;
  /** Adds a ± button, since phone keypads have no minus. */
  signed?: boolean;
};

/** The one field for numbers. `error` is for faults that its own rule cannot see. */
export function NumberField({
  input,
  signed,
  error,
  note,
  trailing,
  ...field
}: NumberFieldProps): ReactNode {
  const { text, setText, reading } = input;
  const [typing, setTyping] = useState(false);
  const readingError =
    reading.kind === 'error' && !(typing && reading.unfinished) ? reading.error : undefined;
  const signButton = (
    <SignButton
      label="Change sign"
      accessibilityHint={field.label}
      onPress={() => {
        setTyping(true);
        setText(flipSign(text));
      }}
    />
  );
  return (
    <TextField
      inputMode="decimal"
      autoCorrect={false}
      value={text}
      onChangeText={setText}
      onFocus={() => setTyping(true)}
      onBlur={() => setTyping(false)}
      error={readingError ?? error}
      note={(reading.kind === 'number' && reading.note) || note}
      trailing={signed ? signButton : trailing}
      {...field}
    />
  );
}

const SignButton = withSteadyPress(SignButtonFace);

function SignButtonFace(props: ControlProps): ReactNode {
  return (
    <Touchable {...props} style={styles.sign}>
      <Text variant="large">±</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  sign: {
    width: size.control,
    minHeight: size.target,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});

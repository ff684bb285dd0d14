import type { BigNumber } from 'bignumber.js';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { size, space, stroke } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { addFractionBar, flipSign } from '@/lib/numbers/parse';
import type { TypedInput } from '@/lib/reading';
import { ReadField, type ReadFieldProps } from './read-field';
import { withSteadyPress } from './ui/steady-press';
import { Text } from './ui/text';
import { Touchable, type ControlProps } from './ui/touchable';

export type NumberFieldProps = Omit<ReadFieldProps, 'input' | 'ref'> & {
  input: TypedInput<BigNumber>;
  /** Adds a ± key, since phone keypads have no minus. */
  signed?: boolean;
  /** Adds a key for the slash, which they lack too. */
  fractions?: boolean;
};

const signKey = { label: 'Change sign', glyph: '±', edit: flipSign };
const fractionKey = { label: 'Fraction bar', glyph: 'a/b', edit: addFractionBar };

/** The one field for numbers. `error` is for faults that its own rule cannot see. */
export function NumberField({
  input,
  signed,
  fractions,
  trailing,
  ...field
}: NumberFieldProps): ReactNode {
  const box = useRef<TextInput>(null);
  const [keyUsed, setKeyUsed] = useState(false);
  const [resumed, setResumed] = useState(0);
  // After the render, or the focus would select the text that the key has just changed.
  useEffect(() => {
    if (resumed > 0) box.current?.focus();
  }, [resumed]);

  const key = signed ? signKey : fractions ? fractionKey : undefined;
  const keyButton = key && (
    <FieldKey
      label={key.label}
      glyph={key.glyph}
      accessibilityHint={field.label}
      onPress={() => {
        const text = key.edit(input.text);
        setKeyUsed(true);
        input.setText(text);
        if (!/\d$/.test(text)) setResumed(resumed + 1);
      }}
    />
  );
  return (
    <ReadField
      ref={box}
      inputMode="decimal"
      input={input}
      {...(keyUsed && { selectTextOnFocus: false })}
      trailing={keyButton ?? trailing}
      {...field}
    />
  );
}

const FieldKey = withSteadyPress(FieldKeyFace);

function FieldKeyFace({ glyph, ...props }: ControlProps & { glyph: string }): ReactNode {
  return (
    <Touchable {...props} style={[styles.key, { borderColor: useTheme().colours.outline }]}>
      <Text variant={glyph.length > 1 ? 'figure' : 'large'}>{glyph}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: {
    minWidth: size.control,
    minHeight: size.target,
    paddingHorizontal: space.xs,
    borderLeftWidth: stroke.thin,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});

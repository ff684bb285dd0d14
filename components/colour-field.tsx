import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/tokens';
import { toHex, type Notation } from '@/lib/colour/format';
import { colourPatterns, readColour } from '@/lib/colour/parse';
import { Swatch } from './swatch';
import { TextField, type TextFieldProps } from './ui/text-field';

type Props = TextFieldProps & {
  value: string;
  /** What bare numbers mean here. Every notation is read in every field. */
  notation?: Notation;
  /** Shows the colour before the text. */
  swatch?: boolean;
};

/** The one field for colours. A half-typed colour gets a hint, and an error once it is left. */
export function ColourField({ notation = 'hex', swatch, ...field }: Props): ReactNode {
  const [typing, setTyping] = useState(false);
  const reading = readColour(field.value, notation);
  const problem = reading.kind === 'error' ? reading : undefined;
  const onlyHint = typing && problem?.unfinished;
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      returnKeyType="done"
      placeholder={colourPatterns[notation]}
      onFocus={() => setTyping(true)}
      onBlur={() => setTyping(false)}
      leading={swatch && <Swatch hex={reading.rgb && toHex(reading.rgb)} style={styles.swatch} />}
      error={onlyHint ? undefined : problem?.error}
      note={problem?.error}
      {...field}
    />
  );
}

const styles = StyleSheet.create({ swatch: { width: 28, height: 28, marginLeft: space.sm } });

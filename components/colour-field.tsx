import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/tokens';
import { toHex, type Notation } from '@/lib/colour/format';
import type { Rgb } from '@/lib/colour/models';
import { colourPatterns } from '@/lib/colour/parse';
import type { TypedInput } from '@/lib/reading';
import { ReadField, type ReadFieldProps } from './read-field';
import { Swatch } from './swatch';

type Props = Omit<ReadFieldProps, 'input'> & {
  input: TypedInput<Rgb>;
  notation?: Notation;
  /** Shows the colour before the text. */
  swatch?: boolean;
};

export function ColourField({ notation = 'hex', swatch, ...field }: Props): ReactNode {
  const rgb = field.input.reading.value;
  return (
    <ReadField
      returnKeyType="done"
      placeholder={colourPatterns[notation]}
      leading={swatch && <Swatch hex={rgb && toHex(rgb)} style={styles.swatch} />}
      {...field}
    />
  );
}

const styles = StyleSheet.create({ swatch: { width: 28, height: 28, marginLeft: space.sm } });

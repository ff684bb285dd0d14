import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { stroke } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { NumberField, type NumberFieldProps } from './number-field';
import { IconButton } from './ui/icon-button';

type Props = NumberFieldProps & { min: number; max: number };

/** A whole number that can be typed, or nudged with − and +. */
export function Stepper({ min, max, ...field }: Props): ReactNode {
  const { colours } = useTheme();
  const { input, label } = field;
  const current = input.value?.toNumber();
  const step = (by: number): void =>
    input.setText(String(current === undefined ? min : current + by));
  const divider = { borderColor: colours.outline };
  return (
    <NumberField
      inputMode="numeric"
      centred
      selectTextOnFocus
      leading={
        <IconButton
          icon="remove"
          label={`Decrease ${label.toLowerCase()}`}
          disabled={current === min}
          onPress={() => step(-1)}
          style={[styles.button, styles.first, divider]}
        />
      }
      trailing={
        <IconButton
          icon="add"
          label={`Increase ${label.toLowerCase()}`}
          disabled={current === max}
          onPress={() => step(1)}
          style={[styles.button, styles.last, divider]}
        />
      }
      {...field}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: 72,
    height: 'auto',
    minHeight: 44,
    alignSelf: 'stretch',
    borderRadius: 0,
    borderStyle: 'solid',
  },
  first: { borderRightWidth: stroke.thin },
  last: { borderLeftWidth: stroke.thin },
});

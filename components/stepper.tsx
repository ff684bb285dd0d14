import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { stroke } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { useNumbers } from '@/hooks/use-numbers';
import { readNumber } from '@/lib/numbers/parse';
import { NumberField, type NumberFieldProps } from './number-field';
import { IconButton } from './ui/icon-button';

type Props = NumberFieldProps & { min: number; max: number };

/** A whole number that can be typed, or nudged with − and +. */
export function Stepper({ min, max, ...field }: Props): ReactNode {
  const { colours } = useTheme();
  const { input, label } = field;
  const { locale } = useNumbers();
  // A number that the rule refuses still steps to the nearest one allowed.
  const current = (input.reading.value ?? readNumber(input.text, locale).value)?.toNumber();
  function step(by: 1 | -1): void {
    const next = current === undefined ? min : (by > 0 ? Math.floor : Math.ceil)(current) + by;
    input.setText(String(Math.min(Math.max(next, min), max)));
  }
  const divider = { borderColor: colours.outline };
  return (
    <NumberField
      inputMode="numeric"
      centred
      selectTextOnFocus
      leading={
        <IconButton
          repeatable
          icon="remove"
          label={`Decrease ${label.toLowerCase()}`}
          disabled={current === min}
          onPress={() => step(-1)}
          style={[styles.button, styles.first, divider]}
        />
      }
      trailing={
        <IconButton
          repeatable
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

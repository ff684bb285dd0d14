import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Enter } from '@/components/ui/motion';
import { scrollGraceMs, Touchable } from '@/components/ui/touchable';
import { space } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';

type Props = {
  number: number;
  /** The parts of what a screen reader says. Empty ones are left out. */
  spoken: (string | false | undefined)[];
  height: number;
  /** Slides in. */
  fresh: boolean;
  onPress: () => void;
  children: ReactNode;
};

export const rowPadding = space.xs;

/** The row of one lap, rep or place. */
export function RowFrame({ number, spoken, height, fresh, onPress, children }: Props): ReactNode {
  const { colours } = useTheme();
  const [slides] = useState(fresh);
  const row = (
    <Touchable
      testID={`lap-${number}`}
      label={spoken.filter(Boolean).join(', ')}
      accessibilityHint="Name or remove it"
      unstable_pressDelay={scrollGraceMs}
      onPress={onPress}
      style={[styles.row, { height, borderColor: colours.hairline }]}
    >
      {children}
    </Touchable>
  );
  return slides ? <Enter effect="drop">{row}</Enter> : row;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: rowPadding,
    borderBottomWidth: 1,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { space, stroke } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { widthInEms } from '@/lib/text/fit';
import { timeText } from '../text/time';

/** One size and set of widths for a whole table, so that its figures line up. */
export type Columns = { fontSize: number; numberWidth: number; timeWidth: number };

export const rowPadding = space.sm;

export function planColumns(
  width: number,
  lapCount: number,
  longestMs: number,
  textScale: number,
): Columns {
  const numberEms = widthInEms(String(Math.max(10, lapCount))) + 0.5;
  const timeEms = widthInEms(timeText(longestMs)) + 0.5;
  // A number, two times and a change, which is about as wide as a time.
  const fitting = (width - 2 * rowPadding) / (numberEms + 2.75 * timeEms);
  const fontSize = Math.floor(Math.min(17 * textScale, fitting));
  return {
    fontSize,
    numberWidth: Math.ceil(numberEms * fontSize),
    timeWidth: Math.ceil(timeEms * fontSize),
  };
}

type Props = { columns: Columns; cells: readonly [string, string, string, string] };

export function TableHead({ columns, cells: [number, first, second, last] }: Props): ReactNode {
  const { colours } = useTheme();
  const look = { variant: 'label', tone: 'quiet', size: Math.min(12, columns.fontSize) } as const;
  return (
    <View aria-hidden style={[styles.line, styles.head, { borderColor: colours.outline }]}>
      <Text {...look} style={{ width: columns.numberWidth }}>
        {number}
      </Text>
      <Text {...look} style={{ width: columns.timeWidth }}>
        {first}
      </Text>
      <Text {...look} grow>
        {second}
      </Text>
      <Text {...look}>{last}</Text>
    </View>
  );
}

export function TableLine({ columns, cells: [number, first, second, last] }: Props): ReactNode {
  const size = columns.fontSize;
  return (
    <View style={styles.line}>
      <Text variant="strong" size={size} style={{ width: columns.numberWidth }}>
        {number}
      </Text>
      <Text variant="figure" size={size} style={{ width: columns.timeWidth }}>
        {first}
      </Text>
      <Text variant="strong" size={size - 2} tone="quiet" grow>
        {second}
      </Text>
      <Text variant="strong" size={size - 1}>
        {last}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  head: { paddingHorizontal: rowPadding, paddingBottom: space.xs, borderBottomWidth: stroke.thin },
});

import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Enter } from '@/components/ui/motion';
import { scaledSize, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { fills } from '@/constants/palette';
import { radius, space } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { rowPadding, TableLine, type Columns } from './columns';
import type { Lap, Rank } from '../rules/timing';
import { signedTime, spokenTime, timeText } from '../text/time';

export type RowLook = Columns & { height: number; onPress: (lap: Lap) => void };

// Only simple values, so that a new lap renders none of the rows already shown.
type Props = RowLook & {
  lap: Lap;
  number: number;
  lapMs: number;
  changeMs: number | undefined;
  mark: Rank | undefined;
  /** One remark a line. */
  remarks: string;
  /** Slides in. */
  fresh: boolean;
};

const marks = {
  fastest: { label: 'Fastest', icon: 'bolt', fill: fills.good },
  slowest: { label: 'Slowest', icon: 'hourglass-bottom', fill: fills.bad },
} as const;

const remarkSize = (fontSize: number): number => Math.round(fontSize * 0.8);

export function rowHeight(fontSize: number, remarkCount: number, textScale: number): number {
  const lines = [
    fontSize,
    scaledSize('label', textScale),
    ...Array<number>(remarkCount).fill(remarkSize(fontSize)),
  ];
  return lines.reduce((height, size) => height + Math.ceil(size * 1.25), space.lg);
}

export const LapRow = memo(function LapRow({
  lap,
  number,
  lapMs,
  changeMs,
  mark,
  remarks,
  height,
  fresh,
  onPress,
  ...columns
}: Props): ReactNode {
  const { colours } = useTheme();
  const look = mark && marks[mark];
  const change = changeMs === undefined ? '' : signedTime(changeMs);
  const label = [
    `Lap ${number}`,
    lap.mark.name,
    spokenTime(lapMs),
    look?.label,
    change && `change ${change}`,
    `split ${spokenTime(lap.splitMs)}`,
    remarks,
  ];
  const indent = { marginLeft: columns.numberWidth };
  const row = (
    <Touchable
      testID={`lap-${number}`}
      label={label.filter(Boolean).join(', ')}
      accessibilityHint="Name or merge this lap"
      fill={look?.fill}
      unstable_pressDelay={60}
      onPress={() => onPress(lap)}
      style={[styles.row, { height, borderColor: colours.hairline }, look && styles.marked]}
    >
      <TableLine
        columns={columns}
        cells={[String(number), timeText(lapMs), change, timeText(lap.splitMs)]}
      />
      {(look || lap.mark.name !== '') && (
        <View style={[styles.tags, indent]}>
          {look && <Badge label={look.label} icon={look.icon} />}
          <Text variant="strong" size={remarkSize(columns.fontSize) + 1} numberOfLines={1} grow>
            {lap.mark.name}
          </Text>
        </View>
      )}
      {remarks !== '' && (
        <Text
          variant="caption"
          tone="quiet"
          size={remarkSize(columns.fontSize)}
          numberOfLines={remarks.split('\n').length}
          style={indent}
        >
          {remarks}
        </Text>
      )}
    </Touchable>
  );
  const [slides] = useState(fresh);
  return slides ? <Enter effect="drop">{row}</Enter> : row;
});

const styles = StyleSheet.create({
  row: { justifyContent: 'center', gap: 1, paddingHorizontal: rowPadding, borderBottomWidth: 1 },
  marked: { borderRadius: radius.control },
  tags: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});

import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/contexts/theme';
import { sizeToFit } from '@/lib/text/fit';
import { Bar, ranks, type Rank } from './bar';
import type { Columns } from './columns';
import { briefRemarks } from './remarks';
import { RowFrame, rowPadding } from './row-frame';
import type { Plan } from '../rules/plan';
import type { Run } from '../rules/run';
import type { Lap } from '../rules/timing';
import { lapTitle } from '../text/kinds';
import { joinFacts } from '../text/plan';
import { clockText, signedTime, spokenTime, timeText } from '../text/time';

type Props = {
  plan: Plan;
  lap: Lap;
  rank: Rank | undefined;
  rival: Run | undefined;
  columns: Columns;
  fresh: boolean;
  onPress: (lap: Lap) => void;
};

// Text is measured in the heaviest weight, which is this much wider than a caption's.
const heavyOverCaption = 1.12;

export const LapRow = memo(function LapRow({
  plan,
  lap,
  rank,
  rival,
  columns,
  fresh,
  onPress,
}: Props): ReactNode {
  const { fontSize, smallSize, numberWidth, timeWidth, barWidth, lineWidth, height } = columns;
  const { name, approximate } = lap.mark;
  const change = lap.changeMs === null ? '' : signedTime(lap.changeMs);
  const remarks = briefRemarks(plan, lap, rival);
  const notes = columns.stacked
    ? [joinFacts([timeText(lap.splitMs), change]), ...remarks]
    : remarks;
  const firstLine = joinFacts([approximate && 'Approximate', name, notes[0]]);
  const lines = firstLine ? [firstLine, ...notes.slice(1)] : [];
  const remarkWidth = lineWidth - (columns.stacked ? 0 : (0.6 * change.length + 0.5) * smallSize);
  return (
    <>
      <RowFrame
        number={lap.number}
        spoken={[
          lapTitle(plan, lap.number),
          name,
          spokenTime(lap.ms),
          approximate && 'approximate',
          rank && ranks[rank].label,
          change && `change ${change}`,
          `split ${spokenTime(lap.splitMs)}`,
          ...remarks,
        ]}
        height={height}
        fresh={fresh}
        onPress={() => onPress(lap)}
      >
        <Text variant="strong" size={smallSize + 2} style={{ width: numberWidth }}>
          {lap.number}
        </Text>
        <View style={[styles.middle, { width: timeWidth + barWidth }]}>
          <Text variant="figure" size={fontSize} style={{ width: timeWidth }}>
            {timeText(lap.ms)}
          </Text>
          <Bar ms={lap.ms / lap.share} rank={rank} fullWidth={barWidth - 1} />
          {lines.map((line, index) => (
            <Text
              key={line}
              aria-hidden
              variant="caption"
              size={sizeToFit(notes[index] ?? '', remarkWidth * heavyOverCaption, smallSize)}
              numberOfLines={1}
              style={{ width: remarkWidth, maxWidth: remarkWidth }}
            >
              {line}
            </Text>
          ))}
        </View>
        {!columns.stacked && (
          <View style={styles.end}>
            <Text variant="strong" size={smallSize + 2}>
              {timeText(lap.splitMs)}
            </Text>
            {(change !== '' || lines.length > 0) && (
              <Text
                variant="strong"
                tone="quiet"
                size={smallSize}
                style={{ height: Math.max(1, lines.length) * Math.ceil(smallSize * 1.25) }}
              >
                {change}
              </Text>
            )}
          </View>
        )}
      </RowFrame>
      {columns.restHeight > 0 && lap.restMs !== null && <Rest ms={lap.restMs} columns={columns} />}
    </>
  );
});

function Rest({ ms, columns }: { ms: number; columns: Columns }): ReactNode {
  const borderColor = useTheme().colours.hairline;
  const { restHeight: height, numberWidth, smallSize } = columns;
  return (
    <View style={[styles.rest, { height, paddingLeft: rowPadding + numberWidth, borderColor }]}>
      <Text variant="caption" tone="quiet" size={smallSize}>
        Rest {clockText(ms)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  end: { flex: 1, alignItems: 'flex-end' },
  rest: { justifyContent: 'center', borderBottomWidth: 1 },
});

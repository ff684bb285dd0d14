import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { hues, ink } from '@/constants/palette';
import { radius, space, stroke } from '@/constants/tokens';
import { OnFill, useTheme } from '@/contexts/theme';
import { useColumns, widestTexts, type Columns } from '../laps/columns';
import { EvenList } from '../laps/even-list';
import type { RowsProps } from '../laps/lap-list';
import { RowFrame } from '../laps/row-frame';
import { gapToWinner, type Lap } from '../rules/timing';
import { shortTime, spokenTime, timeText } from '../text/time';

const podium = [hues.yellow.from, hues.blue.from, hues.pink.from];

/** Finishers, from the winner down. */
export function PlaceList({ run, width, running, onPress }: RowsProps): ReactNode {
  const lane = run.lanes[0];
  const count = lane.laps.length;
  const [countAtFirst] = useState(count);
  const [number, time] = widestTexts(count, run.totalMs);
  const columns = useColumns(width, number, time, 0, false);

  function renderRow(position: number): ReactNode {
    const lap = lane.laps[position];
    return (
      lap && (
        <PlaceRow
          key={lap.mark.id}
          lap={lap}
          gapMs={gapToWinner(lane, lap)}
          columns={columns}
          fresh={lap.number > countAtFirst}
          onPress={onPress}
        />
      )
    );
  }
  return (
    <EvenList
      count={count}
      rowHeight={columns.height}
      renderRow={renderRow}
      growsAt={running ? 'bottom' : undefined}
    />
  );
}

type RowProps = {
  lap: Lap;
  gapMs: number;
  columns: Columns;
  fresh: boolean;
  onPress: (lap: Lap) => void;
};

const PlaceRow = memo(function PlaceRow({
  lap,
  gapMs,
  columns,
  fresh,
  onPress,
}: RowProps): ReactNode {
  const { colours } = useTheme();
  const { fontSize, smallSize, numberWidth, height } = columns;
  const { name, approximate } = lap.mark;
  const gap = lap.number > 1 ? `+${shortTime(gapMs)}` : '';
  const fill = podium[lap.number - 1];
  return (
    <RowFrame
      number={lap.number}
      spoken={[
        `Place ${lap.number}`,
        name,
        spokenTime(lap.splitMs),
        approximate && 'approximate',
        gap,
      ]}
      height={height}
      fresh={fresh}
      onPress={() => onPress(lap)}
    >
      <View
        style={[
          styles.place,
          {
            minWidth: numberWidth + space.xs,
            backgroundColor: fill,
            borderColor: fill ? ink : colours.outline,
          },
        ]}
      >
        <OnFill when={fill !== undefined}>
          <Text variant="name" size={smallSize + 2}>
            {lap.number}
          </Text>
        </OnFill>
      </View>
      <Text
        aria-hidden
        variant={name ? 'strong' : 'body'}
        tone={name ? 'text' : 'quiet'}
        size={fontSize - 2}
        numberOfLines={1}
        grow
      >
        {name || 'Add a name'}
      </Text>
      <Text variant="strong" tone="quiet" size={smallSize + 1} style={styles.gap}>
        {gap}
      </Text>
      <Text variant="figure" size={fontSize}>
        {approximate && '≈'}
        {timeText(lap.splitMs)}
      </Text>
    </RowFrame>
  );
});

const styles = StyleSheet.create({
  place: {
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: space.sm,
    borderWidth: stroke.thin,
    borderRadius: radius.control,
  },
  gap: { marginHorizontal: space.sm },
});

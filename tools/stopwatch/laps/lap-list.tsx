import { useState, type ReactElement, type ReactNode } from 'react';
import { VirtualizedList } from 'react-native';
import { Stack } from '@/components/ui/layout';
import { useTheme } from '@/contexts/theme';
import { planColumns, TableHead } from './columns';
import { LapRow, rowHeight } from './lap-row';
import { LapSheet } from './lap-sheet';
import { findExtremes, markOf, shownLapMs, type Lap, type Laps } from '../rules/laps';
import type { Run } from '../rules/run';
import { lapRemarks } from '../text/figures';

type Props = { run: Run; rival?: Laps; width: number; above?: ReactElement };

const headings = ['#', 'Lap', 'Change', 'Split'] as const;

/** Rows have a known height, so they need no view around them to measure it. */
const BareCell = ({ children }: { children: ReactNode }): ReactNode => children;

/** Newest first. Only the rows near the screen exist, so a lap costs the same in any run. */
export function LapList({ run, rival, width, above }: Props): ReactNode {
  const { laps } = run;
  const { textScale } = useTheme();
  const [editing, setEditing] = useState<Lap>();
  const [splitOnOpening] = useState(laps.at(-1)?.splitMs ?? 0);
  const [aboveHeight, setAboveHeight] = useState(0);
  const extremes = findExtremes(laps);
  const { fontSize, numberWidth, timeWidth } = planColumns(
    width,
    laps.length,
    run.totalMs,
    textScale,
  );
  // The same object for as long as its figures are, so that a lap does not redraw the headings.
  const columns = { fontSize, numberWidth, timeWidth };
  const height = rowHeight(fontSize, lapRemarks(laps, 0, run, rival).length, textScale);
  const indexAt = (position: number): number => laps.length - 1 - position;

  return (
    <Stack gap="none" grow>
      <TableHead columns={columns} cells={headings} />
      <VirtualizedList<Lap>
        data={laps}
        getItemCount={() => laps.length}
        getItem={(_, position) => laps[indexAt(position)] as Lap}
        getItemLayout={(_, index) => ({
          index,
          length: height,
          offset: (above ? aboveHeight : 0) + index * height,
        })}
        keyExtractor={(lap) => String(lap.splitMs)}
        CellRendererComponent={BareCell}
        initialNumToRender={8}
        windowSize={3}
        ListHeaderComponent={
          above && (
            <Stack onLayout={(event) => setAboveHeight(event.nativeEvent.layout.height)}>
              {above}
            </Stack>
          )
        }
        renderItem={({ item: lap, index: position }) => {
          const index = indexAt(position);
          return (
            <LapRow
              {...columns}
              lap={lap}
              number={index + 1}
              lapMs={shownLapMs(laps, index)}
              changeMs={
                index > 0 ? shownLapMs(laps, index) - shownLapMs(laps, index - 1) : undefined
              }
              mark={markOf(laps, index, extremes)}
              remarks={lapRemarks(laps, index, run, rival).join('\n')}
              height={height}
              fresh={position === 0 && lap.splitMs > splitOnOpening}
              onPress={setEditing}
            />
          );
        }}
      />
      {editing && (
        <LapSheet
          runId={run.id}
          lap={editing}
          number={laps.indexOf(editing) + 1}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Stack>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { VirtualizedList } from 'react-native';
import { Stack } from '@/components/ui/layout';
import { withSteadyFrame } from '@/components/ui/steady-frame';
import { TableHead } from './columns';
import type { RowLook } from './lap-row';
import { rowMaker } from './row-maker';
import type { Lap } from '../rules/timing';
import type { Run } from '../rules/run';

type Props = RowLook & {
  run: Run;
  rival: Run | null | undefined;
  /** How many of the run's first laps are shown, newest first, under the children. */
  count: number;
  children: ReactElement;
  childrenHeight: number;
};

const headings = ['#', 'Lap', 'Change', 'Split'] as const;

/** Rows have a known height, so they need no view around them to measure it. */
const BareCell = ({ children }: { children: ReactNode }): ReactNode => children;

/** Only the rows near the screen exist, so a lap costs the same in any run. */
export const LapTable = withSteadyFrame(LapTableBox);

function LapTableBox({ run, rival, count, children, childrenHeight, ...look }: Props): ReactNode {
  const { fontSize, numberWidth, timeWidth, height } = look;
  const makeRow = rowMaker(run, rival, look);
  const indexAt = (position: number): number => count - 1 - position;
  return (
    <Stack gap="none" grow>
      <TableHead columns={{ fontSize, numberWidth, timeWidth }} cells={headings} />
      <VirtualizedList<Lap>
        data={run.lanes[0].laps}
        getItemCount={() => count}
        getItem={(_, position) => run.lanes[0].laps[indexAt(position)] as Lap}
        getItemLayout={(_, index) => ({
          index,
          length: height,
          offset: childrenHeight + index * height,
        })}
        keyExtractor={(lap) => String(lap.mark.id)}
        CellRendererComponent={BareCell}
        initialNumToRender={8}
        windowSize={3}
        ListHeaderComponent={children}
        renderItem={({ item, index: position }) => makeRow(item, indexAt(position))}
      />
    </Stack>
  );
}

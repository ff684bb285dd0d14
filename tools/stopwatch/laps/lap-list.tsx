import { useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import { Stack } from '@/components/ui/layout';
import { useTheme } from '@/contexts/theme';
import { planColumns } from './columns';
import { rowHeight } from './lap-row';
import { LapSheet } from './lap-sheet';
import { LapTable } from './lap-table';
import { rowMaker } from './row-maker';
import type { Lap } from '../rules/timing';
import type { Run } from '../rules/run';
import { lapRemarks } from '../text/figures';

type Props = { run: Run; rival?: Run | null; width: number; above?: ReactElement };

// The newest laps stand above the table's own rows, and join them this many at a time.
// A new lap then redraws no older row, and the table follows a frame later.
const batch = 5;

export function LapList({ run, rival, width, above }: Props): ReactNode {
  const { textScale } = useTheme();
  const [editing, setEditing] = useState<Lap>();
  const [aboveHeight, setAboveHeight] = useState(0);
  const { laps } = run.lanes[0];
  const settled = useDeferredValue(run);
  const settledCount = settled.lanes[0].laps.length;
  const olderCount = Math.floor(Math.max(0, settledCount - 1) / batch) * batch;
  const columns = planColumns(width, laps.length, run.totalMs, textScale);
  const height = rowHeight(
    columns.fontSize,
    laps[0] ? lapRemarks(run.plan, laps[0], rival).length : 0,
    textScale,
  );
  const look = { ...columns, height, onPress: setEditing };
  const makeRow = rowMaker(run, rival, look);

  return (
    <>
      <LapTable
        {...look}
        run={settled}
        rival={rival}
        count={olderCount}
        childrenHeight={(above ? aboveHeight : 0) + (settledCount - olderCount) * height}
      >
        <>
          {above && (
            <Stack onLayout={(event) => setAboveHeight(event.nativeEvent.layout.height)}>
              {above}
            </Stack>
          )}
          {laps
            .slice(olderCount)
            .map((lap, at) => makeRow(lap, olderCount + at, olderCount + at >= settledCount))
            .reverse()}
        </>
      </LapTable>
      {editing && (
        <LapSheet
          runId={run.id}
          lap={editing}
          number={editing.number}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}

import { useState, type ReactNode } from 'react';
import { BarScale } from './bar';
import { useColumns, widestTexts } from './columns';
import { EvenList } from './even-list';
import { LapRow } from './lap-row';
import { briefRemarks } from './remarks';
import type { Run } from '../rules/run';
import { rankOf, type Lap } from '../rules/timing';

export type RowsProps = { run: Run; width: number; running: boolean; onPress: (lap: Lap) => void };

/** Laps or reps, newest first. */
export function LapList({
  run,
  rival,
  width,
  running,
  onPress,
}: RowsProps & { rival: Run | undefined }): ReactNode {
  const { plan } = run;
  const { laps, fastestMs, slowestMs } = run.lanes[0];
  const [countAtFirst] = useState(laps.length);
  const [number, time] = widestTexts(laps.length, run.totalMs);
  const remarkCount = laps[0] ? briefRemarks(plan, laps[0], rival).length : 0;
  const columns = useColumns(width, number, time, remarkCount, plan.rest !== 'none');

  function renderRow(position: number): ReactNode {
    const lap = laps.at(-1 - position);
    return (
      lap && (
        <LapRow
          key={lap.mark.id}
          plan={plan}
          lap={lap}
          rank={rankOf(run, lap)}
          rival={rival}
          columns={columns}
          fresh={lap.number > countAtFirst}
          onPress={onPress}
        />
      )
    );
  }
  return (
    <BarScale value={{ fastestMs, slowestMs }}>
      <EvenList
        count={laps.length}
        rowHeight={columns.height + columns.restHeight}
        renderRow={renderRow}
        growsAt={running ? 'top' : undefined}
      />
    </BarScale>
  );
}

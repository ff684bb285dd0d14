import type { ReactElement } from 'react';
import { LapRow, type RowLook } from './lap-row';
import { rankOf, type Lap } from '../rules/timing';
import type { Run } from '../rules/run';
import { lapRemarks } from '../text/figures';

type MakeRow = (lap: Lap, index: number, fresh?: boolean) => ReactElement;

/** Works out what a run's rows say. */
export function rowMaker(run: Run, rival: Run | null | undefined, look: RowLook): MakeRow {
  return function makeRow(lap, index, fresh = false) {
    return (
      <LapRow
        key={lap.mark.id}
        {...look}
        lap={lap}
        number={index + 1}
        lapMs={lap.ms}
        changeMs={lap.changeMs ?? undefined}
        mark={rankOf(run, lap)}
        remarks={lapRemarks(run.plan, lap, rival).join('\n')}
        fresh={fresh}
      />
    );
  };
}

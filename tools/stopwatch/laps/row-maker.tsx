import type { ReactElement } from 'react';
import { LapRow, type RowLook } from './lap-row';
import { findExtremes, markOf, shownLapMs, type Lap, type Laps } from '../rules/laps';
import type { Run } from '../rules/run';
import { lapRemarks } from '../text/figures';

type MakeRow = (lap: Lap, index: number, fresh?: boolean) => ReactElement;

/** Works out what a run's rows say. */
export function rowMaker(run: Run, rival: Laps | undefined, look: RowLook): MakeRow {
  const { laps } = run;
  const extremes = findExtremes(laps);
  return function makeRow(lap, index, fresh = false) {
    return (
      <LapRow
        key={lap.splitMs}
        {...look}
        lap={lap}
        number={index + 1}
        lapMs={shownLapMs(laps, index)}
        changeMs={index > 0 ? shownLapMs(laps, index) - shownLapMs(laps, index - 1) : undefined}
        mark={markOf(laps, index, extremes)}
        remarks={lapRemarks(laps, index, run, rival).join('\n')}
        fresh={fresh}
      />
    );
  };
}

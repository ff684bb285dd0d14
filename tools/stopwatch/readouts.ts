import { lapClock, totalClock, type LiveClock } from './live/live-clock';
import type { Watch } from './rules/watch';
import type { Options } from './store/options';
import { timeText } from './text/time';

type Readout = { label: string; clock: LiveClock; isLap: boolean; testID: string };

/** The three times of the face and the big display, with the user's choice of which is big. */
export function readouts(
  watch: Watch,
  bigFigure: Options['bigFigure'],
): { big: Readout; small: Readout; lastLap: string } {
  const { laps } = watch.lanes[0];
  const total = { label: 'Total', clock: totalClock(watch), isLap: false, testID: 'elapsed' };
  const lap = {
    label: `Lap ${laps.length + 1}`,
    clock: lapClock(watch),
    isLap: true,
    testID: 'current-lap',
  };
  return {
    big: bigFigure === 'total' ? total : lap,
    small: bigFigure === 'total' ? lap : total,
    lastLap: `Last ${laps.length > 0 ? timeText(laps.at(-1)?.ms ?? 0) : '–'}`,
  };
}

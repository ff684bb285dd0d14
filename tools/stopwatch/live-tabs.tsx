import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { UnfinishedLap } from './laps/unfinished-lap';
import { pressLap } from './presses';
import { lapLimitMessage, maxLaps, unfinishedLapMs } from './rules/laps';
import { RunTabs } from './run-tabs';
import { useStopwatch, type Stopwatch } from './use-stopwatch';

type Props = Omit<ComponentProps<typeof RunTabs>, 'run' | 'aboveLaps'> & { compact: boolean };

/** The laps and statistics of the run being timed, which it follows by itself. */
export function LiveTabs({ compact, ...tabs }: Props): ReactNode {
  const stopwatch = useStopwatch();
  return (
    stopwatch && <RunTabs {...tabs} run={stopwatch.run} aboveLaps={aboveLaps(stopwatch, compact)} />
  );
}

function aboveLaps({ run, running }: Stopwatch, compact: boolean): ReactElement | undefined {
  if (run.laps.length >= maxLaps)
    return <Banner message={running ? lapLimitMessage : 'A run holds 10,000 laps.'} />;
  if (unfinishedLapMs(run.laps, run.totalMs) > 0)
    return <UnfinishedLap run={run} onCount={() => pressLap()} />;
  if (run.laps.length > 0 || compact) return undefined;
  return (
    <EmptyState
      icon="flag"
      title="No laps yet"
      message={running ? 'Tap Lap as each lap ends.' : 'Tap Start, then Lap as each lap ends.'}
    />
  );
}

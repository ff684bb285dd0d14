import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { UnfinishedLap } from './laps/unfinished-lap';
import { unfinishedMs } from './rules/run';
import { maxMarks } from './rules/timing';
import { countLastLap } from './store/marks';
import { markLimitMessage } from './text/kinds';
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
  if (run.marks.length >= maxMarks) return <Banner message={markLimitMessage(run.plan, running)} />;
  if (unfinishedMs(run) > 0) return <UnfinishedLap run={run} onCount={() => countLastLap(run)} />;
  if (run.marks.length > 0 || compact) return undefined;
  return (
    <EmptyState
      icon="flag"
      title="No laps yet"
      message={running ? 'Tap Lap as each lap ends.' : 'Tap Start, then Lap as each lap ends.'}
    />
  );
}

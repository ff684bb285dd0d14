import type { ReactElement, ReactNode } from 'react';
import { Stack } from '@/components/ui/layout';
import { Tabs, type Option } from '@/components/ui/segments';
import { LapList } from './laps/lap-list';
import type { Run } from './rules/run';
import { StatsPanel } from './stats/stats-panel';

export type RunTab = 'laps' | 'stats';

type Props = {
  run: Run;
  rival?: Run | null;
  width: number;
  tab: RunTab;
  onTab: (tab: RunTab) => void;
  aboveLaps?: ReactElement;
};

const tabs: Option<RunTab>[] = [
  { value: 'laps', label: 'Laps' },
  { value: 'stats', label: 'Stats' },
];

/** The laps and statistics of a run, live or saved. */
export function RunTabs({ run, rival, width, tab, onTab, aboveLaps }: Props): ReactNode {
  return (
    <Stack gap="sm" grow>
      <Tabs label="View" options={tabs} value={tab} onChange={onTab} />
      {tab === 'laps' ? (
        <LapList key={run.id} run={run} rival={rival} width={width} above={aboveLaps} />
      ) : (
        <StatsPanel run={run} width={width} />
      )}
    </Stack>
  );
}

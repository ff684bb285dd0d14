import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { Row, Stack } from '@/components/ui/layout';
import { Tabs, type Option } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import { TextScaleLimit } from '@/contexts/theme';
import { LapList } from '../laps/lap-list';
import { LapSheet } from '../laps/lap-sheet';
import { UnfinishedLap } from '../laps/unfinished-lap';
import { Places } from '../places/places';
import type { Kind } from '../rules/plan';
import { unfinishedMs, type Run } from '../rules/run';
import { maxMarks, type Lap } from '../rules/timing';
import { ResultsTable } from '../stats/results-table';
import { StatsPanel } from '../stats/stats-panel';
import { kinds, markLimitMessage } from '../text/kinds';

type Tab = 'rows' | 'figures';

type Props = {
  run: Run;
  width: number;
  rival?: Run;
  running?: boolean;
  /** A button beside the tabs. */
  action?: ReactNode;
  /** The buttons of a group that is being timed. Without them a group has only its results. */
  people?: ReactNode;
};

function tabsNamed(rows: string, figures: string): Option<Tab>[] {
  return [
    { value: 'rows', label: rows },
    { value: 'figures', label: figures },
  ];
}

const tabs: Record<Kind, Option<Tab>[]> = {
  laps: tabsNamed('Laps', 'Stats'),
  repeats: tabsNamed('Reps', 'Stats'),
  group: tabsNamed('People', 'Results'),
  finish: tabsNamed('Places', 'Stats'),
};

const firstSteps: Partial<Record<Kind, string>> = {
  laps: 'Tap Lap as each lap ends.',
  repeats: 'Tap Finish as each rep ends.',
  finish: 'Tap Finisher as each one crosses the line.',
};

/** The rows and figures of a run of any kind, live or saved. */
export function RunTabs({ run, width, rival, running = false, action, people }: Props): ReactNode {
  const { kind } = run.plan;
  const [tab, setTab] = useState<Tab>('rows');
  const [opened, setOpened] = useState<Lap>();
  const resultsOnly = kind === 'group' && !people;
  const firstStep =
    run.marks.length === 0 &&
    !people &&
    (running ? firstSteps[kind] : `No ${kinds[kind].noun}s were taken.`);

  const figures =
    kind === 'group' ? (
      <ResultsTable run={run} width={width} onPressLap={setOpened} />
    ) : (
      <StatsPanel run={run} width={width} />
    );
  const rows =
    kind === 'finish' ? (
      <Places run={run} width={width} running={running} />
    ) : (
      <LapList run={run} rival={rival} width={width} running={running} onPress={setOpened} />
    );
  return (
    <Stack gap="sm" grow>
      {!resultsOnly && <TabRow kind={kind} tab={tab} onTab={setTab} action={action} />}
      {tab === 'figures' || resultsOnly ? (
        figures
      ) : (
        <>
          {run.marks.length >= maxMarks && <Banner message={markLimitMessage(run.plan, running)} />}
          {unfinishedMs(run) > 0 && <UnfinishedLap run={run} />}
          {firstStep && (
            <Text tone="quiet" align="center">
              {firstStep}
            </Text>
          )}
          {people ?? rows}
        </>
      )}
      {opened && (
        <LapSheet run={run} lap={opened} rival={rival} onClose={() => setOpened(undefined)} />
      )}
    </Stack>
  );
}

type TabRowProps = { kind: Kind; tab: Tab; onTab: (tab: Tab) => void; action: ReactNode };

function TabRow({ kind, tab, onTab, action }: TabRowProps): ReactNode {
  return (
    <TextScaleLimit max={1.3}>
      <Row>
        <Stack grow>
          <Tabs label="View" options={tabs[kind]} value={tab} onChange={onTab} />
        </Stack>
        {action}
      </Row>
    </TextScaleLimit>
  );
}

import { useState, type ReactNode } from 'react';
import { NameSheet } from '@/components/name-sheet';
import { HeroCard, heroInset } from '@/components/ui/card';
import { useContentWidth } from '@/components/ui/layout';
import { MenuButton } from '@/components/ui/menu';
import { Screen } from '@/components/ui/screen';
import { FitText, Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useAppNavigation, usePageParams } from '@/hooks/use-app-navigation';
import { useQuery } from '@/hooks/use-query';
import { checkName } from '@/lib/text/short-name';
import { UnfinishedLap } from '../laps/unfinished-lap';
import { maxLaps, unfinishedLapMs } from '../rules/laps';
import type { Run } from '../rules/run';
import { RunTabs, type RunTab } from '../run-tabs';
import { ShareMenu } from '../share-menu';
import { MissingRun } from './missing-run';
import { ComparePicker } from './run-picker';
import { useRunTitle } from './use-run-title';
import { changeOptions } from '../store/options';
import { savedRunQuery } from '../store/queries';
import { deleteRun, putLap, renameRun } from '../store/runs';
import { timeText } from '../text/time';

export function RunScreen(): ReactNode {
  const run = useQuery(savedRunQuery(usePageParams<'saved-run'>().id));
  return (
    <Screen title="Saved run" scroll={false} actions={run && <RunMenu run={run} />}>
      {run && <RunDetail run={run} />}
      {run === null && <MissingRun />}
    </Screen>
  );
}

function RunDetail({ run }: { run: Run }): ReactNode {
  const [tab, setTab] = useState<RunTab>('laps');
  const { width } = useContentWidth();
  const title = useRunTitle()(run);
  const unfinished = unfinishedLapMs(run.laps, run.totalMs) > 0 && run.laps.length < maxLaps;
  const countFinalLap = (): void => putLap(run.id, { splitMs: run.totalMs, name: '' });
  return (
    <>
      <HeroCard>
        <Text variant="strong">{title}</Text>
        <FitText variant="display" width={width - heroInset} testID="result">
          {timeText(run.totalMs)}
        </FitText>
      </HeroCard>
      <RunTabs
        run={run}
        width={width}
        tab={tab}
        onTab={setTab}
        aboveLaps={unfinished ? <UnfinishedLap run={run} onCount={countFinalLap} /> : undefined}
      />
    </>
  );
}

function RunMenu({ run }: { run: Run }): ReactNode {
  const navigation = useAppNavigation();
  const [sheet, setSheet] = useState<'rename' | 'compare' | 'share'>();
  const close = (): void => setSheet(undefined);

  function race(): void {
    changeOptions({ rivalRunId: run.id });
    navigation.popTo('stopwatch');
  }
  function remove(): void {
    navigation.goBack();
    showToast('Run deleted', deleteRun(run));
  }
  return (
    <>
      <MenuButton
        title="Saved run"
        items={[
          { label: 'Rename', icon: 'edit', onPress: () => setSheet('rename') },
          { label: 'Race this run', icon: 'sports-score', onPress: race },
          { label: 'Compare', icon: 'compare-arrows', onPress: () => setSheet('compare') },
          { label: 'Share', icon: 'share', onPress: () => setSheet('share') },
          { label: 'Delete', icon: 'delete', onPress: remove },
        ]}
      />
      {sheet === 'rename' && (
        <NameSheet
          title="Rename run"
          label="Run name"
          name={run.name}
          check={checkName}
          onSave={(name) => renameRun(run, name)}
          onClose={close}
        />
      )}
      {sheet === 'compare' && <ComparePicker id={run.id} onClose={close} />}
      {sheet === 'share' && <ShareMenu run={run} onClose={close} />}
    </>
  );
}

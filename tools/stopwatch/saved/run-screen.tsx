import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { HeroCard, heroInset } from '@/components/ui/card';
import { Panes, usePanes } from '@/components/ui/panes';
import { Screen } from '@/components/ui/screen';
import { FitText, Text } from '@/components/ui/text';
import { HueScope, TextScaleLimit } from '@/contexts/theme';
import { usePageParams } from '@/hooks/use-app-navigation';
import { useNumbers } from '@/hooks/use-numbers';
import { useQuery } from '@/hooks/use-query';
import { MissingRun } from './missing-run';
import { RunMenu } from './run-menu';
import { useTakeOver } from './use-take-over';
import { UnfinishedLap } from '../laps/unfinished-lap';
import { unfinishedMs, type Run } from '../rules/run';
import { RunTabs, type RunTab } from '../run-tabs';
import { countLastLap } from '../store/marks';
import { runAgain } from '../store/plan';
import { savedRunQuery } from '../store/queries';
import { raceText } from '../text/figures';
import { kinds } from '../text/kinds';
import { joinFacts, planText } from '../text/plan';
import { timeText } from '../text/time';
import { useRunTitle } from '../text/use-run-title';

export function RunScreen(): ReactNode {
  const run = useQuery(savedRunQuery(usePageParams<'saved-run'>().id));
  return (
    <Screen title="Saved run" scroll={false} wide actions={run && <RunMenu run={run} />}>
      {run && <RunDetail run={run} />}
      {run === null && <MissingRun />}
    </Screen>
  );
}

function RunDetail({ run }: { run: Run }): ReactNode {
  const [tab, setTab] = useState<RunTab>('laps');
  const { twoPanes, width } = usePanes();
  const numbers = useNumbers();
  const titleOf = useRunTitle();
  const rival = useQuery(savedRunQuery(run.rivalId ?? ''));
  const { takeOver, question } = useTakeOver(() => runAgain(run));
  const { label, hue } = kinds[run.plan.kind];
  const again = <Button label="Run again" icon="replay" onPress={takeOver} />;
  const summary = (
    <TextScaleLimit max={1.3}>
      <HueScope hue={hue}>
        <HeroCard>
          <Text variant="strong">{titleOf(run)}</Text>
          <FitText variant="display" width={width - heroInset} testID="result">
            {timeText(run.totalMs)}
          </FitText>
          <Text variant="caption">
            {joinFacts([
              label,
              planText(run.plan, numbers),
              rival && `${raceText(run, rival, true)} against ${rival.name || titleOf(rival)}`,
            ])}
          </Text>
        </HeroCard>
      </HueScope>
      {twoPanes && again}
    </TextScaleLimit>
  );
  return (
    <Panes first={summary}>
      <RunTabs
        run={run}
        rival={rival}
        width={width}
        tab={tab}
        onTab={setTab}
        aboveLaps={
          unfinishedMs(run) > 0 ? (
            <UnfinishedLap run={run} onCount={() => countLastLap(run)} />
          ) : undefined
        }
      />
      {!twoPanes && again}
      {question}
    </Panes>
  );
}

import type { ReactNode } from 'react';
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
import type { Run } from '../rules/run';
import { runAgain } from '../store/plan';
import { savedRunQuery } from '../store/queries';
import { RunTabs } from '../tabs/run-tabs';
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
      <RunTabs run={run} rival={rival ?? undefined} width={width} />
      {!twoPanes && again}
      {question}
    </Panes>
  );
}

import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Stack } from '@/components/ui/layout';
import { Panes } from '@/components/ui/panes';
import { Screen } from '@/components/ui/screen';
import { showToast } from '@/components/ui/toast';
import { TextScaleLimit } from '@/contexts/theme';
import { MainButtons, stageOf } from './controls/main-buttons';
import { markJob } from './controls/mark-job';
import { useOffers } from './controls/offers';
import { UndoMark, UndoStop, useFreshStop } from './controls/undo-buttons';
import { useHandsFree } from './controls/use-hands-free';
import { Face } from './face/face';
import { Standing } from './face/standing';
import { useLayout } from './face/use-layout';
import { useRunClock } from './live/live-clock';
import { usePhase } from './live/use-phase';
import { useStopwatch, type Stopwatch } from './live/use-stopwatch';
import { HeaderActions } from './menu/header-actions';
import { GroupFace } from './people/group-face';
import { PeopleGrid } from './people/people-grid';
import { PlanLine } from './plan/plan-line';
import { LockScreenOffer } from './ready/lock-screen-offer';
import { Choices, ReadyFace } from './ready/ready';
import { runOf } from './rules/watch';
import { RunTabs } from './tabs/run-tabs';
import { FingerField } from './touch/finger-controls';

export function StopwatchScreen(): ReactNode {
  return (
    <FingerField>
      <Screen wide scroll={false} actions={<HeaderActions />}>
        <WhenLoaded />
      </Screen>
    </FingerField>
  );
}

/** Only this follows the run, so that a lap redraws nothing around it. */
function WhenLoaded(): ReactNode {
  const stopwatch = useStopwatch();
  return stopwatch && <Timekeeper stopwatch={stopwatch} />;
}

function Timekeeper({ stopwatch }: { stopwatch: Stopwatch }): ReactNode {
  const { session, rival } = stopwatch;
  const { plan } = session;
  const stage = stageOf(session);
  const group = plan.kind === 'group';
  const { twoPanes, width, fit, onSide } = useLayout(group && stage !== 'ready');
  const clock = useRunClock(session);
  const phase = usePhase(plan, session.lanes[0], clock);
  const freshStop = useFreshStop(session);
  const { offer, notice } = useOffers();
  useHandsFree(stopwatch);

  const run = runOf(session);

  const planLine = (
    <TextScaleLimit max={1.2}>
      {(group && (freshStop ? <UndoStop /> : notice)) || <PlanLine />}
    </TextScaleLimit>
  );

  const planOverRows = onSide && !group;

  let face: ReactNode;
  let body: ReactNode;
  if (stage === 'ready') {
    const digits = <ReadyFace width={width} fit={fit} />;
    face = twoPanes && digits;
    body = (
      <Choices session={session} width={width} fit={fit}>
        {!twoPanes && digits}
        {session.beforeReset && <LockScreenOffer offered={stopwatch.options.lockScreenOffered} />}
      </Choices>
    );
  } else {
    face = (
      <>
        {group ? (
          <GroupFace clock={clock} width={width} />
        ) : (
          <Face
            stopwatch={stopwatch}
            run={run}
            phase={phase}
            clock={clock}
            freshStop={freshStop}
            width={width}
            fit={fit}
          />
        )}
        {!group && <Standing run={run} rival={rival} finished={stage === 'stopped'} />}
        {!planOverRows && planLine}
      </>
    );
    body = (
      <Stack gap="sm" grow>
        {planOverRows && planLine}
        <RunTabs
          run={run}
          rival={rival}
          width={width}
          running={stage === 'running'}
          action={
            <UndoMark
              outlined
              offer={group ? offer : showToast}
              disabled={session.marks.length === 0}
            />
          }
          people={
            group ? (
              <PeopleGrid timing={session} clock={clock} width={width} offer={offer} />
            ) : undefined
          }
        />
      </Stack>
    );
  }
  const buttons = (
    <MainButtons
      plan={plan}
      stage={stage}
      job={markJob(plan, phase)}
      width={width}
      compact={fit === 'compact'}
      onSide={onSide}
    />
  );

  return twoPanes ? (
    <Panes
      first={
        <Stack gap="sm" grow>
          <ScrollView>
            <Stack gap="sm">{face}</Stack>
          </ScrollView>
          {buttons}
        </Stack>
      }
    >
      {body}
    </Panes>
  ) : (
    <Stack gap="sm" grow>
      {face}
      {body}
      {buttons}
    </Stack>
  );
}

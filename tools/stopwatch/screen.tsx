import { useDeferredValue, useState, type ReactNode } from 'react';
import { useFixedLayout } from '@/components/ui/fixed-layout';
import { Row, Stack } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { TextScaleLimit, useTheme } from '@/contexts/theme';
import { useQuery } from '@/hooks/use-query';
import { MainButtons, UndoButtons } from './controls';
import { Face } from './face';
import { LiveTabs } from './live-tabs';
import type { RunTab } from './run-tabs';
import { Standing } from './standing';
import { StopwatchActions } from './stopwatch-actions';
import { savedRunQuery } from './store/queries';
import { useHandsFree, useStopwatch, type Stopwatch } from './use-stopwatch';

export function StopwatchScreen(): ReactNode {
  const latest = useStopwatch();
  const settled = useDeferredValue(latest);
  // A new lap's row is painted before the rest of the screen follows. Start and Stop never wait.
  const stopwatch = settled?.running && latest?.running ? settled : latest;
  return stopwatch ? <Loaded stopwatch={stopwatch} /> : <Screen />;
}

function Loaded({ stopwatch }: { stopwatch: Stopwatch }): ReactNode {
  const { session, running, run } = stopwatch;
  const [tab, setTab] = useState<RunTab>('laps');
  const rival = useQuery(savedRunQuery(session.rivalId ?? ''));
  const { sideBySide, width, room } = useFixedLayout();
  const { textScale } = useTheme();
  useHandsFree(running);

  const compact = room < Math.min(textScale, 1.3);
  const controlScale = room < 1 ? 1.1 : 1.4;
  const begun = session.startedAt !== null;

  const face = (
    <Face
      stopwatch={stopwatch}
      width={width}
      compact={compact}
      summary={tab === 'stats' && begun && !running}
    />
  );
  const standing = tab === 'laps' && (
    <TextScaleLimit max={controlScale}>
      <Standing run={run} rival={rival} />
    </TextScaleLimit>
  );
  const tabs = <LiveTabs rival={rival} width={width} tab={tab} onTab={setTab} compact={compact} />;
  const undo = (
    <TextScaleLimit max={controlScale}>
      <UndoButtons session={session} width={width} />
    </TextScaleLimit>
  );
  const buttons = <MainButtons running={running} begun={begun} width={width} />;

  return (
    <Screen
      scroll={false}
      actions={<StopwatchActions stopwatch={stopwatch} racing={Boolean(rival)} />}
    >
      {sideBySide ? (
        <Row gap="lg" align="stretch" grow>
          <Stack gap="sm" grow>
            {face}
            <Stack grow>{standing}</Stack>
            {buttons}
          </Stack>
          <Stack gap="sm" grow>
            {tabs}
            {undo}
          </Stack>
        </Row>
      ) : (
        <Stack gap="sm" grow>
          {face}
          {standing}
          {tabs}
          {undo}
          {buttons}
        </Stack>
      )}
    </Screen>
  );
}

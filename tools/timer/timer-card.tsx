import type { ComponentProps, ReactNode } from 'react';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { FitText, Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { isRunning, pause, reset, start, type Timer } from './rules';
import { changeTimer, deleteTimer } from './store';
import { timerName } from './text';
import { TimeLeft } from './time-left';

const looks: Record<Timer['state'], { badge: ComponentProps<typeof Badge>; action: string }> = {
  idle: { badge: { label: 'Ready' }, action: 'Restart' },
  running: { badge: { label: 'Running', icon: 'hourglass-top' }, action: 'Pause' },
  paused: { badge: { label: 'Paused', icon: 'pause' }, action: 'Resume' },
  done: { badge: { label: 'Done', icon: 'check', tone: 'good' }, action: 'Restart' },
};

function deleteWithUndo(timer: Timer): void {
  const undo = deleteTimer(timer);
  showToast('Timer deleted', () => {
    const outcome = undo();
    if (!outcome.ok) showToast(outcome.error);
  });
}

export function TimerCard({ timer, onStart }: { timer: Timer; onStart: () => void }): ReactNode {
  const name = timerName(timer);
  const running = isRunning(timer);
  const { badge, action } = looks[timer.state];

  function pauseOrStart(): void {
    changeTimer(timer.id, running ? pause : start);
    if (!running) onStart();
  }
  return (
    <Card role="group" aria-label={name} testID="timer">
      <Row wrap>
        <Column minWidth={140}>
          <Text variant="strong">{name}</Text>
        </Column>
        <Badge {...badge} />
      </Row>
      <TimeLeft timer={timer}>
        {(text) => (
          <FitText variant="display" role="timer" testID="time-left">
            {text}
          </FitText>
        )}
      </TimeLeft>
      <Row wrap align="flex-start">
        <Button
          grow
          icon={running ? 'pause' : 'play-arrow'}
          label={action}
          accessibilityHint={name}
          onPress={pauseOrStart}
        />
        <Button
          grow
          variant="plain"
          label="Reset"
          accessibilityHint={name}
          disabled={timer.state === 'idle'}
          onPress={() => changeTimer(timer.id, reset)}
        />
        <IconButton
          outlined
          icon="delete"
          label="Delete"
          accessibilityHint={name}
          onPress={() => deleteWithUndo(timer)}
        />
      </Row>
    </Card>
  );
}

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Fill } from '@/components/ui/fill';
import type { IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { ProgressFill } from '@/components/ui/progress';
import { FitText, Text } from '@/components/ui/text';
import { hues, ink } from '@/constants/palette';
import { depth, radius, space, stroke } from '@/constants/tokens';
import { HueScope, TextScaleLimit, useTheme } from '@/contexts/theme';
import { useLocalClock } from '@/hooks/use-local-clock';
import { minuteMs } from '@/lib/dates/calendar';
import {
  deleteWithUndo,
  dismissTimer,
  lengthenTimer,
  pauseTimer,
  resetWithUndo,
  resumeTimer,
} from './actions';
import { lengthSec, type Timer } from './rules';
import { clockText, endedText, readingText, timerName } from './text';
import { useSecondsLeft } from './use-seconds-left';

type Props = { timer: Timer };

const mainActions: Record<
  Timer['state'],
  { label: string; icon: IconName; act: (timer: Timer) => void }
> = {
  idle: { label: 'Restart', icon: 'play-arrow', act: resumeTimer },
  running: { label: 'Pause', icon: 'pause', act: pauseTimer },
  paused: { label: 'Resume', icon: 'play-arrow', act: resumeTimer },
  done: { label: 'Dismiss', icon: 'check', act: dismissTimer },
};

export function TimerCard({ timer }: Props): ReactNode {
  const { colours, hue } = useTheme();
  const secondsLeft = useSecondsLeft(timer);
  const done = timer.state === 'done';
  const look = {
    backgroundColor: done ? ink : colours.surface,
    borderColor: done ? ink : colours.outline,
    boxShadow: `${depth.tile}px ${depth.tile}px 0 ${(done ? hues.yellow : hue).shadow}`,
  };
  const face = <Face timer={timer} reading={readingText(timer, secondsLeft)} />;
  return (
    <View role="group" aria-label={timerName(timer)} testID="timer" style={[styles.card, look]}>
      {done ? (
        <HueScope hue="yellow">
          <Fill>{face}</Fill>
        </HueScope>
      ) : (
        <>
          <ProgressFill fraction={secondsLeft / lengthSec(timer)} />
          {face}
        </>
      )}
    </View>
  );
}

function Face({ timer, reading }: Props & { reading: string }): ReactNode {
  const name = timerName(timer);
  const { act, ...main } = mainActions[timer.state];
  return (
    <View style={styles.face}>
      <Row wrap gap="none" style={styles.top}>
        <Column minWidth={110}>
          <Text variant="strong">{name}</Text>
          <Text variant="caption">
            <Standing timer={timer} />
          </Text>
        </Column>
        <IconButton
          icon="replay"
          label="Reset"
          accessibilityHint={name}
          disabled={timer.state === 'idle' && timer.addedSec === 0}
          onPress={() => resetWithUndo(timer)}
        />
        <IconButton
          icon="delete-outline"
          label="Delete"
          accessibilityHint={name}
          onPress={() => deleteWithUndo(timer)}
        />
      </Row>
      <TextScaleLimit max={1.4}>
        <Row>
          <FitText grow variant="reading" role="timer" testID="time-left">
            {reading}
          </FitText>
          <Button
            variant="plain"
            label="+1 min"
            accessibilityHint={name}
            onPress={() => lengthenTimer(timer)}
          />
          <IconButton outlined {...main} accessibilityHint={name} onPress={() => act(timer)} />
        </Row>
      </TextScaleLimit>
    </View>
  );
}

function Standing({ timer }: Props): ReactNode {
  if (timer.state === 'done') return timer.endsAt === null ? 'Ended' : <Ended at={timer.endsAt} />;
  const states = { idle: 'Ready', running: 'Running', paused: 'Paused' };
  return `${states[timer.state]} · ${clockText(lengthSec(timer))}`;
}

function Ended({ at }: { at: number }): ReactNode {
  return endedText(Math.round((useLocalClock().instant - at) / minuteMs));
}

const styles = StyleSheet.create({
  card: {
    borderWidth: stroke.thick,
    borderRadius: radius.card,
    overflow: 'hidden',
    marginRight: depth.tile,
  },
  top: { justifyContent: 'flex-end' },
  face: { padding: space.sm, paddingTop: space.xs, paddingLeft: space.md },
});

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { doubleTap } from '@/components/ui/press-rule';
import { Strip } from '@/components/ui/strip';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';

import { markJob } from './controls/mark-job';
import { pressMark, pressStop } from './controls/presses';
import { statusText } from './face/readouts';
import { Digits } from './live/digits';
import { countingFrom, useRunClock } from './live/live-clock';
import { usePhase } from './live/use-phase';
import { needsHoldToStop } from './rules/plan';
import { isRunning, type Watch } from './rules/watch';
import { sessionQuery } from './store/queries';
import { useLandingPress } from './touch/finger-controls';
import { createBounceCheck } from './touch/gestures';

// Long enough to read the result, and for a second tap not to fall on the tile underneath.
const lingerMs = 3000;

const followNothing = () => (): void => undefined;

export function StopwatchStrip(): ReactNode {
  // Every screen under the top one has a strip too, and a lap must not redraw those.
  const session = useSyncExternalStore(
    useIsFocused() ? sessionQuery.state.subscribe : followNothing,
    sessionQuery.peek,
  );
  const [presses, setPresses] = useState(0);
  useEffect(() => {
    if (presses === 0) return;
    const timeout = setTimeout(() => setPresses(0), lingerMs);
    return () => clearTimeout(timeout);
  }, [presses]);
  return (
    session &&
    (isRunning(session) || presses > 0) && (
      <Readout watch={session} onPress={() => setPresses((count) => count + 1)} />
    )
  );
}

function Readout({ watch, onPress }: { watch: Watch; onPress: () => void }): ReactNode {
  const navigation = useAppNavigation();
  const { plan } = watch;
  const clock = useRunClock(watch);
  const phase = usePhase(plan, watch.lanes[0], clock);
  const running = clock.moving;
  const [isSecondTap] = useState(() => createBounceCheck(doubleTap.ms));
  const mark = useLandingPress((timestamp) => {
    onPress();
    if (plan.kind === 'finish' || !isSecondTap(timestamp)) pressMark(timestamp);
  }, !running);
  const stop = useLandingPress((timestamp) => {
    onPress();
    pressStop(timestamp);
  }, !running);
  const status = running ? statusText(watch, phase) : 'Stopped';
  const restEndMs =
    running && plan.kind === 'repeats' && phase.kind === 'rest' ? phase.untilMs : null;
  return (
    <Strip
      icon="timer"
      label={`Open stopwatch, ${status}`}
      onPress={() => navigation.navigate('stopwatch', undefined, { pop: true })}
      actions={
        <>
          {plan.kind !== 'group' && (
            <Button variant="plain" label={markJob(plan, phase).label} {...mark} />
          )}
          {!needsHoldToStop(plan) && <IconButton outlined icon="pause" label="Stop" {...stop} />}
        </>
      }
    >
      <Digits
        width={120}
        size={18}
        {...(restEndMs === null
          ? { clock, format: running ? 'seconds' : 'full', countsIn: true }
          : { clock: countingFrom(clock, restEndMs), format: 'brief' })}
      />
      <Text variant="caption" grow numberOfLines={1} aria-hidden>
        {status}
      </Text>
    </Strip>
  );
}

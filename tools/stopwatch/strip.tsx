import { useDeferredValue, useEffect, useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useContentWidth } from '@/components/ui/layout';
import { Strip } from '@/components/ui/strip';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useQuery } from '@/hooks/use-query';
import { Digits } from './live/digits';
import { totalClock } from './live/live-clock';
import { pressLapIfRunning, pressStartOrStop } from './presses';
import { isRunning, type Watch } from './rules/watch';
import { sessionQuery } from './store/queries';
import { useLandingPress } from './use-landing-press';

// Long enough to read the result, and for a second tap not to fall on the tile underneath.
const lingerMs = 3000;

export function StopwatchStrip(): ReactNode {
  // A lap is painted first on the stopwatch's own screen, which covers this one.
  const session = useDeferredValue(useQuery(sessionQuery));
  const [lingering, setLingering] = useState(false);
  useEffect(() => {
    if (!lingering) return;
    const timeout = setTimeout(() => setLingering(false), lingerMs);
    return () => clearTimeout(timeout);
  }, [lingering]);
  return (
    session &&
    (isRunning(session) || lingering) && (
      <Readout watch={session} onStop={() => setLingering(true)} />
    )
  );
}

function Readout({ watch, onStop }: { watch: Watch; onStop: () => void }): ReactNode {
  const navigation = useAppNavigation();
  const { width } = useContentWidth();
  const running = isRunning(watch);
  const lap = useLandingPress(pressLapIfRunning);
  const stop = useLandingPress((timestamp) => {
    if (!running) return;
    onStop();
    pressStartOrStop(timestamp);
  });
  const status = running ? `Lap ${watch.marks.length + 1}` : 'Stopped';
  return (
    <Strip
      icon="timer"
      label={`Open stopwatch, ${status}`}
      onPress={() => navigation.navigate('stopwatch')}
      actions={
        <>
          <Button variant="plain" label="Lap" disabled={!running} {...lap} />
          <IconButton outlined icon="pause" label="Stop" disabled={!running} {...stop} />
        </>
      }
    >
      <Digits
        clock={totalClock(watch)}
        width={width / 2.6}
        size={24}
        fraction={running ? 'none' : 'full'}
        countsIn
      />
      <Text variant="label">{status}</Text>
    </Strip>
  );
}

import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useInView } from '@/hooks/use-in-view';
import { useKept } from '@/hooks/use-kept';
import { useQuery } from '@/hooks/use-query';
import { useSignal } from '@/hooks/use-signal';
import { announce } from '@/lib/device/announce';
import type { Outcome } from '@/lib/outcome';
import { alertPermission, checkAlertPermission, sayIfRefused, startTimer } from './actions';
import { CustomTime } from './custom-time';
import { Presets } from './presets';
import { currentTimers, timersQuery } from './store';
import { timerName } from './text';
import { TimerCard } from './timer-card';

const cardsInSight = 2;

function startAndSay(durationSec: number, label = ''): Outcome {
  const outcome = startTimer(durationSec, label);
  const say = currentTimers().length > cardsInSight ? showToast : announce;
  if (outcome.ok) say(`${timerName({ label, durationSec })} started`);
  return outcome;
}

export function TimerScreen(): ReactNode {
  const timers = useQuery(timersQuery);
  const [customOpen, setCustomOpen] = useKept('timer', 'customOpen', false);
  if (!timers) return <Screen />;
  return (
    <Screen
      aside={
        <>
          <Presets
            onStart={(durationSec) => sayIfRefused(startAndSay(durationSec))}
            customOpen={customOpen}
            onCustom={() => setCustomOpen(!customOpen)}
          />
          {customOpen && <CustomTime timerCount={timers.length} onStart={startAndSay} />}
        </>
      }
    >
      {timers.map((timer) => (
        <TimerCard key={timer.id} timer={timer} />
      ))}
      {timers.length === 0 && (
        <EmptyState
          icon="hourglass-empty"
          title="No timers yet"
          message="Tap a number of minutes, or the pencil for any other time."
        />
      )}
      <AlertNote inUse={timers.length > 0} />
    </Screen>
  );
}

const onlyWhileOpen = 'Alerts only sound while the app is open.';
const switchedOff = `${onlyWhileOpen} Allow notifications in your phone’s settings to hear them at any time.`;

/** It comes last, so that nothing moves when the system answers. */
function AlertNote({ inUse }: { inUse: boolean }): ReactNode {
  const permission = useSignal(alertPermission);
  const inView = useInView();
  useEffect(() => {
    if (inView) checkAlertPermission();
  }, [inView]);

  const refused = permission === 'denied' || (permission === 'askable' && inUse);
  if (refused || permission === 'unavailable')
    return <Banner icon="notifications-off" message={refused ? switchedOff : onlyWhileOpen} />;
  return (
    Platform.OS === 'ios' &&
    permission === 'granted' && (
      <Text variant="caption" tone="quiet">
        Silent mode mutes alerts while the app is not open.
      </Text>
    )
  );
}

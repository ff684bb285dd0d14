import { useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { Heading, Text } from '@/components/ui/text';
import { useInView } from '@/hooks/use-in-view';
import { useQuery } from '@/hooks/use-query';
import { askAlertPermission, readAlertPermission, type AlertPermission } from '@/lib/device/alerts';
import { syncAlerts } from './alert-sync';
import { NewTimer } from './new-timer';
import { currentTimers, timersQuery } from './store';
import { TimerCard } from './timer-card';

const onlyWhileOpen = 'Alerts only sound while the app is open.';
const switchedOff = `${onlyWhileOpen} Allow notifications in your phone’s settings to hear them at any time.`;

export function TimerScreen(): ReactNode {
  const timers = useQuery(timersQuery);
  const inView = useInView();
  const [permission, setPermission] = useState<AlertPermission>();
  useEffect(() => {
    if (inView) void readAlertPermission().then(setPermission);
  }, [inView]);

  // The timer is already running: it does not wait for the answer.
  function askForAlerts(): void {
    void askAlertPermission().then((answer) => {
      setPermission(answer);
      if (answer !== permission) syncAlerts(currentTimers());
    });
  }

  if (!timers) return <Screen />;
  const refused = permission === 'denied' || (permission === 'askable' && timers.length > 0);
  return (
    <Screen>
      {(refused || permission === 'unavailable') && (
        <Banner icon="notifications-off" message={refused ? switchedOff : onlyWhileOpen} />
      )}
      {timers.map((timer) => (
        <TimerCard key={timer.id} timer={timer} onStart={askForAlerts} />
      ))}
      {timers.length === 0 ? (
        <EmptyState
          icon="hourglass-empty"
          title="No timers yet"
          message="Set a time or choose a preset, then tap Start."
        />
      ) : (
        <Heading>New timer</Heading>
      )}
      <NewTimer timerCount={timers.length} onStart={askForAlerts} />
      {Platform.OS === 'ios' && permission === 'granted' && (
        <Text variant="caption" tone="quiet">
          Silent mode mutes alerts while the app is not open.
        </Text>
      )}
    </Screen>
  );
}

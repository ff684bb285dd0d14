import { useEffect, useEffectEvent, type ReactNode } from 'react';
import alarmSound from '@/assets/sounds/timer_alarm.wav';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { msSince, now, type Moment } from '@/lib/clock';
import { announce } from '@/lib/device/announce';
import { vibrate } from '@/lib/device/haptics';
import { loadSound } from '@/lib/device/sound';
import { ringMs, type Timer } from './rules';
import { timerName } from './text';

const buzzMs = 1000;

type Props = { timers: readonly Timer[]; since: Moment; onStop: () => void };

/** Rings for as long as it is mounted. It also vibrates, as the volume may be down. */
export function Alarm({ timers, since, onStop }: Props): ReactNode {
  const names = timers.map(timerName).join(', ');
  // The minute is read from the clock, since a timeout stands still while the phone sleeps.
  const rung = { anchor: since, away: true };
  const buzz = useEffectEvent(() => (msSince(rung, now()) < ringMs ? vibrate('stop') : onStop()));

  useEffect(() => announce(`Time’s up: ${names}`), [names]);
  useEffect(() => {
    const sound = loadSound(alarmSound, { loop: true });
    sound.play();
    vibrate('stop');
    const interval = setInterval(() => buzz(), buzzMs);
    return () => {
      clearInterval(interval);
      sound.release();
    };
  }, []);

  return (
    <Sheet title="Time’s up" onClose={onStop}>
      {timers.map((timer) => (
        <Text key={timer.id} variant="large" align="center">
          {timerName(timer)}
        </Text>
      ))}
      <Button icon="alarm-off" label="Stop alarm" onPress={onStop} />
    </Sheet>
  );
}

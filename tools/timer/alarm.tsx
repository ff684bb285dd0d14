import { useEffect, useEffectEvent, type ReactNode } from 'react';
import alarmSound from '@/assets/sounds/timer_alarm.wav';
import { Button } from '@/components/ui/button';
import { Column, Row, Stack } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { SlowToArm } from '@/components/ui/slow-to-arm';
import { Text } from '@/components/ui/text';
import { msBetween, now, type Moment } from '@/lib/clock';
import { ringAtAlarmVolume } from '@/lib/device/alerts';
import { announce } from '@/lib/device/announce';
import { vibrate } from '@/lib/device/haptics';
import { loadSound, type Sound } from '@/lib/device/sound';
import { answerAlarm, lengthenTimer } from './actions';
import { ringMs, type Timer } from './rules';
import { timerName } from './text';

const title = 'Time’s up';
const buzzMs = 1000;

type Props = { timers: readonly Timer[]; since: Moment; onEnd: () => void };

/** Rings for as long as it is mounted. Only its own buttons answer it. */
export function Alarm({ timers, since, onEnd }: Props): ReactNode {
  const names = timers.map(timerName).join(', ');
  // The minute is read from the clock, since a timeout stands still while the phone sleeps.
  const ring = useEffectEvent((sound: Sound) => {
    if (msBetween(since, now()) >= ringMs) return onEnd();
    // A sound that a call refused or cut off starts again once the call is over.
    sound.play();
    vibrate('stop');
  });

  useEffect(() => announce(`${title}: ${names}`), [names]);
  useEffect(() => ringAtAlarmVolume('Kitchen timer', title), []);
  useEffect(() => {
    const sound = loadSound(alarmSound, { loop: true });
    ring(sound);
    const interval = setInterval(() => ring(sound), buzzMs);
    return () => {
      clearInterval(interval);
      sound.release();
    };
  }, []);

  return (
    <Sheet title={title}>
      {/* It can open under a finger that is busy with another tool. */}
      <SlowToArm>
        <Stack>
          {timers.map((timer) => (
            <Row key={timer.id} wrap>
              <Column minWidth={140}>
                <Text variant="large">{timerName(timer)}</Text>
              </Column>
              <Button
                variant="plain"
                label="+1 min"
                accessibilityHint={timerName(timer)}
                onPress={() => lengthenTimer(timer)}
              />
            </Row>
          ))}
          <Button icon="alarm-off" label="Stop alarm" onPress={() => timers.forEach(answerAlarm)} />
        </Stack>
      </SlowToArm>
    </Sheet>
  );
}

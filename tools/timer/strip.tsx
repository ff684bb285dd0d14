import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/icon-button';
import { Strip } from '@/components/ui/strip';
import { Text } from '@/components/ui/text';
import { HueScope } from '@/contexts/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useQuery } from '@/hooks/use-query';
import { dismissTimer } from './actions';
import { soonestFirst, type Timer } from './rules';
import { timersQuery } from './store';
import { readingText, timerName } from './text';
import { useSecondsLeft } from './use-seconds-left';

/** Shows a timer that ended unseen, or else the one that ends next, and counts the others. */
export function TimerStrip(): ReactNode {
  const timers = useQuery(timersQuery) ?? [];
  const [first, ...others] = [...timers.filter(({ unseen }) => unseen), ...soonestFirst(timers)];
  return first && <FirstTimer timer={first} more={others.length} />;
}

function FirstTimer({ timer, more }: { timer: Timer; more: number }): ReactNode {
  const navigation = useAppNavigation();
  const secondsLeft = useSecondsLeft(timer);
  const name = timerName(timer);
  const done = timer.unseen;
  const rest = more > 0 ? ` and ${more} more` : '';
  return (
    <HueScope hue={done ? 'yellow' : 'pink'}>
      <Strip
        icon={done ? 'alarm' : 'hourglass-top'}
        label={`Open kitchen timer, ${name}${done ? ' done' : ''}${rest}`}
        actions={
          done && (
            <IconButton
              outlined
              icon="check"
              label="Dismiss"
              accessibilityHint={name}
              onPress={() => dismissTimer(timer)}
            />
          )
        }
        onPress={() => navigation.navigate('timer', undefined, { pop: true })}
      >
        <Text variant="figure">{readingText(timer, secondsLeft)}</Text>
        <Text variant="caption" grow numberOfLines={1} aria-hidden>
          {rest ? `${name},${rest}` : name}
        </Text>
      </Strip>
    </HueScope>
  );
}

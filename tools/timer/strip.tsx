import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/badge';
import { Column } from '@/components/ui/layout';
import { Strip } from '@/components/ui/strip';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useQuery } from '@/hooks/use-query';
import { soonestFirst } from './rules';
import { timersQuery } from './store';
import { timerName } from './text';
import { TimeLeft } from './time-left';

/** Shows the timer that ends next, and counts the others that are running. */
export function TimerStrip(): ReactNode {
  const navigation = useAppNavigation();
  const [next, ...others] = soonestFirst(useQuery(timersQuery) ?? []);
  if (!next) return null;
  const name = timerName(next);
  const more = others.length;
  return (
    <Strip
      icon="hourglass-top"
      label={`Open kitchen timer, ${name}${more > 0 ? ` and ${more} more` : ''}`}
      actions={more > 0 && <Badge label={`+${more}`} />}
      onPress={() => navigation.navigate('timer')}
    >
      <TimeLeft timer={next}>{(text) => <Text variant="large">{text}</Text>}</TimeLeft>
      <Column minWidth={100}>
        <Text variant="name" numberOfLines={2}>
          {name}
        </Text>
      </Column>
    </Strip>
  );
}

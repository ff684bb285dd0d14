import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { RunList } from './run-list';

export function RunsScreen(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen title="Saved runs" scroll={false}>
      <RunList
        onPress={(id) => navigation.navigate('saved-run', { id })}
        emptyAction={
          <Button label="Time a run" icon="timer" onPress={() => navigation.popTo('stopwatch')} />
        }
      />
    </Screen>
  );
}

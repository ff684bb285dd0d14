import type { ReactNode } from 'react';
import { ResultCard } from '@/components/result-card';
import { AddZoneButton, dateAndOffset, SavedZones } from '@/components/saved-zones';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useDateStyle } from '@/hooks/use-date-style';
import { useLocalClock } from '@/hooks/use-local-clock';
import { useQuery } from '@/hooks/use-query';
import { timeText } from '@/lib/dates/format';
import { zonesQuery } from '@/lib/zones/store';

export function WorldClockScreen(): ReactNode {
  const clock = useLocalClock();
  const dateStyle = useDateStyle();
  const zones = useQuery(zonesQuery);
  return (
    <Screen
      footer={zones && <AddZoneButton />}
      aside={
        <ResultCard
          caption="Your time"
          value={timeText(clock.minutes, dateStyle)}
          note={dateAndOffset(clock, dateStyle)}
          silent
        />
      }
    >
      {zones?.length === 0 ? (
        <EmptyState
          icon="public"
          title="No zones yet"
          message="Add the places that you call or travel to, and see their time here."
        />
      ) : (
        zones && <SavedZones zones={zones} moment={clock} dateStyle={dateStyle} />
      )}
    </Screen>
  );
}

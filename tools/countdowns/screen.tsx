import { useState, type ReactNode } from 'react';
import { ResultCard } from '@/components/result-card';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { usePanes } from '@/components/ui/panes';
import { Screen } from '@/components/ui/screen';
import { useDateStyle } from '@/hooks/use-date-style';
import { useLocalClock } from '@/hooks/use-local-clock';
import { useQuery } from '@/hooks/use-query';
import type { CalendarDate } from '@/lib/dates/calendar';
import { dateText, type DateStyle } from '@/lib/dates/format';
import { categories } from './categories';
import { daysLeftText, soonestFirst, type Countdown, type Occurrence } from './countdown';
import { CountdownSheet } from './countdown-sheet';
import { blankCountdown, countdownsQuery } from './store';

export function CountdownsScreen(): ReactNode {
  const today = useLocalClock().date;
  const dateStyle = useDateStyle();
  const [editing, setEditing] = useState<Countdown>();
  const { twoPanes } = usePanes();
  const countdowns = useQuery(countdownsQuery);
  const occurrences = countdowns && soonestFirst(countdowns, today);
  const nearest = twoPanes ? occurrences?.[0] : undefined;
  return (
    <Screen
      aside={
        nearest && (
          <ResultCard
            caption="Nearest"
            value={daysLeftText(nearest.date, today)}
            note={nearest.countdown.title}
            silent
          />
        )
      }
      scroll={false}
      footer={
        <Button label="Add countdown" icon="add" onPress={() => setEditing(blankCountdown())} />
      }
    >
      {occurrences && (
        <CountdownList
          occurrences={occurrences}
          today={today}
          dateStyle={dateStyle}
          onEdit={setEditing}
        />
      )}
      {editing && (
        <CountdownSheet
          key={editing.id}
          countdown={editing}
          today={today}
          dateStyle={dateStyle}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
}

type ListProps = {
  today: CalendarDate;
  dateStyle: DateStyle;
  onEdit: (countdown: Countdown) => void;
};

function CountdownList({
  occurrences,
  today,
  dateStyle,
  onEdit,
}: ListProps & { occurrences: Occurrence[] }): ReactNode {
  return (
    <List
      data={occurrences}
      // With no row to move to, a keyboard could not otherwise scroll the empty message.
      tabIndex={0}
      keyExtractor={({ countdown }) => countdown.id}
      renderItem={({ item }) => (
        <CountdownRow {...item} today={today} dateStyle={dateStyle} onEdit={onEdit} />
      )}
      ListEmptyComponent={
        <EmptyState
          icon="cake"
          title="No countdowns yet"
          message="Count the days to a birthday, a trip or any other date."
        />
      }
    />
  );
}

function CountdownRow({
  countdown,
  date,
  today,
  dateStyle,
  onEdit,
}: ListProps & Occurrence): ReactNode {
  const { label, icon } = categories[countdown.category];
  return (
    <ListRow
      testID="countdown"
      icon={icon}
      title={countdown.title}
      detail={[
        dateText(date, dateStyle),
        countdown.category !== 'other' && label,
        countdown.repeatsYearly && 'Yearly',
      ]
        .filter(Boolean)
        .join(' · ')}
      value={daysLeftText(date, today)}
      onPress={() => onEdit(countdown)}
    />
  );
}

import { memo, useState, type ReactNode } from 'react';
import type { ListRenderItem } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';
import { Stack } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { usePanes } from '@/components/ui/panes';
import { Screen } from '@/components/ui/screen';
import { Tabs, type Option } from '@/components/ui/segments';
import { Select } from '@/components/ui/select';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useKept } from '@/hooks/use-kept';
import { useQuery } from '@/hooks/use-query';
import { NewListSheet } from './new-list-sheet';
import { shareChecked, shelve, type Checklist, type Kind } from './rules';
import { listsQuery } from './store/queries';
import { kindNames, kindOptions, progressText } from './wording';

const shelves = [
  { value: false, label: 'Active' },
  { value: true, label: 'Archived' },
];
const filters: Option<Kind | 'all'>[] = [{ value: 'all', label: 'All kinds' }, ...kindOptions];
const filterValues = filters.map(({ value }) => value);

const kindIcons: Record<Kind, IconName> = {
  shopping: 'shopping-cart',
  todo: 'task-alt',
  chore: 'cleaning-services',
  packing: 'luggage',
};

export function ListsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const [archived, setArchived] = useKept('lists', 'archived', false);
  const [filter, setFilter] = useKept<Kind | 'all'>('lists', 'filter', 'all', {
    among: filterValues,
  });
  const [creating, setCreating] = useState(false);
  const kind = filter === 'all' ? undefined : filter;

  function openNew(id: string, newKind: Kind): void {
    // The new list must be in sight on the way back.
    setArchived(false);
    if (newKind !== kind) setFilter('all');
    navigation.navigate('list', { id });
  }
  const { twoPanes } = usePanes();
  const newList = <Button label="New list" icon="add" onPress={() => setCreating(true)} />;
  const choices = (
    <Stack gap="sm">
      <Tabs label="Shelf" options={shelves} value={archived} onChange={setArchived} />
      <Select label="Show" hideLabel options={filters} value={filter} onChange={setFilter} />
    </Stack>
  );
  return (
    <Screen
      inTabs
      scroll={false}
      aside={
        <>
          {choices}
          {twoPanes && newList}
        </>
      }
      footer={!twoPanes && newList}
    >
      <Shelf archived={archived} kind={kind} />
      {creating && (
        <NewListSheet kind={kind} onCreated={openNew} onClose={() => setCreating(false)} />
      )}
    </Screen>
  );
}

type ShelfProps = { archived: boolean; kind: Kind | undefined };

function Shelf({ archived, kind }: ShelfProps): ReactNode {
  const lists = useQuery(listsQuery);
  return (
    <List
      data={lists && shelve(lists, archived, kind)}
      renderItem={renderList}
      ListEmptyComponent={lists && <EmptyShelf archived={archived} kind={kind} />}
    />
  );
}

function EmptyShelf({ archived, kind }: ShelfProps): ReactNode {
  const what = kind ? `${kindNames[kind].toLowerCase()} lists` : 'lists';
  return archived ? (
    <EmptyState
      icon="archive"
      title={`No archived ${what}`}
      message="Archive a list from its menu to keep it here, out of the way."
    />
  ) : (
    <EmptyState
      icon={kind ? kindIcons[kind] : 'checklist'}
      title={`No ${what}`}
      message="Tap New list to start one for shopping, to-dos, chores or packing."
    />
  );
}

const ShelfRow = memo(function ShelfRow({ list }: { list: Checklist }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListRow
      testID="list"
      icon={list.pinned ? 'push-pin' : kindIcons[list.kind]}
      title={list.title}
      detail={`${list.pinned ? 'Pinned · ' : ''}${kindNames[list.kind]} · ${progressText(list)}`}
      progress={list.itemCount > 0 ? shareChecked(list) : undefined}
      onPress={() => navigation.navigate('list', { id: list.id })}
    />
  );
});

const renderList: ListRenderItem<Checklist> = ({ item }) => <ShelfRow list={item} />;

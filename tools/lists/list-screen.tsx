import { useState, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { usePanes } from '@/components/ui/panes';
import { Screen } from '@/components/ui/screen';
import { usePageParams } from '@/hooks/use-app-navigation';
import { useQuery } from '@/hooks/use-query';
import { AddItemField } from './add-item-field';
import { ItemList } from './item-list';
import { ItemSheet } from './item-sheet';
import { ListMenu } from './list-menu';
import { moveAloud } from './moves';
import type { Checklist, Items } from './rules';
import { setArchived } from './store/lists';
import { itemsQuery, listsQuery } from './store/queries';
import { Summary } from './summary';
import { useSinking } from './use-sinking';
import { kindNames } from './wording';

export function ListScreen(): ReactNode {
  const { id, item } = usePageParams<'list'>();
  const lists = useQuery(listsQuery);
  const items = useQuery(itemsQuery(id));
  const list = lists?.find((each) => each.id === id);
  if (list && items) return <OpenList key={id} list={list} items={items} foundId={item} />;
  return (
    <Screen title={list ? headerTitle(list) : 'List'}>
      {lists && !list && (
        <EmptyState
          icon="checklist"
          title="List not found"
          message="It has been deleted. Go back to see the other lists."
        />
      )}
    </Screen>
  );
}

const headerTitle = (list: Checklist): string => `${kindNames[list.kind]} list`;

type Props = { list: Checklist; items: Items; foundId: string | undefined };

function OpenList({ list, items, foundId }: Props): ReactNode {
  const { id, archived } = list;
  const [editingId, setEditingId] = useState<string>();
  const [soughtId, setSoughtId] = useState(foundId);
  const sinking = useSinking(items);
  const move = useLatestCallback((itemId: string, places: 1 | -1) =>
    moveAloud(sinking, itemId, places),
  );
  const { twoPanes } = usePanes();
  const summary = <Summary id={id} ruled={!twoPanes} />;
  const editing = items.find((item) => item.id === editingId);
  return (
    <Screen
      title={headerTitle(list)}
      scroll={false}
      actions={<ListMenu id={id} title={list.title} pinned={list.pinned} archived={archived} />}
      aside={twoPanes ? summary : undefined}
      footer={
        archived ? (
          <Button label="Unarchive" icon="unarchive" onPress={() => setArchived(id, false)} />
        ) : (
          <AddItemField listId={id} onAdded={setSoughtId} />
        )
      }
    >
      <ItemList
        // The banner moves every row, so they are measured afresh.
        key={String(archived)}
        sinking={sinking}
        header={!twoPanes && summary}
        soughtId={soughtId}
        readOnly={archived}
        onEdit={setEditingId}
        onMove={move}
      />
      {editing && (
        <ItemSheet
          item={editing}
          index={sinking.shown.indexOf(editing)}
          count={items.length}
          onMove={move}
          onClose={() => setEditingId(undefined)}
        />
      )}
    </Screen>
  );
}

import { useDeferredValue, useState, type ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Column, Row, Rule, Stack } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { usePageParams } from '@/hooks/use-app-navigation';
import { useQuery } from '@/hooks/use-query';
import { AddItemField } from './add-item-field';
import { ItemList } from './item-list';
import { ItemSheet } from './item-sheet';
import { ListMenu } from './list-menu';
import { offerUndo } from './notices';
import type { Checklist, Items } from './rules';
import { clearChecked } from './store/items';
import { setArchived } from './store/lists';
import { itemsQuery, listsQuery } from './store/queries';
import { useRevealAdded } from './use-reveal-added';
import { kindNames, progressText } from './wording';

export function ListScreen(): ReactNode {
  const { id } = usePageParams<'list'>();
  // The rows follow the items by themselves, and a tick is painted before the rest is.
  const lists = useDeferredValue(useQuery(listsQuery));
  const items = useDeferredValue(useQuery(itemsQuery(id)));
  const list = lists?.find((each) => each.id === id);
  if (list && items) return <OpenList key={id} list={list} items={items} />;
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

function OpenList({ list, items }: { list: Checklist; items: Items }): ReactNode {
  const [editingId, setEditingId] = useState<string>();
  const { scrolling, reveal } = useRevealAdded();
  const { id, archived, itemCount } = list;
  const editing = items.find((item) => item.id === editingId);
  return (
    <Screen
      title={headerTitle(list)}
      scroll={false}
      actions={<ListMenu list={list} items={items} />}
      footer={
        archived ? (
          <Button label="Unarchive" icon="unarchive" onPress={() => setArchived(id, false)} />
        ) : (
          <AddItemField listId={id} onAdded={(count) => reveal(count, itemCount + count)} />
        )
      }
    >
      <ItemList
        // The banner moves every row, so they are measured afresh.
        key={String(archived)}
        listId={id}
        readOnly={archived}
        onEdit={setEditingId}
        header={<LiveSummary id={id} />}
        scrolling={scrolling}
      />
      {editing && (
        <ItemSheet
          item={editing}
          index={items.indexOf(editing)}
          count={items.length}
          onClose={() => setEditingId(undefined)}
        />
      )}
    </Screen>
  );
}

/** It follows the list by itself, so that its counts change without the rows being drawn again. */
function LiveSummary({ id }: { id: string }): ReactNode {
  const list = useDeferredValue(useQuery(listsQuery))?.find((each) => each.id === id);
  return list && <Summary list={list} />;
}

function Summary({ list }: { list: Checklist }): ReactNode {
  const { id, title, archived, pinned, checkedCount } = list;
  return (
    <Stack gap="sm">
      <Text variant="large" role="heading" aria-level={2}>
        {title}
      </Text>
      <Row wrap>
        <Column>
          <Text variant="caption" tone="quiet">
            {`${pinned ? 'Pinned · ' : ''}${progressText(list)}`}
          </Text>
        </Column>
        {!archived && (
          <Button
            grow
            variant="plain"
            label="Clear checked"
            disabled={checkedCount === 0}
            onPress={() => offerUndo(clearChecked(id))}
          />
        )}
      </Row>
      {archived && <Banner icon="archive" message="Archived. Unarchive it to make changes." />}
      <Rule />
    </Stack>
  );
}

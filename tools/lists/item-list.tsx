import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { type ReorderableListReorderEvent } from 'react-native-reorderable-list';
import useLatestCallback from 'use-latest-callback';
import { EmptyState } from '@/components/ui/empty-state';
import { listDefaults } from '@/components/ui/list';
import { useQuery } from '@/hooks/use-query';
import { ItemRow } from './item-row';
import type { Items } from './rules';
import { moveItem } from './store/items';
import { itemsQuery } from './store/queries';
import type { Scrolling } from './use-reveal-added';

type Props = {
  listId: string;
  readOnly: boolean;
  onEdit: (id: string) => void;
  header: ReactElement;
  scrolling: Scrolling;
};

// A drag needs to know where each row is. A browser reports a row's layout only when it mounts or
// changes size, so there a row that changes place is mounted again.
const keyOf = (id: string, index: number): string =>
  Platform.OS === 'web' ? `${id}:${index}` : id;

// The library enlarges the dragged row, which would push its handle out of the list.
const unscaled = { transform: [] };

// The list gets only the order, and each row looks up its item, so a tick redraws one row.
const ShownItems = createContext<Items>([]);

export function ItemList({ listId, readOnly, onEdit, header, scrolling }: Props): ReactNode {
  const items = useQuery(itemsQuery(listId)) ?? [];
  const [ids, setIds] = useState(() => items.map(({ id }) => id));
  if (ids.length !== items.length || items.some(({ id }, index) => id !== ids[index]))
    setIds(items.map(({ id }) => id));
  const move = useLatestCallback(({ from, to }: ReorderableListReorderEvent) => {
    if (items[from]) moveItem(items[from], to - from);
  });
  return (
    <ShownItems value={items}>
      <Rows {...{ readOnly, onEdit, header, scrolling }} ids={ids} onReorder={move} />
    </ShownItems>
  );
}

type RowsProps = Omit<Props, 'listId'> & {
  ids: string[];
  onReorder: (event: ReorderableListReorderEvent) => void;
};

function Rows({ ids, readOnly, onEdit, onReorder, header, scrolling }: RowsProps): ReactNode {
  // Up and down only, which leaves the swipe back to the navigator.
  const [pan] = useState(() => Gesture.Pan().activeOffsetY([-10, 10]));
  return (
    <ReorderableList
      {...listDefaults}
      // Draggable rows are heavy, so fewer are kept off screen.
      windowSize={3}
      {...scrolling}
      data={ids}
      keyExtractor={keyOf}
      renderItem={({ index }) => <RowAt index={index} readOnly={readOnly} onEdit={onEdit} />}
      // With no row to focus, a keyboard needs the list itself in order to scroll.
      tabIndex={readOnly ? 0 : undefined}
      panGesture={pan}
      cellAnimations={unscaled}
      onReorder={onReorder}
      ListHeaderComponent={header}
      ListEmptyComponent={readOnly ? null : NoItems}
    />
  );
}

function RowAt({
  index,
  ...row
}: Pick<Props, 'readOnly' | 'onEdit'> & { index: number }): ReactNode {
  const item = use(ShownItems)[index];
  return item && <ItemRow item={item} {...row} />;
}

function NoItems(): ReactNode {
  return (
    <EmptyState
      icon="playlist-add"
      title="Nothing here yet"
      message="Type an item below, or paste several lines. Tap an item to give it a quantity."
    />
  );
}

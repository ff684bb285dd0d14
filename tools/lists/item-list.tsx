import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { EmptyState } from '@/components/ui/empty-state';
import { listDefaults } from '@/components/ui/list';
import { ItemRow } from './item-row';
import type { Item, Items } from './rules';
import { moveItem } from './store/items';
import type { Scrolling } from './use-reveal-added';

type Props = {
  items: Items;
  readOnly: boolean;
  onEdit: (id: string) => void;
  header: ReactElement;
  scrolling: Scrolling;
};

// A drag needs to know where each row is. A browser reports a row's layout only when it mounts or
// changes size, so there a row that changes place is mounted again.
const keyOf = (item: Item, index: number): string =>
  Platform.OS === 'web' ? `${item.id}:${index}` : item.id;

// The library enlarges the dragged row, which would push its handle out of the list.
const unscaled = { transform: [] };

export function ItemList({ items, readOnly, onEdit, header, scrolling }: Props): ReactNode {
  // Up and down only, which leaves the swipe back to the navigator.
  const [pan] = useState(() => Gesture.Pan().activeOffsetY([-10, 10]));
  return (
    <ReorderableList
      {...listDefaults}
      {...scrolling}
      data={items as Item[]}
      keyExtractor={keyOf}
      renderItem={({ item }) => <ItemRow item={item} readOnly={readOnly} onEdit={onEdit} />}
      // With no row to focus, a keyboard needs the list itself in order to scroll.
      tabIndex={readOnly ? 0 : undefined}
      panGesture={pan}
      cellAnimations={unscaled}
      onReorder={({ from, to }) => items[from] && moveItem(items[from], to - from)}
      ListHeaderComponent={header}
      ListEmptyComponent={readOnly ? null : NoItems}
    />
  );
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

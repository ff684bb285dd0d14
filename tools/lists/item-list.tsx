import { createContext, use, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type FlatList } from 'react-native';
import { useAnimatedScrollHandler } from 'react-native-reanimated';
import ReorderableList, { type ReorderableListReorderEvent } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import { EmptyState } from '@/components/ui/empty-state';
import { listDefaults } from '@/components/ui/list';
import { createRowLayout } from '@/components/ui/row-layout';
import { useScrollThumb } from '@/components/ui/scroll-thumb';
import { ItemRow, type RowActions } from './item-row';
import { moveShown } from './moves';
import type { Items } from './rules';
import { useDrag } from './use-drag';
import { useScrollTo } from './use-scroll-to';
import type { Sinking } from './use-sinking';

type Props = RowActions & {
  sinking: Sinking;
  header: ReactNode;
  /** The item to bring into sight. */
  soughtId: string | undefined;
};

// A drag needs to know where each row is. A browser reports a row's layout only when it mounts or
// changes size, so there a row that changes place is mounted again.
const keyOf = (id: string, index: number): string =>
  Platform.OS === 'web' ? `${id}:${index}` : id;

// The library enlarges the dragged row, which would push its handle out of the list.
const unscaled = { transform: [] };

// The list gets only the order, and each row looks up its item, so a tick redraws one row.
const ShownItems = createContext<Items>([]);

export function ItemList({
  sinking,
  header,
  soughtId,
  readOnly,
  onEdit,
  onMove,
}: Props): ReactNode {
  const { shown, onTouch, onScroll } = sinking;
  const [ids, setIds] = useState(() => shown.map(({ id }) => id));
  if (ids.length !== shown.length || shown.some(({ id }, index) => id !== ids[index]))
    setIds(shown.map(({ id }) => id));
  const onReorder = useLatestCallback(({ from, to }: ReorderableListReorderEvent) => {
    moveShown(sinking, from, to);
  });
  return (
    <ShownItems value={shown}>
      <Rows
        {...{ ids, header, soughtId, readOnly, onEdit, onMove, onReorder, onTouch, onScroll }}
      />
    </ShownItems>
  );
}

type RowsProps = Omit<Props, 'sinking'> &
  Pick<Sinking, 'onTouch' | 'onScroll'> & {
    ids: string[];
    onReorder: (event: ReorderableListReorderEvent) => void;
  };

function Rows({
  ids,
  header,
  soughtId,
  onReorder,
  onTouch,
  onScroll,
  ...row
}: RowsProps): ReactNode {
  const list = useRef<FlatList<string>>(null);
  const [layout] = useState(createRowLayout);
  const drag = useDrag(onTouch);
  const keepInSight = useScrollTo(list, ids, soughtId);
  const { thumb, follow } = useScrollThumb(list);
  const scroll = useAnimatedScrollHandler((event) => {
    scheduleOnRN(follow, event);
    scheduleOnRN(onScroll);
  });
  return (
    <View style={styles.list}>
      <ReorderableList
        {...listDefaults}
        {...drag}
        ref={list}
        data={ids}
        keyExtractor={keyOf}
        getItemLayout={(_, index) => layout.placeOf(ids, index)}
        renderItem={({ index }) => <RowAt index={index} onMeasure={layout.measureRow} {...row} />}
        // With no row to focus, a keyboard needs the list itself in order to scroll.
        tabIndex={row.readOnly ? 0 : undefined}
        cellAnimations={unscaled}
        onReorder={onReorder}
        onScroll={scroll}
        onLayout={keepInSight}
        onContentSizeChange={keepInSight}
        ListHeaderComponent={
          <View onLayout={({ nativeEvent }) => layout.measureHeader(nativeEvent.layout.height)}>
            {header}
          </View>
        }
        ListEmptyComponent={row.readOnly ? null : NoItems}
      />
      {thumb}
    </View>
  );
}

type RowAtProps = RowActions & { index: number; onMeasure: (id: string, height: number) => void };

function RowAt({ index, ...row }: RowAtProps): ReactNode {
  const item = use(ShownItems)[index];
  return item && <ItemRow item={item} {...row} />;
}

function NoItems(): ReactNode {
  return (
    <EmptyState
      icon="playlist-add"
      title="Nothing here yet"
      message="Type an item below, or paste several lines."
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });

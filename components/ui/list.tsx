import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { createRowLayout } from './row-layout';
import { useScrollThumb } from './scroll-thumb';

/** Also for lists that a library draws. */
export const listDefaults = {
  initialNumToRender: 10,
  maxToRenderPerBatch: 8,
  windowSize: 3,
  keyboardShouldPersistTaps: 'handled',
  // Without this, a change to one item renders the cell of every row that is drawn.
  strictMode: true,
} as const;

type Props<Item> = Omit<FlatListProps<Item>, 'data' | 'ListHeaderComponent' | 'getItemLayout'> & {
  data: readonly Item[] | undefined;
  ListHeaderComponent?: ReactElement | null;
  ref?: Ref<FlatList<Item>>;
};

/**
 * Draws only the rows near the screen, and can jump to any of thousands, whatever their heights.
 * Put it in a Screen or Sheet with `scroll={false}`.
 */
export function List<Item>({
  data,
  keyExtractor,
  renderItem,
  ListHeaderComponent: header,
  onScroll,
  ref,
  ...props
}: Props<Item>): ReactNode {
  const list = useRef<FlatList<Item>>(null);
  useImperativeHandle(ref, () => list.current as FlatList<Item>, []);
  const [layout] = useState(createRowLayout);
  const { thumb, follow } = useScrollThumb(list);
  const keyOf = keyExtractor ?? idOrIndex;
  const keys = data?.map(keyOf) ?? [];
  return (
    <View style={styles.list}>
      <FlatList
        {...listDefaults}
        // With no row to focus, a keyboard needs the list itself in order to scroll.
        tabIndex={keys.length === 0 ? 0 : undefined}
        {...props}
        ref={list}
        data={data}
        keyExtractor={keyOf}
        getItemLayout={(_, index) => layout.placeOf(keys, index)}
        renderItem={(row) => (
          <View
            onLayout={({ nativeEvent }) =>
              layout.measureRow(keyOf(row.item, row.index), nativeEvent.layout.height)
            }
          >
            {renderItem?.(row)}
          </View>
        )}
        ListHeaderComponent={
          <View onLayout={({ nativeEvent }) => layout.measureHeader(nativeEvent.layout.height)}>
            {header}
          </View>
        }
        onScroll={(event) => {
          follow(event.nativeEvent);
          onScroll?.(event);
        }}
      />
      {thumb}
    </View>
  );
}

function idOrIndex(item: unknown, index: number): string {
  return String((item as { id?: unknown }).id ?? index);
}

const styles = StyleSheet.create({ list: { flexGrow: 1, flexShrink: 1 } });

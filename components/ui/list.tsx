import type { ReactNode } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

/** Also for lists that a library draws. */
export const listDefaults = {
  initialNumToRender: 10,
  maxToRenderPerBatch: 8,
  windowSize: 5,
  keyboardShouldPersistTaps: 'handled',
  // Without this, a change to one item renders the cell of every row that is drawn.
  strictMode: true,
} as const;

/** A list that draws only the rows near the screen. Put it in a Screen or Sheet with `scroll={false}`. */
export function List<Item>(props: FlatListProps<Item>): ReactNode {
  return <FlatList {...listDefaults} {...props} />;
}

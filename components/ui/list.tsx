import type { ReactNode } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

/** A list that draws only the rows near the screen. Put it in a Screen or Sheet with `scroll={false}`. */
export function List<Item>(props: FlatListProps<Item>): ReactNode {
  return (
    <FlatList
      initialNumToRender={12}
      maxToRenderPerBatch={8}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

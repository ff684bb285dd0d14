import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

type Props = {
  count: number;
  rowHeight: number;
  /** A keyed row, counted from the top. */
  renderRow: (position: number) => ReactNode;
  /** The end at which rows are arriving, which is brought into sight with each. */
  growsAt?: 'top' | 'bottom';
};

const spareRows = 8;
/** Scrolling renders once in this many rows. */
const stride = 4;

/**
 * Rows of one height, of which only those near the screen exist. A row added at the top renders no
 * other, where a list that goes by index would render them all.
 */
export function EvenList({ count, rowHeight, renderRow, growsAt }: Props): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const [height, setHeight] = useState(useWindowDimensions().height / 2);
  const [rowsAbove, setRowsAbove] = useState(0);
  const inSight = Math.ceil(height / rowHeight);
  const top = Math.max(0, Math.min(rowsAbove, count - inSight));
  const first = Math.max(0, top - spareRows);
  const end = Math.min(count, top + inSight + spareRows);

  const showNewest = useEffectEvent(() => {
    if (growsAt === 'bottom') scroller.current?.scrollToEnd({ animated: false });
    if (growsAt === 'top' && rowsAbove > 0) scroller.current?.scrollTo({ y: 0, animated: false });
  });
  useEffect(() => showNewest(), [count]);

  return (
    <ScrollView
      ref={scroller}
      testID="rows"
      scrollEventThrottle={16}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) =>
        setRowsAbove(Math.ceil(nativeEvent.contentOffset.y / rowHeight / stride) * stride)
      }
    >
      <View style={{ height: count * rowHeight, paddingTop: first * rowHeight }}>
        {Array.from({ length: end - first }, (_, offset) => renderRow(first + offset))}
      </View>
    </ScrollView>
  );
}

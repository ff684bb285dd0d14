import { memo, useDeferredValue, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Checkbox } from '@/components/ui/toggle';
import { Touchable } from '@/components/ui/touchable';
import { radius, size, space } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { moveAloud } from './notices';
import type { Item } from './rules';
import { setChecked } from './store/items';
import { itemText } from './wording';

type Props = { item: Item; readOnly: boolean; onEdit: (id: string) => void };

const moves = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

export const ItemRow = memo(function ItemRow({ item, readOnly, onEdit }: Props): ReactNode {
  const { colours } = useTheme();
  // A tick is painted before its words are struck out.
  const settled = useDeferredValue(item);
  return (
    <View
      testID="item"
      style={[styles.row, { backgroundColor: colours.background, borderColor: colours.hairline }]}
    >
      <Checkbox
        label={itemText(item)}
        hideLabel
        value={item.checked}
        disabled={readOnly}
        onChange={(value) => setChecked(item, value)}
      />
      <Words item={settled} readOnly={readOnly} onEdit={onEdit} />
      {!readOnly && <DragHandle />}
    </View>
  );
});

function Words({ item, readOnly, onEdit }: Props): ReactNode {
  const { id, text, quantity, checked } = item;
  const words = (
    <>
      <Text variant="strong" tone={checked ? 'quiet' : 'text'} struck={checked}>
        {text}
      </Text>
      {quantity !== null && (
        <Text variant="caption" tone="quiet">
          {quantity}
        </Text>
      )}
    </>
  );
  if (readOnly) return <View style={styles.words}>{words}</View>;
  return (
    <Touchable
      label={`Edit ${itemText(item)}`}
      accessibilityActions={moves}
      onAccessibilityAction={({ nativeEvent }) =>
        moveAloud(item, nativeEvent.actionName === 'moveUp' ? -1 : 1)
      }
      onPress={() => onEdit(id)}
      style={styles.words}
    >
      {words}
    </Touchable>
  );
}

/** For pointers only. Screen readers have the row's actions, and keyboards the item's sheet. */
function DragHandle(): ReactNode {
  const drag = useReorderableDrag();
  // A click can end before the library starts its drag, which would then never be dropped.
  const start = Platform.OS === 'web' ? { onPressMove: drag } : { onPressIn: drag };
  return (
    <Pressable testID="drag-handle" aria-hidden tabIndex={-1} {...start} style={styles.handle}>
      <Icon name="drag-indicator" tone="quiet" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1 },
  words: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 56,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
  handle: {
    width: size.target,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    // Otherwise a browser takes the touch for scrolling.
    ...(Platform.OS === 'web' && { touchAction: 'none' }),
  },
});

import { memo, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Checkbox } from '@/components/ui/toggle';
import { size, space } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import type { Item } from './rules';
import { setChecked } from './store/items';
import { itemText } from './wording';

export type RowActions = {
  readOnly: boolean;
  onEdit: (id: string) => void;
  onMove: (id: string, places: 1 | -1) => void;
};

type Props = RowActions & { item: Item; onMeasure: (id: string, height: number) => void };

const moves = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

export const ItemRow = memo(function ItemRow({
  item,
  readOnly,
  onEdit,
  onMove,
  onMeasure,
}: Props): ReactNode {
  const { colours } = useTheme();
  const { id, text, quantity, checked } = item;
  const label = itemText(item);
  return (
    <View
      testID="item"
      onLayout={({ nativeEvent }) => onMeasure(id, nativeEvent.layout.height)}
      style={[styles.row, { backgroundColor: colours.background, borderColor: colours.hairline }]}
    >
      <Checkbox
        label={label}
        value={checked}
        disabled={readOnly}
        onChange={(value) => setChecked(item, value)}
        accessibilityActions={readOnly ? undefined : moves}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(id, nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        style={styles.tick}
      >
        <View style={styles.words}>
          <Text variant="strong" tone={checked ? 'quiet' : 'text'} struck={checked}>
            {text}
          </Text>
          {quantity !== null && (
            <Text variant="caption" tone="quiet">
              {quantity}
            </Text>
          )}
        </View>
      </Checkbox>
      {!readOnly && <IconButton icon="edit" label={`Edit ${label}`} onPress={() => onEdit(id)} />}
      {!readOnly && <DragHandle />}
    </View>
  );
});

// react-native-web would wait 50 ms, and miss the start of a quick drag.
const atOnce = { delayPressIn: 0 };

/** For pointers only. Screen readers have the row's actions, and keyboards the item's sheet. */
function DragHandle(): ReactNode {
  const drag = useReorderableDrag();
  return (
    <Pressable
      testID="drag-handle"
      aria-hidden
      tabIndex={-1}
      {...atOnce}
      onPressIn={drag}
      style={styles.handle}
    >
      <Icon name="drag-indicator" tone="quiet" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1 },
  tick: { flex: 1, minHeight: 56, paddingVertical: space.sm, paddingHorizontal: space.xs },
  words: { flex: 1 },
  handle: {
    width: size.target,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    // Otherwise a browser takes the touch for scrolling.
    ...(Platform.OS === 'web' && { touchAction: 'none' }),
  },
});

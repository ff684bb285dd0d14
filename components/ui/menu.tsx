import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from './icon';
import { IconButton } from './icon-button';
import { ListRow } from './list-row';
import { Sheet } from './sheet';

export type MenuItem = { label: string; icon: IconName; onPress: () => void };

type Props = { title: string; items: readonly (MenuItem | false)[] };

/** Actions in a sheet, within a thumb's reach. An item that is `false` is left out. */
export function Menu({ title, items, onClose }: Props & { onClose: () => void }): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {items.map(
          (item) =>
            item && (
              <ListRow
                key={item.label}
                title={item.label}
                icon={item.icon}
                onPress={() => {
                  onClose();
                  item.onPress();
                }}
              />
            ),
        )}
      </View>
    </Sheet>
  );
}

export function MenuButton({ label = 'More', ...menu }: Props & { label?: string }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="more-vert" label={label} onPress={() => setOpen(true)} />
      {open && <Menu {...menu} onClose={() => setOpen(false)} />}
    </>
  );
}

import { useState, type ReactNode } from 'react';
import { NameSheet } from '@/components/name-sheet';
import { shareOrCopy } from '@/components/share';
import { MenuButton } from '@/components/ui/menu';
import { showToast } from '@/components/ui/toast';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { checkTitle } from '@/lib/text/short-name';
import type { Checklist, Items } from './rules';
import { deleteList, renameList, setArchived, setPinned } from './store/lists';
import { sharedText } from './wording';

export function ListMenu({ list, items }: { list: Checklist; items: Items }): ReactNode {
  const navigation = useAppNavigation();
  const [renaming, setRenaming] = useState(false);
  const { id, title, pinned, archived } = list;

  function remove(): void {
    navigation.goBack();
    showToast('List deleted', deleteList(id));
  }
  return (
    <>
      <MenuButton
        title="This list"
        items={[
          {
            label: pinned ? 'Unpin' : 'Pin',
            icon: 'push-pin',
            onPress: () => setPinned(id, !pinned),
          },
          {
            label: archived ? 'Unarchive' : 'Archive',
            icon: archived ? 'unarchive' : 'archive',
            onPress: () => setArchived(id, !archived),
          },
          !archived && { label: 'Rename', icon: 'edit', onPress: () => setRenaming(true) },
          {
            label: 'Share',
            icon: 'share',
            onPress: () => void shareOrCopy(sharedText(title, items)),
          },
          { label: 'Delete', icon: 'delete', onPress: remove },
        ]}
      />
      {renaming && (
        <NameSheet
          title="Rename list"
          label="Title"
          name={title}
          check={checkTitle}
          onSave={(name) => renameList(id, name)}
          onClose={() => setRenaming(false)}
        />
      )}
    </>
  );
}

import { useState, type ReactNode } from 'react';
import { NameSheet } from '@/components/name-sheet';
import { shareOrCopy } from '@/components/share';
import { MenuButton } from '@/components/ui/menu';
import { showToast } from '@/components/ui/toast';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { checkTitle } from '@/lib/text/short-name';
import type { Checklist } from './rules';
import { deleteList, renameList, setArchived, setPinned } from './store/lists';
import { itemsQuery } from './store/queries';
import { sharedText } from './wording';

type Props = Pick<Checklist, 'id' | 'title' | 'pinned' | 'archived'>;

export function ListMenu({ id, title, pinned, archived }: Props): ReactNode {
  const navigation = useAppNavigation();
  const [renaming, setRenaming] = useState(false);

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
            onPress: () => void shareOrCopy(sharedText(title, itemsQuery(id).peek() ?? [])),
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

import { useEffect, useState, type ReactNode } from 'react';
import { shareOrCopy } from '@/components/share';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { showToast } from '@/components/ui/toast';
import { useAppNavigation, usePageParams } from '@/hooks/use-app-navigation';
import { useQuery } from '@/hooks/use-query';
import { createAutosave } from './autosave';
import { Editor } from './editor';
import { isBlank } from './rules';
import { deleteNote, noteQuery } from './store';

export function NoteScreen(): ReactNode {
  const { id } = usePageParams<'note'>();
  return <OpenNote key={id} id={id} />;
}

function OpenNote({ id }: { id: string }): ReactNode {
  const navigation = useAppNavigation();
  const note = useQuery(noteQuery(id));
  const [autosave] = useState(() => createAutosave(id));
  useEffect(() => autosave.start(), [autosave]);

  function share(): void {
    autosave.flush();
    const body = noteQuery(id).peek()?.body ?? '';
    if (isBlank(body)) showToast('There is nothing to share yet');
    else void shareOrCopy(body);
  }
  function remove(): void {
    // Undo must bring back the last keys too.
    autosave.flush();
    navigation.goBack();
    const undo = deleteNote(id);
    if (undo) showToast('Note deleted', undo);
  }
  return (
    <Screen
      title="Note"
      scroll={false}
      actions={
        note && (
          <>
            <IconButton icon="share" label="Share" onPress={share} />
            <IconButton icon="delete" label="Delete note" onPress={remove} />
          </>
        )
      }
    >
      {note && <Editor note={note} autosave={autosave} />}
      {note === null && (
        <EmptyState
          icon="sticky-note-2"
          title="Note not found"
          message="It has been deleted, or was left empty. Go back to see the other notes."
        />
      )}
    </Screen>
  );
}

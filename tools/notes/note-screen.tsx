import { useEffect, useState, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { useAppNavigation, usePageParams } from '@/hooks/use-app-navigation';
import { useQuery } from '@/hooks/use-query';
import { createAutosave } from './autosave';
import { checkBody } from './rules';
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
      actions={note ? <IconButton icon="delete" label="Delete note" onPress={remove} /> : undefined}
    >
      {note && <Editor firstBody={note.body} onChange={autosave.change} />}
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

type EditorProps = { firstBody: string; onChange: (body: string) => void };

/** Holds the text, so that a key renders nothing but the field. */
function Editor({ firstBody, onChange }: EditorProps): ReactNode {
  const [body, setBody] = useState(firstBody);
  const [isNew] = useState(firstBody === '');
  const [error, setError] = useState<string>();

  function change(typed: string): void {
    const refusal = checkBody(typed);
    setError(refusal);
    if (refusal) return;
    setBody(typed);
    onChange(typed);
  }
  return (
    <TextField
      label="Note"
      hideLabel
      lines="fill"
      placeholder="Start typing. It saves as you go."
      autoFocus={isNew}
      value={body}
      error={error}
      onChangeText={change}
    />
  );
}

import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { TextField } from '@/components/ui/text-field';
import { showToast, undoMs } from '@/components/ui/toast';
import type { Autosave } from './autosave';
import { isBlank, maxCharacters, tooLong, type Note } from './rules';
import { noteQuery, saveNote } from './store';

/** Holds the text, so that a key renders nothing but the field. */
export function Editor({ note, autosave }: { note: Note; autosave: Autosave }): ReactNode {
  const { id } = note;
  const [body, setBody] = useState(note.body);
  const [isNew] = useState(note.body === '');
  const beforeDeleting = useRef(note.body);
  const undoOfferedAt = useRef(-Infinity);

  function offerUndo(message: string): void {
    const lost = beforeDeleting.current;
    undoOfferedAt.current = performance.now();
    showToast(message, () => {
      autosave.flush();
      const typedSince = noteQuery(id).peek()?.body ?? '';
      const restored = isBlank(typedSince) ? lost : `${lost}\n${typedSince}`;
      undoOfferedAt.current = -Infinity;
      setBody(restored);
      saveNote(id, restored);
    });
  }
  function change(typed: string): void {
    const wiped = isBlank(typed) && body.trim().length > 1;
    if (wiped) {
      beforeDeleting.current = body;
      offerUndo('Note emptied');
    } else if (!isBlank(typed) && typed.length >= body.length) {
      beforeDeleting.current = typed;
    }
    setBody(typed);
    autosave.change(typed);
  }
  const close = useEffectEvent(() => {
    const stillOffered = performance.now() - undoOfferedAt.current < undoMs;
    const discarded = isBlank(body) && !isBlank(beforeDeleting.current) && noteQuery(id).peek();
    if (discarded && !stillOffered) offerUndo('Empty note discarded');
  });
  useEffect(() => () => close(), []);

  return (
    <TextField
      label="Note"
      hideLabel
      lines="fill"
      placeholder="Start typing. It saves as you go."
      autoFocus={isNew}
      limit={maxCharacters}
      limitMessage={tooLong}
      value={body}
      onChangeText={change}
    />
  );
}

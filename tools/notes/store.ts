import { createQuery, createQueryFamily } from '@/lib/db/query';
import { save } from '@/lib/db/save';
import { deleteById, upsert } from '@/lib/db/statements';
import { newId } from '@/lib/device/random';
import { isLongerThan } from '@/lib/text/length';
import { isBlank, maxCharacters, previewLength, type Note } from './rules';

/** Last edited first. Only the start of each body is read. */
export const previewsQuery = createQuery<readonly Note[]>((db) =>
  db.getAllAsync<Note>(
    `SELECT id, updatedAt, substr(ltrim(body, ?), 1, ?) AS body
     FROM notes ORDER BY updatedAt DESC, rowid DESC`,
    ' \t\r\n\u00a0',
    previewLength,
  ),
);

/** The newest note, until it has some text. */
let unstored: Note | undefined;

export const noteQuery = createQueryFamily<Note | null>(
  async (db, id) =>
    id === unstored?.id ? unstored : db.getFirstAsync<Note>('SELECT * FROM notes WHERE id = ?', id),
  // The editor must stay open, so that text which could not be saved can be copied.
  { outlastsDamage: true },
);

/** A blank note is never stored, so not even a kill can leave one behind. */
function putNote(id: string, note: Note | null): void {
  const kept = note && !isBlank(note.body) ? note : undefined;
  if (id === unstored?.id) unstored = undefined;
  noteQuery(id).update(() => note);
  previewsQuery.update((previews) => {
    const others = previews.filter((preview) => preview.id !== id);
    return kept ? [kept, ...others].sort((a, b) => b.updatedAt - a.updatedAt) : others;
  });
  void save(kept ? upsert('notes', kept) : deleteById('notes', id));
}

/** Returns the id of a note that exists only in memory until it has some text. */
export function startNote(): string {
  unstored = { id: newId(), updatedAt: Date.now(), body: '' };
  return unstored.id;
}

export function saveNote(id: string, body: string): void {
  const note = noteQuery(id).peek();
  if (!note || note.body === body || isLongerThan(body, maxCharacters)) return;
  putNote(id, { id, updatedAt: Date.now(), body });
}

/** Returns the undo, unless there was nothing to lose. */
export function deleteNote(id: string): (() => void) | undefined {
  const note = noteQuery(id).peek();
  if (!note || isBlank(note.body)) return undefined;
  putNote(id, null);
  return () => putNote(id, note);
}

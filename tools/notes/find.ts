import type { Finder } from '@/lib/home/find';
import { firstLine, type Note } from './rules';

/** A longer first line may be cut in a hit's title, so the matching words can come from it too. */
const longestWholeTitle = 40;

/** Last edited first. */
export const findNotes: Finder = async (db) => {
  const notes = await db.getAllAsync<Pick<Note, 'id' | 'body'>>(
    'SELECT id, body FROM notes ORDER BY updatedAt DESC, rowid DESC',
  );
  return notes.map(({ id, body }) => {
    const title = firstLine(body);
    return {
      id,
      title,
      text: title.length > longestWholeTitle ? body : body.trimStart().slice(title.length),
      locate: () => ({ name: 'note', params: { id } }),
    };
  });
};

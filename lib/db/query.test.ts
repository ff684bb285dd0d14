import fc from 'fast-check';
import { disk } from '@/test/support/native/sqlite';
import { openStorage } from './lifecycle';
import { createQuery } from './query';
import { save } from './save';
import { upsert } from './statements';

const steps = fc.array(
  fc.constantFrom('add', 'add', 'add', 'load', 'refresh', 'yield', 'finish', 'fill', 'free'),
  { maxLength: 40 },
);

test('however reads, saves and a full disk interleave, the cache and the disk end with every change, once and in order', async () => {
  await fc.assert(
    fc.asyncProperty(steps, async (story) => {
      disk.replace();
      await openStorage();
      const query = createQuery(async (db) =>
        (await db.getAllAsync('SELECT id FROM notes ORDER BY rowid')).map(({ id }) => id),
      );
      const added = [];
      const actions = {
        add() {
          const id = String(added.length);
          added.push(id);
          query.update((ids) => [...ids, id]);
          void save(upsert('notes', { id, updatedAt: 0, body: '' }));
        },
        load: () => void query.load(),
        refresh: () => query.refresh(),
        yield: () => Promise.resolve(),
        finish: () => save(),
        fill: () => disk.setFull(true),
        free: () => disk.setFull(false),
      };
      for (const step of story) await actions[step]();

      disk.setFull(false);
      expect(await save()).toBe(true);
      expect(await query.load()).toEqual(added);
      expect(disk.rows('SELECT id FROM notes ORDER BY rowid').map(({ id }) => id)).toEqual(added);
    }),
    { numRuns: 300 },
  );
});

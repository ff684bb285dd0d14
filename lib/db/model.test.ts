import fc from 'fast-check';
import { disk } from '@/test/support/native/sqlite';
import { enqueue } from './connection';
import { eraseAllData, onErase, openStorage } from './lifecycle';
import { createQuery } from './query';
import { lastRefused, save, saveFailed } from './save';

const selectIds = 'SELECT id FROM notes ORDER BY rowid';
const storedIds = () => disk.rows(selectIds).map(({ id }) => id);
const idsQuery = () =>
  createQuery(async (db) => (await db.getAllAsync(selectIds)).map(({ id }) => id));
const insert = (id, body = '') => ['INSERT INTO notes VALUES (?, 0, ?)', id, body];
const impossible = insert('no body', null);

function add(query, id, ...more) {
  query.update((ids) => [...ids, id]);
  return save(insert(id), ...more);
}

async function idle() {
  for (let round = 0; round < 3; round += 1) await enqueue(async () => undefined);
}

/** The real layer beside its model, which is the array of ids that the user should end up with. */
function createStory() {
  const updated = idsQuery();
  const refreshed = idsQuery();
  const subscriptions = [];
  const erasures = [];
  let model = [];
  let confirmed = [];
  let count = 0;
  const stopListening = onErase(() => {
    model = [];
    confirmed = [];
  });

  async function quiet() {
    await Promise.all(erasures);
    await idle();
    const stored = storedIds();
    expect(stored).toEqual(model.slice(0, saveFailed.get() ? stored.length : undefined));
    expect(stored).toEqual(expect.arrayContaining(confirmed));
  }

  const steps = {
    write() {
      const id = String((count += 1));
      const confirmations = confirmed;
      model.push(id);
      void add(updated, id).then((stored) => stored && confirmations.push(id));
      refreshed.refresh();
    },
    writeImpossible: () => void add(updated, `bad ${(count += 1)}`, impossible),
    read: () => void Promise.allSettled([updated.load(), refreshed.load()]),
    refresh: () => updated.refresh(),
    subscribe: () => void subscriptions.push(updated.state.subscribe(() => undefined)),
    unsubscribe: () => subscriptions.pop()?.(),
    fill: () => disk.setFull(true),
    free: () => disk.setFull(false),
    erase: () => void erasures.push(eraseAllData()),
    async restart() {
      await Promise.all(erasures);
      disk.kill();
      const stored = storedIds();
      expect(stored).toEqual(model.slice(0, stored.length));
      model = stored;
      expect(await openStorage()).toBe('ready');
    },
    async look() {
      await quiet();
      if (subscriptions.length > 0) expect(updated.peek()).toBeDefined();
      // An impossible change shows until the disk has had the chance to refuse it.
      const shown = await updated.load();
      expect(shown.filter((id) => !(saveFailed.get() && id.startsWith('bad')))).toEqual(model);
      if (!saveFailed.get()) expect(await refreshed.load()).toEqual(model);
    },
  };

  async function finish() {
    await quiet();
    steps.free();
    expect(await save()).toBe(true);
    await steps.look();
    [stopListening, ...subscriptions].forEach((stop) => stop());
  }
  return { steps, finish };
}

test('whatever is written, read, failed, erased or restarted, screen and disk follow the model', async () => {
  const name = fc.constantFrom(
    ...['write', 'write', 'write', 'writeImpossible', 'read', 'refresh', 'subscribe'],
    ...['unsubscribe', 'fill', 'free', 'erase', 'restart', 'look'],
  );
  const pause = fc.oneof(fc.constant(0), fc.nat(40));
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(name, pause), { maxLength: 40, size: 'max' }),
      async (plot) => {
        disk.setFull(false);
        disk.replace();
        await openStorage();
        const { steps, finish } = createStory();
        for (const [step, ticks] of plot) {
          const pending = steps[step]();
          if (pending) await pending;
          for (let tick = 0; tick < ticks; tick += 1) await Promise.resolve();
        }
        await finish();
      },
    ),
    { numRuns: 300 },
  );
});

describe('with the database open', () => {
  beforeEach(() => openStorage());

  test('a change that can never be stored fails alone, and leaves the screen', async () => {
    const query = idsQuery();
    await query.load();
    const saves = [add(query, 'a'), add(query, 'b', impossible), add(query, 'c')];
    expect(await Promise.all(saves)).toEqual([true, false, true]);
    expect(await query.load()).toEqual(['a', 'c']);
    expect(storedIds()).toEqual(['a', 'c']);
    expect([saveFailed.get(), lastRefused.get()]).toEqual([false, [insert('b'), impossible]]);
  });

  test('on a full disk the 200th edit costs what the second did, and none is lost', async () => {
    const query = idsQuery();
    const costs = [];
    disk.setFull(true);
    for (let edit = 0; edit < 200; edit += 1) {
      const before = disk.calls;
      await add(query, String(edit));
      costs.push(disk.calls - before);
    }
    expect(new Set(costs).size).toBe(1);
    expect(await query.load()).toHaveLength(200);
    disk.setFull(false);
    await save();
    expect(storedIds()).toEqual(query.peek());
  });

  test('values stay values, and reach the places that their statements give them', async () => {
    const text = fc.oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom("?'); --", '[1]', '07'));
    await fc.assert(
      fc.asyncProperty(text, fc.maxSafeInteger(), async (body, updatedAt) => {
        await save(
          ['DELETE FROM notes WHERE ?', true],
          ["INSERT INTO notes VALUES ('it''s?', ?2, ?1), (?, ?2, ?1)", body, updatedAt, 'b'],
        );
        expect(disk.tables().notes).toEqual(["it's?", 'b'].map((id) => ({ id, updatedAt, body })));
      }),
    );
  });

  test('131 waiting saves share one transaction, and take no more calls than one save', async () => {
    disk.calls = 0;
    await save(['DELETE FROM notes']);
    const callsForOne = disk.calls;
    const before = disk.commits;
    const [first] = Array.from({ length: 131 }, (_, id) => save(insert(String(id))));
    await first;
    disk.kill();
    expect([storedIds().length, disk.commits - before]).toEqual([131, 1]);
    expect(disk.calls).toBe(2 * callsForOne);
  });
});

import fc from 'fast-check';
import { openStorage } from '@/lib/db/lifecycle';
import { save } from '@/lib/db/save';
import { disk } from '@/test/support/native/sqlite';
import { addItems, clearChecked, deleteItem, editItem, moveItem, setChecked } from './items';
import { createList, deleteList, renameList, setArchived, setPinned } from './lists';
import { findList, itemsQuery, listsQuery } from './queries';

async function openList(count) {
  await openStorage();
  await listsQuery.load();
  const id = createList('Shop', 'shopping');
  await itemsQuery(id).load();
  addItems(id, Array.from({ length: count }, (_, index) => index).join('\n'));
  await save();
  return id;
}

const shown = (id) => ({ list: findList(id), items: itemsQuery(id).peek() });

async function stored(id) {
  expect(await save()).toBe(true);
  await openStorage();
  await Promise.all([listsQuery.load(), itemsQuery(id).load()]);
  return shown(id);
}

test('an archived list refuses every edit, an offered Undo included', async () => {
  const id = await openList(3);
  const [first, second, third] = shown(id).items;
  setChecked(first, true);
  const removal = deleteItem(third);
  setArchived(id, true);
  const before = shown(id);

  expect(addItems(id, 'More').ok).toBe(false);
  expect(removal.undo().ok).toBe(false);
  setChecked(second, true);
  editItem(first, 'Other', '2');
  moveItem(first, 1);
  deleteItem(second);
  clearChecked(id);
  renameList(id, 'Other');
  expect(shown(id)).toEqual(before);
  expect(await stored(id)).toEqual(before);
});

test('bad text is refused by the store too', async () => {
  const id = await openList(1);
  const before = shown(id);
  expect(createList(' ', 'todo')).toBeUndefined();
  renameList(id, 'x'.repeat(81));
  editItem(before.items[0], ' ', '');
  editItem(before.items[0], 'Milk', 'x'.repeat(41));
  expect(await stored(id)).toEqual(before);
  expect(listsQuery.peek()).toHaveLength(1);
});

test('among 2,000 items, a change writes only its own rows and the list’s', async () => {
  const id = await openList(2000);
  const item = shown(id).items[1000];
  async function rowsWritten(change) {
    const total = () => disk.rows('SELECT total_changes() AS rows')[0].rows;
    const before = total();
    change();
    await save();
    return total() - before;
  }
  let removal;
  expect(await rowsWritten(() => setChecked(item, true))).toBe(2);
  expect(await rowsWritten(() => moveItem(item, -1))).toBe(3);
  expect(await rowsWritten(() => addItems(id, 'More'))).toBe(2);
  expect(await rowsWritten(() => (removal = clearChecked(id)))).toBe(2);
  expect(await rowsWritten(() => removal.undo())).toBe(2);
});

test('Undo cannot take a list past 5,000 items', async () => {
  const id = await openList(5000);
  const removal = deleteItem(shown(id).items[0]);
  expect(addItems(id, 'Last').ok).toBe(true);
  expect(removal.undo().error).toBe('A list holds up to 5,000 items');
  expect((await stored(id)).items).toHaveLength(5000);
});

test('a kill part-way through a paste keeps all of its lines or none', async () => {
  const counts = new Set();
  for (let calls = 1; calls < 10; calls += 1) {
    const id = await openList(1);
    disk.killAfter(calls);
    addItems(id, 'a\nb\nc');
    await save();
    disk.kill();
    await openStorage();
    counts.add((await itemsQuery(id).load()).length);
  }
  expect([...counts]).toEqual([1, 4]);
});

test('after any run of changes and late or repeated undos, the disk holds what was shown', async () => {
  const names = 'add check edit move delete clear undo pin archive deleteList'.split(' ');
  const steps = fc.array(fc.tuple(fc.constantFrom(...names), fc.nat(9), fc.nat(6)), {
    minLength: 15,
    maxLength: 40,
  });
  await fc.assert(
    fc.asyncProperty(steps, async (run) => {
      const id = await openList(6);
      const undos = [];
      for (const [name, a, b] of run) {
        const { items } = shown(id);
        const item = items[a % items.length] ?? { id: 'gone', listId: id };
        const actions = {
          add: () => addItems(id, `"${a}';\n${b}`),
          check: () => setChecked(item, b > 1),
          edit: () => editItem(item, `☕ ${a}`, b ? `0${b}` : ''),
          move: () => moveItem(item, b - 3),
          delete: () => undos.push(deleteItem(item)?.undo),
          clear: () => undos.push(clearChecked(id)?.undo),
          undo: () => undos[a % undos.length]?.(),
          pin: () => setPinned(id, b > 2),
          archive: () => setArchived(id, b === 0),
          deleteList: () => b === 0 && undos.push(deleteList(id)),
        };
        actions[name]();
      }
      const before = shown(id);
      expect(await stored(id)).toEqual(before);
    }),
    { numRuns: 60 },
  );
});

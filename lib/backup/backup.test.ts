import fc from 'fast-check';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { eraseAllData, openStorage } from '@/lib/db/lifecycle';
import { migrations } from '@/lib/db/migrations/versions';
import { lastRefused, save, saveFailed } from '@/lib/db/save';
import { upsert } from '@/lib/db/statements';
import { settingsQuery } from '@/lib/settings';
import { files } from '@/test/support/native/files';
import { disk } from '@/test/support/native/sqlite';
import { readBackupFile, writeBackupFile } from './file';
import { pickBackup, restoreBackup } from './restore';
import { saveBackup } from './save-backup';

const versionOne = readFileSync(`${__dirname}/../../test/fixtures/version-1.db`);
const ignore = () => undefined;

async function open(file?) {
  disk.replace(file);
  await openStorage();
  await settingsQuery.load();
}

async function backUp() {
  expect(await saveBackup([], ignore)).toMatchObject({ ok: true });
  await save();
  return Buffer.from(files.shared.at(-1).content);
}

/** Resolves to the refusal, if there is one. */
async function restore(content) {
  files.toPick = content;
  const picked = await pickBackup(ignore);
  return (picked.ok ? await restoreBackup(picked.value, [], ignore) : picked).error;
}

/** Writes a file from docs/backup.md alone. */
function fileOf({ version, savedAt, tables }) {
  const contents = [
    version,
    savedAt,
    tables.map(({ name, columns, rows }) => [name, columns, rows]),
  ];
  const sha256 = createHash('sha256').update(JSON.stringify(contents)).digest('hex');
  return JSON.stringify({ format: 'everyday-backup', version, savedAt, tables, sha256 });
}

test('any text and any reading come back exactly, and in their order', async () => {
  const text = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom("'); DROP TABLE notes; --", '[1]', '"a"', '007', 'null', '\\u0041\r\n\t'),
  );
  const reading = fc.double({ min: 0.001, max: 1e13, noNaN: true });
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(text, reading)), async (notes) => {
      await open();
      await save(
        ...notes.map(([body, updatedAt], at) =>
          upsert('notes', { id: `${99 - at}`, updatedAt, body }),
        ),
      );
      const file = await backUp();
      const before = disk.tables();
      await eraseAllData();
      expect(await restore(file)).toBeUndefined();
      expect(disk.tables()).toEqual(before);
    }),
    { numRuns: 30 },
  );
});

test('a table added to the format is backed up and restored with no other change', async () => {
  const latest = migrations.pop();
  migrations.push(`${latest} CREATE TABLE recipes (name TEXT PRIMARY KEY, grams REAL);`);
  try {
    await open();
    await save(upsert('recipes', { name: 'Bread', grams: 512.5 }));
    const file = await backUp();
    await eraseAllData();
    await restore(file);
    expect(disk.tables().recipes).toEqual([{ name: 'Bread', grams: 512.5 }]);
  } finally {
    migrations.splice(-1, 1, latest);
  }
});

test('a version 1 backup ends as a version 1 database does', async () => {
  disk.replace(versionOne);
  const tables = Object.entries(disk.tables()).map(([name, rows]) => ({
    name,
    columns: Object.keys(rows[0]),
    rows: rows.map(Object.values),
  }));
  await open(versionOne);
  disk.rows('UPDATE settings SET lastBackupAt = 5');
  const migrated = disk.tables();
  await open();
  expect(await restore(fileOf({ version: 1, savedAt: 5, tables }))).toBeUndefined();
  expect(disk.tables()).toEqual(migrated);
});

describe('with a backup of a full database', () => {
  let file;
  let before;
  beforeEach(async () => {
    await open(versionOne);
    file = await backUp();
    await save(upsert('notes', { id: 'later', updatedAt: 1, body: 'Written since' }));
    before = disk.tables();
  });

  const edited = (edit) => () => {
    const backup = JSON.parse(file);
    edit(Object.fromEntries(backup.tables.map((table) => [table.name, table])), backup);
    return fileOf(backup);
  };

  test.each([
    ['empty', /is empty/, () => ''],
    ['some other text', /not an Everyday backup/, () => 'Milk, eggs'],
    ['some other JSON', /not an Everyday backup/, () => '{"format":"gpx"}'],
    ['JSON null', /not an Everyday backup/, () => 'null'],
    ['a database', /not an Everyday backup/, () => versionOne],
    ['changed by one letter', /is damaged/, () => String(file).replace('Memo 1', 'Nemo 1')],
    ['broken in the middle', /is damaged/, () => Buffer.from(file).fill(0, 900, 964)],
    ['newer', /newer version/, () => '{"format":"everyday-backup","version":99}'],
    ['of version 0', /is damaged/, () => fileOf({ version: 0, savedAt: 0, tables: [] })],
    ['of no date', /is damaged/, edited((_, backup) => (backup.savedAt = 1e20))],
    ['short of a table', /is damaged/, edited((_, { tables }) => tables.pop())],
    [
      'holding a table too many',
      /is damaged/,
      edited(({ notes }, { tables }) => tables.push(notes)),
    ],
    ['named with SQL', /is damaged/, edited(({ notes }) => (notes.name += '"; DROP TABLE lists'))],
    ['headed with SQL', /is damaged/, edited(({ notes }) => (notes.columns[0] += ') --'))],
    ['short of a value', /is damaged/, edited(({ notes }) => notes.rows[0].pop())],
    ['wrongly typed', /is damaged/, edited(({ notes }) => (notes.rows[0][1] = 'today'))],
    ['using an id twice', /is damaged/, edited(({ notes }) => notes.rows.push(notes.rows[0]))],
    ['holding items of no list', /is damaged/, edited(({ lists }) => lists.rows.pop())],
  ])('a file that is %s is refused, and changes nothing', async (_, message, content) => {
    expect(await restore(content())).toMatch(message);
    expect(disk.tables()).toEqual(before);
    expect([...files.written.keys()].filter((uri) => uri.includes('Picker'))).toEqual([]);
  });

  test('wherever a file is cut, it is called cut', () =>
    fc.assert(
      fc.asyncProperty(fc.integer({ min: 1, max: file.length - 1 }), async (length) => {
        expect(await restore(file.subarray(0, length))).toMatch(/cut short/);
      }),
    ));

  test('a file that an editor has saved again is still accepted', async () => {
    const indented = JSON.stringify(JSON.parse(file), null, 2).replaceAll('\n', '\r\n');
    expect(await restore(`\ufeff${indented}\r\n`)).toBeUndefined();
  });

  test('a restore on a full disk changes nothing', async () => {
    disk.setFull(true);
    expect(await restore(file)).toMatch(/Free some storage/);
    expect(disk.tables()).toEqual(before);
  });

  test('a restore mends a damaged table, of which no backup is made', async () => {
    disk.damage('notes');
    expect((await saveBackup([], ignore)).error).toMatch(/cannot be read/);
    expect(await restore(file)).toBeUndefined();
    expect(disk.tables().notes).toEqual(before.notes.slice(0, -1));
  });

  describe('and a header that forbids writing', () => {
    const addNote = () => save(upsert('notes', { id: 'new', updatedAt: 2, body: 'Stamps' }));
    beforeEach(() => disk.forbidWriting());

    test('a save is given up, and does not wait for room', async () => {
      expect([await addNote(), saveFailed.get()]).toEqual([false, false]);
      expect(lastRefused.get()).toBeDefined();
    });

    test('Erase all gives a file that saves', async () => {
      expect([await eraseAllData(), await addNote()]).toEqual(['erased', true]);
      expect(disk.tables().notes).toHaveLength(1);
    });

    test('after a restart, a restore gives a file that saves', async () => {
      await openStorage();
      expect([await restore(file), await addNote()]).toEqual([undefined, true]);
    });

    test('a new backup, restored, mends the file with nothing lost', async () => {
      expect(await restore(await backUp())).toBeUndefined();
      expect(disk.tables().notes).toEqual(before.notes);
      expect(await addNote()).toBe(true);
    });
  });

  test('a backup that would lack waiting changes, or is not shared, does not count', async () => {
    const { lastBackupAt } = settingsQuery.peek();
    disk.setFull(true);
    expect((await saveBackup([], ignore)).ok).toBe(false);
    disk.setFull(false);
    files.sheetFails = true;
    expect((await saveBackup([], ignore)).ok).toBe(false);
    expect([files.shared.length, settingsQuery.peek().lastBackupAt]).toEqual([1, lastBackupAt]);
  });

  test('Save writes no file from rows that Restore would refuse', async () => {
    disk.rows("UPDATE notes SET updatedAt = 'today'");
    expect((await saveBackup([], ignore)).ok).toBe(false);
    expect(files.shared).toHaveLength(1);
  });

  test('Erase all removes every cached copy', async () => {
    files.written.set('file:///cache/DocumentPicker/left-by-a-kill', file);
    await eraseAllData();
    expect(files.written.size).toBe(0);
  });
});

test('over 200 MB, a file is neither read nor written', async () => {
  const text = jest.fn();
  expect((await readBackupFile({ size: 200e6 + 1, text })).error).toMatch(/over 200 MB/);
  expect(text).not.toHaveBeenCalled();

  jest.spyOn(TextEncoder.prototype, 'encode').mockReturnValueOnce(new Uint8Array(200e6 + 1));
  const written = await writeBackupFile({ version: 2, savedAt: 0, tables: [] });
  expect(written.error).toMatch(/over 200 MB/);
});

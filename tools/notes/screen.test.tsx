import { act, screen, within } from '@testing-library/react-native';
import { eraseAllData } from '@/lib/db/lifecycle';
import {
  field,
  hasControl,
  killApp,
  openApp,
  press,
  restartApp,
  setActivity,
  sharedTexts,
  type,
  wait,
} from '@/test/support/app';
import { disk } from '@/test/support/native/sqlite';
import { previewsQuery } from './store';

const rows = () =>
  screen.queryAllByTestId('note').map((row) => within(row).getAllByText(/./)[0].props.children);
const bodies = () => disk.rows('SELECT body FROM notes').map(({ body }) => body);

async function write(body) {
  await press('New note');
  await type('Note', body);
}

async function writeAndClose(body) {
  await write(body);
  await press('Back');
  await wait(1000);
}

test('notes are listed by last edit, and reading one is no edit', async () => {
  await openApp();
  await press('Notes');
  await writeAndClose('\n\n  First \nand more');
  await writeAndClose('Second');
  await press(/^First,/);
  expect(field('Note').props.value).toBe('\n\n  First \nand more');
  await press('Back');
  expect(rows()).toEqual(['Second', 'First']);
  await restartApp('notes');
  expect(rows()).toEqual(['Second', 'First']);
  await press(/^First,/);
  await type('Note', 'Changed');
  await press('Back');
  expect(rows()).toEqual(['Changed', 'Second']);
});

test('a kill during steady typing loses less than half a second', async () => {
  await openApp('notes');
  await press('New note');
  for (let keys = 1; keys <= 20; keys += 1) {
    await type('Note', 'x'.repeat(keys));
    await wait(100);
    expect(keys - (bodies()[0] ?? '').length).toBeLessThan(5);
  }
  await restartApp('notes');
  expect(rows()).toEqual([expect.stringMatching(/^x{16,20}$/)]);
});

test.each([
  ['Back', () => press('Back')],
  ['the background', () => setActivity('background')],
  ['the app switcher', () => setActivity('inactive')],
])('nothing is lost to a kill straight after %s', async (_name, leave) => {
  await openApp('notes');
  await write('Call Ana');
  await leave();
  await killApp();
  expect(bodies()).toEqual(['Call Ana']);
});

test('an untouched, blank or emptied note is discarded', async () => {
  await openApp('notes');
  await press('New note');
  await press('Back');
  await writeAndClose(' \n\u00a0');
  await writeAndClose('Old');
  expect(rows()).toEqual(['Old']);
  await press(/^Old,/);
  await type('Note', '');
  await press('Back');
  expect(screen.getByText('No notes')).toBeOnTheScreen();
  expect(bodies()).toEqual([]);
});

test('a note can be emptied and written again', async () => {
  await openApp('notes');
  await write('Old');
  await wait(500);
  await type('Note', '');
  await wait(500);
  await type('Note', 'New');
  await press('Back');
  expect(bodies()).toEqual(['New']);
});

test('emptying a note can be undone, in the editor or after it, and loses no new text', async () => {
  await openApp('notes');
  await write('Gate code');
  await type('Note', '');
  await wait(500);
  await type('Note', '4711');
  await press('Undo');
  expect(field('Note').props.value).toBe('Gate code\n4711');
  await type('Note', '');
  await press('Back');
  expect(bodies()).toEqual([]);
  await press('Undo');
  expect(bodies()).toEqual(['Gate code\n4711']);
});

test('a note deleted letter by letter comes back whole', async () => {
  await openApp('notes');
  await writeAndClose('Tea');
  await press(/^Tea,/);
  for (const left of ['Te', 'T', '']) await type('Note', left);
  await press('Back');
  await press('Undo');
  expect(bodies()).toEqual(['Tea']);
});

test('Search notes finds words anywhere, whatever their case or accents, and follows an edit', async () => {
  await openApp('notes');
  await writeAndClose(`Dinner\n${'and so on '.repeat(50)}Crème brûlée`);
  await writeAndClose('Gate code');
  await type('Search notes', ' BRULEE creme');
  expect(rows()).toEqual(['Dinner']);
  await press(/^Dinner,.*Crème brûlée/);
  await type('Note', 'Dinner\nSoup');
  await press('Back');
  expect(screen.getByText('No notes found')).toBeOnTheScreen();
  await press('Clear search');
  expect(rows()).toEqual(['Dinner', 'Gate code']);
});

test('Share sends the note with its last keys', async () => {
  await openApp('notes');
  await press('New note');
  await press('Share');
  await type('Note', 'Gate code');
  await press('Share');
  expect(sharedTexts()).toEqual(['Gate code']);
});

test('Undo brings back a deleted note with its last keys, or in its old place', async () => {
  await openApp('notes');
  await writeAndClose('Older');
  await write('Unsaved yet');
  await press('Delete note');
  await wait(1000);
  expect(bodies()).toEqual(['Older']);
  await press('Undo');
  await press(/^Older,/);
  await press('Delete note');
  expect(rows()).toEqual(['Unsaved yet']);
  await press('Undo');
  expect(rows()).toEqual(['Unsaved yet', 'Older']);
  await restartApp('notes');
  expect(rows()).toEqual(['Unsaved yet', 'Older']);
});

test('200,000 characters are kept whole, one more is refused in words, and the list reads only the start', async () => {
  const longest = '😂'.repeat(200_000);
  await openApp('notes');
  await write(longest);
  await type('Note', `${longest}!`);
  expect(screen.getByText(/^A note holds up to 200,000 characters/)).toBeOnTheScreen();
  expect(field('Note').props.value === longest).toBe(true);
  await press('Back');
  expect(rows()).toEqual(['😂'.repeat(200)]);
  await restartApp('notes');
  expect(rows()).toEqual(['😂'.repeat(200)]);
  expect(JSON.stringify(previewsQuery.peek()).length).toBeLessThan(600);
  expect(bodies()[0] === longest).toBe(true);
});

test('Erase all during a pending autosave leaves nothing', async () => {
  await openApp('notes');
  await write('Secret');
  await wait(500);
  await type('Note', 'Secret and more');
  await act(() => eraseAllData());
  await wait(1000);
  expect(screen.getByText('Note not found')).toBeOnTheScreen();
  await press('Back');
  expect(rows()).toEqual([]);
  expect(disk.bytes().includes('Secret')).toBe(false);
});

test('Erase all takes away a pending Undo', async () => {
  await openApp('notes');
  await write('Secret');
  await press('Delete note');
  await press('Back');
  await press('Settings', 'tab');
  await press('Erase all data');
  expect(hasControl('Undo')).toBe(true);
  await press('Erase');
  expect(hasControl('Undo')).toBe(false);
  expect(disk.bytes().includes('Secret')).toBe(false);
});

test('a note written on a full disk says so, can be reopened, and is stored by Retry', async () => {
  await openApp('notes');
  disk.setFull(true);
  await writeAndClose('Keep me');
  expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  await press(/^Keep me,/);
  expect(field('Note')).toHaveDisplayValue('Keep me');
  disk.setFull(false);
  await press('Retry');
  expect(bodies()).toEqual(['Keep me']);
});

test('a link to a note that does not exist says so', async () => {
  await openApp('notes/nothing');
  expect(screen.getByText('Note not found')).toBeOnTheScreen();
  expect(hasControl('Delete note')).toBe(false);
});

test('text after a pasted NUL is not lost', async () => {
  await openApp('notes');
  await writeAndClose('before\0 after');
  expect(bodies()).toEqual(['before after']);
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { eraseAllData } from '@/lib/db/lifecycle';
import {
  control,
  doubleTap,
  hasControl,
  openApp,
  press,
  restartApp,
  settle,
  type,
} from '@/test/support/app';
import { feedback } from '@/test/support/native/feedback';
import { disk } from '@/test/support/native/sqlite';

const listed = () =>
  screen
    .queryAllByRole('button', { name: /^Copy #/ })
    .map((button) => button.props.accessibilityLabel.slice(5));

async function openWith(...hexes) {
  await openApp('palettes');
  await press('Pick a colour');
  for (const hex of hexes) {
    await type('HEX', hex);
    await press('Add to palette');
    expect(screen.getByText(`Saved ${hex} to Palettes`)).toBeOnTheScreen();
  }
  await press('Back');
}

test('colours from the picker are listed newest first, and can be copied', async () => {
  await openWith('#FF0000', '#008877');
  expect(listed()).toEqual(['#008877', '#FF0000']);
  await press('Copy #FF0000');
  expect(feedback.clipboard).toEqual(['#FF0000']);
});

test('two presses of a key before the palette has loaded take two places', async () => {
  await openApp('colour-picker');
  fireEvent.press(control('Add to palette'));
  fireEvent.press(control('Add to palette'));
  await settle();
  expect(disk.rows('SELECT sortOrder FROM paletteColors')).toEqual([
    { sortOrder: 1 },
    { sortOrder: 2 },
  ]);
});

test('a double tap on Add to palette saves one copy', async () => {
  await openApp('colour-picker');
  await doubleTap('Add to palette');
  expect(disk.rows('SELECT hex FROM paletteColors')).toEqual([{ hex: '#3399FF' }]);
});

test('a name is checked, survives a restart and can be taken away', async () => {
  await openWith('#008877');
  await press('#008877');
  await type('Name', 'x'.repeat(81));
  await press('Save');
  expect(screen.getByText('Use at most 80 characters')).toBeOnTheScreen();
  await type('Name', ' Deep  sea ');
  await press('Save');

  await restartApp('palettes');
  await press('Deep sea, #008877');
  await type('Name', ' ');
  await press('Save');
  expect(disk.rows('SELECT hex, name FROM paletteColors')).toEqual([
    { hex: '#008877', name: null },
  ]);
});

test('Undo puts a deleted colour back in its place', async () => {
  await openWith('#111111', '#222222', '#333333');
  await press('#222222');
  await press('Delete');
  expect(listed()).toEqual(['#333333', '#111111']);
  await press('Undo');
  expect(listed()).toEqual(['#333333', '#222222', '#111111']);

  await press('#333333');
  await press('Delete');
  await restartApp('palettes');
  expect(listed()).toEqual(['#222222', '#111111']);
});

test('erasing all data empties the palette and withdraws Undo', async () => {
  await openWith('#111111', '#222222');
  await press('#222222');
  await press('Delete');
  await act(eraseAllData);
  await settle();
  expect(screen.getByText('No colours yet')).toBeOnTheScreen();
  expect(hasControl('Undo')).toBe(false);
});

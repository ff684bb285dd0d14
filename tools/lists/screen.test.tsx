import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { FlatList, Share } from 'react-native';
import { State } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import {
  announcements,
  choose,
  control,
  field,
  hasControl,
  openApp,
  press,
  restartApp,
  select,
  settle,
  sharedTexts,
  type,
  wait,
} from '@/test/support/app';
import { feedback } from '@/test/support/native/feedback';
import { disk } from '@/test/support/native/sqlite';
import { land } from '@/test/support/touch';

const titles = () =>
  screen.queryAllByTestId('list').map((row) => within(row).getAllByText(/\w/)[0].props.children);
const items = () =>
  screen
    .queryAllByRole('checkbox')
    .map(
      ({ props }) => `${props.accessibilityState.checked ? '+' : ''}${props.accessibilityLabel}`,
    );

async function newList(title, lines?, kind = 'Shopping') {
  await press('New list');
  await type('Title', title);
  await choose(kind);
  await press('Save');
  if (lines) await type('Add item', lines);
}

async function enter(text) {
  await type('Add item', text);
  fireEvent(field('Add item'), 'submitEditing', { nativeEvent: { text } });
  await settle();
}

async function menu(action) {
  await press('More');
  await press(action);
}

async function reopen(title) {
  await restartApp('lists');
  await press(new RegExp(`^${title},`));
}

test('acceptance 7: a pinned list comes first, and an archived one is read-only', async () => {
  await openApp();
  await press('Lists');
  await newList('Groceries');
  await enter('Milk');
  await enter('Eggs');
  await press('Milk', 'checkbox');
  await press('Back');
  await wait(1000);
  await newList('Holiday', undefined, 'Packing');
  await press('Back');
  expect(titles()).toEqual(['Holiday', 'Groceries']);

  await press('Groceries, Shopping · 1 of 2 checked');
  await menu('Pin');
  await press('Back');
  expect(titles()).toEqual(['Groceries', 'Holiday']);

  await press(/^Groceries, Pinned/);
  await menu('Archive');
  await restartApp('lists');
  expect(titles()).toEqual(['Holiday']);
  await press('Archived', 'tab');
  expect(titles()).toEqual(['Groceries']);
  await press(/^Groceries/);
  await press('Eggs', 'checkbox');
  expect(items()).toEqual(['Eggs', '+Milk']);
  expect(control('Eggs', 'checkbox')).toBeDisabled();
  expect(screen.queryByLabelText('Add item')).toBeNull();
  expect(['Edit Milk', 'Clear checked'].filter((name) => hasControl(name))).toEqual([]);
  await press('More');
  expect(hasControl('Rename')).toBe(false);

  await press('Pin');
  await press('Eggs', 'checkbox');
  expect(items()).toEqual(['+Eggs', '+Milk']);
  await press('Back');
  expect(titles()).toEqual([]);
});

test('acceptance 8: the share sheet gets ☑ for a checked item', async () => {
  await openApp('lists');
  await newList('Groceries', 'Milk\nEggs');
  await press('Milk', 'checkbox');
  await press('Edit Eggs');
  await type('Quantity', ' 12 ');
  await press('Save');
  await menu('Share');
  expect(sharedTexts()).toEqual(['Groceries\n☑ Milk\n☐ Eggs (12)']);
  expect(feedback.clipboard).toEqual([]);

  Share.share.mockRejectedValueOnce(new Error('Not supported'));
  await menu('Share');
  expect(feedback.clipboard).toEqual(['Groceries\n☑ Milk\n☐ Eggs (12)']);
});

test('the filter shows one kind, and never hides a list just made', async () => {
  await openApp('lists');
  await newList('Bins', undefined, 'Chore');
  await press('Back');
  await select('Show', 'Packing');
  expect(screen.getByText('No packing lists')).toBeOnTheScreen();
  await newList('Calls', undefined, 'To-do');
  await press('Back');
  expect(titles()).toEqual(['Calls', 'Bins']);
  await select('Show', 'Chore');
  expect(titles()).toEqual(['Bins']);
});

test('a refused title is kept, and a list can be renamed', async () => {
  await openApp('lists');
  await press('New list');
  await press('Save');
  expect(screen.getByText('Enter a title')).toBeOnTheScreen();
  await type('Title', 'x'.repeat(81));
  await press('Save');
  expect(screen.getByText('Use at most 80 characters')).toBeOnTheScreen();
  expect(field('Title')).toHaveDisplayValue('x'.repeat(81));
  await type('Title', 'Shop');
  await press('Save');
  await menu('Rename');
  await type('Title', '  Corner   shop ');
  await press('Save');
  await restartApp('lists');
  expect(titles()).toEqual(['Corner shop']);
});

test('the field keeps line breaks and the keyboard, and a refused paste waits to be mended', async () => {
  await openApp('lists');
  await newList('Shop');
  expect(field('Add item').props).toMatchObject({ multiline: true, submitBehavior: 'submit' });
  await type('Add item', `Milk\n${'x'.repeat(201)}`);
  expect(screen.getByText(/^Line 2 is longer than 200 characters/)).toBeOnTheScreen();
  expect(field('Add item')).toHaveDisplayValue(`Milk\n${'x'.repeat(201)}`);
  await type('Add item', 'Milk\nTea');
  expect(items()).toEqual([]);
  await press('Add');
  expect(items()).toEqual(['Milk', 'Tea']);
  expect(field('Add item')).toHaveDisplayValue('');
});

test('items move by a drop, a screen-reader action or the sheet, and stay moved', async () => {
  await openApp('lists');
  await newList('Shop', 'A\nB\nC');
  act(() => screen.UNSAFE_getByType(ReorderableList).props.onReorder({ from: 0, to: 2 }));
  expect(items()).toEqual(['B', 'C', 'A']);

  const moveUp = { nativeEvent: { actionName: 'moveUp' } };
  fireEvent(control('C', 'checkbox'), 'accessibilityAction', moveUp);
  fireEvent(control('C', 'checkbox'), 'accessibilityAction', moveUp);
  expect(announcements().slice(-2)).toEqual(['Moved to position 1', 'Already first']);

  await press('Edit B');
  await press('Move down');
  expect(screen.getByText('Position 3 of 3')).toBeOnTheScreen();
  await reopen('Shop');
  expect(items()).toEqual(['C', 'A', 'B']);
});

test('Undo of an item, of Clear checked and of the list restores order and ticks', async () => {
  await openApp('lists');
  await newList('Shop', 'A\nB\nC');
  await press('A', 'checkbox');
  await press('C', 'checkbox');
  await press('Edit B');
  await press('Delete');
  expect(items()).toEqual(['+A', '+C']);
  await press('Undo');
  await press('Clear checked');
  await enter('D');
  expect(items()).toEqual(['B', 'D']);
  await press('Undo');
  expect(items()).toEqual(['+A', 'B', '+C', 'D']);

  await menu('Delete');
  expect(titles()).toEqual([]);
  expect(disk.rows('SELECT * FROM listItems')).toEqual([]);
  await wait(4900);
  await press('Undo');
  await reopen('Shop');
  expect(items()).toEqual(['B', 'D', '+A', '+C']);
  await press('Uncheck all');
  expect(items()).toEqual(['A', 'B', 'C', 'D']);

  await menu('Delete');
  await wait(5100);
  expect(hasControl('Undo')).toBe(false);
});

test('Erase all takes away a pending Undo', async () => {
  await openApp('lists');
  await newList('Kept', 'A\nB');
  await press('Back');
  await newList('Deleted', 'C\nD');
  await menu('Delete');
  await press('Settings', 'tab');
  await press('Erase all data');
  expect(hasControl('Undo')).toBe(true);
  await press('Erase');
  expect(hasControl('Undo')).toBe(false);
  await press('Lists', 'tab');
  expect(screen.getByText('No lists')).toBeOnTheScreen();
  expect(disk.rows('SELECT id FROM lists UNION SELECT id FROM listItems')).toEqual([]);
});

test('a list made on a full disk says so, and is stored whole by Retry', async () => {
  await openApp('lists');
  disk.setFull(true);
  await newList('Shop', 'A\nB');
  await press('B', 'checkbox');
  expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(items()).toEqual(['A', '+B']);
  disk.setFull(false);
  await press('Retry');
  expect(items()).toEqual(['A', '+B']);
  await reopen('Shop');
  expect(items()).toEqual(['A', '+B']);
});

test('a long list draws only the rows near the screen, and scrolls to what was added', async () => {
  const scroll = jest.spyOn(FlatList.prototype, 'scrollToIndex');
  await openApp('lists');
  await newList('Shop', Array.from({ length: 2000 }, (_, index) => `Item ${index}`).join('\n'));
  await enter('Last');
  expect(scroll).toHaveBeenLastCalledWith(expect.objectContaining({ index: 2000 }));
  expect(items()).toHaveLength(10);
});

const pan = () => screen.UNSAFE_getByType(ReorderableList).props.panGesture.handlers;

test('ticked items sink after two seconds without a touch, and go back when unticked', async () => {
  await openApp('lists');
  await newList('Shop', 'A\nB\nC\nD');
  await press('A', 'checkbox');
  await wait(1500);
  pan().onTouchesDown();
  await wait(2500);
  pan().onTouchesUp();
  await press('C', 'checkbox');
  await wait(1900);
  expect(items()).toEqual(['+A', 'B', '+C', 'D']);
  await wait(200);
  expect(items()).toEqual(['B', 'D', '+A', '+C']);

  act(() => screen.UNSAFE_getByType(ReorderableList).props.onReorder({ from: 0, to: 3 }));
  expect(items()).toEqual(['D', 'B', '+A', '+C']);
  await press('A', 'checkbox');
  expect(items()).toEqual(['A', 'D', 'B', '+C']);
});

test('Uncheck all readies a list for another use, and can be undone', async () => {
  await openApp('lists');
  await newList('Bag', '[x] Tent\nMap\n[x] Torch');
  await press('Uncheck all');
  expect(items()).toEqual(['Tent', 'Map', 'Torch']);
  expect(disk.rows('SELECT id FROM listItems WHERE checked')).toEqual([]);
  await press('Undo');
  await reopen('Bag');
  expect(items()).toEqual(['Map', '+Tent', '+Torch']);
});

test('a half-typed item survives Back and a restart, in its own list', async () => {
  await openApp('lists');
  await newList('Shop', 'Oat mi');
  await press('Back');
  await newList('Bag');
  expect(field('Add item')).toHaveDisplayValue('');
  await reopen('Shop');
  expect(field('Add item')).toHaveDisplayValue('Oat mi');
});

test.each([
  ['has lifted, the list scrolls again', true],
  ['is still down, the drag goes on', false],
])('when a drag starts and the finger %s', async (_name, lifted) => {
  const setNativeProps = jest.spyOn(FlatList.prototype, 'setNativeProps');
  await openApp('lists');
  await newList('Shop', 'A\nB');
  // The gesture runs on the UI thread, so all of a quick tap can be over before JavaScript hears of it.
  pan().onTouchesDown();
  pan().onBegin({ state: State.BEGAN, y: 10, translationY: 0 });
  if (lifted) {
    pan().onTouchesUp();
    pan().onFinalize({ state: State.FAILED });
  }
  await wait(50);
  land(screen.getAllByTestId('drag-handle', { includeHiddenElements: true })[0]).lift();
  await wait(500);
  expect(setNativeProps).toHaveBeenLastCalledWith({ scrollEnabled: lifted });
});

test('a link to a list that does not exist says so', async () => {
  await openApp('lists/nothing');
  expect(screen.getByText('List not found')).toBeOnTheScreen();
  expect(hasControl('More')).toBe(false);
});

import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  control,
  field,
  hasControl,
  openApp,
  press,
  restartApp,
  result,
  settle,
  type,
  wait,
} from '@/test/support/app';
import { iconMenu } from '@/test/support/native/icon-shortcuts';
import { disk } from '@/test/support/native/sqlite';
import { system } from '@/test/support/native/system';
import { storeSamples } from '@/test/support/samples';
import { tools } from '@/tools/registry';
import { glanceOf } from '../tiles/glances';

const heading = () => screen.getAllByRole('heading')[0];
const figureOn = (title) => control(title).props.accessibilityHint;
const tilesIn = (title) => {
  const section = screen.queryByTestId(`section-${title}`);
  return section
    ? within(section)
        .getAllByRole('button')
        .map((tile) => tile.props.accessibilityLabel)
    : [];
};

test('a long press, the header’s star and a screen-reader action each toggle a favourite that is kept', async () => {
  await openApp();
  expect(screen.getByText(/Hold a tile/)).toBeOnTheScreen();
  act(() =>
    fireGestureHandler(getByGestureTestId('hold-stopwatch'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END },
    ]),
  );
  await press('Tip & split');
  await press('Add to favourites');
  await restartApp();
  expect(tilesIn('Favourites')).toEqual(['Tip & split, favourite', 'Stopwatch, favourite']);

  for (const name of tilesIn('Favourites')) {
    fireEvent(screen.getAllByRole('button', { name })[0], 'accessibilityAction', {
      nativeEvent: { actionName: 'favourite' },
    });
  }
  await settle();
  expect(tilesIn('Favourites')).toEqual([]);
  expect(screen.queryByText(/Hold a tile/)).toBeNull();
});

test.each(tools)('the $title tile opens its tool, and records its use', async ({ id, title }) => {
  await openApp();
  await press(title);
  expect(hasControl('Add to favourites')).toBe(true);
  expect(screen.getAllByRole('heading')[0]).toHaveTextContent(title);
  expect(screen.queryByText('This tool hit a problem')).toBeNull();
  expect(disk.rows('SELECT toolId FROM toolPrefs WHERE lastUsedAt')).toEqual([{ toolId: id }]);
});

async function openWithSamples(path?) {
  await openApp();
  storeSamples();
  await restartApp(path);
}

async function switchTo(title) {
  await press('Switch tool');
  await press(title);
}

test('tiles show live figures, and are left alone while a tool covers them', async () => {
  await openWithSamples();
  expect(
    ['Calculator', 'Stopwatch', 'World clock', 'Countdowns', 'Lists', 'Notes'].map(figureOn),
  ).toEqual([
    undefined,
    '09:37.60, Last run · 8 laps',
    '21:00, Tokyo',
    '35 days, Trip to Zürich',
    '2 left, Weekly shop',
    '1',
  ]);
  await wait(60_000);
  expect(figureOn('World clock')).toBe('21:01, Tokyo');

  await press('Calculator');
  for (const key of ['6', 'Times', '7', 'Equals']) await press(key);
  expect(glanceOf('calculator').get()).toBeUndefined();
  await press('Back');
  expect(figureOn('Calculator')).toBe('42');
});

test('Switch tool goes from a list to the calculator and back in two taps each, and Back leads Home', async () => {
  await openWithSamples('lists/shop');
  await switchTo('Calculator');
  await press('7');
  await switchTo('Lists');
  expect(field('Add item')).toBeOnTheScreen();
  await switchTo('Calculator');
  expect(result()).toHaveTextContent('7');
  await press('Back');
  expect(heading()).toHaveTextContent('Everyday');
});

test('Switch tool returns to a note that was left empty', async () => {
  await openWithSamples('notes');
  await press(/^Banana bread/);
  await type('Note', '');
  await switchTo('Calculator');
  await switchTo('Notes');
  expect(field('Note')).toBeOnTheScreen();
});

test('Switch tool offers the latest tools first, then favourites, also after a restart', async () => {
  await openApp('loan');
  await press('Back');
  for (const title of ['BMI', 'Discount', 'Loan']) {
    await wait(10);
    await press(title);
    await press('Back');
  }
  disk.rows("INSERT INTO toolPrefs VALUES ('qr', 1, NULL), ('retired', 1, 5)");
  await restartApp('discount');
  await press('Switch tool');
  expect(
    screen
      .getAllByRole('button', { name: /^(Loan|BMI|Discount|QR code|Calculator)/ })
      .map((tile) => tile.props.accessibilityLabel),
  ).toEqual(['Loan', 'BMI', 'QR code, favourite']);
});

test('what is running has a strip on every screen but its own', async () => {
  const strips = () => [/^Open stopwatch/, /^Open kitchen timer/].map((name) => hasControl(name));
  await openApp('stopwatch');
  await press('Start');
  await press('Back');
  await type('Search tools', '10 min');
  await press('Start timer');
  expect(strips()).toEqual([true, false]);
  await press(/^Open stopwatch/);
  expect(strips()).toEqual([false, true]);
  await press('Saved runs');
  expect(strips()).toEqual([false, true]);
  for (const path of ['calculator', 'lists', 'settings']) {
    await restartApp(path);
    expect(strips()).toEqual([true, true]);
  }
});

test('the app’s icon offers the stopwatch and three favourites, and each opens its tool', async () => {
  const offered = () => iconMenu.items.map((item) => item.title);
  iconMenu.refuses = true;
  await openApp();
  disk.rows(
    "INSERT INTO toolPrefs (toolId, favourite) VALUES ('qr', 1), ('stopwatch', 1), ('lists', 1), ('tip', 1), ('units', 1)",
  );
  iconMenu.refuses = false;
  if (Platform.OS === 'ios') Object.assign(system, { installed: true, lastShortcut: 'tip' });
  else iconMenu.launchedBy = 'tip';
  await restartApp();
  expect(heading()).toHaveTextContent('Tip & split');
  expect(offered()).toEqual(['Stopwatch', 'Tip & split', 'Units', 'Lists']);
  await press('Remove from favourites');
  expect(offered()).toEqual(['Stopwatch', 'Units', 'Lists', 'QR code']);

  act(() => iconMenu.choose('units'));
  await settle();
  expect(heading()).toHaveTextContent('Units');
  await press('Back');
  expect(heading()).toHaveTextContent('Everyday');
});

test('a shortcut opens its tool, once, each time that it gives running JavaScript a new screen', async () => {
  await openApp();
  for (const { id, title } of tools.slice(1, 3)) {
    Object.assign(system, { installed: true, lastShortcut: id });
    await restartApp();
    expect(heading()).toHaveTextContent(title);
  }
  await restartApp();
  expect(heading()).toHaveTextContent('Everyday');
});

test('a watcher that crashed is running again without a restart', async () => {
  let broken = true;
  const Watcher = jest.fn(() => {
    if (broken) throw new Error('No sound during a call');
    return null;
  });
  const timer = tools.find(({ id }) => id === 'timer');
  const replaced = jest.spyOn(timer, 'watcher').mockReturnValue(Watcher);
  console.error.mockImplementation(() => undefined);
  await openApp();
  expect(Watcher).not.toHaveReturned();
  broken = false;
  await wait(500);
  replaced.mockRestore();
  expect(Watcher).toHaveReturned();
});

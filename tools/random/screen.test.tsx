import { act, screen } from '@testing-library/react-native';
import { getRandomValues } from 'expo-crypto';
import { getAnimatedStyle } from 'react-native-reanimated';
import { addPick } from '@/lib/history';
import {
  announcements,
  field,
  openApp,
  press,
  restartApp,
  result,
  settle,
  type,
  wait,
} from '@/test/support/app';
import { feedback } from '@/test/support/native/feedback';
import { disk } from '@/test/support/native/sqlite';

const nextDraw = (draw) => getRandomValues.mockReturnValueOnce(Uint32Array.of(0, draw));
const stored = () =>
  disk.rows(
    'SELECT result, options FROM pickerEntries pick JOIN pickerLists list ON list.id = listId ORDER BY pick.rowid',
  );
const reelHeight = () => getAnimatedStyle(screen.getByTestId('reel')).transform[0].scaleY;

test('a pick is shown and stored at once, and the spin lands on it', async () => {
  await openApp('random');
  await type('Options', '- Tea\n\n[x] Coffee\r\n☐ Juice\n');
  expect(screen.getByText('3 options')).toBeOnTheScreen();
  nextDraw(1);
  await press('Pick');
  expect(result()).toHaveTextContent('Coffee');
  expect(stored()).toEqual([{ result: 'Coffee', options: '["Tea","Coffee","Juice"]' }]);
  expect(feedback.haptics).toEqual(['medium']);

  await wait(100);
  expect(reelHeight()).toBeLessThan(1);
  expect(result()).toHaveTextContent('Coffee');
  nextDraw(1);
  await press('Pick');
  await wait(1000);
  expect(reelHeight()).toBe(1);
  expect(result()).toHaveTextContent('Coffee');
  expect(screen.getByText('2 picks so far')).toBeOnTheScreen();
  expect(announcements()).toEqual(['Picked: Coffee', 'Picked: Coffee']);

  await type('Options', 'Tea\nJuice');
  expect(result()).toHaveTextContent('');
});

test('picks from a negative range', async () => {
  await openApp('random');
  await press('Range', 'tab');
  await type('Minimum', '-5');
  await type('Maximum', '-1');
  nextDraw(4);
  await press('Pick');
  expect(result()).toHaveTextContent('−1');
  expect(stored()).toEqual([{ result: '−1', options: '["-5 to -1"]' }]);

  await restartApp('random');
  expect(field('Minimum')).toHaveDisplayValue('-5');
  await press('History');
  expect(screen.getByTestId('past-pick')).toHaveTextContent(/From -5 to -1/);
});

test('bad input gets a message and no pick', async () => {
  await openApp('random');
  await type('Options', 'Tea\n\n');
  expect(screen.queryByText(/at least 2 options/)).toBeNull();
  await press('Pick');
  expect(screen.getByText(/at least 2 options/)).toBeOnTheScreen();

  await press('Range', 'tab');
  for (const [minimum, message] of [
    ['100', 'The maximum must be more than the minimum'],
    ['1.5', 'Enter a whole number'],
    ['', 'Enter a whole number'],
  ]) {
    await type('Minimum', minimum);
    await press('Pick');
    expect(screen.getByText(message)).toBeOnTheScreen();
  }
  expect(result()).toHaveTextContent('');
  expect(stored()).toEqual([]);
});

test('history keeps the latest 200 across a restart, until Clear history', async () => {
  await openApp('random');
  act(() => {
    for (let index = 0; index < 200; index += 1) addPick(['a', 'b'], `Old ${index}`);
  });
  await settle();
  await type('Options', 'Tea\nCoffee\nJuice\nMilk');
  nextDraw(0);
  await press('Pick');
  expect(stored()).toHaveLength(200);
  expect(stored()[0].result).toBe('Old 1');

  await restartApp('random');
  await press('History');
  expect(screen.getAllByTestId('past-pick')[0]).toHaveTextContent(
    /^TeaFrom Tea, Coffee, Juice and 1 more/,
  );

  await restartApp('settings');
  await press('Clear history');
  await press('Clear');
  await restartApp('random');
  await press('History');
  expect(screen.getByText('No picks yet')).toBeOnTheScreen();
});

import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { addHistoryEntry } from '@/lib/history';
import {
  announcements,
  control,
  doubleTap,
  hasControl,
  openApp,
  press,
  restartApp,
  result,
  settle,
  wait,
} from '@/test/support/app';
import { feedback } from '@/test/support/native/feedback';
import { setLocale } from '@/test/support/native/locale';
import { disk } from '@/test/support/native/sqlite';
import { land } from '@/test/support/touch';

const names = {
  '+': 'Plus',
  '−': 'Minus',
  '×': 'Times',
  '÷': 'Divide',
  '%': 'Percent',
  '±': 'Change sign',
  '.': 'Decimal point',
  '=': 'Equals',
  '⌫': 'Backspace',
  C: 'Clear',
};

async function keyIn(keys) {
  for (const key of keys) fireEvent.press(screen.getByLabelText(names[key] ?? key));
  await settle();
}

const expression = () => screen.getByTestId('expression');
const unseen = () => screen.queryByTestId('hardware-keys', { includeHiddenElements: true });
const storedHistory = () => disk.rows('SELECT input, output FROM historyEntries ORDER BY rowid');

test('previews as keys are pressed, and only Equals writes history, once', async () => {
  await openApp();
  await press('Calculator');
  await keyIn('9C2+3×45⌫±−10%');
  expect(expression()).toHaveTextContent('2 + 3 × −4 − 10%');
  expect(result()).toHaveTextContent('−9');
  expect(storedHistory()).toEqual([]);

  await keyIn('==');
  expect(expression()).toHaveTextContent('2 + 3 × −4 − 10% =');
  expect(storedHistory()).toEqual([{ input: '2 + 3 × −4 − 10%', output: '-9' }]);
  await wait(1000);
  expect(announcements()).toEqual(['Equals −9']);
  await press('Copy');
  expect(feedback.clipboard).toEqual(['-9']);
});

test('division by zero gets its message and no history', async () => {
  await openApp('calculator');
  await keyIn('8÷0=');
  expect(result()).toHaveTextContent('Cannot divide by zero');
  expect(control('Copy')).toBeDisabled();
  await press('History');
  expect(screen.getByText('No history yet')).toBeOnTheScreen();
  expect(storedHistory()).toEqual([]);
});

test('history outlives a restart and a change of locale, and a tap reuses the exact answer', async () => {
  await openApp('calculator');
  await keyIn('1000.5÷7=');
  setLocale('de-DE');
  await restartApp('calculator');
  expect(control('Decimal point')).toHaveTextContent(',');
  await keyIn('7×');
  await press('History');
  await press('1.000,5 ÷ 7 =, 142,928571429');
  expect(hasControl('Close')).toBe(false);
  await keyIn('−1000.5');
  expect(expression()).toHaveTextContent('7 × 142,928571429 − 1.000,5');
  expect(result()).toHaveTextContent('0');
});

test('history keeps the latest 200, newest first', async () => {
  await openApp('calculator');
  for (let count = 1; count <= 200; count += 1)
    addHistoryEntry('calculator', `${count} × 1`, String(count));
  await keyIn('6×7=');
  expect(storedHistory()).toHaveLength(200);
  expect(storedHistory()[0].input).toBe('2 × 1');
  await press('History');
  expect(screen.getAllByLabelText(/ =, /)[0]).toHaveAccessibleName('6 × 7 =, 42');
});

test('a key past the limit is refused in words, and the expression stays', async () => {
  await openApp('calculator');
  const one = control('1');
  for (let count = 0; count < 201; count += 1) fireEvent.press(one);
  await settle();
  expect(result()).toHaveTextContent('An expression takes up to 200 keys');
  await keyIn('⌫');
  expect(result()).toHaveTextContent('1.11111111111e199');
});

test('a key redraws no other key', async () => {
  await openApp('calculator');
  const drawn = control('8').props;
  await keyIn('1+2=');
  expect(result()).toHaveTextContent('3');
  expect(control('8').props === drawn).toBe(true);
});

test('a hardware keyboard types, corrects and ends a sum, and lets go while a sheet is open', async () => {
  await openApp('calculator');
  expect(unseen().props).toMatchObject({ autoFocus: true, showSoftInputOnFocus: false });
  const start = unseen().props.defaultValue;
  for (const typed of ['1', '12', '12q', '12', '12*', '12*3,59', '12*3,5'])
    fireEvent.changeText(unseen(), start + typed);
  expect(expression()).toHaveTextContent('12 × 3.5');
  fireEvent(unseen(), 'submitEditing');
  expect(expression()).toHaveTextContent('12 × 3.5 =');
  expect(result()).toHaveTextContent('42');

  await press('History');
  expect(unseen()).toBeNull();
  await press('Close');
  expect(unseen()).not.toBeNull();
});

test('typed keys give their own sum or a message, never another number', async () => {
  setLocale('en-US');
  await openApp('calculator');
  let text = unseen().props.defaultValue;
  for (const [keys, shown] of [
    ['3,000*4', '12,000'],
    ['3,5*2', '7'],
    ['(2+3)*4', 'Cannot use “(” here'],
  ]) {
    for (const key of `${keys}=`) fireEvent.changeText(unseen(), (text += key));
    expect(result()).toHaveTextContent(shown);
  }
  await keyIn('9÷−3');
  expect(result()).toHaveTextContent('−3');
  expect(storedHistory()).toHaveLength(2);
});

test('an answer from History keeps the percentage or the sign that was waiting for it', async () => {
  await openApp('calculator');
  await keyIn('12=');
  for (const [keys, shown] of [
    ['20%', '2.4'],
    ['5×±', '−60'],
    ['6÷−', '−0.5'],
  ]) {
    await keyIn(`C${keys}`);
    await press('History');
    await press('12 =, 12');
    expect(result()).toHaveTextContent(shown);
  }
});

test('Paste takes a price or a sum, and what Copy gave', async () => {
  setLocale('de-DE');
  await openApp('calculator');
  for (const [text, shown] of [
    ['$5', '5'],
    ['12.5*4', '50'],
    ['33,50 (1 pays 33,51, 2 pay 33,50)', '33,5'],
    ['−1,234.5', '−1.234,5'],
  ]) {
    await keyIn('C');
    feedback.clipboard.push(text);
    await press('Paste');
    expect(result()).toHaveTextContent(shown);
  }
  await press('Copy');
  expect(feedback.clipboard.at(-1)).toBe('-1234,5');
});

test('a sum outlives a restart exactly, and a lone kept number is typed over', async () => {
  await openApp('calculator');
  await keyIn('1÷−3=×3');
  await restartApp('calculator');
  await keyIn('0+10');
  expect(expression()).toHaveTextContent('−0.333333333333 × 30 + 10');
  expect(result()).toHaveTextContent('0');

  await keyIn('C12');
  await restartApp('calculator');
  expect(result()).toHaveTextContent('12');
  await keyIn('56');
  expect(result()).toHaveTextContent('56');
});

test('fast thumbs lose no key, even when one lands before the other lifts', async () => {
  await openApp('calculator');
  await doubleTap('1');
  const four = land(control('4'), { x: 50, y: 500 });
  // Android sends a second finger to the first one's view, here 48 square with gaps of 8.
  const told = control(Platform.OS === 'android' ? '4' : '3');
  const onThree = { identifier: 'second', pageX: 50 + 2 * 56, pageY: 500 + 56 };
  const currentTarget = { measure: (report) => report(0, 0, 48, 48, 50 - 24, 500 - 24) };
  for (const [phase, touches] of [
    ['touchStart', [{}, onThree]],
    ['touchEnd', [{}]],
  ])
    fireEvent(told, phase, { currentTarget, nativeEvent: { touches, changedTouches: [onThree] } });
  four.lift();
  land(control('Clear')).cancel();
  await press('9');
  expect(expression()).toHaveTextContent('11,439');
});

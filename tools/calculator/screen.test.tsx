import { fireEvent, screen } from '@testing-library/react-native';
import { addHistoryEntry } from '@/lib/history';
import {
  announcements,
  control,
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
  expect(feedback.clipboard).toEqual(['−9']);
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
  expect(screen.getByText('An expression takes up to 200 keys')).toBeOnTheScreen();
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
  const unseen = () => screen.queryByTestId('hardware-keys', { includeHiddenElements: true });
  expect(unseen().props).toMatchObject({ autoFocus: true, showSoftInputOnFocus: false });
  const start = unseen().props.defaultValue;
  for (const typed of ['1', '12', '12q', '12q*', '12q*3,59', '12q*3,5'])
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

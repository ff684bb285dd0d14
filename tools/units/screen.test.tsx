import { screen } from '@testing-library/react-native';
import {
  choose,
  field,
  hasControl,
  openApp,
  press,
  restartApp,
  result,
  select,
  type,
} from '@/test/support/app';
import { setLocale } from '@/test/support/native/locale';

const row = (name) => screen.getByTestId(`unit-${name}`).findAllByType('Text').at(-1);

test('acceptance 2: 100 °C is 212 °F, and −300 °C is an error', async () => {
  await openApp();
  await press('Units');
  await press('Temperature', 'tab');
  await type('Value', '100');
  expect(result()).toHaveTextContent('212');

  await type('Value', '300');
  await press('Change sign');
  expect(screen.getByText('That is below absolute zero (−273.15 °C)')).toBeOnTheScreen();
  expect(field('Value')).toHaveDisplayValue('−300');
  expect(result()).toHaveTextContent('');
  expect(hasControl('Copy')).toBe(false);
});

test('the limit follows the scale, and absolute zero itself converts', async () => {
  await openApp('units');
  await press('Temperature', 'tab');
  await type('Value', '-459.67');
  expect(result()).toHaveTextContent('');
  await press('Swap');
  expect(result()).toHaveTextContent('−273.15');
});

test('the unit system picks the starting pair, and decimal places the rounding', async () => {
  await openApp('units');
  await type('Value', '10');
  expect(result()).toHaveTextContent('32.8084');

  await restartApp('settings');
  await choose('Imperial');
  await choose('0');
  await restartApp('units');
  await type('Value', '10');
  expect(result()).toHaveTextContent('3');
  await type('Value', '0.001');
  expect(result()).toHaveTextContent('0.000305');
});

test('each category keeps its units, and the value carries over', async () => {
  await openApp('units');
  await type('Value', '1');
  await select('From', 'mile (mi)');
  await select('To', 'yard (yd)');
  await press('Data storage', 'tab');
  expect(result()).toHaveTextContent('1,000');
  await press('Length', 'tab');
  expect(result()).toHaveTextContent('1,760');
});

test('Show all follows the value, and empties when it is wrong', async () => {
  await openApp('units');
  await press('Volume', 'tab');
  await press('Show all');
  await select('From', 'US gallon (gal)');
  await type('Value', '1');
  expect(row('US quart')).toHaveTextContent('4');
  expect(row('imperial gallon')).toHaveTextContent('0.8327');
  await type('Value', '1x');
  expect(screen.getByTestId('unit-US quart')).toHaveTextContent('US quart (qt)');
  await press('Show all');
  expect(screen.queryByTestId('unit-US quart')).toBeNull();
});

test('a decimal-comma locale reads either mark and writes its own', async () => {
  setLocale('de-DE');
  await openApp('units');
  await press('Temperature', 'tab');
  for (const text of ['−4,5', ' -4.5 ']) {
    await type('Value', text);
    expect(result()).toHaveTextContent('23,9');
  }
  await type('Value', '-273,16');
  expect(screen.getByText('That is below absolute zero (−273,15 °C)')).toBeOnTheScreen();
});

test('takes fractions, also from a keypad with no slash', async () => {
  await openApp('units');
  await select('To', 'centimetre (cm)');
  for (const [text, shown] of [
    ['1/2', '50'],
    ['1 1/2', '150'],
    ['½', '50'],
    ['2', '200'],
  ]) {
    await type('Value', text);
    expect(result()).toHaveTextContent(shown);
  }
  for (const digit of '34') {
    await press('Fraction bar');
    await type('Value', field('Value').props.value + digit);
  }
  expect(field('Value')).toHaveDisplayValue('2 3/4');
  expect(result()).toHaveTextContent('275');
});

test('reads and says feet and inches', async () => {
  setLocale('en-US');
  await openApp('units');
  await select('To', 'centimetre (cm)');
  await type('Value', `5'7"`);
  expect(result()).toHaveTextContent('170.18');
  await type('Value', '5 ft 11 in');
  expect(result()).toHaveTextContent('180.34');
  await press('Swap');
  await type('Value', '180');
  expect(screen.getByText('180 cm is 5 ft 10.87 in')).toBeOnTheScreen();
});

test('takes a number with its own unit, and names any other', async () => {
  await openApp('units');
  await press('Weight', 'tab');
  await type('Value', '5 kg');
  expect(result()).toHaveTextContent('11.0231');
  await type('Value', '5 lb');
  expect(screen.getByText('Enter it in kg, not “lb”')).toBeOnTheScreen();
  expect(result()).toHaveTextContent('');
});

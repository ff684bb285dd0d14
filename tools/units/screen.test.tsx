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
  expect(result()).toHaveTextContent('–');
  expect(hasControl('Copy')).toBe(false);
});

test('the limit follows the scale, and absolute zero itself converts', async () => {
  await openApp('units');
  await press('Temperature', 'tab');
  await type('Value', '-459.67');
  expect(result()).toHaveTextContent('–');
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
  expect(row('US quart')).toHaveTextContent('–');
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

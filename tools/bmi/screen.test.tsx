import { fireEvent, screen } from '@testing-library/react-native';
import { choose, field, openApp, press, result, type } from '@/test/support/app';
import { setLocale } from '@/test/support/native/locale';

const disclaimer = 'Estimate only, not medical advice';

test('shows the BMI and its band, and always the note', async () => {
  setLocale('de-DE');
  await openApp();
  await press('BMI');
  expect(screen.getByText(disclaimer)).toBeOnTheScreen();
  await type('Height', '175');
  await type('Weight', '76,5');
  expect(result()).toHaveTextContent('25,0');
  expect(screen.getByText('BMI · Overweight')).toBeOnTheScreen();
  expect(screen.getByText(disclaimer)).toBeOnTheScreen();
});

test('starts in the unit system of the settings, and each system keeps its own numbers', async () => {
  setLocale('en-US');
  await openApp('bmi');
  await type('Height', '5');
  await type('Weight', '160');
  expect(result()).toHaveTextContent('31.2');
  await type('Inches', '10');
  expect(result()).toHaveTextContent('23.0');

  await choose('Metric');
  expect(field('Weight')).toHaveDisplayValue('');
  expect(result()).toHaveTextContent('');
  await choose('Imperial');
  expect(result()).toHaveTextContent('23.0');
});

test.each([
  ['Metric', '1.75', '70', 'Enter a height from 50 to 250 cm'],
  ['Metric', '175', '401', 'Enter a weight from 10 to 400 kg'],
  ['Imperial', '5.10', '160', 'Enter whole feet, and the rest as inches'],
  ['Imperial', '9', '160', 'Enter a height from 1 ft 8 in to 8 ft 2 in'],
  ['Imperial', '6', '20', 'Enter a weight from 23 to 881 lb'],
])('%s %s and %s gets words and no answer', async (system, height, weight, message) => {
  await openApp('bmi');
  await choose(system);
  await type('Height', height);
  await type('Weight', weight);
  fireEvent(field('Weight'), 'blur');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(result()).toHaveTextContent('');
});

test('a height can be inches alone, or feet and inches in one field', async () => {
  setLocale('en-US');
  await openApp('bmi');
  await type('Weight', '160 lbs');
  await type('Inches', '7');
  expect(screen.queryByText(/^Enter a height from/)).toBeNull();
  await type('Inches', '70');
  expect(result()).toHaveTextContent('23.0');
  await type('Height', `5'10"`);
  expect(screen.getByText('Height has its inches already')).toBeOnTheScreen();
  await type('Inches', '');
  expect(result()).toHaveTextContent('23.0');
});

test('17, on the way to 175, is no fault until the field is left', async () => {
  await openApp('bmi');
  await type('Height', '17');
  expect(screen.queryByText(/^Enter a height from/)).toBeNull();
  fireEvent(field('Height'), 'blur');
  expect(screen.getByText('Enter a height from 50 to 250 cm')).toBeOnTheScreen();
});

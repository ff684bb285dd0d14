import { screen } from '@testing-library/react-native';
import { detail, field, openApp, press, result, type } from '@/test/support/app';
import { setLocale } from '@/test/support/native/locale';

test('discounts apply in turn, the optional fields may stay empty, and the saving is before tax', async () => {
  await openApp();
  await press('Discount');
  expect(result()).toHaveTextContent('');
  await type('Price', '19.99');
  await type('Discount', '50');
  expect(result()).toHaveTextContent('10.00');
  expect(detail('Saved')).toHaveTextContent('9.99');
  await type('Price', '100');
  await type('Discount', '20%');
  expect(result()).toHaveTextContent('80.00');
  await type('Second discount', '10');
  await type('Tax', '8');
  expect(result()).toHaveTextContent('77.76');
  expect(detail('Saved')).toHaveTextContent('28.00');
});

test('reads and writes a decimal comma', async () => {
  setLocale('de-DE');
  await openApp('discount');
  await type('Price', '2.499,90 €');
  await type('Discount', '12,5');
  expect(result()).toHaveTextContent('2.187,41');
});

test.each([
  ['Price', '-1', 'The price cannot be negative'],
  ['Discount', '101', 'Enter a discount from 0 to 100'],
  ['Second discount', 'ten', 'Enter a number, such as 12.5'],
  ['Discount', '$5', 'Enter it in %, not “$”'],
  ['Tax', '-5', 'The tax cannot be negative'],
])('%s of %s gets words and no answer', async (label, text, message) => {
  await openApp('discount');
  await type('Price', '100');
  await type(label, text);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(field(label)).toHaveDisplayValue(text);
  expect(result()).toHaveTextContent('');
});

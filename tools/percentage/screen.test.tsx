import { act, fireEvent, screen } from '@testing-library/react-native';
import { changeSettings } from '@/lib/settings';
import { field, openApp, press, result, type } from '@/test/support/app';
import { setLocale } from '@/test/support/native/locale';

test('the three modes answer for the same two numbers', async () => {
  await openApp();
  await press('Percentage');
  await type('Percent', '80');
  await type('Of', '120');
  expect(result()).toHaveTextContent('96');
  expect(screen.getByText('What is 80% of 120?')).toBeOnTheScreen();

  await press('What %', 'tab');
  expect(result()).toHaveTextContent('66.6667%');

  await press('% change', 'tab');
  expect(result()).toHaveTextContent('50%');
  expect(screen.getByText('Increase')).toBeOnTheScreen();

  fireEvent.press(screen.getAllByRole('button', { name: 'Change sign' })[1]);
  expect(result()).toHaveTextContent('−250%');
  expect(screen.getByText('Decrease')).toBeOnTheScreen();
});

test.each([
  ['What %', 'Part', 'Whole', 'There is no percentage of zero'],
  ['% change', 'To', 'From', 'A change from zero has no percentage'],
])('in %s, a zero base gets a message under its field', async (tab, other, base, message) => {
  await openApp('percentage');
  await press(tab, 'tab');
  await type(other, '5');
  await type(base, '0');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(field(base)).toHaveProp('accessibilityHint', message);
  expect(result()).toHaveTextContent('');
});

test('follows the decimal places setting and the locale, and a small answer never reads 0', async () => {
  setLocale('de-DE');
  await openApp('percentage');
  act(() => changeSettings({ decimals: 1 }));
  await type('Percent', '12,5');
  await type('Of', '99');
  expect(result()).toHaveTextContent('12,4');
  await type('Of', '0,01');
  expect(result()).toHaveTextContent('0,00125');
});

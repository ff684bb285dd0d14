import { screen } from '@testing-library/react-native';
import { choose, detail, openApp, press, result, type } from '@/test/support/app';
import { setLocale } from '@/test/support/native/locale';

async function enter(principal, rate, term) {
  await type('Principal', principal);
  await type('Annual rate', rate);
  await type('Term', term);
}

test('acceptance 10: 10,000 at 0% over 10 months is 1,000 a month with no interest', async () => {
  await openApp();
  await press('Loan');
  await enter('10,000', '0', '10');
  expect(result()).toHaveTextContent('1,000.00');
  expect(detail('Total paid')).toHaveTextContent('10,000.00');
  expect(detail('Total interest')).toHaveTextContent('0.00');
});

test('takes years, and a decimal comma', async () => {
  setLocale('de-DE');
  await openApp('loan');
  await enter('36.000', '0', '36');
  expect(result()).toHaveTextContent('1.000,00');
  await choose('Years');
  await enter('200.000 €', '7,5 %', '15');
  expect(result()).toHaveTextContent('1.854,02');
  expect(detail('Total interest')).toHaveTextContent('133.724,45');
});

test('a term that is too long in its unit gets words and no answer', async () => {
  await openApp('loan');
  await enter('1000', '5', '601');
  expect(screen.getByText('Enter a whole number of months from 1 to 600')).toBeOnTheScreen();
  await type('Term', '60');
  expect(result()).toHaveTextContent('18.87');
  await choose('Years');
  expect(screen.getByText(/^Enter up to 50 years/)).toBeOnTheScreen();
  expect(result()).toHaveTextContent('');
});

test.each([
  ['de-DE', '200.000', '3.125', '856,75'],
  ['de-CH', '200,000', '3,125', '856.75'],
])('in %s, %s at %s is read as anyone means it', async (tag, principal, rate, payment) => {
  setLocale(tag);
  await openApp('loan');
  await enter(principal, rate, '360');
  expect(result()).toHaveTextContent(payment);
});

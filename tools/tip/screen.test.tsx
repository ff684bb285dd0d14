import { screen } from '@testing-library/react-native';
import {
  announcements,
  choose,
  detail,
  doubleTap,
  field,
  hasControl,
  openApp,
  press,
  restartApp,
  result,
  type,
  wait,
} from '@/test/support/app';
import { feedback } from '@/test/support/native/feedback';
import { setKeyboardHeight } from '@/test/support/native/interface';
import { setLocale } from '@/test/support/native/locale';

test('acceptance 1: 100 with 15% among 4, each rounded up to 1, is 29 each and 116 in all', async () => {
  await openApp();
  await press('Tip & split');
  await type('Bill', '100');
  await choose('15%');
  await type('People', '4');
  await choose('Each');
  await choose('1');
  expect(result()).toHaveTextContent('29.00');
  expect(detail('Total')).toHaveTextContent('116.00');
  expect(detail('Rounding')).toHaveTextContent('+1.00');

  await wait(1000);
  expect(announcements()).toEqual(['Each pays: 29.00']);
  await press('Copy');
  expect(feedback.clipboard).toEqual(['29.00']);
  expect(screen.getByText('Copied')).toBeOnTheScreen();
});

test('says who pays the odd cent, on the card and in a copy', async () => {
  await openApp('tip');
  await type('Bill', '87.40');
  await press('Increase people');
  expect(result()).toHaveTextContent('33.50');
  await press('Copy');
  expect(feedback.clipboard).toEqual(['33.50 (1 pays 33.51, 2 pay 33.50)']);
  await type('Bill', '100');
  await choose('Other');
  await type('Tip', '0%');
  expect(screen.getByText('1 pays 33.34, 2 pay 33.33')).toBeOnTheScreen();
});

test('a hidden part of a cent is not rounded up, and all is kept until it is cleared', async () => {
  await openApp('tip');
  await type('Bill', '43.48');
  await type('People', '5');
  await choose('Each');
  await choose('10');
  await restartApp('tip');
  expect(result()).toHaveTextContent('10.00');
  expect(field('Bill')).toHaveProp('selectTextOnFocus', true);
  await type('Bill', '4');
  expect(field('Bill')).not.toHaveProp('selectTextOnFocus');
  await press('Clear inputs');
  expect(field('Bill')).toHaveDisplayValue('');
  expect(field('People')).toHaveDisplayValue('2');
});

test('the stepper takes quick taps, and goes from a refused number to the nearest', async () => {
  await openApp('tip');
  await doubleTap('Increase people');
  expect(field('People')).toHaveDisplayValue('4');
  for (const [text, button, stepped] of [
    ['51', 'Decrease', '50'],
    ['99', 'Increase', '50'],
    ['0', 'Increase', '1'],
    ['2.5', 'Decrease', '2'],
  ]) {
    await type('People', text);
    await press(`${button} people`);
    expect(field('People')).toHaveDisplayValue(stepped);
  }
  await type('People', 'four');
  expect(screen.getByText('Enter a whole number')).toBeOnTheScreen();
});

test('reads and writes numbers in the phone’s locale, and says how it read an ambiguous one', async () => {
  setLocale('de-DE');
  await openApp('tip');
  await type('Bill', '2.000 €');
  expect(screen.getByText('Read as 2000, with no decimals')).toBeOnTheScreen();
  expect(result()).toHaveTextContent('1.150,00');
});

test('bad input keeps the text, gets words and takes the answer away', async () => {
  await openApp('tip');
  await type('Bill', '100');
  await type('People', '51');
  expect(screen.getByText('Enter a whole number of people from 1 to 50')).toBeOnTheScreen();
  expect(field('People')).toHaveDisplayValue('51');
  expect(result()).toHaveTextContent('');
  expect(hasControl('Copy')).toBe(false);
});

test('"Copied" is not shown when the clipboard refuses', async () => {
  require('expo-clipboard').setStringAsync.mockResolvedValueOnce(false);
  await openApp('tip');
  await type('Bill', '10');
  await press('Copy');
  expect(screen.getByText("Couldn't copy")).toBeOnTheScreen();
});

test('with the keyboard open, the answer sits outside the scrolling form', async () => {
  setKeyboardHeight(300);
  await openApp('tip');
  await type('Bill', '87.40');
  await type('People', '3');
  const form = screen.root.findAllByType('RCTScrollView').at(-1);
  expect(form).toContainElement(field('Bill'));
  expect(form).not.toContainElement(result());
  expect(result()).toHaveTextContent('33.50');
  expect(screen.getByText('1 pays 33.51, 2 pay 33.50')).toBeOnTheScreen();
});

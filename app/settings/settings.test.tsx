import { screen } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { schemes } from '@/constants/palette';
import { choose, control, openApp, press, restartApp, select } from '@/test/support/app';
import { setLocale } from '@/test/support/native/locale';
import { disk } from '@/test/support/native/sqlite';

test.each([
  ['en-US', 'Imperial'],
  ['de-DE', 'Metric'],
])('in %s it starts with %s units and 4 decimal places', async (locale, system) => {
  setLocale(locale);
  await openApp('settings');
  expect(control(system, 'radio')).toBeChecked();
  expect(control('4', 'radio')).toBeChecked();
});

test('every setting is kept, and the theme changes at once', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await openApp('settings');
  await choose('Dark');
  expect(screen.getByText('Your data')).toHaveStyle({ color: schemes.dark.text });
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  await choose('Imperial');
  await choose('0');
  await select('Currency from', 'Pound sterling (GBP)');
  await select('Currency to', 'Japanese yen (JPY)');

  await restartApp('settings');
  expect(control('Dark', 'radio')).toBeChecked();
  expect(disk.rows('SELECT * FROM settings')).toMatchObject([
    { theme: 'dark', unitSystem: 'imperial', decimals: 0, defaultFrom: 'GBP', defaultTo: 'JPY' },
  ]);
});

test('Erase all asks first, then leaves no stale setting on screen', async () => {
  await openApp('settings');
  await choose('Dark');
  await press('Erase all data');
  await press('Cancel');
  expect(control('Dark', 'radio')).toBeChecked();
  await press('Erase all data');
  await press('Erase');
  expect(control('System', 'radio')).toBeChecked();
  expect(screen.getByText('All data erased')).toBeOnTheScreen();
});

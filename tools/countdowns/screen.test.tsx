import { fireEvent, screen } from '@testing-library/react-native';
import {
  choose,
  control,
  field,
  moveClocks,
  openApp,
  press,
  restartApp,
  setActivity,
  settle,
  type,
  wait,
} from '@/test/support/app';
import { setLocale } from '@/test/support/native/locale';
import { disk } from '@/test/support/native/sqlite';
import { deviceZones, setDeviceZone } from '@/test/support/native/zone';
import { rows } from '@/test/support/zones';

const daysLeft = () => rows('countdown').map((row) => row.at(-1));

async function fillNew(title, date) {
  await press('Add countdown');
  await type('Title', title);
  await type('Date', date);
}

async function add(title, date) {
  await fillNew(title, date);
  await press('Save');
}

beforeEach(() => setDeviceZone('UTC'));

test('countdowns are listed soonest first and outlive a restart', async () => {
  await openApp('countdowns');
  await add('New Year', '2027-01-01');
  await fillNew('  Mum ', '29 February 1960');
  await choose('Birthday');
  await press('Save');
  await add('Dentist', '6/1/2027');
  await restartApp('countdowns');
  expect(rows('countdown')).toEqual([
    ['Dentist', 'Wed 6 Jan 2027', 'Today'],
    ['Mum', 'Sun 28 Feb 2027 · Birthday · Yearly', '53 days'],
    ['New Year', 'Fri 1 Jan 2027', '5 days ago'],
  ]);
});

test('Birthday turns on Repeats yearly, and another category turns it back', async () => {
  await openApp('countdowns');
  await fillNew('Dad', '1958-05-04');
  await choose('Birthday');
  await choose('Trip');
  expect(control('Repeats yearly', 'switch')).not.toBeChecked();
  await choose('Birthday');
  await press('Save');
  expect(daysLeft()).toEqual(['118 days']);
});

test.each([
  ['en-US', '16 Jan', '2/29'],
  ['de-DE', '16. Januar', '29.2.'],
  ['fr-FR', '16 janv.', '29 février'],
  ['de-CH', '16.1.', '29. Feb.'],
  ['en-IN', '16/1', '29-Feb'],
])('in %s a date needs no year', async (locale, date, leapDay) => {
  setLocale(locale);
  await openApp('countdowns');
  for (const text of [date, leapDay]) {
    await fillNew('Party', text);
    await press('Repeats yearly', 'switch');
    await press('Save');
  }
  expect(daysLeft()).toEqual(['10 days', '53 days']);
});

test('a refused form says why under each field, keeps the text and stores nothing', async () => {
  await openApp('countdowns');
  await press('Add countdown');
  await press('Save');
  expect(screen.getByText('Enter a title')).toBeOnTheScreen();
  expect(screen.getByText(/^Enter a date such as/)).toBeOnTheScreen();
  await type('Title', 'Leap');
  await type('Date', '2027-02-29');
  await press('Save');
  expect(screen.getByText('February 2027 has only 28 days')).toBeOnTheScreen();
  expect(field('Date')).toHaveDisplayValue('2027-02-29');
  expect(disk.rows('SELECT * FROM countdowns')).toEqual([]);
  await press('Close');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('a double tap on Save stores one countdown, which can be edited, deleted and brought back', async () => {
  await openApp('countdowns');
  await fillNew('Rome', '2027-01-07');
  const save = control('Save');
  fireEvent.press(save);
  fireEvent.press(save);
  await settle();
  expect(daysLeft()).toEqual(['1 day']);

  await press(/^Rome/);
  await type('Date', '2027-01-16');
  await choose('Trip');
  await press('Save');
  await press(/^Rome/);
  await press('Delete');
  expect(disk.rows('SELECT * FROM countdowns')).toEqual([]);
  await press('Undo');
  await restartApp('countdowns');
  expect(rows('countdown')).toEqual([['Rome', 'Sat 16 Jan 2027 · Trip', '10 days']]);
});

test.each(deviceZones)(
  'in %s the count drops at local midnight, and after days away',
  async (zone) => {
    setDeviceZone(zone);
    jest.setSystemTime(new Date(2027, 2, 13, 23, 59, 30));
    await openApp('countdowns');
    await add('Exam', '2027-04-10');
    expect(daysLeft()).toEqual(['28 days']);
    await wait(30_000);
    expect(daysLeft()).toEqual(['27 days']);

    // The clocks of all but UTC change meanwhile.
    await setActivity('background');
    moveClocks({ wall: new Date(2027, 3, 10, 0, 1) - Date.now() });
    await setActivity('active');
    expect(daysLeft()).toEqual(['Today']);
  },
);

test('acceptance 12: Erase all data leaves no countdown after a restart', async () => {
  await openApp('countdowns');
  await add('Rome', '2027-06-01');
  await restartApp('settings');
  await press('Erase all data');
  await press('Erase');
  await restartApp('countdowns');
  expect(screen.getByText('No countdowns yet')).toBeOnTheScreen();
});

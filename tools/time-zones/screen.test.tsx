import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  announcements,
  choose,
  field,
  openApp,
  press,
  restartApp,
  result,
  setActivity,
  type,
  wait,
} from '@/test/support/app';
import { pickerDialog } from '@/test/support/native/date-picker';
import { setLocale } from '@/test/support/native/locale';
import { deviceZones, setDeviceZone } from '@/test/support/native/zone';
import { pickZone, rows } from '@/test/support/zones';

beforeEach(() => setDeviceZone('UTC'));

async function enter(date, time) {
  await type('Date', date);
  await type('Time', time);
}

test.each(deviceZones)(
  'with the device in %s, skipped and repeated times convert with a note',
  async (zone) => {
    setDeviceZone(zone);
    await openApp('time-zones');
    await pickZone('Add zone', 'Kolkata');
    await pickZone('Add zone', 'Los Angeles');
    await pickZone('Zone', 'New York City');

    await enter('8 March 2026', '2:30 am');
    expect(screen.getByText(/^02:30 does not exist.* forward to 03:30\.$/)).toBeOnTheScreen();
    expect(result()).toHaveTextContent('13:00');
    expect(rows('zone')).toEqual([
      ['Kolkata', 'Sun 8 Mar 2026 · UTC+5:30', '13:00'],
      ['Los Angeles', 'Sat 7 Mar · UTC−8 · yesterday', '23:30'],
    ]);

    await enter('2026-11-01', '01:30');
    expect(screen.getByText(/^01:30 happens twice.* first, at UTC−4\.$/)).toBeOnTheScreen();
    expect(result()).toHaveTextContent('11:00');
  },
);

test('starts at the present time, shares its zones with the world clock and follows the phone', async () => {
  setDeviceZone('Europe/Berlin');
  await openApp('world-clock');
  await pickZone('Add zone', 'Tokyo');
  await restartApp('time-zones');
  expect(field('Date')).toHaveDisplayValue('2027-01-06');
  expect(field('Time')).toHaveDisplayValue('13:00');
  expect(result()).toHaveTextContent('21:00');

  await pickZone('Zone', 'Dubai');
  await press('Zone');
  await press(/^Your zone, Europe\/Berlin/);
  await setActivity('background');
  setDeviceZone('Europe/London');
  await setActivity('active');
  expect(result()).toHaveTextContent('22:00');
});

test('in the second of a repeated hour it starts there, and either can be chosen', async () => {
  setDeviceZone('America/New_York');
  jest.setSystemTime(Date.parse('2027-11-07T06:24Z'));
  await openApp('time-zones');
  await pickZone('Add zone', 'London');
  expect(field('Time')).toHaveDisplayValue('01:24');
  expect(result()).toHaveTextContent('06:24');
  await choose('First');
  expect(result()).toHaveTextContent('05:24');
});

test('it reopens in the zone that was chosen, at the present time there', async () => {
  await openApp('time-zones');
  await pickZone('Zone', 'Tokyo');
  await enter('1 May', '9am');
  await restartApp('time-zones');
  expect(field('Date')).toHaveDisplayValue('2027-01-06');
  expect(field('Time')).toHaveDisplayValue('21:00');
  await press('Clear inputs');
  expect(field('Time')).toHaveDisplayValue('12:00');
  await press('Undo');
  expect(result()).toHaveTextContent('12:00');
});

test('with no zones saved, another zone converts into the phone’s own', async () => {
  await openApp('time-zones');
  expect(screen.getByText('Add a zone to convert into')).toBeOnTheScreen();
  await pickZone('Zone', 'Tokyo');
  expect(result()).toHaveTextContent('03:00');
});

test('bad input keeps the text, gets words and takes every answer away', async () => {
  await openApp('time-zones');
  await pickZone('Add zone', 'Tokyo');
  for (const [date, time, error] of [
    ['2027-02-30', '12:00', 'February 2027 has only 28 days'],
    ['1969-07-20', '12:00', 'Enter a date from 1970 to 2099'],
    ['2027-02-03', '25:00', 'Hours run from 0 to 23'],
  ]) {
    await enter(date, time);
    expect(screen.getByText(error)).toBeOnTheScreen();
    expect(field('Date')).toHaveDisplayValue(date);
    expect(result()).toHaveTextContent('');
    expect(rows('zone')).toEqual([['Tokyo', '–']]);
  }
});

test('a half-typed date is not an error until the field is left', async () => {
  await openApp('time-zones');
  fireEvent(field('Date'), 'focus');
  await type('Date', '25 Dec 20');
  expect(screen.queryByText('Write the year in four digits')).toBeNull();
  fireEvent(field('Date'), 'blur');
  expect(screen.getByText('Write the year in four digits')).toBeOnTheScreen();
});

test.each([
  ['en-US', 'Read as Sat, Jan 2, 2027, month first', '9:00 PM'],
  ['de-DE', 'Read as Mon 1 Feb 2027, day first', '21:00'],
])(
  'in %s, the reading of an ambiguous date is shown and said aloud',
  async (locale, note, time) => {
    setLocale(locale);
    await openApp('time-zones');
    await pickZone('Add zone', 'Tokyo');
    await type('Date', '01/02/2027');
    await wait(1000);
    expect(screen.getByText(note)).toBeOnTheScreen();
    expect(announcements()).toContain(note);
    expect(result()).toHaveTextContent(time);
  },
);

test('the system pickers start at what is typed and fill the fields, whatever the device zone', async () => {
  setDeviceZone('America/Los_Angeles');
  async function pick(button, moment) {
    const timestamp = Date.parse(moment);
    pickerDialog.open.mockResolvedValue({ action: 'dateSetAction', timestamp });
    await press(button);
    const ios = Platform.OS === 'ios';
    const picker = ios
      ? screen.UNSAFE_getByType(DateTimePicker).props
      : pickerDialog.open.mock.lastCall[0];
    if (ios) {
      act(() => picker.onValueChange({}, new Date(timestamp)));
      await press('Done');
    }
    expect(picker.timeZoneName).toBe('UTC');
    return new Date(picker.value).toISOString();
  }
  await openApp('time-zones');
  await enter('1 May 2027', '11pm');
  expect(await pick('Choose from the calendar', '2027-03-14T00:00Z')).toMatch(/^2027-05-01/);
  expect(await pick('Choose on the clock', '2027-01-06T02:30Z')).toContain('T23:00');
  expect(field('Date')).toHaveDisplayValue('2027-03-14');
  expect(field('Time')).toHaveDisplayValue('02:30');
});

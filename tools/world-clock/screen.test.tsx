import { screen } from '@testing-library/react-native';
import {
  moveClocks,
  openApp,
  press,
  restartApp,
  result,
  setActivity,
  type,
  wait,
} from '@/test/support/app';
import { disk } from '@/test/support/native/sqlite';
import { deviceZones, setDeviceZone } from '@/test/support/native/zone';
import { pickZone, rows } from '@/test/support/zones';

const labels = () => rows('zone').map(([label]) => label);

async function openWithZones(...zones) {
  await openApp();
  zones.forEach((zone, index) =>
    disk.rows('INSERT INTO clockZones VALUES (?, ?, ?, ?)', [
      `id-${index}`,
      zone,
      `Place ${index}`,
      index,
    ]),
  );
  await restartApp('world-clock');
}

beforeEach(() => setDeviceZone('UTC'));

test('rows show time, offset and day, and turn with the minute', async () => {
  moveClocks({ wall: 45_000 });
  await openApp('world-clock');
  expect(screen.getByText('No zones yet')).toBeOnTheScreen();
  await pickZone('Add zone', 'Kolkata');
  await pickZone('Add zone', 'Auckland');
  expect(rows('zone')).toEqual([
    ['Kolkata', 'Wed 6 Jan 2027 · UTC+5:30', '17:30'],
    ['Auckland', 'Thu 7 Jan · UTC+13 · tomorrow', '01:00'],
  ]);
  await wait(15_000);
  expect(result()).toHaveTextContent('12:01');
  expect(rows('zone')[0]).toContain('17:31');
});

test.each(deviceZones)(
  'reported fault: after travel from %s, the new local time shows on return',
  async (zone) => {
    setDeviceZone(zone);
    await openWithZones('Europe/London');
    await setActivity('background');
    setDeviceZone('Pacific/Auckland');
    // Hermes leaves Date in the old zone.
    const staleOffset = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(0);
    await setActivity('active');
    staleOffset.mockRestore();
    expect(result()).toHaveTextContent('01:00');
    expect(rows('zone')).toEqual([['Place 0', 'Wed 6 Jan · UTC · yesterday', '12:00']]);
  },
);

test('a place is saved once, and Undo puts a removed one back where it was', async () => {
  await openApp('world-clock');
  for (const city of ['Tokyo', 'UTC', 'Osaka', 'Tokyo']) await pickZone('Add zone', city);
  expect(screen.getByText('Tokyo is already in your list')).toBeOnTheScreen();
  await press('Remove UTC');
  expect(labels()).toEqual(['Tokyo', 'Osaka']);
  await press('Undo');
  await press('Remove Tokyo');
  await restartApp('world-clock');
  expect(labels()).toEqual(['UTC', 'Osaka']);
});

test('a zone that the phone does not know gets no time', async () => {
  await openWithZones('Mars/Olympus');
  expect(rows('zone')).toEqual([['Place 0', 'Zone unavailable', '–']]);
});

test('a search with no match and a 51st zone are both answered in words', async () => {
  await openWithZones(...Array(50).fill('Asia/Tokyo'));
  await press('Add zone');
  await type('Search zones', 'zzzz');
  expect(screen.getByText('No zone found')).toBeOnTheScreen();
  await type('Search zones', 'lima');
  await press(/^Lima, Peru/);
  expect(screen.getByText(/You can keep 50 zones/)).toBeOnTheScreen();
  expect(labels()).toHaveLength(50);
});

test('a search puts the meant zone first, with its country and offset', async () => {
  await openApp('world-clock');
  await press('Add zone');
  for (const [search, first] of [
    ['Spain', /^Madrid, Spain.*UTC\+1$/],
    ['Portugal', /^Lisbon, Portugal.*UTC$/],
    ['Hawaii', /^Honolulu, United States.*UTC−10$/],
    ['GMT+2', /^Athens, Greece.*UTC\+2$/],
    ['UTC+5:30', /^Delhi, India.*UTC\+5:30$/],
    ['Pacific Standard Time', /^Los Angeles/],
    ['ET', /^New York City/],
    ['California', /^Los Angeles/],
    ['Almaty', /^Almaty, Kazakhstan.*UTC\+5$/],
    ['Vancouver', /^Vancouver, Canada.*UTC−7$/],
  ]) {
    await type('Search zones', search);
    expect(screen.getAllByRole('button', { name: / · / })[0]).toHaveAccessibleName(first);
  }
});

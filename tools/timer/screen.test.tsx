import { act, screen, within } from '@testing-library/react-native';
import { AndroidAudioUsage, AndroidImportance } from 'expo-notifications';
import { Platform } from 'react-native';
import { eraseAllData } from '@/lib/db/lifecycle';
import {
  announcements,
  field,
  hasControl,
  killApp,
  moveClocks,
  openApp,
  press,
  restartApp,
  setActivity,
  settle,
  startOfTest,
  type,
  wait,
} from '@/test/support/app';
import { feedback } from '@/test/support/native/feedback';
import { notifications, tapNotification } from '@/test/support/native/notifications';
import { disk } from '@/test/support/native/sqlite';
import { sleepPhone, system } from '@/test/support/native/system';

const timesLeft = () => screen.queryAllByTestId('time-left').map((text) => text.props.children);
const alertTimes = () =>
  [...notifications.pending.values()].map(({ trigger }) => trigger.date - startOfTest);
const rings = () => feedback.sounds.map(({ at }) => at - startOfTest);
const isRinging = () => feedback.players.some((player) => player.playing);
const banner = () => screen.queryByText(/Alerts only sound while the app is open/);

async function startTimer(seconds, label = '') {
  if (!screen.queryByLabelText('Start')) await press('Custom time');
  await type('Seconds', String(seconds));
  await type('Label', label);
  await press('Start');
}

async function pressOn(index, name) {
  await press(within(screen.getAllByTestId('timer')[index]).getByRole('button', { name }));
}

async function eraseFromSettings() {
  await press('Back');
  await press('Settings', 'tab');
  await press('Erase all data');
  await press('Erase');
}

/** Holds every call to schedule until the returned function is called. */
function slowScheduling() {
  let open;
  notifications.gate = new Promise((resolve) => (open = resolve));
  return async () => {
    open();
    await settle();
  };
}

test('acceptance 5: a 1-minute timer alerts in the background, and is done on return', async () => {
  await openApp();
  await press('Kitchen timer');
  expect(notifications.timesAsked).toBe(0);
  expect(banner()).toBeNull();
  await press('Custom time');
  await type('Minutes', '1');
  await press('Start');
  expect(notifications.timesAsked).toBe(1);
  expect(timesLeft()).toEqual(['01:00']);

  const [{ id, notificationId }] = disk.rows('SELECT * FROM timers');
  expect(notificationId).toBe(`timer:${id}`);
  const { content, trigger } = notifications.pending.get(notificationId);
  expect(content).toMatchObject({ sound: 'timer_alarm.wav', interruptionLevel: 'timeSensitive' });
  expect(trigger).toMatchObject({ type: 'date', date: startOfTest + 60_000 });
  expect(notifications.channels.get(trigger.channelId)).toEqual(
    Platform.select({
      android: expect.objectContaining({
        sound: 'timer_alarm.wav',
        importance: AndroidImportance.HIGH,
        audioAttributes: { usage: AndroidAudioUsage.ALARM },
      }),
    }),
  );

  await setActivity('background');
  await wait(65_000);
  expect(notifications.sounded).toEqual([{ title: 'Kitchen timer', at: startOfTest + 60_000 }]);
  await setActivity('active');
  expect(timesLeft()).toEqual(['Done']);
  expect(rings()).toEqual([]);

  expect(notifications.tray.size).toBe(1);
  await press('Reset');
  expect(notifications.tray.size).toBe(0);
});

describe('with the timer screen open', () => {
  beforeEach(() => openApp('timer'));

  test.each(['background', 'inactive'])(
    'an 11 s timer alerts at the next whole second while the app is %s',
    async (activity) => {
      await wait(300);
      await startTimer(11, 'Eggs');
      await setActivity(activity);
      const stored = disk.rows('SELECT * FROM timers');
      await wait(11_200);
      await wait(2000);
      expect(disk.rows('SELECT * FROM timers')).toEqual(stored);
      await setActivity('active');
      expect(notifications.sounded).toEqual([{ title: 'Eggs', at: startOfTest + 12_000 }]);
      expect(rings()).toEqual([]);
    },
  );

  test('a preset starts at one tap, and paused time is not counted', async () => {
    await press('3');
    await wait(5000);
    expect(timesLeft()).toEqual(['02:55']);
    await press('Pause');
    expect(alertTimes()).toEqual([]);
    await wait(10_000);
    await restartApp('timer');
    expect(timesLeft()).toEqual(['02:55']);
    await press('Resume');
    expect(alertTimes()).toEqual([190_000]);
    await press('Reset');
    expect([timesLeft(), alertTimes()]).toEqual([['03:00'], []]);
    await press('Restart');
    expect(alertTimes()).toEqual([195_000]);
  });

  test('timers run side by side, show on Home, and survive a kill', async () => {
    await startTimer(90, 'Rice');
    await startTimer(60, 'Pasta');
    await startTimer(30, 'Tea');
    await pressOn(2, 'Pause');
    expect(alertTimes()).toEqual([90_000, 60_000]);
    await wait(10_000);
    await killApp();
    await wait(20_000);
    await openApp();
    expect(screen.getByText('00:30')).toBeOnTheScreen();
    await press('Open kitchen timer, Pasta and 1 more');
    expect(timesLeft()).toEqual(['01:00', '00:30', '00:30']);
  });

  test('it rings once, on another screen, until it is stopped', async () => {
    system.installed = true;
    await startTimer(5, 'Tea');
    await press('Back');
    await press('Tip & split');
    await wait(4999);
    expect(rings()).toEqual([]);
    await wait(1);
    expect(rings()).toEqual([5000]);
    expect(announcements()).toContain('Time’s up: Tea');
    await wait(20_000);
    expect(isRinging()).toBe(true);
    await press('Stop alarm');
    expect(isRinging()).toBe(false);
    await restartApp();
    expect([rings(), notifications.sounded]).toEqual([[5000], []]);
  });

  test('left alone it rings for a minute, counted from the last timer to end', async () => {
    await startTimer(5, 'Tea');
    await startTimer(15, 'Toast');
    await wait(5000);
    await wait(10_000);
    expect(announcements()).toContain('Time’s up: Tea, Toast');
    await wait(59_000);
    expect(isRinging()).toBe(true);
    await wait(1000);
    expect([isRinging(), hasControl('Stop alarm'), rings()]).toEqual([false, false, [5000]]);
  });

  test.each([3_600_000, -3_600_000])(
    'setting the clock by %i ms changes neither the time left nor the wait for the ring',
    async (wall) => {
      await startTimer(60);
      await wait(10_000);
      moveClocks({ wall });
      await wait(1000);
      expect([timesLeft(), alertTimes(), rings()]).toEqual([['00:49'], [wall + 60_000], []]);
      await restartApp('timer');
      expect(timesLeft()).toEqual(['00:49']);
      await wait(49_000);
      expect(rings()).toEqual([wall + 60_000]);
    },
  );

  test('Pause straight after the clock is set keeps the true time left', async () => {
    await startTimer(60);
    await wait(10_000);
    moveClocks({ wall: 3_600_000 });
    await press('Pause');
    expect([timesLeft(), hasControl('Resume')]).toEqual([['00:50'], true]);
  });

  test('while away, sleep counts down and a clock set back adds nothing', async () => {
    await startTimer(600);
    await setActivity('background');
    moveClocks({ wall: 100_000 });
    await setActivity('active');
    expect(timesLeft()).toEqual(['08:20']);
    await setActivity('background');
    moveClocks({ wall: -3_600_000, uptime: 20_000 });
    await setActivity('active');
    expect(timesLeft()).toEqual(['08:00']);
  });

  test('a clock set back does not lengthen the ringing', async () => {
    await startTimer(5);
    await wait(5000);
    moveClocks({ wall: -3_600_000 });
    await wait(60_000);
    expect([rings(), isRinging()]).toEqual([[5000], false]);
  });

  test('ringing does not go on after the phone has slept', async () => {
    await startTimer(5);
    await wait(5000);
    await setActivity('background');
    moveClocks({ wall: 3_600_000 });
    await setActivity('active');
    await wait(1000);
    expect([rings(), isRinging()]).toEqual([[5000], false]);
  });

  test.each([
    ['Pause', () => press('Pause')],
    ['Reset', () => press('Reset')],
    ['Delete', () => press('Delete')],
    ['Erase all', eraseFromSettings],
  ])('%s straight after Start cancels an alert that is not yet scheduled', async (_, stop) => {
    const finishScheduling = slowScheduling();
    await startTimer(30);
    await stop();
    await finishScheduling();
    expect(alertTimes()).toEqual([]);
    expect(disk.rows("SELECT * FROM timers WHERE state = 'running' OR notificationId")).toEqual([]);
    await wait(31_000);
    expect([rings(), notifications.sounded]).toEqual([[], []]);
  });

  test('Erase all removes running timers, their strip and their alerts', async () => {
    await startTimer(5);
    await startTimer(60);
    await setActivity('background');
    await wait(6000);
    await setActivity('active');
    expect([notifications.tray.size, alertTimes()]).toEqual([1, [60_000]]);
    await eraseFromSettings();
    expect([notifications.tray.size, alertTimes()]).toEqual([0, []]);
    expect(hasControl(/Open kitchen timer/)).toBe(false);
    await restartApp('timer');
    expect(screen.getByText('No timers yet')).toBeOnTheScreen();
  });

  test('an erase that lands while a timer rings silences it', async () => {
    await startTimer(5);
    await wait(5000);
    expect(isRinging()).toBe(true);
    await act(eraseAllData);
    await settle();
    expect([isRinging(), hasControl('Stop alarm')]).toEqual([false, false]);
    expect(disk.rows('SELECT * FROM timers')).toEqual([]);
  });

  test('Undo brings a deleted timer back with its alert', async () => {
    await startTimer(30);
    await press('Delete');
    expect(alertTimes()).toEqual([]);
    await wait(2000);
    await press('Undo');
    expect([timesLeft(), alertTimes()]).toEqual([['00:28'], [30_000]]);
  });

  test('launch and resume restore lost alerts, cancel stray ones and finish overdue timers', async () => {
    await startTimer(10);
    await startTimer(600);
    await killApp();
    notifications.pending.clear();
    notifications.pending.set('timer:gone', { identifier: 'timer:gone', trigger: { date: 0 } });
    moveClocks({ wall: 100_000 });
    await openApp('timer');
    expect([timesLeft(), alertTimes(), rings()]).toEqual([['Done', '08:20'], [600_000], []]);

    await setActivity('background');
    notifications.pending.clear();
    await setActivity('active');
    expect(alertTimes()).toEqual([600_000]);
  });

  test('a tap on the alert opens the timer, once, whether or not the app was running', async () => {
    await startTimer(5);
    await startTimer(20);
    await press('Back');
    await setActivity('background');
    await wait(6000);
    act(tapNotification);
    await setActivity('active');
    expect(timesLeft()).toEqual(['Done', '00:14']);

    await killApp();
    await wait(20_000);
    tapNotification();
    await openApp();
    expect(timesLeft()).toEqual(['Done', 'Done']);
    await restartApp();
    expect(timesLeft()).toEqual([]);
  });

  test('with permission denied it shows the banner and still rings, until permission is given', async () => {
    notifications.answer = 'denied';
    await startTimer(5);
    await startTimer(60);
    expect(banner()).toBeOnTheScreen();
    expect(alertTimes()).toEqual([]);
    await wait(5000);
    expect(rings()).toEqual([5000]);
    await press('Stop alarm');

    await setActivity('background');
    notifications.permission = 'granted';
    await setActivity('active');
    expect(banner()).toBeNull();
    expect(alertTimes()).toEqual([60_000]);
  });

  test('a timer that ends behind the permission question rings once it is answered', async () => {
    let answer;
    notifications.answer = new Promise((resolve) => (answer = resolve));
    await startTimer(3);
    await setActivity('background');
    moveClocks({ wall: 8000 });
    answer('granted');
    await setActivity('active');
    expect([rings(), alertTimes()]).toEqual([[8000], []]);
  });

  test('a channel that the user switched off counts as denied on Android', async () => {
    notifications.channelsSwitchedOff = true;
    await startTimer(30);
    expect(banner() !== null).toBe(Platform.OS === 'android');
  });

  test('in Expo Go, a failed channel and a missing sound file leave alerts on', async () => {
    notifications.inExpoGo = true;
    await startTimer(30);
    expect([banner(), alertTimes()]).toEqual([null, [30_000]]);
    expect([...notifications.pending.values()][0].content.sound).toBe(true);
  });

  test('other notifications are left alone', async () => {
    notifications.tray.set('foreign', { identifier: 'foreign' });
    await startTimer(30);
    await press('Delete');
    expect([...notifications.tray.keys()]).toEqual(['foreign']);
  });

  test('the fill drains, and +1 min lengthens the timer and its alert', async () => {
    const fill = () => screen.getByTestId('progress');
    await press('1');
    await wait(30_000);
    expect(fill()).toHaveStyle({ width: '50%' });
    await press('+1 min');
    expect([timesLeft(), alertTimes()]).toEqual([['01:30'], [120_000]]);
    await restartApp('timer');
    expect(fill()).toHaveStyle({ width: '75%' });
  });

  test('Undo runs a reset timer on as if it had never been reset', async () => {
    await press('5');
    await wait(10_000);
    await press('Reset');
    await wait(2000);
    await press('Undo');
    expect([timesLeft(), alertTimes()]).toEqual([['04:48'], [300_000]]);
  });

  test('only its own buttons silence the alarm, and +1 min rings again a minute later', async () => {
    await startTimer(5);
    await wait(5000);
    await wait(1000);
    expect(screen.queryByTestId('modal-backdrop', { includeHiddenElements: true })).toBeNull();
    expect([isRinging(), hasControl('Close')]).toEqual([true, false]);
    await press('+1 min');
    expect([isRinging(), timesLeft()]).toEqual([false, ['01:00']]);
    await wait(60_000);
    expect(rings()).toEqual([5000, 66_000]);
  });

  test('a timer that ended unseen stays on the strip until it is dismissed', async () => {
    await startTimer(5, 'Eggs');
    await wait(5000);
    await wait(60_000);
    await restartApp();
    expect(hasControl('Open kitchen timer, Eggs done')).toBe(true);
    await press('Dismiss');
    expect(hasControl(/Open kitchen timer/)).toBe(false);
    await press(/^Kitchen timer/);
    expect([timesLeft(), hasControl('Restart')]).toEqual([['00:05'], true]);
  });

  test('a finished timer says when it ended, and without a name it goes when dismissed', async () => {
    await press('1');
    await killApp();
    sleepPhone(180_000);
    await openApp('timer');
    expect(screen.getByText('Ended 2 min ago')).toBeOnTheScreen();
    await press('Dismiss');
    expect(disk.rows('SELECT * FROM timers')).toEqual([]);
  });

  test('with the media volume at zero, Android rings on the alarm channel until stopped', async () => {
    Object.assign(system, { installed: true, mediaVolume: 0 });
    await startTimer(5);
    await wait(5000);
    await wait(10_000);
    await press('Stop alarm');
    await wait(20_000);
    expect(notifications.sounded.map(({ at }) => at - startOfTest)).toEqual(
      Platform.select({ android: [5000, 14_000], ios: [] }),
    );
    expect(notifications.tray.size).toBe(0);
  });

  test('during a call the alarm still shows, and sounds once the call is over', async () => {
    feedback.inCall = true;
    await startTimer(5);
    await wait(5000);
    expect([hasControl('Stop alarm'), isRinging()]).toEqual([true, false]);
    feedback.inCall = false;
    await wait(1000);
    await wait(3000);
    expect(rings()).toEqual([6000]);
  });

  test.each([3_600_000, -3_600_000])(
    'with the local module, a clock set by %i ms while away moves nothing',
    async (wall) => {
      system.installed = true;
      await startTimer(600);
      await setActivity('background');
      sleepPhone(100_000);
      moveClocks({ wall });
      await setActivity('active');
      expect([timesLeft(), alertTimes()]).toEqual([['08:20'], [wall + 600_000]]);

      await killApp();
      sleepPhone(20_000);
      moveClocks({ wall });
      await openApp('timer');
      expect(timesLeft()).toEqual(['08:00']);
    },
  );

  test('after a reboot, the wall clock says how long the phone was off', async () => {
    system.installed = true;
    await startTimer(600);
    await killApp();
    system.boots += 1;
    moveClocks({ wall: 120_000, uptime: 30_000 });
    await openApp('timer');
    expect(timesLeft()).toEqual(['08:00']);
  });

  test('bad input gets words, keeps the text and starts nothing', async () => {
    await press('Custom time');
    await press('Start');
    expect(screen.getByText('Set a time of at least 1 second')).toBeOnTheScreen();
    await type('Hours', '100');
    expect(screen.queryByText('Set a time of at least 1 second')).toBeNull();
    expect(screen.getByText('The longest timer is 99:59:59')).toBeOnTheScreen();
    await press('Start');
    await type('Hours', '1.5');
    await press('Start');
    expect(screen.getByText('Enter a whole number')).toBeOnTheScreen();
    await type('Hours', '1');
    await type('Label', 'a'.repeat(41));
    await press('Start');
    expect(screen.getByText('Use at most 40 characters')).toBeOnTheScreen();
    expect(field('Hours')).toHaveDisplayValue('1');
    expect([timesLeft(), notifications.timesAsked]).toEqual([[], 0]);
  });

  test('an eleventh timer is refused, from Start and from Undo', async () => {
    for (let count = 0; count < 11; count += 1) await startTimer(600);
    expect(screen.getByText('You already have 10 timers. Delete one first.')).toBeOnTheScreen();
    await pressOn(0, 'Delete');
    expect(screen.queryByText(/You already have/)).toBeNull();
    await press('Start');
    await press('Undo');
    expect(screen.getByText(/You already have 10 timers/)).toBeOnTheScreen();
    expect(disk.rows('SELECT id FROM timers')).toHaveLength(10);
    expect(alertTimes()).toHaveLength(10);
  });
});

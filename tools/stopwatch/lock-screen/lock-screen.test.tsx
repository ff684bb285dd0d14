import { act, screen } from '@testing-library/react-native';
import { runInNewContext } from 'node:vm';
import { AppState, Platform } from 'react-native';
import { launch } from '@/app/launch';
import { eraseAllData } from '@/lib/db/lifecycle';
import {
  killApp,
  openApp,
  restartApp,
  setActivity,
  settle,
  startOfTest,
  wait,
} from '@/test/support/app';
import { lockScreen, pressNotification } from '@/test/support/native/lock-screen';
import { notifications } from '@/test/support/native/notifications';
import { disk } from '@/test/support/native/sqlite';
import { pass, touch } from '@/test/support/stopwatch';
import { listenToLockScreen } from './listen';
import { changePlan } from '../store/plan';
import { sessionQuery } from '../store/queries';
import { recordMark } from '../store/session';

function card() {
  const { activity, notification } = lockScreen;
  if (activity) return [activity.props.time, activity.props.detail];
  return (
    notification && [
      notification.android.timestamp ?? notification.title.split(' ')[0],
      notification.body,
    ]
  );
}

const buttons = () => lockScreen.notification.android.actions?.map(({ title }) => title) ?? [];
const marks = () => disk.rows('SELECT atMs, approximate FROM stopwatchMarks ORDER BY atMs');

async function start(plan = {}) {
  await openApp('stopwatch');
  act(() => void changePlan(plan));
  await wait(1000);
  await touch('Start');
}
const startedAt = startOfTest + 1000;

/** What index.ts does in a process that Android starts with no screen. */
function startHeadless() {
  AppState.currentState = 'background';
  listenToLockScreen(launch());
}

async function pressCard(...button) {
  await act(() => pressNotification(...button));
  await settle();
}

beforeEach(() => void (notifications.permission = 'granted'));

test('it shows the ticking time and the last lap, then the stopped time, and goes at Reset', async () => {
  await start();
  expect(card()).toEqual([startedAt, 'No laps yet']);
  pass(61_230);
  await touch('Lap');
  expect(card()).toEqual([startedAt, 'Lap 1 · 01:01.23']);
  pass(1000);
  await touch('Stop');
  expect(card()).toEqual(['01:02.23', 'Lap 1 · 01:01.23']);
  pass(1000);
  await touch('Reset');
  expect([card(), notifications.timesAsked]).toEqual([undefined, 0]);
});

test('it outlives a kill, and goes at Erase all data', async () => {
  await start();
  await restartApp();
  expect(card()).toEqual([startedAt, 'No laps yet']);
  await act(eraseAllData);
  await wait(500);
  expect(card()).toBeUndefined();
});

test('a burst of finishers ends on the last, though the phone is put away at once', async () => {
  await start({ kind: 'finish' });
  pass(10_000);
  for (let place = 1; place <= 9; place += 1) {
    pass(10);
    await act(async () => void recordMark());
  }
  await setActivity('background');
  expect(card()).toEqual([startedAt, 'Place 9 · 00:10.09']);
});

test('a group’s card says whose rep it was', async () => {
  await start({ kind: 'group', names: ['Lane 1', 'Lane 2'], startGapMs: 10_000 });
  pass(86_300);
  await act(async () => void recordMark({ person: 1 }));
  await settle();
  expect(card()).toEqual([startedAt, 'Lane 2 · Rep 1 · 01:16.30']);
});

test.each([
  ['in Expo Go', { inExpoGo: true }],
  ['without permission', { permission: 'denied' }],
])('%s there is no card, and the stopwatch works', async (_, phone) => {
  Object.assign(notifications, phone);
  lockScreen.activitiesAllowed = false;
  listenToLockScreen(Promise.resolve());
  await start();
  pass(5000);
  await touch('Lap');
  expect([card(), marks()]).toEqual([undefined, [{ atMs: 5000, approximate: 0 }]]);
});

if (Platform.OS === 'android') {
  test('the notification is ongoing, silent and public, and its Lap is exact while the app lives', async () => {
    listenToLockScreen(Promise.resolve());
    await start();
    expect(lockScreen.notification.android).toMatchObject({
      ongoing: true,
      autoCancel: false,
      showChronometer: true,
      visibility: 1,
    });
    expect([lockScreen.channel.sound, lockScreen.channel.vibration, buttons()]).toEqual([
      undefined,
      false,
      ['Lap', 'Stop'],
    ]);
    pass(5000);
    await pressCard('Lap');
    await setActivity('background');
    pass(5000);
    await pressCard('Lap');
    pass(100);
    await pressCard('Lap');
    expect(marks()).toEqual([
      { atMs: 5000, approximate: 0 },
      { atMs: 10_000, approximate: 0 },
    ]);
  });

  test('from a cold start Lap and Stop work, and only the lap that started the app is approximate', async () => {
    await start();
    await killApp();
    pass(30_000);
    startHeadless();
    pass(500);
    await pressNotification('Lap');
    expect(card()).toEqual([startedAt, 'Lap 1 · ≈ 00:30.00']);
    pass(9500);
    await pressNotification('Lap');
    await killApp();
    pass(5000);
    startHeadless();
    await pressNotification('Stop');
    expect([card()[0], buttons()]).toEqual(['00:45.00', ['Resume']]);
    await restartApp('stopwatch');
    expect(marks()).toEqual([
      { atMs: 30_000, approximate: 1 },
      { atMs: 40_000, approximate: 0 },
    ]);
    expect(sessionQuery.peek().stoppedAtMs).toBe(45_000);
  });

  test.each([
    [{ kind: 'group', names: ['Lane 1'] }, []],
    [{ kind: 'finish' }, ['Finisher']],
  ])('no notification stops %j, not even one left from an older run', async (plan, offered) => {
    await start(plan);
    expect(buttons()).toEqual(offered);
    pass(5000);
    await pressCard('Stop', {
      android: { actions: [{ title: 'Stop', pressAction: { id: 'stop' } }] },
    });
    expect(sessionQuery.peek().stoppedAtMs).toBeNull();
  });

  test('from a cold start, Finish ends a rep and arms the end of its rest', async () => {
    await start({ kind: 'repeats', rest: 'fixed', restMs: 90_000 });
    await killApp();
    pass(70_000);
    startHeadless();
    await pressNotification('Finish');
    expect(buttons()).toEqual(['Go / Finish', 'Stop']);
    expect([...notifications.pending.values()].map(({ trigger }) => trigger.date)).toEqual([
      startedAt + 160_000,
    ]);
    pass(20_000);
    await pressNotification('Go / Finish');
    expect([buttons(), notifications.pending.size]).toEqual([['Finish', 'Stop'], 0]);
  });

  test('a tap that launches the app opens the stopwatch, once', async () => {
    await start();
    await killApp();
    lockScreen.opener = { notification: lockScreen.notification };
    listenToLockScreen(Promise.resolve());
    await openApp();
    expect(screen.getByRole('heading', { name: 'Stopwatch' })).toBeOnTheScreen();
    await restartApp();
    expect(screen.queryByRole('heading', { name: 'Stopwatch' })).toBeNull();
  });
} else {
  test('the Live Activity opens the stopwatch, and draws with only what its extension has', async () => {
    await start();
    expect(lockScreen.activity.url).toBe('everyday://stopwatch');
    const views = ['HStack', 'Image', 'Spacer', 'Text', 'VStack'];
    const element = (type, props) => ({ type: type.toString(), ...props });
    const layout = runInNewContext(`(${lockScreen.layout})`, {
      ...Object.fromEntries(views.map((view) => [view, view])),
      ...require('@expo/ui/swift-ui/modifiers'),
      _jsx: element,
      _jsxs: element,
    });
    const { banner, compactTrailing } = layout(lockScreen.activity.props);
    expect(compactTrailing).toMatchObject({ type: 'Text', dateStyle: 'timer' });
    expect(compactTrailing.date.getTime()).toBe(startedAt);
    expect(JSON.stringify(banner)).toMatch(/No laps yet.*"dateStyle":"timer"/);
  });
}

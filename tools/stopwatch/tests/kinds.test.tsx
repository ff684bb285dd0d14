import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  choose,
  control,
  field,
  hasControl,
  hold,
  openApp,
  press,
  restartApp,
  setActivity,
  settle,
  type,
  wait,
} from '@/test/support/app';
import { feedback } from '@/test/support/native/feedback';
import { notifications } from '@/test/support/native/notifications';
import {
  landSecond,
  markAt,
  pass,
  planDrill,
  row,
  rowCount,
  says,
  shown,
  touch,
} from '@/test/support/stopwatch';
import { land } from '@/test/support/touch';
import { changeOptions } from '../store/options';

beforeEach(() => openApp('stopwatch'));

const finishes = (...times) => markAt(times.map((ms) => [ms, /^(Finish|Go)$/]));
const expectReps = (...times) =>
  times.forEach((time, index) =>
    expect(row(index + 1)).toHaveTextContent(says(`^${index + 1}${time}`)),
  );
const beepsSince = (start) => feedback.sounds.map(({ name, at }) => [name, at - start]);

describe('Repeats', () => {
  test('a fixed rest is shown between the reps and is in no statistic', async () => {
    await planDrill('Repeats', { rest: 'Fixed rest', 'Rest time': '1:30' });
    await touch('Start');
    await finishes(71_200, 231_000);
    expectReps('01:11.20', '01:09.80');
    expect(screen.getByTestId('rows')).toHaveTextContent(/01:09\.80.*Rest 1:30.*01:11\.20/);
    pass(58_000);
    await restartApp('stopwatch');
    expect([await shown('rest'), hasControl('Go')]).toEqual(['0:32', true]);
    await press('Stats', 'tab');
    expect(screen.getByTestId('stat-average')).toHaveTextContent(/01:10\.50/);
  });

  test('leaving every minute, a late rep starts at its finish, and the last stops the clock', async () => {
    await planDrill('Repeats', { rest: 'Leave every', 'Rest time': '60', Reps: '3' });
    await touch('Start');
    await finishes(65_000, 115_000, 172_000);
    expectReps('01:05.00', '00:50.00', '00:52.00');
    pass(4000);
    expect(await shown()).toBe('02:52.00');
    await press('Undo lap');
    expect([await shown(), hasControl('Finish')]).toEqual(['02:56.00', true]);
  });

  test('Until I tap rests until Go, and a bounce skips no rest', async () => {
    await planDrill('Repeats', { rest: 'Until I tap' });
    await touch('Start');
    await markAt([
      [30_000, 'Finish'],
      [30_200, 'Go'],
      [50_000, 'Go'],
      [50_200, 'Finish'],
      [81_000, 'Finish'],
    ]);
    expect(rowCount()).toBe(2);
    expectReps('00:30.00', '00:31.00');
  });

  test('a rest beeps its last three seconds, a late Go makes no rep, and Go cuts one short', async () => {
    await planDrill('Repeats', { rest: 'Fixed rest', 'Rest time': '4' });
    await touch('Start');
    await finishes(10_000);
    const restedAt = Date.now();
    await wait(4200);
    expect(beepsSince(restedAt)).toEqual([
      ['beep', 1000],
      ['beep', 2000],
      ['beep', 3000],
      ['go', 4000],
    ]);
    expect(notifications.sounded).toEqual([]);
    await markAt([
      [0, 'Finish'],
      [8800, 'Finish'],
      [9800, 'Go'],
      [17_800, 'Finish'],
    ]);
    expectReps('00:10.00', '00:09.00', '00:08.00');
  });

  test('with the app away a notification marks the end of a rest, unless Go has ended it', async () => {
    await planDrill('Repeats', { rest: 'Fixed rest', 'Rest time': '30' });
    await touch('Start');
    await finishes(10_000, 12_000);
    expect(notifications.pending.size).toBe(0);
    await finishes(10_000);
    await setActivity('background');
    await wait(29_000);
    expect(notifications.sounded).toHaveLength(0);
    await wait(1000);
    expect(notifications.sounded).toHaveLength(1);
    expect([...notifications.tray.values()][0].content.body).toBe('Rep 3 has started');
  });

  test('a timed rest that is set from the plan line asks to notify, before Start', async () => {
    await planDrill('Repeats', { rest: 'Until I tap' });
    expect(notifications.timesAsked).toBe(0);
    await press(/^Plan:/);
    await choose('Fixed rest');
    await type('Rest time', '30');
    await press('Done');
    await settle();
    expect(notifications.timesAsked).toBe(1);
  });

  test('after the last rep the big display shows the total, and lets that rep go', async () => {
    await planDrill('Repeats', { rest: 'Fixed rest', 'Rest time': '90', Reps: '1' });
    await touch('Start');
    await press('Big display');
    await finishes(20_000);
    await wait(5000);
    expect(screen.queryByTestId(/^(rest|held-lap)$/)).toBeNull();
    expect(await shown()).toBe('00:20.00');
  });

  test('the big display and the strip take Finish and Go', async () => {
    await planDrill('Repeats', { rest: 'Until I tap' });
    await touch('Start');
    await press('Big display');
    await markAt([[20_000, 'Finish']]);
    await press('Close big display');
    await press('Back');
    await markAt([
      [5000, 'Go'],
      [26_000, 'Finish'],
    ]);
    await press('Open stopwatch, Rest');
    expectReps('00:20.00', '00:21.00');
  });
});

describe('Group', () => {
  const person = (number) => screen.getByTestId(`person-${number}`);
  const [lane1, lane2] = [/^Lane 1/, /^Lane 2/];

  async function startLanes(plan) {
    await planDrill('Group', { Names: 'Lane 1\nLane 2', ...plan });
    await touch('Start');
  }

  test('each person is timed from their own start', async () => {
    await startLanes({ rest: 'Leave every', 'Rest time': '1:30', 'Start gap': '10' });
    await markAt([
      [72_400, lane1],
      [86_300, lane2],
    ]);
    expect(person(1)).toHaveTextContent(/Rest.*01:12\.40/);
    expect(person(2)).toHaveTextContent(/Rest.*01:16\.30/);
    await markAt([
      [164_000 - 86_300, lane1],
      [175_100 - 86_300, lane2],
    ]);
    expect(person(1)).toHaveTextContent(/01:14\.00/);
    expect(person(2)).toHaveTextContent(/01:15\.10/);
  });

  test('each start has a beep', async () => {
    await startLanes({ rest: 'No rest', 'Start gap': '2' });
    const startedAt = Date.now();
    expect(person(2)).toHaveTextContent(/Wait/);
    await wait(2000);
    expect(beepsSince(startedAt)).toEqual([
      ['go', 0],
      ['go', 2000],
    ]);
    expect(person(2)).not.toHaveTextContent(/Wait/);
  });

  test('two fingers at once both count, a bounce counts once, and a scroll records nothing', async () => {
    await startLanes({ rest: 'No rest' });
    pass(30_000);
    const first = land(person(1));
    pass(20);
    const second = landSecond(person(2), person(1));
    pass(80);
    second.lift();
    first.lift();
    await touch(lane1);
    pass(5000);
    land(person(1)).cancel();
    const drag = land(person(2));
    drag.move(0, -40);
    drag.lift();
    await settle();
    expect(person(1)).toHaveTextContent(/Last 00:30\.00/);
    expect(person(2)).toHaveTextContent(/Last 00:30\.02/);
  });

  test('a tap in a timed rest says why, and can be recorded anyway at its own time', async () => {
    await startLanes({ rest: 'Fixed rest', 'Rest time': '60' });
    await markAt([
      [30_000, lane1],
      [42_000, lane1],
    ]);
    expect(screen.getByText(/Lane 1 .*rest/)).toBeOnTheScreen();
    expect(person(1)).toHaveTextContent(/Rep 1: 00:30\.00/);
    pass(3000);
    await press('Record anyway');
    expect(person(1)).toHaveTextContent(/Rep 2: 00:12\.00/);
    expect(hasControl('Record anyway')).toBe(false);
  });

  test('a tap that is recorded anyway is spoken like any other', async () => {
    await startLanes({ rest: 'Fixed rest', 'Rest time': '60' });
    act(() => changeOptions({ speak: true }));
    await markAt([
      [30_000, lane1],
      [42_000, lane1],
    ]);
    await press('Record anyway');
    expect(feedback.spoken.at(-1)).toMatch(/^Lane 1.*ep 2, 12\.00 seconds/);
  });

  test('a mark given to the wrong person is moved from Results', async () => {
    await startLanes({ rest: 'No rest', 'Start gap': '10' });
    await markAt([[40_000, lane1]]);
    await press('Results', 'tab');
    await press(screen.getAllByRole('button', { name: /rep 1.*40\.00/i })[0]);
    await press('Move to Lane 2');
    await press('People', 'tab');
    expect(person(1)).not.toHaveTextContent(/Last/);
    expect(person(2)).toHaveTextContent(/Last 00:30\.00/);
  });

  test('a locked big display takes no mark, even from a second finger', async () => {
    await startLanes({ rest: 'No rest' });
    await press('Big display');
    await press('Lock');
    pass(5000);
    const grip = land(control('Hold to unlock'));
    landSecond(person(1), control('Hold to unlock')).lift();
    grip.lift();
    expect(person(1)).not.toHaveTextContent(/Last/);
  });

  test('Undo lap can be undone, with no toast over the people', async () => {
    await startLanes({ rest: 'No rest' });
    await markAt([[5000, lane1]]);
    await press('Undo lap');
    expect(screen.getByText('Lane 1: Rep 1 removed')).toBeOnTheScreen();
    expect(screen.queryByTestId('toast')).toBeNull();
    await press('Undo');
    expect(person(1)).toHaveTextContent(/Last 00:05\.00/);
  });

  test('only a hold stops it, and the strip cannot', async () => {
    await startLanes({ rest: 'No rest' });
    await press('Back');
    expect(hasControl('Stop')).toBe(false);
    await press(/^Open stopwatch/);
    await markAt([[5000, 'Hold to stop']]);
    await hold('Hold to stop', 600);
    expect([await shown(), hasControl('Resume')]).toEqual(['00:05.00', true]);
  });
});

describe('Finish line', () => {
  async function finishRace() {
    await choose('Finish line');
    await touch('Start');
    await markAt([372_400, 380_600, 380_850].map((ms) => [ms, 'Finisher']));
  }

  test('every tap is a place, however close, in the big display too', async () => {
    await finishRace();
    const first = land(control('Finisher'));
    landSecond(control('Finisher'), control('Finisher')).lift();
    first.lift();
    await press('Big display');
    for (let tap = 0; tap < 2; tap += 1) land(control('Finisher'), { x: 100, y: 100 }).lift();
    await press('Close big display');
    expect(rowCount()).toBe(7);
    expect(row(2)).toHaveTextContent(/\+8\.2006:20\.60$/);
    expect(row(7)).toHaveTextContent(/\+8\.4506:20\.85$/);
    expect(screen.queryByText(/Fastest|Slowest/)).toBeNull();
  });

  test('names are typed one after another in one field, or pasted in order', async () => {
    await finishRace();
    await hold('Hold to stop', 600);
    await press('Add names');
    const input = field('Name or bib').parent.instance;
    await type('Name or bib', 'Bib 14');
    fireEvent(field('Name or bib'), 'submitEditing');
    await settle();
    expect(field('Name or bib').parent.instance).toBe(input);
    await type('Name or bib', '3\n22\n9');
    expect(screen.getByText('3 names for 2 places from here on')).toBeOnTheScreen();
    await type('Name or bib', '\uFEFF 3 \r\n\r\n22\r\n');
    await restartApp('stopwatch');
    ['Bib 14', '3', '22'].forEach((name, index) =>
      expect(row(index + 1)).toHaveAccessibleName(says(`Place ${index + 1}, ${name},`)),
    );
  });

  test('a missed finisher is inserted and a false one removed', async () => {
    await finishRace();
    await hold('Hold to stop', 600);
    await press('Insert a finisher');
    await type('Time', '7:00');
    await press('Save');
    expect(screen.getByText('The clock stopped at 06:20.85')).toBeOnTheScreen();
    await type('Time', '6:15,5');
    await press('Save');
    expect(row(2)).toHaveTextContent(/\+3\.1006:15\.50$/);
    await press(/^Place 1,/);
    await press('Remove finisher');
    expect(row(2)).toHaveTextContent(/\+5\.1006:20\.60$/);
    await press(screen.getAllByRole('button', { name: 'Undo' }).at(-1));
    expect(rowCount()).toBe(4);
  });
});

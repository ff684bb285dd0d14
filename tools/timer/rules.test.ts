import fc from 'fast-check';
import { alertTime } from '@/lib/device/alert-time';
import { readNumber } from '@/lib/numbers/parse';
import {
  addMinute,
  anchorAt,
  msLeft,
  checkDuration,
  checkLabel,
  createTimer,
  durationFrom,
  finish,
  partRule,
  pause,
  reset,
  needsRinging,
  start,
} from './rules';
import { clockText, durationText, endedText } from './text';

const at = (ms) => ({ wall: ms, mono: ms, stay: 1 });
const timerOf = (seconds) => createTimer('id', '', seconds).value;
const typed = (...parts) =>
  durationFrom(
    ...parts.map((text, index) =>
      readNumber(text, { decimal: '.', group: ',' }, partRule(['h', 'min', 's'][index])),
    ),
  );

test.each([
  [['1', '1', '1'], 3661],
  [['', '90', ''], 5400],
  [['1 h', '5min', ''], 3900],
  [['', ' 05 ', '٣٠'], 330],
  [['', '', ''], 0],
  [['', '1.5', ''], undefined],
  [['-1', '90', ''], undefined],
  [['', 'soon', '5'], undefined],
])('%j is %p seconds', (parts, seconds) => expect(typed(...parts)).toBe(seconds));

test('a timer lasts from 1 second to 99:59:59', () => {
  expect(checkDuration(0)).toBe('Set a time of at least 1 second');
  expect(checkDuration(1)).toBeUndefined();
  expect(checkDuration(typed('99', '59', '59'))).toBeUndefined();
  expect(createTimer('id', '', typed('99', '59', '60')).error).toBe(
    'The longest timer is 99:59:59',
  );
});

test('a label holds 40 characters as people see them', () => {
  expect(checkLabel(` ${'👩‍🍳'.repeat(40)} `)).toBeUndefined();
  expect(createTimer('id', 'a'.repeat(41), 60).error).toBe('Use at most 40 characters');
});

test.each([
  [3661, '1:01:01', '1 h 1 min 1 s'],
  [65, '01:05', '1 min 5 s'],
  [3600, '1:00:00', '1 h'],
  [359_999, '99:59:59', '99 h 59 min 59 s'],
])('%d seconds reads %s, or %s', (seconds, clock, words) => {
  expect([clockText(seconds), durationText(seconds)]).toEqual([clock, words]);
});

test('the clock reaches 00:00 only when the time is up', () => {
  expect([59.001, 0.001, 0, -3].map(clockText)).toEqual(['01:00', '00:01', '00:00', '00:00']);
});

test('any number of pauses moves the end by exactly the time spent paused', () => {
  const stretches = fc.array(fc.tuple(fc.nat(50_000), fc.nat(1e7)), { maxLength: 50 });
  fc.assert(
    fc.property(stretches, (each) => {
      let now = 0;
      let paused = 0;
      let timer = start(timerOf(3600), at(now));
      for (const [ran, rested] of each) {
        timer = start(pause(timer, at(now + ran)), at(now + ran + rested));
        now += ran + rested;
        paused += rested;
      }
      expect(timer.endsAt).toBe(3_600_000 + paused);
    }),
  );
});

test('a timer at zero cannot be paused, and a reset one starts from the top', () => {
  const running = start(timerOf(10), at(0));
  expect(pause(running, at(10_000))).toBe(running);
  expect(start(reset(addMinute(running, at(4000)).value), at(50_000)).endsAt).toBe(60_000);
});

test('a minute is added to what is left, or runs from now once the timer has ended', () => {
  const running = start(timerOf(10), at(0));
  expect(addMinute(running, at(4000)).value.endsAt).toBe(70_000);
  expect(addMinute(pause(running, at(4000)), at(9000)).value).toMatchObject({
    state: 'paused',
    remainingSec: 66,
  });
  expect(addMinute(finish(running, at(10_000)), at(30_000)).value).toMatchObject({
    endsAt: 90_000,
    unseen: false,
  });
  expect(addMinute(timerOf(359_940), at(0)).error).toBe('The longest timer is 99:59:59');
});

test('within one boot, no sleep or clock change alters the time that a timer lasts', () => {
  const steps = fc.array(
    fc.record({
      awake: fc.nat(1e5),
      asleep: fc.nat(1e5),
      setSec: fc.integer({ min: -1e5, max: 1e5 }),
    }),
  );
  fc.assert(
    fc.property(steps, (each) => {
      let now = { wall: 1.8e12, mono: 0, boot: { id: '1', ms: 0 } };
      let timer = start(timerOf(3600), now);
      for (const { awake, asleep, setSec } of each) {
        const boot = { id: '1', ms: now.boot.ms + awake + asleep };
        now = { wall: now.wall + awake + asleep + setSec * 1000, mono: now.mono + awake, boot };
        timer = anchorAt(timer, now);
      }
      expect([msLeft(timer, now), timer.endsAt - now.wall]).toEqual(
        Array(2).fill(3_600_000 - now.boot.ms),
      );
    }),
  );
});

test('a finished timer says when it ended', () => {
  expect([-1, 0, 2, 95, 3000].map(endedText)).toEqual([
    'Ended just now',
    'Ended just now',
    'Ended 2 min ago',
    'Ended 1 h 35 min ago',
    'Ended 2 days ago',
  ]);
});

test('an alert is on a whole second, never early and under a second late', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1.7e12, max: 2e12 }), (endsAt) => {
      const at = alertTime(endsAt);
      expect([at % 1000, at >= endsAt, at < endsAt + 1000]).toEqual([0, true, true]);
    }),
  );
});

test.each([
  ['the alert has sounded', 'timer:id', 11_000, false],
  ['the alert is still to come', 'timer:id', 10_999, true],
  ['there was no alert', null, 70_000, true],
  ['there was no alert, but a minute has passed', null, 70_400, false],
])('on return, when %s', (_, notificationId, now, rings) => {
  expect(
    needsRinging(
      { state: 'running', endsAt: 10_400, anchor: at(0), notificationId },
      { ...at(now), stay: 2 },
    ),
  ).toBe(rings);
});

import fc from 'fast-check';
import { readNumber } from '@/lib/numbers/parse';
import {
  alertTime,
  checkDuration,
  checkLabel,
  createTimer,
  durationFrom,
  finish,
  partRule,
  pause,
  reset,
  ringsOnReturn,
  start,
} from './rules';
import { clockText, durationText } from './text';

const timerOf = (seconds) => createTimer('id', '', seconds).value;
const typed = (...parts) =>
  durationFrom(...parts.map((text) => readNumber(text, { decimal: '.', group: ',' }, partRule)));

test.each([
  [['1', '1', '1'], 3661],
  [['', '90', ''], 5400],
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
      let timer = start(timerOf(3600), now);
      for (const [ran, rested] of each) {
        timer = start(pause(timer, now + ran), now + ran + rested);
        now += ran + rested;
        paused += rested;
      }
      expect(timer.endsAt).toBe(3_600_000 + paused);
    }),
  );
});

test('a timer at zero cannot be paused, and a done or reset one starts from the top', () => {
  const running = start(timerOf(10), 0);
  expect(pause(running, 10_000)).toBe(running);
  expect(start(finish(running), 50_000).endsAt).toBe(60_000);
  expect(start(reset(pause(running, 4000)), 50_000).endsAt).toBe(60_000);
});

test('an alert is on a whole second, never early and under a second late', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1.7e12, max: 2e12 }), (endsAt) => {
      const at = alertTime({ endsAt });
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
  expect(ringsOnReturn({ endsAt: 10_400, notificationId }, now)).toBe(rings);
});

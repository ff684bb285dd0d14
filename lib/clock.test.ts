import fc from 'fast-check';
import { AppState, Platform } from 'react-native';
import { sleepPhone, system } from '@/test/support/native/system';
import {
  anchorColumns,
  msBetween,
  now,
  readClock,
  reanchor,
  storedAnchor,
  watchClock,
} from './clock';

const hour = 3_600_000;
let clock, stopWatching, listener;

const watch = () => (stopWatching = watchClock(() => (clock = reanchor(clock, now()))));
const reading = () => readClock(clock, now());
const setClockBy = (ms) => jest.setSystemTime(Date.now() + ms);

function go(state) {
  AppState.currentState = state;
  listener?.(state);
}

beforeEach(() => {
  jest.useFakeTimers({ now: 1.8e12 });
  AppState.currentState = 'active';
  AppState.addEventListener = (_, added) => {
    listener = added;
    return { remove: () => (listener = undefined) };
  };
  clock = { bankedMs: 0, anchor: now() };
  watch();
});
afterEach(() => {
  stopWatching();
  jest.useRealTimers();
});

test('in front a clock change counts for nothing, even just before leaving', () => {
  jest.advanceTimersByTime(500);
  setClockBy(hour);
  go('background');
  sleepPhone(60_000);
  go('active');
  expect(reading()).toBe(60_500);
});

test('a clock change in front renews the anchor, so that it cannot mislead the next launch', () => {
  setClockBy(hour);
  jest.advanceTimersByTime(1000);
  const stored = { ...clock, anchor: storedAnchor(anchorColumns(clock.anchor)) };
  expect(readClock(stored, now())).toBe(1000);
});

test('sleep counts when the return is not heard, as when Android rebuilds the Activity', () => {
  stopWatching();
  sleepPhone(29 * 60_000);
  watch();
  setClockBy(hour);
  jest.advanceTimersByTime(15_000);
  expect(reading()).toBe(29 * 60_000 + 15_000);
});

test('in a browser alone, sleep counts with the page in front', () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'web');
  sleepPhone(hour);
  jest.advanceTimersByTime(1000);
  setClockBy(-hour);
  expect(reading()).toBe(hour + 1000);
  platform.restore();
});

test('with the local module, nothing but time moves a clock', () => {
  system.installed = true;
  const step = fc.record({
    state: fc.constantFrom('active', 'background'),
    awake: fc.nat(3000),
    asleep: fc.nat(hour),
    set: fc.integer({ min: -hour, max: hour }),
  });
  fc.assert(
    fc.property(fc.array(step), (steps) => {
      clock = { bankedMs: 0, anchor: now() };
      for (const { state, awake, asleep, set } of steps) {
        go(state);
        jest.advanceTimersByTime(awake);
        sleepPhone(asleep);
        setClockBy(set);
      }
      expect(reading()).toBe(steps.reduce((sum, { awake, asleep }) => sum + awake + asleep, 0));
    }),
  );
});

test.each([
  ['the wall clock decides', { wall: 90_000, mono: 0, boot: { id: '2', ms: 6000 } }, 80_000],
  ['a clock set back takes nothing away', { wall: 0, mono: 0, boot: { id: '2', ms: 9000 } }, 4000],
  ['time never runs backwards', { wall: 0, mono: 0, boot: { id: '2', ms: 0 } }, 0],
])('where a reboot cannot be ruled out, %s', (_, later, ms) => {
  expect(msBetween({ wall: 10_000, mono: 1000, boot: { id: '1', ms: 5000 } }, later)).toBe(ms);
});

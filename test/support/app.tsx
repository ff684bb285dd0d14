// Drives the whole app as a user would. Importing this puts the test file on fake timers.
import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, Dimensions, Linking, Platform, Share } from 'react-native';
import { launch } from '@/app/launch';
import { Root } from '@/app/root';
import { enqueue } from '@/lib/db/connection';
import { disk } from './native/sqlite';
import { canBeTouched, freshSpot, land } from './touch';

require('react-native-reanimated').setUpTests();

export const startOfTest = Date.UTC(2027, 0, 6, 12);

let uptimeShift = 0;
let activityListeners = new Set();

beforeEach(() => {
  jest.useFakeTimers({ now: startOfTest, doNotFake: ['nextTick', 'queueMicrotask'] });
  uptimeShift = 5_000_000;
  const fakeUptime = performance.now.bind(performance);
  performance.now = () => fakeUptime() + uptimeShift;

  activityListeners = new Set();
  AppState.currentState = 'active';
  AppState.addEventListener = (event, listener) => {
    if (event === 'change') activityListeners.add(listener);
    return { remove: () => activityListeners.delete(listener) };
  };
  AccessibilityInfo.announceForAccessibilityWithOptions = jest.fn();
  Share.share = jest.fn(async () => ({ action: 'sharedAction' }));
  setWindow({ width: 390, height: 844 });
});

afterEach(async () => {
  await cleanupAsync();
  await enqueue(async () => undefined);
  jest.useRealTimers();
});

export function setWindow(window) {
  Dimensions.set({ window: { scale: 3, fontScale: 1, ...window } });
}

/** Lets queued database work and the renders that follow it finish. No time passes. */
export async function settle() {
  for (let round = 0; round < 3; round += 1) {
    await act(async () => {
      await enqueue(async () => undefined);
      await jest.advanceTimersByTimeAsync(0);
    });
  }
}

export async function openApp(path = '') {
  Linking.getInitialURL = async () => `everyday://${path}`;
  AppState.currentState = 'active';
  await launch();
  render(<Root />);
  await settle();
}

/** Ends the process with no warning: nothing that the app does from here on is stored. */
export async function killApp() {
  disk.kill();
  await cleanupAsync();
  await enqueue(async () => undefined);
}

export async function restartApp(path = '') {
  await killApp();
  await openApp(path);
}

export async function setActivity(state: 'active' | 'background' | 'inactive') {
  AppState.currentState = state;
  act(() => [...activityListeners].forEach((listener) => listener(state)));
  await settle();
}

/** Time passes, and timers and frames run. */
export async function wait(ms) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  await settle();
}

/** Moves the two clocks with no timer running: sleep and a clock change move only the wall clock. */
export function moveClocks({ wall = 0, uptime = 0 }) {
  jest.setSystemTime(Date.now() + wall);
  uptimeShift += uptime;
}

export const control = (name, role = 'button') => screen.getByRole(role, { name });
export const hasControl = (name, role = 'button') => screen.queryByRole(role, { name }) !== null;

/** A button's name, or any element. */
const targetOf = (target, role) =>
  typeof target === 'string' || target instanceof RegExp ? control(target, role) : target;

/** One deliberate tap. It lands away from the last, and waits for a dialog's button to arm. */
export async function press(target, role = 'button') {
  const element = targetOf(target, role);
  if (!canBeTouched(element)) await wait(600);
  land(element).lift();
  await settle();
}

/** Two taps on one spot. `second` is what lies there by then: a target, or a function that finds it. */
export async function doubleTap(first, second = first, gapMs = 120) {
  const spot = freshSpot();
  land(targetOf(first), spot).lift();
  await settle();
  await wait(gapMs);
  land(typeof second === 'function' ? second() : targetOf(second), spot).lift();
  await settle();
}

export async function hold(target, ms) {
  const finger = land(targetOf(target));
  await wait(ms);
  finger.lift();
  await settle();
}

/** A screen reader's press, which is no touch. */
export async function activate(target, role = 'button') {
  const { onAccessibilityTap, onClick } = targetOf(target, role).props;
  act(() => void (Platform.OS === 'ios' ? onAccessibilityTap : onClick)?.({ nativeEvent: {} }));
  await settle();
}

export const choose = (name) => press(name, 'radio');

export const field = (label) =>
  screen.getAllByLabelText(label).find((element) => element.type === 'TextInput');

export async function type(label, text) {
  fireEvent.changeText(field(label), text);
  await settle();
}

/** Picks an option of a Select: from the wheel in its sheet on iOS, from the drop-down on Android. */
export async function select(label, optionLabel) {
  const { Picker } = require('@react-native-picker/picker');
  const wheel = hasControl(label);
  if (wheel) await press(label);
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .findLast((each) => each.props.accessibilityLabel === label);
  const option = picker.props.children.find((item) => item.props.label === optionLabel);
  act(() => picker.props.onValueChange(option.props.value));
  if (wheel) await press('Done');
  await settle();
}

export const result = () => screen.getByTestId('result');
export const detail = (label) => screen.getByTestId(`detail-${label}`).findAllByType('Text').at(-1);
export const announcements = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);
export const sharedTexts = () => Share.share.mock.calls.map(([{ message }]) => message);

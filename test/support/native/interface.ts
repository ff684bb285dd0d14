import { createSignal } from '@/lib/signal';

const mockKeyboard = createSignal({ isVisible: false, height: 0 });

/** Opens the on-screen keyboard, or closes it with 0. Call it inside `act`. */
export const setKeyboardHeight = (height) => mockKeyboard.set({ isVisible: height > 0, height });
beforeEach(() => setKeyboardHeight(0));

jest.mock('react-native-keyboard-controller', () => ({
  ...require('react-native-keyboard-controller/jest'),
  useKeyboardState: jest.fn((select) =>
    select(require('react').useSyncExternalStore(mockKeyboard.subscribe, mockKeyboard.get)),
  ),
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({
  loadAsync: async () => undefined,
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

// A phone runs UI-thread jobs in order. Under Jest they are timers, which fake timers reorder or drop.
jest.mock('react-native-worklets', () => {
  const scheduleOnUI = (job, ...values) => queueMicrotask(() => job(...values));
  const runOnUI =
    (job) =>
    (...values) =>
      scheduleOnUI(job, ...values);
  return {
    ...jest.requireActual('react-native-worklets'),
    __esModule: true,
    scheduleOnUI,
    runOnUI,
  };
});

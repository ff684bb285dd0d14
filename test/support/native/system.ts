// modules/everyday-system. It is absent, as in Expo Go, until a test sets `system.installed`.
const fresh = () => ({
  installed: false,
  /** Add one for a reboot, or for a new process on iOS. */
  boots: 1,
  sleptMs: 0,
  mediaVolume: 0.8,
  lastShortcut: null,
  privateCopies: [],
  outOfBackup: [],
  keyListeners: new Set(),
});

export const system = fresh();
const mockSystem = system;

/** The phone sleeps: every clock moves but the monotonic one, and no timer runs. */
export function sleepPhone(ms) {
  jest.setSystemTime(Date.now() + ms);
  system.sleptMs += ms;
}

/** Presses 'up' or 'down'. Returns whether the app took the key from the volume. */
export function pressVolumeKey(key, { msAgo = 0, repeats = 0 } = {}) {
  const eventTime = performance.now() - msAgo;
  const taken = system.keyListeners.size > 0;
  for (let repeatCount = 0; repeatCount <= repeats; repeatCount += 1) {
    for (const listener of [...system.keyListeners])
      listener({ up: key === 'up', eventTime, repeatCount });
  }
  return taken;
}

jest.mock('@/lib/device/system', () => {
  const { Platform } = require('react-native');
  const calls = {
    get bootId() {
      return String(mockSystem.boots);
    },
    msSinceBoot: () => performance.now() + mockSystem.sleptMs,
    takeShortcut() {
      const id = mockSystem.lastShortcut;
      mockSystem.lastShortcut = null;
      return id;
    },
    copyPrivately: async (text, lifeSec) => void mockSystem.privateCopies.push({ text, lifeSec }),
  };
  Object.assign(
    calls,
    Platform.select({
      ios: {
        excludeFromBackup: async (path) => void mockSystem.outOfBackup.push(path),
      },
      android: {
        mediaVolume: () => mockSystem.mediaVolume,
        addListener(_event, listener) {
          mockSystem.keyListeners.add(listener);
          return { remove: () => mockSystem.keyListeners.delete(listener) };
        },
      },
    }),
  );
  return {
    get system() {
      return mockSystem.installed ? calls : null;
    },
  };
});

beforeEach(() => Object.assign(system, fresh()));

// The phone's notification service. It outlives the app, and delivers on the test's clock.
const fresh = () => ({
  /** 'unasked', 'granted' or 'denied'. */
  permission: 'unasked',
  /** What the user answers when asked. It may be a promise, for a question left open. */
  answer: 'granted',
  timesAsked: 0,
  /** Scheduling waits for this promise, to make it slow or make it fail. */
  gate: undefined,
  channels: new Map(),
  channelsSwitchedOff: false,
  /** Expo Go can make no channel, and lacks the app's sound files. */
  inExpoGo: false,
  pending: new Map(),
  tray: new Map(),
  /** Every alert that made a sound, with the time that it did. */
  sounded: [],
  handler: null,
  tapListeners: new Set(),
  lastTap: null,
});

export const notifications = fresh();
const mockState = notifications;

export function tapNotification() {
  const [[identifier, request]] = notifications.tray;
  notifications.tray.delete(identifier);
  notifications.lastTap = { notification: { request } };
  notifications.tapListeners.forEach((listener) => listener(notifications.lastTap));
}

jest.mock('expo/src/environment/ExpoGo', () => ({
  isRunningInExpoGo: () => mockState.inExpoGo,
  getExpoGoProjectConfig: () => null,
}));

jest.mock('expo-notifications', () => {
  const { AppState, Platform } = require('react-native');
  const channelTypes = jest.requireActual(
    'expo-notifications/build/NotificationChannelManager.types',
  );

  function status() {
    const { permission, timesAsked } = mockState;
    if (permission === 'granted') return { status: 'granted', canAskAgain: true };
    // Android reports "denied" before it has asked, and asks twice.
    if (Platform.OS === 'android') return { status: 'denied', canAskAgain: timesAsked < 2 };
    const unasked = permission === 'unasked';
    return { status: unasked ? 'undetermined' : 'denied', canAskAgain: unasked };
  }

  async function deliver(request) {
    if (mockState.pending.get(request.identifier) !== request) return;
    mockState.pending.delete(request.identifier);
    const { shouldShowList, shouldPlaySound } =
      mockState.handler && AppState.currentState !== 'background'
        ? await mockState.handler.handleNotification({ request })
        : { shouldShowList: true, shouldPlaySound: true };
    if (shouldShowList) mockState.tray.set(request.identifier, request);
    if (shouldPlaySound) mockState.sounded.push({ title: request.content.title, at: Date.now() });
  }

  return {
    ...channelTypes,
    ...jest.requireActual('expo-notifications/build/Notifications.types'),
    getPermissionsAsync: async () => status(),
    async requestPermissionsAsync() {
      mockState.timesAsked += 1;
      mockState.permission = await mockState.answer;
      return status();
    },
    async setNotificationChannelAsync(id, channel) {
      if (mockState.inExpoGo && 'sound' in channel) console.error('Custom sound not found');
      if (mockState.inExpoGo) throw new Error('No channels provider');
      mockState.channels.set(id, channel);
      return mockState.channelsSwitchedOff
        ? { ...channel, importance: channelTypes.AndroidImportance.NONE }
        : channel;
    },
    async scheduleNotificationAsync(request) {
      await mockState.gate;
      if (request.trigger.date <= Date.now()) throw new Error('The date has passed');
      mockState.pending.set(request.identifier, request);
      const { date } = request.trigger;
      if (date === undefined) void deliver(request);
      else setTimeout(() => deliver(request), date - Date.now());
      return request.identifier;
    },
    getAllScheduledNotificationsAsync: async () => [...mockState.pending.values()],
    cancelScheduledNotificationAsync: async (id) => void mockState.pending.delete(id),
    getPresentedNotificationsAsync: async () =>
      [...mockState.tray.values()].map((request) => ({ request })),
    dismissNotificationAsync: async (id) => void mockState.tray.delete(id),
    setNotificationHandler: (handler) => void (mockState.handler = handler),
    getLastNotificationResponse: () => mockState.lastTap,
    clearLastNotificationResponse: () => void (mockState.lastTap = null),
    addNotificationResponseReceivedListener(listener) {
      mockState.tapListeners.add(listener);
      return { remove: () => mockState.tapListeners.delete(listener) };
    },
  };
});

beforeEach(() => Object.assign(notifications, fresh()));

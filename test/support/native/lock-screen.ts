// The lock screen: the native half of react-native-notify-kit, whose JavaScript runs, and expo-widgets.
import { AppState, DeviceEventEmitter } from 'react-native';
import { notifications } from './notifications';

const fresh = () => ({
  /** Android's ongoing notification, as the library hands it to the system. */
  notification: undefined,
  channel: undefined,
  opener: null,
  updateTimes: [],
  /** The iPhone's Live Activity: its props and link. */
  activity: undefined,
  activitiesAllowed: true,
});

/** It outlives the app. */
export const lockScreen = { ...fresh(), layout: undefined, headlessTasks: new Map() };
const mockState = lockScreen;
const mockNotifications = notifications;

const eventName = 'app.notifee.notification-event';

/** Presses a button of Android's notification, or with no title the notification itself. */
export async function pressNotification(title, notification = lockScreen.notification) {
  const { android } = notification;
  const { pressAction } = title
    ? android.actions.find((action) => action.title === title)
    : android;
  const event = { type: title ? 2 : 1, detail: { notification, pressAction } };
  if (AppState.currentState === 'active') DeviceEventEmitter.emit(eventName, event);
  else await lockScreen.headlessTasks.get(eventName)()(event);
}

jest.mock('react-native-notify-kit', () => {
  const { AppRegistry, TurboModuleRegistry } = require('react-native');
  const native = {
    getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
    addListener() {},
    removeListeners() {},
    createChannel: async (channel) => void (mockState.channel = channel),
    async displayNotification(notification) {
      const lately = mockState.updateTimes.filter((time) => Math.abs(Date.now() - time) < 1000);
      mockState.updateTimes = [...lately, Date.now()];
      if (mockNotifications.permission === 'granted' && lately.length < 5)
        mockState.notification = notification;
    },
    getDisplayedNotifications: async () =>
      mockState.notification ? [{ id: mockState.notification.id }] : [],
    async cancelAllNotificationsWithIds(ids) {
      if (ids.includes(mockState.notification?.id)) mockState.notification = undefined;
    },
    async getInitialNotification() {
      const { opener } = mockState;
      mockState.opener = null;
      return opener;
    },
  };
  const { getEnforcing } = TurboModuleRegistry;
  TurboModuleRegistry.getEnforcing = (name) =>
    name !== 'NotifeeApiModule'
      ? getEnforcing(name)
      : new Proxy(native, {
          get(calls, call) {
            if (mockNotifications.inExpoGo) throw new Error(`${name} could not be found`);
            return calls[call];
          },
        });
  AppRegistry.registerHeadlessTask = (name, task) => mockState.headlessTasks.set(name, task);
  return jest.requireActual('react-native-notify-kit');
});

jest.mock('expo-widgets', () => ({
  createLiveActivity(_name, layout) {
    const { AppState } = require('react-native');
    const sent = (props) => JSON.parse(JSON.stringify(props));
    const instance = {
      update: async (props) => void (mockState.activity.props = sent(props)),
      async end(policy) {
        if (policy === 'immediate') mockState.activity = undefined;
      },
    };
    mockState.layout = layout;
    return {
      getInstances() {
        if (mockNotifications.inExpoGo) console.error('Cannot find native module ExpoWidgets');
        return mockState.activity ? [instance] : [];
      },
      start(props, url) {
        if (!mockState.activitiesAllowed || AppState.currentState === 'background')
          throw new Error('The Live Activity could not start');
        mockState.activity = { props: sent(props), url };
      },
    };
  },
}));

beforeEach(() => Object.assign(lockScreen, fresh()));

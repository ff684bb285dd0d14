import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { isAppActive } from './app-activity';

export type Alert = { id: string; title: string; body: string; at: number };

/** Android does not tell "never asked" from "refused once", so both are `askable`. */
export type AlertPermission = 'granted' | 'askable' | 'denied' | 'unavailable';

// A channel's sound cannot be changed once it exists, so a new sound needs a new id.
const channelId = 'timer-alarm-1';
const sound = 'timer_alarm.wav';

/** Creates Android's channel, and resolves to whether the user has left it switched on. */
async function openChannel(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const channel = await Notifications.setNotificationChannelAsync(channelId, {
    name: 'Kitchen timers',
    importance: Notifications.AndroidImportance.HIGH,
    sound,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    enableVibrate: true,
  });
  return channel?.importance !== Notifications.AndroidImportance.NONE;
}

async function permissionFrom(
  query: () => Promise<Notifications.NotificationPermissionsStatus>,
): Promise<AlertPermission> {
  try {
    if (!(await openChannel())) return 'denied';
    // On Android 13 and later, `granted` stays true when only the app's switch is off.
    const { status, canAskAgain } = await query();
    if (status === 'granted') return 'granted';
    return canAskAgain ? 'askable' : 'denied';
  } catch {
    return 'unavailable';
  }
}

export function readAlertPermission(): Promise<AlertPermission> {
  return permissionFrom(Notifications.getPermissionsAsync);
}

/** Shows the system's question, unless that is already settled. */
export async function askAlertPermission(): Promise<AlertPermission> {
  const permission = await readAlertPermission();
  if (permission !== 'askable') return permission;
  return permissionFrom(() =>
    Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
  );
}

/** Replaces any alert with the same id. Resolves to whether the system took it. */
export function scheduleAlert({ id, title, body, at }: Alert): Promise<boolean> {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound,
      interruptionLevel: 'timeSensitive',
      priority: Notifications.AndroidNotificationPriority.MAX,
    },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId },
  }).then(
    () => true,
    () => false,
  );
}

/** Cancels every pending alert, and clears every delivered one, that is not listed. */
export async function keepOnlyAlerts(ids: {
  pending: readonly string[];
  delivered: readonly string[];
}): Promise<void> {
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!ids.pending.includes(identifier))
      await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    if (!ids.delivered.includes(request.identifier))
      await Notifications.dismissNotificationAsync(request.identifier);
  }
}

/** Hides alerts while the app is in front and rings by itself, until the result is called. */
export function muteAlertsInFront(): () => void {
  Notifications.setNotificationHandler({
    // This is also asked under Control Centre or the app switcher, where the alert must show.
    async handleNotification() {
      const away = !isAppActive();
      return {
        shouldShowBanner: away,
        shouldShowList: away,
        shouldPlaySound: away,
        shouldSetBadge: false,
      };
    },
  });
  return () => Notifications.setNotificationHandler(null);
}

/** Hears each tap on an alert once, including the one that launched the app. */
export function onAlertTap(listener: () => void): () => void {
  function hear(): void {
    Notifications.clearLastNotificationResponse();
    listener();
  }
  if (Notifications.getLastNotificationResponse()) hear();
  const subscription = Notifications.addNotificationResponseReceivedListener(hear);
  return () => subscription.remove();
}

import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { alertTime } from './alert-time';
import { isAppActive } from './app-activity';
import { system } from './system';

/** The tools that raise alerts. None ever touches another's. */
export type Sender = 'timer' | 'stopwatch';

export type Alert = { key: string; title: string; body: string; at: number };

/** Android does not tell "never asked" from "refused once", so both are `askable`. */
export type AlertPermission = 'granted' | 'askable' | 'denied' | 'unavailable';

// A channel's sound cannot be changed once it exists, so a new sound needs a new id.
const channels: Record<Sender, { channelId: string; name: string; sound: string }> = {
  timer: { channelId: 'timer-alarm-1', name: 'Kitchen timers', sound: 'timer_alarm.wav' },
  stopwatch: { channelId: 'stopwatch-rest-1', name: 'End of a rest', sound: 'go.wav' },
};

/** Expo Go lacks the app's sound files, so there the system's own sound plays. */
function ownSound(sender: Sender): { sound?: string } {
  return isRunningInExpoGo() ? {} : { sound: channels[sender].sound };
}

/** Creates Android's channel, and resolves to whether the user has left it switched on. */
async function openChannel(sender: Sender): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const { channelId, name } = channels[sender];
  // An alert whose channel could not be made goes to a general one.
  const channel = await Notifications.setNotificationChannelAsync(channelId, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
    ...ownSound(sender),
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    enableVibrate: true,
  }).catch(() => null);
  return channel?.importance !== Notifications.AndroidImportance.NONE;
}

async function permissionFrom(
  sender: Sender | undefined,
  query: () => Promise<Notifications.NotificationPermissionsStatus>,
): Promise<AlertPermission> {
  try {
    if (sender && !(await openChannel(sender))) return 'denied';
    // On Android 13 and later, `granted` stays true when only the app's switch is off.
    const { status, canAskAgain } = await query();
    if (status === 'granted') return 'granted';
    return canAskAgain ? 'askable' : 'denied';
  } catch {
    return 'unavailable';
  }
}

/** For a sender, its own channel counts too. */
export function readAlertPermission(sender?: Sender): Promise<AlertPermission> {
  return permissionFrom(sender, Notifications.getPermissionsAsync);
}

/** Shows the system's question, unless that is already settled. */
export async function askAlertPermission(sender?: Sender): Promise<AlertPermission> {
  const permission = await readAlertPermission(sender);
  if (permission !== 'askable') return permission;
  return permissionFrom(sender, () =>
    Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
  );
}

function content(
  sender: Sender,
  title: string,
  body: string,
): Notifications.NotificationContentInput {
  return {
    title,
    body,
    sound: true,
    ...ownSound(sender),
    interruptionLevel: 'timeSensitive',
    priority: Notifications.AndroidNotificationPriority.MAX,
  };
}

const ringId = 'timer:ringing';

let ringing = false;
let lastTurn = Promise.resolve();

/** Calls take turns, so a Pause cannot overtake its Start. What one fails to do, the next does. */
function inTurn(work: () => Promise<unknown>): Promise<void> {
  const done = (): void => undefined;
  return (lastTurn = lastTurn.then(work).then(done, done));
}

export type AlertPlan = {
  coming: readonly Alert[];
  /** The keys of the alerts that may stay in the tray. */
  delivered?: readonly string[];
  /** Hears the id under which the system holds each alert, or null if it does not. */
  onArmed?: (alert: Alert, id: string | null) => void;
};

async function reconcile(
  sender: Sender,
  { coming, delivered = [], onArmed }: AlertPlan,
): Promise<void> {
  const idOf = (key: string): string => `${sender}:${key}`;
  const isStray = (id: string, keys: readonly string[]): boolean =>
    id.startsWith(idOf('')) && !keys.map(idOf).includes(id) && !(ringing && id === ringId);
  const schedule = ({ key, title, body, at }: Alert): Promise<string | null> =>
    Notifications.scheduleNotificationAsync({
      identifier: idOf(key),
      content: content(sender, title, body),
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: alertTime(at),
        channelId: channels[sender].channelId,
      },
    }).catch(() => null);

  // Arming comes first, since the user may be about to put the phone away.
  const allowed = coming.length > 0 && (await readAlertPermission(sender)) === 'granted';
  for (const alert of coming) {
    // Android drops a past date, and iOS rejects it.
    if (alertTime(alert.at) <= Date.now()) continue;
    const id = allowed ? await schedule(alert) : null;
    onArmed?.(alert, id);
  }
  const comingKeys = coming.map(({ key }) => key);
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (isStray(identifier, comingKeys))
      await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    if (isStray(request.identifier, delivered))
      await Notifications.dismissNotificationAsync(request.identifier);
  }
}

/** Makes the sender's alerts in the system match the plan. It never rejects. */
export function setAlerts(sender: Sender, plan: AlertPlan): Promise<void> {
  return inTurn(() => reconcile(sender, plan));
}

const ringSoundMs = 9000;
const quietVolume = 1 / 3;

/**
 * Android plays the app's own ringing at the media volume. Where that is low or unknown, this
 * rings at the alarm volume too, until the result is called.
 */
export function ringAtAlarmVolume(title: string, body: string): () => void {
  if (Platform.OS !== 'android' || (system?.mediaVolume?.() ?? 0) > quietVolume)
    return () => undefined;
  const ring = (): Promise<void> =>
    inTurn(() =>
      Notifications.scheduleNotificationAsync({
        identifier: ringId,
        content: content('timer', title, body),
        trigger: { channelId: channels.timer.channelId },
      }),
    );
  ringing = true;
  void ring();
  const interval = setInterval(ring, ringSoundMs);
  return () => {
    ringing = false;
    clearInterval(interval);
    void inTurn(() => Notifications.dismissNotificationAsync(ringId));
  };
}

/** Hides alerts while the app is in front and sounds by itself, until the result is called. */
export function muteAlertsInFront(): () => void {
  Notifications.setNotificationHandler({
    // This is also asked under Control Centre or the app switcher, where the alert must show.
    async handleNotification({ request }) {
      const heard = !isAppActive() || request.identifier === ringId;
      return {
        shouldShowBanner: heard,
        shouldShowList: heard,
        shouldPlaySound: heard,
        shouldSetBadge: false,
      };
    },
  });
  return () => Notifications.setNotificationHandler(null);
}

/** Hears each tap on one of the sender's alerts once, including the one that launched the app. */
export function onAlertTap(sender: Sender, listener: () => void): () => void {
  function hear(tap: Notifications.NotificationResponse | null): void {
    if (!tap?.notification.request.identifier?.startsWith(`${sender}:`)) return;
    Notifications.clearLastNotificationResponse();
    listener();
  }
  hear(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(hear);
  return () => subscription.remove();
}

import { isRunningInExpoGo } from 'expo';
import notifee, {
  AndroidImportance,
  AndroidVisibility,
  EventType,
  type Event,
} from 'react-native-notify-kit';
import { hues } from '@/constants/palette';
import type * as Any from './lock-screen';

const id = 'stopwatch';
const visibility = AndroidVisibility.PUBLIC;

// Expo Go lacks the library's native half, so any use of it throws there.
export const lockScreenNeedsPermission: typeof Any.lockScreenNeedsPermission = () =>
  !isRunningInExpoGo();

async function isShown(): Promise<boolean> {
  return (await notifee.getDisplayedNotifications()).some((each) => each.id === id);
}

export const showOnLockScreen: typeof Any.showOnLockScreen = async (card) => {
  if (isRunningInExpoGo()) return;
  if (!card) return notifee.cancelNotification(id);
  const { title, detail, time, buttons } = card;
  const ticking = typeof time === 'number';
  if (!ticking && !(await isShown())) return;
  // Many phones keep a channel of low importance off the lock screen. This one is silent instead.
  const channelId = await notifee.createChannel({
    id: 'stopwatch-running',
    name: 'Running stopwatch',
    importance: AndroidImportance.DEFAULT,
    vibration: false,
    lights: false,
    badge: false,
    visibility,
  });
  await notifee.displayNotification({
    id,
    title: ticking ? title : `${time} · ${title}`,
    // The library reads the text as HTML, and it can hold people's names.
    body: detail.replaceAll('&', '&amp;').replaceAll('<', '&lt;'),
    android: {
      channelId,
      smallIcon: 'notification_icon',
      color: hues.pink.shadow,
      visibility,
      ongoing: ticking,
      autoCancel: false,
      onlyAlertOnce: true,
      ...(ticking && { showChronometer: true, showTimestamp: true, timestamp: time }),
      pressAction: { id: 'open', launchActivity: 'default' },
      actions: buttons.map((button) => ({ title: button.label, pressAction: { id: button.id } })),
    },
  });
};

function hearing(handler: Any.PressHandler): (event: Event) => Promise<void> {
  return async ({ type, detail }) => {
    if (type === EventType.PRESS) await handler('open');
    if (type === EventType.ACTION_PRESS && detail.pressAction) await handler(detail.pressAction.id);
  };
}

export const onPressWhileAway: typeof Any.onPressWhileAway = (handler) => {
  notifee.onBackgroundEvent(hearing(handler));
  // The tap that launched the app can come before anything listens.
  Promise.resolve()
    .then(() => notifee.getInitialNotification())
    .then((opener) => (opener?.notification.id === id ? handler('open') : undefined))
    .catch(() => undefined);
};

export const onPressInFront: typeof Any.onPressInFront = (handler) =>
  isRunningInExpoGo() ? () => undefined : notifee.onForegroundEvent(hearing(handler));

import { isRunningInExpoGo } from 'expo';
import type * as Widgets from 'expo-widgets';
import { hues, ink } from '@/constants/palette';
import { liveActivityLayout, type LiveActivityProps } from './live-activity';
import type * as Any from './lock-screen';

let activities: Widgets.LiveActivityFactory<LiveActivityProps> | undefined;

export const showOnLockScreen: typeof Any.showOnLockScreen = async (card) => {
  if (isRunningInExpoGo()) return;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Importing it throws in Expo Go.
  const { createLiveActivity } = require('expo-widgets') as typeof Widgets;
  activities ??= createLiveActivity('Stopwatch', liveActivityLayout);
  const [shown] = activities.getInstances();
  if (!card) return shown?.end('immediate');
  const props = {
    title: card.title,
    detail: card.detail,
    time: card.time,
    fill: hues.pink.from,
    ink,
  };
  if (shown) await shown.update(props);
  else if (typeof card.time === 'number') activities.start(props, 'everyday://stopwatch');
};

// iOS asks about Live Activities by itself, and opens the app through the link.
export const lockScreenNeedsPermission: typeof Any.lockScreenNeedsPermission = () => false;
export const onPressWhileAway: typeof Any.onPressWhileAway = () => undefined;
export const onPressInFront: typeof Any.onPressInFront = () => () => undefined;

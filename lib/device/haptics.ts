import * as Haptics from 'expo-haptics';

const patterns = {
  press: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  pick: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  lap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  start: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  stop: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type Haptic = keyof typeof patterns;

export function vibrate(haptic: Haptic): void {
  // A device with no motor rejects, and the action itself has still happened.
  patterns[haptic]().catch(() => undefined);
}

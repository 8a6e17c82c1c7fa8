import * as Haptics from 'expo-haptics';

const PATTERNS = {
  select: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  start: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  split: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  finish: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  undo: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

/** A phone that cannot vibrate must still time the race, so failures are dropped. */
export function buzz(pattern: keyof typeof PATTERNS): void {
  PATTERNS[pattern]().catch(() => undefined);
}

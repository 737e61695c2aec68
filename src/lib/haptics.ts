import * as Haptics from 'expo-haptics';

const NOTIFICATION_TYPES = {
  success: Haptics.NotificationFeedbackType.Success,
  warning: Haptics.NotificationFeedbackType.Warning,
  error: Haptics.NotificationFeedbackType.Error,
} as const;

/** Haptics only accompany visible feedback, so a device that cannot play them is not an error. */
const ignoreError = (): undefined => undefined;

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(ignoreError);
}

export function playResultHaptic(result: keyof typeof NOTIFICATION_TYPES): void {
  Haptics.notificationAsync(NOTIFICATION_TYPES[result]).catch(ignoreError);
}

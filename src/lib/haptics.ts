import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const NOTIFICATION_TYPES = {
  success: Haptics.NotificationFeedbackType.Success,
  warning: Haptics.NotificationFeedbackType.Warning,
  error: Haptics.NotificationFeedbackType.Error,
} as const;

/** Haptics only accompany visible feedback, so a device that cannot play them is not an error. */
const ignoreError = (): undefined => undefined;

/** On Android, `selectionAsync` runs the vibrator for 50 ms instead of the system's touch feedback. */
export function playSelectionHaptic(): void {
  const playback =
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key)
      : Haptics.selectionAsync();
  playback.catch(ignoreError);
}

export function playResultHaptic(result: keyof typeof NOTIFICATION_TYPES): void {
  Haptics.notificationAsync(NOTIFICATION_TYPES[result]).catch(ignoreError);
}

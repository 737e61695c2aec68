import { AccessibilityInfo, Platform } from 'react-native';

/** Has the screen reader speak `message`. Without `queue`, VoiceOver cuts off its current speech. */
export function announceMessage(message: string): void {
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

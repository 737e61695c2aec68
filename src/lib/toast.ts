import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { playResultHaptic } from './haptics';

export type ToastKind = 'success' | 'error' | 'info';

/** Shows and announces `message`. A success or an error also plays its haptic. */
export function showToast(message: string, kind: ToastKind = 'info'): void {
  Toast.show({ type: kind, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
  if (kind !== 'info') playResultHaptic(kind);
}

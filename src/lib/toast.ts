import { announceMessage } from './announceMessage';
import { playResultHaptic } from './haptics';

export type ToastKind = 'success' | 'error' | 'info';

type ToastListener = (message: string, kind: ToastKind) => void;

const listeners = new Set<ToastListener>();

/** Returns a function that removes `listener`. */
export function addToastListener(listener: ToastListener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Shows and announces `message`. A success or an error also plays its haptic. */
export function showToast(message: string, kind: ToastKind = 'info'): void {
  listeners.forEach((listener) => listener(message, kind));
  announceMessage(message);
  if (kind !== 'info') playResultHaptic(kind);
}

import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

interface WindowOverlayProps {
  /** Confines VoiceOver to `children`. */
  isModal?: boolean;
  children?: ReactNode;
}

/** Draws above modal routes, which iOS presents outside the root view. */
export function WindowOverlay({ isModal = true, children }: WindowOverlayProps): ReactElement {
  if (Platform.OS !== 'ios') return <>{children}</>;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={isModal}>
      <GestureHandlerRootView style={styles.overlay}>{children}</GestureHandlerRootView>
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({ overlay: { flex: 1, pointerEvents: 'box-none' } });

import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

interface WindowOverlayProps {
  /** Confines VoiceOver to `children`. */
  isModal?: boolean;
  children?: ReactNode;
}

/**
 * Draws above the modal routes and overlays that are open when it mounts. iOS presents those outside
 * the root view, and stacks them in order of appearance.
 */
export function WindowOverlay({ isModal = true, children }: WindowOverlayProps): ReactElement {
  if (Platform.OS !== 'ios') return <>{children}</>;
  // FullWindowOverlay appends each native child and ignores its index. If the root view were
  // flattened, a sheet's remounted backdrop would be such a child, and would cover the sheet.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={isModal}>
      <GestureHandlerRootView collapsable={false} style={styles.overlay}>
        {children}
      </GestureHandlerRootView>
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({ overlay: { flex: 1, pointerEvents: 'box-none' } });

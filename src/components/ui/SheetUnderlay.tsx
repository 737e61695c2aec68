import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

const openSheetCountStore = createStore(() => 0);

/** Counts the caller as an open sheet while it is mounted. */
export function useSheetRegistration(): void {
  useEffect(() => {
    openSheetCountStore.setState((count) => count + 1);
    return () => openSheetCountStore.setState((count) => count - 1);
  }, []);
}

/**
 * Hides `children` from TalkBack while a sheet is open, since it would activate controls behind the
 * backdrop. On iOS, `WindowOverlay` confines VoiceOver.
 */
export function SheetUnderlay({ children }: { children: ReactNode }): ReactElement {
  const isHidden = useStore(openSheetCountStore, (count) => Platform.OS === 'android' && count > 0);
  // A flattened view would reparent the native screens at each change of `aria-hidden`.
  return (
    <View collapsable={false} aria-hidden={isHidden} style={styles.underlay}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ underlay: { flex: 1 } });

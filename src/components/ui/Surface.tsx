import { createContext, use, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { cardSurface, colors } from '@/constants/theme';

/** True inside a sheet or another surface, where the normal surface colour would be invisible. */
export const IsOnSurfaceContext = createContext(false);

/** A rounded card background without padding. */
export function Surface({ style, children, ...viewProps }: ViewProps): ReactElement {
  const isOnSurface = use(IsOnSurfaceContext);
  return (
    <View style={[styles.surface, isOnSurface && styles.raised, style]} {...viewProps}>
      <IsOnSurfaceContext value>{children}</IsOnSurfaceContext>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { ...cardSurface, overflow: 'hidden' },
  raised: { backgroundColor: colors.surfaceRaised },
});

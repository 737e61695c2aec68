import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/ui/ErrorState';
import { spacing } from '@/constants/theme';

/** An error that replaces the navigator, where `Screen` is unavailable. */
export function FullWindowError(props: ComponentProps<typeof ErrorState>): ReactElement {
  return (
    <View style={styles.window}>
      <ErrorState {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, padding: spacing.screen },
});

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';

const FADE_COLORS = [colors.screenBackgroundTransparent, colors.screenBackground] as const;

interface ScreenFooterProps {
  bottomInset: number;
  children: ReactNode;
}

export function ScreenFooter({ bottomInset, children }: ScreenFooterProps): ReactElement {
  return (
    <View style={[styles.footer, { marginBottom: bottomInset }]}>
      <LinearGradient colors={FADE_COLORS} style={styles.fade} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.screen, paddingBottom: spacing.gap, gap: spacing.small },
  fade: {
    position: 'absolute',
    top: -spacing.screen,
    left: 0,
    right: 0,
    height: spacing.screen,
    pointerEvents: 'none',
  },
});

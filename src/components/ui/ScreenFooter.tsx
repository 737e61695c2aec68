import { LinearGradient } from 'expo-linear-gradient';
import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IsOnSurfaceContext } from '@/components/ui/Surface';
import { colors, spacing } from '@/constants/theme';

const SCREEN_FADE_COLORS = [colors.screenBackgroundTransparent, colors.screenBackground] as const;
const SURFACE_FADE_COLORS = [colors.surfaceTransparent, colors.surface] as const;

interface ScreenFooterProps {
  bottomInset: number;
  children: ReactNode;
}

/** The pinned actions of a screen or a sheet. The content above fades out behind them. */
export function ScreenFooter({ bottomInset, children }: ScreenFooterProps): ReactElement {
  const fadeColors = use(IsOnSurfaceContext) ? SURFACE_FADE_COLORS : SCREEN_FADE_COLORS;
  return (
    <View style={[styles.footer, { marginBottom: bottomInset }]}>
      <LinearGradient colors={fadeColors} style={styles.fade} />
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

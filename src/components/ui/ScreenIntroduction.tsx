import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconHalo } from '@/components/ui/IconHalo';
import type { IconName } from '@/components/ui/icons';
import { spacing, type Tone } from '@/constants/theme';
import { useIsCompactWindow } from '@/lib/hooks/useIsCompactWindow';

const HALO_SIZES = { compact: 96, regular: 148 } as const;

export interface ScreenIntroductionProps {
  icon?: IconName;
  tone?: Tone;
  isPulsing?: boolean;
  /** Shown between the icon and the heading. */
  badge?: ReactNode;
  title: string;
  message: string;
  children?: ReactNode;
}

/** The centred icon, heading and explanation at the top of a screen. */
export function ScreenIntroduction({
  icon,
  badge,
  title,
  message,
  children,
  ...haloProps
}: ScreenIntroductionProps): ReactElement {
  const haloSize = useIsCompactWindow() ? HALO_SIZES.compact : HALO_SIZES.regular;
  return (
    <View style={styles.introduction}>
      {icon && (
        <View style={styles.illustration}>
          <IconHalo icon={icon} size={haloSize} {...haloProps} />
          {badge}
        </View>
      )}
      <AppText variant="heading" isCentered>
        {title}
      </AppText>
      <AppText tone="neutral" isCentered>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.tiny, marginBottom: spacing.tiny },
  illustration: { alignItems: 'center', gap: spacing.small, marginBottom: spacing.small },
});

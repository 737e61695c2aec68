import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { IconButton } from '@/components/ui/IconButton';
import type { IconName } from '@/components/ui/icons';
import { sizes, spacing } from '@/constants/theme';

export interface HeaderAction {
  label: string;
  onPress: () => void;
  /** Shown instead of `label`, which screen readers still read. */
  icon?: IconName;
  isDisabled?: boolean;
}

export function HeaderButton({ label, onPress, icon, isDisabled }: HeaderAction): ReactElement {
  if (icon) {
    return <IconButton icon={icon} label={label} onPress={onPress} isDisabled={isDisabled} />;
  }
  return (
    <HapticPressable disabled={isDisabled} onPress={onPress} style={styles.button}>
      <AppText variant="button" tone="accent" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.gap,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { colors, radii, sizes, spacing } from '@/constants/theme';

export function BrandMark(): ReactElement {
  return (
    <View style={styles.mark}>
      <View style={styles.logo}>
        <Icon name="engine" size={sizes.largeIcon} color={colors.screenBackground} />
      </View>
      <AppText variant="heading">Telltale</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  logo: {
    padding: 6,
    borderRadius: radii.iconTile,
    borderCurve: 'continuous',
    backgroundColor: colors.primaryAction,
  },
});

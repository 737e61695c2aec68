import { BlurView } from 'expo-blur';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Hero } from '@/components/ui/Hero';
import { radii, spacing } from '@/constants/theme';
import { formatVehicleModel } from '@/lib/catalog/vehicles/formatVehicleModel';
import { getBodyStyle } from '@/lib/catalog/vehicles/models';
import type { Vehicle } from '@/lib/db/vehicles';
import { useIsCompactWindow } from '@/lib/hooks/useIsCompactWindow';

interface VehicleHeroProps {
  vehicle: Vehicle;
  badge?: ReactNode;
}

export function VehicleHero({ vehicle, badge }: VehicleHeroProps): ReactElement {
  const modelText = formatVehicleModel(vehicle);
  const artworkWidth = useIsCompactWindow() ? '64%' : undefined;
  return (
    <Hero bodyStyle={getBodyStyle(vehicle)} artworkWidth={artworkWidth}>
      <View style={styles.titleRow}>
        <AppText variant="heading" style={styles.title}>
          {vehicle.nickname}
        </AppText>
        {badge ? (
          <BlurView tint="dark" intensity={30} style={styles.badge}>
            {badge}
          </BlurView>
        ) : null}
      </View>
      <AppText variant="secondary">
        {vehicle.engine ? `${modelText} · ${vehicle.engine}` : modelText}
      </AppText>
    </Hero>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  title: { flex: 1 },
  // The blur hides the dot grid behind the translucent badge. Android draws only the tint.
  badge: { borderRadius: radii.card, overflow: 'hidden' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScanBadge } from '@/components/garage/ScanBadge';
import { OpenBrakeBanner } from '@/components/procedures/OpenBrakeBanner';
import { AppText } from '@/components/ui/AppText';
import { HeroBackdrop } from '@/components/ui/Hero';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { Surface } from '@/components/ui/Surface';
import { VehicleArtwork } from '@/components/ui/VehicleArtwork';
import { colors, sizes, spacing, toneColors, topDivider } from '@/constants/theme';
import { formatVehicleModel } from '@/lib/catalog/vehicles/formatVehicleModel';
import { getBodyStyle } from '@/lib/catalog/vehicles/models';
import type { GarageVehicle } from '@/lib/db/vehicles';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useConnectionStatus } from '@/lib/hooks/connection/useVehicleConnection';

interface VehicleCardProps {
  vehicle: GarageVehicle;
  isActive: boolean;
}

export function VehicleCard({ vehicle, isActive }: VehicleCardProps): ReactElement {
  const { formatMessage, formatDayAndTime } = useLocalizer();
  const isConnected = useConnectionStatus(vehicle) === 'connected';
  const { lastScan } = vehicle;
  return (
    <Surface style={[styles.card, isActive && styles.activeCard]}>
      <View style={styles.header}>
        <View style={styles.fill}>
          <AppText variant="value">{vehicle.nickname}</AppText>
          <AppText variant="secondary">{formatVehicleModel(vehicle)}</AppText>
        </View>
        {isConnected && (
          <StatusBadge hasDot tone="success" label={formatMessage('connection.status.connected')} />
        )}
        {isActive && !isConnected && (
          <StatusBadge icon="check" label={formatMessage('garage.card.active')} />
        )}
      </View>
      <View style={styles.artwork}>
        {isActive && <HeroBackdrop />}
        <VehicleArtwork bodyStyle={getBodyStyle(vehicle)} width="82%" />
      </View>
      <OpenBrakeBanner vehicleId={vehicle.id} isPressable={false} style={styles.banner} />
      <View style={styles.footer}>
        <AppText variant="secondary" style={styles.fill}>
          {lastScan
            ? formatMessage('garage.card.lastScan', { date: formatDayAndTime(lastScan.createdAt) })
            : formatMessage('garage.card.notScanned')}
        </AppText>
        {lastScan && <ScanBadge summary={lastScan.summary} />}
      </View>
    </Surface>
  );
}

const cardRow = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.small,
  paddingHorizontal: spacing.card,
} as const;

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderColor: colors.surface },
  activeCard: { borderColor: toneColors.accent.border },
  header: { ...cardRow, paddingTop: spacing.card },
  artwork: { paddingTop: spacing.small, paddingBottom: spacing.tiny },
  banner: { padding: spacing.card, paddingTop: 0 },
  footer: { ...cardRow, ...topDivider, minHeight: sizes.row, paddingVertical: spacing.small },
  fill: { flex: 1 },
});

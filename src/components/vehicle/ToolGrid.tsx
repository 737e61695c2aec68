import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeFeatureGroup, FEATURE_ICONS } from '@/components/garage/featureGroups';
import { Icon } from '@/components/ui/Icon';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { ToolTile } from '@/components/vehicle/ToolTile';
import { spacing } from '@/constants/theme';
import type { Compatibility } from '@/lib/catalog/compatibility';
import { FEATURE_GROUPS, type FeatureGroup } from '@/lib/catalog/vehicles/vehicleProfile';
import type { GarageVehicle } from '@/lib/db/vehicles';
import { useCompatibility } from '@/lib/hooks/garage/useCompatibility';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useToolAccess } from '@/lib/hooks/connection/useToolAccess';

const TOOL_ROUTES: Readonly<Record<FeatureGroup, Href>> = {
  customizations: '/customize',
  diagnostics: '/diagnose',
  liveData: '/live-data',
  service: '/service',
};

interface FeatureTileProps {
  group: FeatureGroup;
  vehicle: GarageVehicle;
  compatibility: Compatibility;
}

function FeatureTile({ group, vehicle, compatibility }: FeatureTileProps): ReactElement {
  const { formatMessage, formatDayAndTime } = useLocalizer();
  const { blockReason } = useToolAccess(vehicle, group);
  const tile = {
    icon: FEATURE_ICONS[group],
    title: formatMessage(`compatibility.groups.${group}`),
  };
  const description = describeFeatureGroup(group, compatibility, formatMessage);
  const openTool = (): void => router.navigate(TOOL_ROUTES[group]);

  if (compatibility.groups[group].itemCount === 0) {
    const subtitle = formatMessage('compatibility.notAvailableOnCar', { reason: description });
    return (
      <ToolTile {...tile} subtitle={subtitle} badge={<Icon name="unavailable" tone="neutral" />} />
    );
  }
  if (blockReason === 'adapterLocked') {
    const subtitle = formatMessage('connection.gate.lockedTitle');
    return <ToolTile {...tile} subtitle={subtitle} badge={<Icon name="lock" tone="warning" />} />;
  }
  if (group !== 'diagnostics' || !vehicle.lastScan) {
    return <ToolTile {...tile} subtitle={description} onPress={openTool} />;
  }
  const { createdAt, summary } = vehicle.lastScan;
  const date = formatDayAndTime(createdAt);
  return (
    <ToolTile
      {...tile}
      subtitle={formatMessage(summary.isComplete ? 'vehicle.scanned' : 'vehicle.partlyScanned', {
        date,
      })}
      badge={
        summary.faultCount > 0 && <StatusBadge tone="danger" label={String(summary.faultCount)} />
      }
      onPress={openTool}
    />
  );
}

export function ToolGrid({ vehicle }: { vehicle: GarageVehicle }): ReactElement {
  const compatibility = useCompatibility(vehicle);
  return (
    <View style={styles.grid}>
      {FEATURE_GROUPS.map((group) => (
        <FeatureTile key={group} group={group} vehicle={vehicle} compatibility={compatibility} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
});

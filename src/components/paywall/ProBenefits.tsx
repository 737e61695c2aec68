import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/components/ui/icons';
import { spacing } from '@/constants/theme';
import { isGenericObdOnly } from '@/lib/catalog/compatibility';
import { getDiagnosticProfile } from '@/lib/catalog/diagnostics/getDiagnosticProfile';
import type { VehicleProfile } from '@/lib/catalog/vehicles/vehicleProfile';
import { useCompatibility } from '@/lib/hooks/garage/useCompatibility';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useActiveVehicle } from '@/lib/hooks/garage/useVehicles';
import type { MessageKey, MessageValues } from '@/lib/i18n/messageFormatter';

interface BenefitProps {
  icon: IconName;
  messageKey: MessageKey;
  values?: MessageValues;
}

function Benefit({ icon, messageKey, values }: BenefitProps): ReactElement {
  const { formatMessage } = useLocalizer();
  return (
    <View style={styles.benefit}>
      <Icon name={icon} tone="accent" />
      <AppText style={styles.label}>{formatMessage(messageKey, values)}</AppText>
    </View>
  );
}

function VehicleBenefits({ vehicle }: { vehicle: VehicleProfile }): ReactElement {
  const { coverage, groups, procedures } = useCompatibility(vehicle);
  const isGeneric = isGenericObdOnly(coverage);
  const settingCount = groups.customizations.itemCount;
  const procedureCount = procedures.filter(
    ({ isAvailable, requiresPro }) => isAvailable && requiresPro,
  ).length;
  return (
    <View style={styles.list}>
      <Benefit
        icon="erase"
        messageKey={isGeneric ? 'paywall.benefits.clearEngineCodes' : 'paywall.benefits.clearCodes'}
      />
      {settingCount > 0 && (
        <Benefit
          icon="customize"
          messageKey="paywall.benefits.settings"
          values={{ count: settingCount, model: vehicle.model }}
        />
      )}
      {procedureCount > 0 && (
        <Benefit
          icon="service"
          messageKey="paywall.benefits.procedures"
          values={{ count: procedureCount }}
        />
      )}
      {getDiagnosticProfile(vehicle).advancedDiagnostics && !isGeneric && (
        <Benefit icon="diagnose" messageKey="paywall.benefits.advancedDiagnostics" />
      )}
      {groups.diagnostics.requiresMakerAdapter && (
        <Benefit icon="adapter" messageKey="paywall.benefits.makerAdapterRequired" />
      )}
    </View>
  );
}

/** What Pro adds for the active vehicle, or in general when the garage is empty. */
export function ProBenefits(): ReactElement {
  const vehicle = useActiveVehicle();
  if (vehicle) return <VehicleBenefits vehicle={vehicle} />;
  return (
    <View style={styles.list}>
      <Benefit icon="erase" messageKey="paywall.benefits.clearCodes" />
      <Benefit icon="customize" messageKey="paywall.benefits.anySettings" />
      <Benefit icon="service" messageKey="paywall.benefits.anyProcedures" />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.small, paddingHorizontal: spacing.small, paddingVertical: spacing.tiny },
  benefit: { flexDirection: 'row', gap: spacing.gap },
  label: { flex: 1 },
});

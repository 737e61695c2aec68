import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlockedToolScreen } from '@/components/connection/BlockedToolScreen';
import { ConnectButton } from '@/components/connection/ConnectButton';
import { VehicleGate } from '@/components/connection/VehicleGate';
import { DiagnosticsQueryScreen } from '@/components/diagnostics/DiagnosticsQueryScreen';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { TechnicalDetails } from '@/components/ui/TechnicalDetails';
import { spacing } from '@/constants/theme';
import {
  IDENTIFICATION_FIELD_IDS,
  type IdentificationFieldId,
} from '@/lib/catalog/diagnostics/diagnosticProfile';
import type { KnownModule } from '@/lib/db/modules';
import type { GarageVehicle } from '@/lib/db/vehicles';
import { formatModuleName } from '@/lib/documents/faultTexts';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useModuleIdentification } from '@/lib/hooks/diagnostics/useModuleReads';
import { useKnownModules } from '@/lib/hooks/diagnostics/useScans';
import type { ToolAccess } from '@/lib/hooks/connection/useToolAccess';
import { useActiveVehicle } from '@/lib/hooks/garage/useVehicles';

const TECHNICAL_FIELD_IDS: readonly IdentificationFieldId[] = [
  'dataSet',
  'dataSetVersion',
  'workshopCode',
  'coding',
];

function IdentificationFields({
  module,
  footnote,
}: {
  module: KnownModule;
  footnote?: string;
}): ReactElement {
  const { formatMessage, formatDate } = useLocalizer();
  const items = IDENTIFICATION_FIELD_IDS.flatMap((fieldId) => {
    const text = module.identification[fieldId];
    if (!text) return [];
    return {
      label: formatMessage(`diagnostics.ecu.fields.${fieldId}`),
      value: fieldId === 'productionDate' ? formatDate(parseISO(text).getTime()) : text,
      isTechnical: TECHNICAL_FIELD_IDS.includes(fieldId),
    };
  });
  const mainItems = items.filter(({ isTechnical }) => !isTechnical);
  const addressItem = {
    label: formatMessage('diagnostics.module.address'),
    value: module.location.address,
  };
  return (
    <>
      {mainItems.length > 0 && (
        <RowGroup footnote={footnote}>
          {mainItems.map(({ label, value }) => (
            <View key={label} style={styles.field}>
              <AppText variant="caption">{label}</AppText>
              <AppText variant="label" selectable>
                {value}
              </AppText>
            </View>
          ))}
        </RowGroup>
      )}
      <TechnicalDetails items={[addressItem, ...items.filter(({ isTechnical }) => isTechnical)]} />
    </>
  );
}

function EcuDetails({
  vehicle,
  connection,
  blockReason,
  module,
}: { vehicle: GarageVehicle; module: KnownModule } & ToolAccess): ReactElement {
  const localizer = useLocalizer();
  const { formatMessage } = localizer;
  const title = formatModuleName(localizer, module.location);
  const readQuery = useModuleIdentification(vehicle, connection, module.location);
  const hasCurrentData = readQuery.isSuccess && Object.keys(readQuery.data).length > 0;

  if (readQuery.isFetching) return <DiagnosticsQueryScreen title={title} query={readQuery} />;
  if (!connection && Object.keys(module.identification).length === 0) {
    return <BlockedToolScreen title={title} vehicle={vehicle} blockReason={blockReason} />;
  }
  const footer = connection ? (
    <Button
      variant="secondary"
      label={formatMessage('diagnostics.actions.readAgain')}
      onPress={() => void readQuery.refetch()}
    />
  ) : (
    <ConnectButton vehicle={vehicle} blockReason={blockReason} />
  );
  return (
    <Screen title={title} footer={footer}>
      <ErrorBanner error={readQuery.error} />
      {readQuery.isSuccess && !hasCurrentData && (
        <Banner
          tone="warning"
          title={formatMessage('diagnostics.ecu.noDataTitle')}
          message={formatMessage('diagnostics.ecu.noDataMessage')}
        />
      )}
      <IdentificationFields
        module={module}
        footnote={hasCurrentData ? undefined : formatMessage('diagnostics.ecu.stored')}
      />
    </Screen>
  );
}

export function EcuDetailsScreen({ address }: { address: string }): ReactElement {
  const title = useLocalizer().formatMessage('diagnostics.ecu.title');
  const modulesQuery = useKnownModules(useActiveVehicle());
  const module = modulesQuery.data?.find(({ location }) => location.address === address);
  if (!module) return <DiagnosticsQueryScreen title={title} query={modulesQuery} />;
  return (
    <VehicleGate title={title} featureGroup="diagnostics">
      {(access) => <EcuDetails module={module} {...access} />}
    </VehicleGate>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.card, paddingVertical: spacing.gap, gap: spacing.line },
});

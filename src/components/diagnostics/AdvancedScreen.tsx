import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AdvancedGate, type AdvancedContext } from '@/components/diagnostics/AdvancedGate';
import {
  AdvancedTechnicalDetails,
  FaultRecordSection,
  MisfireSection,
  MonitorSection,
} from '@/components/diagnostics/AdvancedSections';
import { DiagnosticsQueryScreen } from '@/components/diagnostics/DiagnosticsQueryScreen';
import { getModuleIcon } from '@/components/diagnostics/getModuleIcon';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { formatModuleName } from '@/lib/documents/faultTexts';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useAdvancedDiagnostics } from '@/lib/hooks/diagnostics/useModuleReads';

function AsBuiltLinks({ locations }: Pick<AdvancedContext, 'locations'>): ReactElement {
  const localizer = useLocalizer();
  return (
    <RowGroup title={localizer.formatMessage('diagnostics.advanced.asBuilt')}>
      {locations.map((location) => (
        <ListRow
          key={location.address}
          icon={getModuleIcon(location.kind)}
          title={formatModuleName(localizer, location)}
          onPress={() =>
            router.navigate({
              pathname: '/diagnose/as-built',
              params: { address: location.address },
            })
          }
        />
      ))}
    </RowGroup>
  );
}

function AdvancedResults({
  title,
  request,
  locations,
}: AdvancedContext & { title: string }): ReactElement {
  const { formatMessage } = useLocalizer();
  const query = useAdvancedDiagnostics(request, locations);
  if (!query.isSuccess || query.isFetching) {
    return <DiagnosticsQueryScreen title={title} query={query} />;
  }

  const footer = (
    <Button
      variant="secondary"
      label={formatMessage('diagnostics.actions.readAgain')}
      onPress={() => void query.refetch()}
    />
  );
  return (
    <Screen title={title} footer={footer}>
      <MisfireSection diagnostics={query.data} />
      <MonitorSection diagnostics={query.data} />
      {locations.length > 0 ? (
        <>
          <FaultRecordSection diagnostics={query.data} />
          <AsBuiltLinks locations={locations} />
        </>
      ) : (
        <Banner
          icon="diagnose"
          tone="accent"
          message={formatMessage('diagnostics.advanced.scanFirst')}
          onPress={() => router.dismissTo('/diagnose')}
        />
      )}
      <AdvancedTechnicalDetails diagnostics={query.data} />
    </Screen>
  );
}

export function AdvancedScreen(): ReactElement {
  const title = useLocalizer().formatMessage('diagnostics.advanced.title');
  return (
    <AdvancedGate title={title}>
      {(context) => <AdvancedResults title={title} {...context} />}
    </AdvancedGate>
  );
}

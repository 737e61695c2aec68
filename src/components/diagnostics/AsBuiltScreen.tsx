import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { AdvancedGate } from '@/components/diagnostics/AdvancedGate';
import { DiagnosticsQueryScreen } from '@/components/diagnostics/DiagnosticsQueryScreen';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { formatModuleName } from '@/lib/documents/faultTexts';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useAsBuiltData } from '@/lib/hooks/diagnostics/useModuleReads';
import type { AdvancedRequest } from '@/lib/operations/diagnostics/readAdvancedDiagnostics';
import type { ModuleAddress } from '@/lib/protocol/moduleAddress';

interface AsBuiltDataProps {
  title: string;
  request: AdvancedRequest;
  canAddress: ModuleAddress;
}

function AsBuiltData({ title, request, canAddress }: AsBuiltDataProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const query = useAsBuiltData(request, canAddress);
  if (!query.isSuccess) return <DiagnosticsQueryScreen title={title} query={query} />;
  return (
    <Screen title={title}>
      {query.data.length === 0 ? (
        <EmptyState
          icon="module"
          tone="neutral"
          title={formatMessage('diagnostics.advanced.asBuiltEmpty')}
          message={formatMessage('diagnostics.advanced.asBuiltEmptyMessage')}
        />
      ) : (
        <Card icon="document" title={formatMessage('diagnostics.advanced.asBuilt')}>
          <AppText variant="secondary">{formatMessage('diagnostics.advanced.asBuiltHint')}</AppText>
          <AppText selectable style={styles.lines}>
            {query.data.join('\n')}
          </AppText>
        </Card>
      )}
    </Screen>
  );
}

export function AsBuiltScreen({ address }: { address: string }): ReactElement {
  const localizer = useLocalizer();
  return (
    <AdvancedGate title={localizer.formatMessage('diagnostics.advanced.asBuilt')}>
      {({ request, locations }) => {
        const location = locations.find((candidate) => candidate.address === address);
        if (!location?.canAddress) return <Redirect href="/diagnose/advanced" />;
        return (
          <AsBuiltData
            title={formatModuleName(localizer, location)}
            request={request}
            canAddress={location.canAddress}
          />
        );
      }}
    </AdvancedGate>
  );
}

const styles = StyleSheet.create({
  lines: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), lineHeight: 24 },
});

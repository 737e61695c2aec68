import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DiagnosticsQueryScreen } from '@/components/diagnostics/DiagnosticsQueryScreen';
import { FaultList } from '@/components/diagnostics/FaultList';
import {
  getLightAppearance,
  LIGHT_ICONS,
  LIGHT_TONES,
} from '@/components/diagnostics/warningLightAppearance';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { WARNING_LIGHTS } from '@/lib/catalog/dtc/warningLights';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useScan } from '@/lib/hooks/diagnostics/useScans';
import { getWarningLightState } from '@/lib/operations/diagnostics/warningLightStates';

export function WarningLightScreen({
  scanId,
  lightId,
}: {
  scanId: string;
  lightId: string;
}): ReactElement {
  const { formatMessage } = useLocalizer();
  const scanQuery = useScan(scanId);
  const scan = scanQuery.data;
  const light = WARNING_LIGHTS.find((candidate) => candidate === lightId);
  if (!scan || !light) {
    return (
      <DiagnosticsQueryScreen title={formatMessage('diagnostics.lights.title')} query={scanQuery} />
    );
  }

  const state = getWarningLightState(scan, light);
  const appearance = getLightAppearance(state);
  return (
    <Screen title={formatMessage(`faultGuidance.lightBadges.${light}`)}>
      <View>
        <EmptyState
          icon={LIGHT_ICONS[light]}
          tone={LIGHT_TONES[appearance]}
          title={formatMessage(`diagnostics.lights.${appearance}.title`)}
          message={formatMessage(`diagnostics.lights.${appearance}.message`)}
        />
      </View>
      <FaultList
        title={formatMessage('diagnostics.lights.faults')}
        scan={scan}
        faults={state.faults}
      />
    </Screen>
  );
}

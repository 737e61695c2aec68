import type { ReactElement } from 'react';

import { LIGHT_ICONS } from '@/components/diagnostics/warningLightAppearance';
import { BadgeRow, StatusBadge } from '@/components/ui/StatusBadge';
import type { Scan } from '@/lib/db/scans';
import { describeFaultStatus } from '@/lib/documents/faultTexts';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { LocatedFault } from '@/lib/operations/diagnostics/faultRules';
import {
  getWarningLightState,
  listFaultLights,
} from '@/lib/operations/diagnostics/warningLightStates';

export interface ScanFaultProps extends LocatedFault {
  scan: Scan;
}

export function FaultBadges({ scan, module, fault }: ScanFaultProps): ReactElement {
  const localizer = useLocalizer();
  const { formatMessage } = localizer;
  const statusBadge = <StatusBadge {...describeFaultStatus(localizer, fault)} />;
  if (fault.clearedAt !== null) return <BadgeRow>{statusBadge}</BadgeRow>;
  return (
    <BadgeRow>
      {statusBadge}
      {listFaultLights(scan, { module, fault }).map((light) => (
        <StatusBadge
          key={light}
          icon={LIGHT_ICONS[light]}
          tone={getWarningLightState(scan, light).isReportedOn ? 'danger' : 'neutral'}
          label={formatMessage(`faultGuidance.lightBadges.${light}`)}
        />
      ))}
      {fault.hasReturnedAfterClear && (
        <StatusBadge tone="warning" label={formatMessage('diagnostics.fault.returned')} />
      )}
      {fault.obdLists.includes('permanent') && (
        <StatusBadge icon="lock" label={formatMessage('diagnostics.fault.permanent')} />
      )}
    </BadgeRow>
  );
}

import type { ReactElement } from 'react';

import { LIGHT_ICONS, STATUS_TONES } from '@/components/diagnostics/appearance';
import { BadgeRow, StatusBadge } from '@/components/ui/StatusBadge';
import type { Scan } from '@/lib/db/scans';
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
  const { formatMessage } = useLocalizer();
  if (fault.clearedAt !== null) {
    return (
      <BadgeRow>
        <StatusBadge tone="success" label={formatMessage('diagnostics.fault.cleared')} />
      </BadgeRow>
    );
  }
  return (
    <BadgeRow>
      <StatusBadge
        tone={STATUS_TONES[fault.status]}
        label={formatMessage(`diagnostics.fault.statuses.${fault.status}`)}
      />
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

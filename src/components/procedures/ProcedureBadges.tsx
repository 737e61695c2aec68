import type { ReactElement } from 'react';

import { BadgeRow, StatusBadge } from '@/components/ui/StatusBadge';
import { MODES_BY_KIND, type ProcedureBinding } from '@/lib/catalog/procedures/procedureBinding';
import { PROCEDURE_FLOWS } from '@/lib/catalog/procedures/procedureFlows';
import { useEntitlement } from '@/lib/hooks/account/useEntitlement';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

export function ProcedureBadges({ binding }: { binding: ProcedureBinding }): ReactElement {
  const { formatMessage } = useLocalizer();
  const { pro } = useEntitlement();
  const { durationMinutes, isFree } = PROCEDURE_FLOWS[binding.procedure];
  return (
    <BadgeRow>
      <StatusBadge label={formatMessage(`service.modes.${MODES_BY_KIND[binding.kind]}`)} />
      <StatusBadge label={formatMessage('service.duration', { minutes: durationMinutes })} />
      {!pro && !isFree && (
        <StatusBadge tone="accent" icon="lock" label={formatMessage('service.pro')} />
      )}
    </BadgeRow>
  );
}

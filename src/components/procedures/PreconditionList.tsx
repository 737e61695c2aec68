import type { ReactElement } from 'react';

import { PreconditionRow } from '@/components/procedures/PreconditionRow';
import { ChecklistRow } from '@/components/ui/ChecklistRow';
import { RowGroup } from '@/components/ui/RowGroup';
import {
  PROCEDURE_FLOWS,
  type PreconditionId,
  type ProcedureCode,
} from '@/lib/catalog/procedures/procedureFlows';
import type { PreconditionCheck } from '@/lib/db/procedureRuns';
import { formatPrecondition } from '@/lib/documents/procedureTexts';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

/** These apply to some cars only, so they appear once the car has been read. */
const CAR_SPECIFIC_PRECONDITION_IDS: readonly PreconditionId[] = ['sootBelowLimit', 'brakeClosed'];

interface PreconditionListProps {
  procedure: ProcedureCode;
  /** Undefined until the car has been read. */
  checks: readonly PreconditionCheck[] | undefined;
  isReading: boolean;
}

export function PreconditionList({
  procedure,
  checks,
  isReading,
}: PreconditionListProps): ReactElement {
  const localizer = useLocalizer();
  const ids = PROCEDURE_FLOWS[procedure].preconditions.filter(
    (id) => !CAR_SPECIFIC_PRECONDITION_IDS.includes(id),
  );
  return (
    <RowGroup title={localizer.formatMessage('service.checklist.title')}>
      {checks
        ? checks.map((check) => <PreconditionRow key={check.id} {...check} />)
        : ids.map((id) => (
            <ChecklistRow
              key={id}
              title={formatPrecondition(localizer, id)}
              status={isReading ? 'running' : 'pending'}
            />
          ))}
    </RowGroup>
  );
}

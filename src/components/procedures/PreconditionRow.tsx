import type { ReactElement } from 'react';

import { ChecklistRow } from '@/components/ui/ChecklistRow';
import type { PreconditionCheck } from '@/lib/db/procedureRuns';
import { formatPrecondition } from '@/lib/documents/procedureTexts';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

export function PreconditionRow({ id, status, measurement }: PreconditionCheck): ReactElement {
  const localizer = useLocalizer();
  const { formatMessage, formatMeasurement } = localizer;
  const subtitles = {
    passed: undefined,
    failed: formatMessage(`procedures.preconditions.${id}.advice`),
    unknown: formatMessage('service.checklist.notReported'),
  };
  return (
    <ChecklistRow
      title={formatPrecondition(localizer, id)}
      subtitle={subtitles[status]}
      value={measurement && formatMeasurement(measurement)}
      status={status}
    />
  );
}

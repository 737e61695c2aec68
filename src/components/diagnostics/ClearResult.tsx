import type { ReactElement } from 'react';

import { FaultList } from '@/components/diagnostics/FaultList';
import { Banner } from '@/components/ui/Banner';
import type { Fault } from '@/lib/db/faults';
import type { Scan, ScanModule } from '@/lib/db/scans';
import { formatModuleName } from '@/lib/documents/faultTexts';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import {
  getClearProblem,
  listClearedFaults,
  listCountedFaults,
  locateFaults,
} from '@/lib/operations/diagnostics/faultRules';

function ClearProblemBanner({ module }: { module: ScanModule }): ReactElement | null {
  const localizer = useLocalizer();
  const problem = getClearProblem(module);
  if (!problem) return null;
  const titleId = problem === 'unconfirmed' ? 'unconfirmedTitle' : 'refusedTitle';
  return (
    <Banner
      tone="warning"
      title={localizer.formatMessage(`diagnostics.clear.${titleId}`, {
        moduleName: formatModuleName(localizer, module),
      })}
      message={localizer.formatMessage(`diagnostics.clear.refusals.${problem}`)}
    />
  );
}

function listRemainingFaults(module: ScanModule): Fault[] {
  return module.clearAttempt && !getClearProblem(module) ? listCountedFaults(module) : [];
}

/** Renders nothing for a scan that cleared no module. */
export function ClearResult({ scan }: { scan: Scan }): ReactElement {
  const { formatMessage } = useLocalizer();
  const faults = [
    ...locateFaults(scan, listRemainingFaults),
    ...locateFaults(scan, listClearedFaults),
  ];
  return (
    <>
      {scan.modules.map((module) => (
        <ClearProblemBanner key={module.address} module={module} />
      ))}
      <FaultList
        title={formatMessage('diagnostics.clear.resultTitle')}
        scan={scan}
        faults={faults}
      />
    </>
  );
}

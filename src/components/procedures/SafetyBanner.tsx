import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { PROCEDURE_FLOWS, type ProcedureCode } from '@/lib/catalog/procedureFlows';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

export function SafetyBanner({ procedure }: { procedure: ProcedureCode }): ReactElement {
  const { formatMessage } = useLocalizer();
  const isRegeneration = PROCEDURE_FLOWS[procedure].quantities.includes('sootMass');
  return (
    <Banner
      tone="warning"
      icon={isRegeneration ? 'flame' : 'warning'}
      message={formatMessage(`procedures.flows.${procedure}.safety`)}
    />
  );
}

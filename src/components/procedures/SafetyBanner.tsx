import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { isRegeneration, type ProcedureCode } from '@/lib/catalog/procedures/procedureFlows';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

export function SafetyBanner({ procedure }: { procedure: ProcedureCode }): ReactElement {
  const { formatMessage } = useLocalizer();
  return (
    <Banner
      tone="warning"
      icon={isRegeneration(procedure) ? 'flame' : 'warning'}
      message={formatMessage(`procedures.flows.${procedure}.safety`)}
    />
  );
}

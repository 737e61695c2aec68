import type { ReactElement } from 'react';

import { openProcedure } from '@/components/procedures/openProcedure';
import { PROCEDURE_ICONS } from '@/components/procedures/procedureIcons';
import { Banner } from '@/components/ui/Banner';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useActiveProgress } from '@/lib/hooks/procedures/useProcedureStore';

/** Leads back to a run whose screen was left, such as through a link. */
export function ActiveRunBanner({ vehicleId }: { vehicleId: string }): ReactElement | null {
  const { formatMessage } = useLocalizer();
  const run = useActiveProgress()?.run;
  if (run?.vehicleId !== vehicleId) return null;
  return (
    <Banner
      tone="accent"
      icon={PROCEDURE_ICONS[run.procedure]}
      title={formatMessage(`procedures.flows.${run.procedure}.name`)}
      message={formatMessage('service.list.running')}
      onPress={() => openProcedure(run.procedure)}
    />
  );
}

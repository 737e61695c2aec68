import { router } from 'expo-router';

import type { ProcedureCode } from '@/lib/catalog/procedures/procedureFlows';

export function openProcedure(procedure: ProcedureCode): void {
  router.navigate({ pathname: '/service/[procedure]', params: { procedure } });
}

import type { ProcedureCode } from '@/lib/catalog/procedures/procedureFlows';

import type { AppPage } from './appPage';

export function selectProcedure(app: AppPage, procedure: ProcedureCode) {
  return app.getByRole('button', `procedures.flows.${procedure}.name`).click();
}

export async function startWithConfirmation(app: AppPage) {
  await app.getButton('service.actions.start').click();
  await app.getSheetButton('service.actions.confirmStart').click();
}

import type { ActiveRun } from '../activeRun';
import { createOutcomeError } from '../procedureError';

export async function readSensors(activeRun: ActiveRun): Promise<void> {
  const readings = await activeRun.readCurrentValues();
  if (Object.keys(readings).length === 0) throw createOutcomeError('unverified');
}

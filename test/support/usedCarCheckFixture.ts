import type { CheckId, Finding } from '@/lib/db/usedCarFindings';
import { findLatestUsedCarReport, type UsedCarReport } from '@/lib/db/usedCarReports';
import { checkUsedCar, type CheckRequest } from '@/lib/operations/usedCarReport/checkUsedCar';

import { applyUsedCarCondition, type UsedCarCondition } from '../simulator/usedCarConditions';
import { prepareDiagnosis, type DiagnosisOptions } from './diagnosisFixture';

type CheckOptions = DiagnosisOptions & { condition?: UsedCarCondition };

/** A saved, connected vehicle in a used-car `condition`, with the check on virtual time. */
export async function prepareUsedCarCheck({
  condition = 'consistent',
  ...options
}: CheckOptions = {}) {
  const diagnosis = await prepareDiagnosis(options);
  const { car, clock, context, database, request, vehicle } = diagnosis;
  applyUsedCarCondition(car, condition);

  async function getStoredReport() {
    const report = await findLatestUsedCarReport(database, vehicle.id);
    if (!report) throw new Error(`vehicle ${vehicle.id} has no stored report`);
    return report;
  }

  async function runCheck(overrides: Partial<CheckRequest> = {}) {
    await clock.runUntilSettled(checkUsedCar(context, { ...request, ...overrides }));
    return getStoredReport();
  }
  return { ...diagnosis, runCheck, getStoredReport };
}

export function getFinding<Id extends CheckId>({ findings }: UsedCarReport, checkId: Id) {
  const finding = findings.find((candidate) => candidate.checkId === checkId);
  if (!finding) throw new Error(`report has no finding with checkId ${checkId}`);
  return finding as Extract<Finding, { checkId: Id }>;
}

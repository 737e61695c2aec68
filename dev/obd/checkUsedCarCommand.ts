import { formatFinding } from '@/lib/documents/usedCarReport/reportTexts';
import { createLocalizer } from '@/lib/i18n/localizer';
import { CarRecordsReader } from '@/lib/operations/usedCarReport/carRecordsReader';
import { evaluateRecords } from '@/lib/operations/usedCarReport/evaluateRecords';
import { METRIC_UNITS } from '@/lib/units/regionalUnits';

import type { ObdCommand, ObdCommandContext } from './obdCommand';

/** Prints the findings from what was read also when the link fails. */
async function printFindings({ connection, profile, printLine }: ObdCommandContext): Promise<void> {
  const localizer = createLocalizer({
    language: 'en',
    units: METRIC_UNITS,
    clock: connection.clock,
  });
  const reader = new CarRecordsReader({ connection, vehicle: profile, knownLocations: [] });
  try {
    await reader.readCar();
  } finally {
    for (const finding of evaluateRecords(reader.getRecords())) {
      const { checkId, result, reason } = finding;
      const { summary, evidence, question } = formatFinding(localizer, finding);
      printLine({ checkId, result, reason, summary, evidence, question });
    }
  }
}

export const checkUsedCarCommand: ObdCommand = {
  name: 'check-used-car',
  prepareRun: () => printFindings,
};

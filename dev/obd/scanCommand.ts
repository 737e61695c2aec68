import { describeFault } from '@/lib/catalog/dtc/describeFault';
import type { Scan, ScanModule } from '@/lib/db/scans';
import { formatModuleName } from '@/lib/documents/faultTexts';
import { createMessageFormatter } from '@/lib/i18n/messageFormatter';
import { compareModuleOrder } from '@/lib/operations/diagnostics/discoverModules';
import { getFaultIdentity, listCountedFaults } from '@/lib/operations/diagnostics/faultRules';
import { createScanDraft, readAllModules } from '@/lib/operations/diagnostics/readAllModules';
import { getModuleStatus } from '@/lib/operations/diagnostics/summarizeScan';

import type { ObdCommand, ObdCommandContext } from './obdCommand';

const formatMessage = createMessageFormatter('en');

function createModuleLine(scan: Scan, module: ScanModule): object {
  return {
    address: module.address,
    name: formatModuleName({ formatMessage }, module),
    status: getModuleStatus(scan, module),
    faults: listCountedFaults(module).map((fault) => ({
      code: fault.code,
      status: fault.status,
      description: describeFault(getFaultIdentity(scan, fault), 'en'),
      failureType: fault.failureType,
      isPermanent: fault.obdLists.includes('permanent'),
    })),
    makerCodes: module.faults.flatMap(({ makerRecord }) => makerRecord?.code ?? []),
    scanLimitation: scan.limitation,
  };
}

/** Prints the modules that were read also when the link fails. */
async function printScan({ connection, profile, printLine }: ObdCommandContext): Promise<void> {
  const draft = createScanDraft({ connection, vehicle: profile });
  try {
    await readAllModules(draft, {
      connection,
      vehicle: profile,
      knownLocations: [],
      shouldSearch: true,
    });
  } finally {
    for (const module of [...draft.scan.modules].sort(compareModuleOrder)) {
      printLine(createModuleLine(draft.scan, module));
    }
  }
}

export const scanCommand: ObdCommand = { name: 'scan', prepareRun: () => printScan };

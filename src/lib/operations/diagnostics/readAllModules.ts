import { getDiagnosticProfile } from '../../catalog/diagnostics/getDiagnosticProfile';
import { getFamily } from '../../catalog/vehicles/makes';
import { ESSENTIAL_MODULE_KINDS } from '../../catalog/diagnostics/moduleKinds';
import type { ModuleLocation } from '../../db/modules';
import type { Scan, ScanLimitation, ScanModule } from '../../db/scans';
import { LinkError } from '../../protocol/errors';
import type { ConnectedCar } from '../connection/connectedCar';
import { applyModuleRead } from './applyModuleRead';
import {
  discoverModules,
  findFunctionalResponders,
  listCatalogLocations,
  selectNewLocations,
} from './discoverModules';
import { createSkippedModule, ModuleReader } from './moduleReader';
import { hasAnswered } from './summarizeScan';

export interface ScanProgress {
  /** Expected modules that are still waiting have the `readFailure` "skipped". */
  scan: Scan;
  /** `reading` covers the expected modules, and `searching` the other addresses of the family. */
  phase: 'reading' | 'searching';
  currentAddress: string;
  /** The share of all addresses that is done, from 0 to 1. */
  fraction: number;
}

interface ReadAllRequest extends ConnectedCar {
  /** Modules that have answered on this car before. */
  knownLocations: readonly ModuleLocation[];
  /** False skips the addresses that an earlier scan has just found silent. */
  shouldSearch: boolean;
  signal?: AbortSignal;
  onProgress?: (progress: ScanProgress) => void;
  /** Runs after a module has answered, while the adapter is still set up for its address. */
  onModuleAnswered?: (module: ScanModule) => Promise<void>;
}

/** Holds the scan as it grows, so that the caller keeps what was read when the link fails. */
export interface ScanDraft {
  scan: Scan;
}

/** A draft without identifiers or modules. It is `interrupted` until the read has ended. */
export function createScanDraft({ connection, vehicle }: ConnectedCar): ScanDraft {
  return {
    scan: {
      id: '',
      vehicleId: '',
      startedAt: connection.clock.getTimeMs(),
      family: getFamily(vehicle.make),
      outcome: 'interrupted',
      limitation: null,
      previousScanId: null,
      modules: [],
    },
  };
}

interface ScanPass {
  draft: ScanDraft;
  request: ReadAllRequest;
  reader: ModuleReader;
  visitedAddresses: Set<string>;
  plannedAddresses: Set<string>;
}

async function readLocations(
  pass: ScanPass,
  locations: readonly ModuleLocation[],
  phase: ScanProgress['phase'],
): Promise<void> {
  const { draft, request, reader, visitedAddresses, plannedAddresses } = pass;
  for (const location of locations) {
    if (request.signal?.aborted) return;
    const fraction = visitedAddresses.size / plannedAddresses.size;
    request.onProgress?.({ scan: draft.scan, phase, currentAddress: location.address, fraction });

    const module =
      phase === 'reading'
        ? await reader.readExpectedModule(location)
        : await reader.readCandidateModule(location);
    visitedAddresses.add(location.address);
    if (phase === 'reading' || hasAnswered(module)) {
      draft.scan = applyModuleRead(draft.scan, module);
    } else if (module.readFailure === 'adapterUnsupported') {
      draft.scan = { ...draft.scan, limitation: 'adapter' };
    }
    if (hasAnswered(module)) await request.onModuleAnswered?.(module);
  }
}

async function readExpectedModules(
  pass: ScanPass,
  locations: readonly ModuleLocation[],
): Promise<void> {
  const { scan } = pass.draft;
  const newLocations = selectNewLocations(
    locations,
    scan.modules.map(({ address }) => address),
  );
  pass.draft.scan = {
    ...scan,
    modules: [...scan.modules, ...newLocations.map(createSkippedModule)],
  };
  for (const { address } of locations) pass.plannedAddresses.add(address);
  await readLocations(pass, locations, 'reading');
}

/** With the ignition off every address is silent, which would pass for a finished search. */
async function assertCarAnswers({ draft, reader }: ScanPass): Promise<void> {
  const referenceModule = draft.scan.modules.find((module) => module.faultService !== null);
  const isAnswering = referenceModule
    ? hasAnswered(await reader.readExpectedModule({ ...referenceModule, emissionSourceId: null }))
    : draft.scan.modules.some(hasAnswered);
  if (!isAnswering) throw new LinkError('ignitionOff', 'No module answers at the end of the scan');
}

async function searchOtherAddresses(
  pass: ScanPass,
  aliasAddresses: readonly string[],
): Promise<void> {
  const selectUnvisited = (locations: ModuleLocation[]): ModuleLocation[] =>
    selectNewLocations(locations, [...pass.visitedAddresses, ...aliasAddresses]);
  await readExpectedModules(pass, selectUnvisited(await findFunctionalResponders(pass.request)));
  // The essential modules come first, because they show how the other addresses must be probed.
  const locations = listCatalogLocations(pass.request);
  const essentialLocations = locations.filter(({ kind }) => ESSENTIAL_MODULE_KINDS.includes(kind));
  await readLocations(pass, selectUnvisited([...essentialLocations, ...locations]), 'searching');
}

function selectLimitation(
  { draft, request }: ScanPass,
  hasUnaddressableNodes: boolean,
): ScanLimitation | null {
  if (draft.scan.limitation) return draft.scan.limitation;
  const foundKinds = draft.scan.modules.map(({ kind }) => kind);
  if (ESSENTIAL_MODULE_KINDS.every((kind) => foundKinds.includes(kind))) {
    return hasUnaddressableNodes ? 'unaddressableNodes' : null;
  }
  const isObdOnly = listCatalogLocations(request).length === 0;
  return isObdOnly ? 'genericObd' : getDiagnosticProfile(request.vehicle).unreachableBus;
}

/** Finds the modules of the car and reads their faults into `draft`. Stores nothing. */
export async function readAllModules(draft: ScanDraft, request: ReadAllRequest): Promise<void> {
  const reader = new ModuleReader(request);
  const { expectedLocations, aliasAddresses, hasUnaddressableNodes } = await discoverModules(
    request,
    reader,
    request.knownLocations,
  );
  const searchLocations = request.shouldSearch
    ? selectNewLocations(listCatalogLocations(request), aliasAddresses)
    : [];
  const pass: ScanPass = {
    draft,
    request,
    reader,
    visitedAddresses: new Set(),
    plannedAddresses: new Set(searchLocations.map(({ address }) => address)),
  };

  await readExpectedModules(pass, expectedLocations);
  if (request.shouldSearch && !request.signal?.aborted) {
    await searchOtherAddresses(pass, aliasAddresses);
  }
  if (request.signal?.aborted) {
    draft.scan = { ...draft.scan, outcome: 'cancelled' };
    return;
  }
  await assertCarAnswers(pass);
  draft.scan = {
    ...draft.scan,
    outcome: 'finished',
    limitation: selectLimitation(pass, hasUnaddressableNodes),
  };
}

import { getDiagnosticProfile } from '../../catalog/diagnostics/getDiagnosticProfile';
import { MODULE_KINDS } from '../../catalog/diagnostics/moduleKinds';
import { findModuleKind, listModules } from '../../catalog/diagnostics/modules';
import type { VehicleProfile } from '../../catalog/vehicles/vehicleProfile';
import type { ModuleLocation } from '../../db/modules';
import { hasErrorCode, readOptional } from '../../protocol/errors';
import { formatHexNumber } from '../../protocol/hex';
import { formatModuleAddress, type ModuleAddress } from '../../protocol/moduleAddress';
import { isCanProtocol } from '../../protocol/obdProtocol';
import { encodeTesterPresent } from '../../protocol/uds/testerPresent';
import type { ConnectedCar } from '../connection/connectedCar';
import type { EmissionModule } from '../connection/vehicleConnection';
import { createModuleChannel, readDid } from './moduleChannel';
import type { ModuleReader } from './moduleReader';

/** The transmission's `sourceId` on 11-bit CAN, 29-bit CAN, and K-line or J1850. */
const TRANSMISSION_SOURCE_IDS = [0x7e9, 0x18daf118, 0x18];

interface ModuleDiscovery {
  /** Modules that answer OBD-II, that the gateway lists, or that have answered before. */
  expectedLocations: ModuleLocation[];
  /** Second addresses of expected modules. Reading them would list a module twice. */
  aliasAddresses: string[];
  hasUnaddressableNodes: boolean;
}

function locateModule(vehicle: VehicleProfile, canAddress: ModuleAddress): ModuleLocation {
  const address = formatModuleAddress(canAddress);
  const kind = findModuleKind(vehicle, address) ?? 'unidentified';
  return { address, kind, canAddress, emissionSourceId: null };
}

/** Every address of the family. On K-line and J1850 only OBD-II is available. */
export function listCatalogLocations({ connection, vehicle }: ConnectedCar): ModuleLocation[] {
  if (!isCanProtocol(connection.protocol)) return [];
  return listModules(vehicle).map(({ address }) => locateModule(vehicle, address));
}

export function compareModuleOrder(left: ModuleLocation, right: ModuleLocation): number {
  return MODULE_KINDS.indexOf(left.kind) - MODULE_KINDS.indexOf(right.kind);
}

/** Keeps the first of `locations` for each address that is not in `excludedAddresses`. */
export function selectNewLocations(
  locations: readonly ModuleLocation[],
  excludedAddresses: readonly string[],
): ModuleLocation[] {
  const addresses = locations.map(({ address }) => address);
  return locations.filter(
    ({ address }, index) =>
      addresses.indexOf(address) === index && !excludedAddresses.includes(address),
  );
}

/** Discovery only saves time, so a request that the car or the adapter cannot serve lists nothing. */
async function readOptionalList<Item>(readList: () => Promise<Item[]>): Promise<Item[]> {
  try {
    return (await readOptional(readList)) ?? [];
  } catch (error) {
    if (hasErrorCode(error, ['adapterUnsupported'])) return [];
    throw error;
  }
}

async function readGatewayList({
  connection,
  vehicle,
}: ConnectedCar): Promise<(ModuleAddress | null)[]> {
  const { gatewayList } = getDiagnosticProfile(vehicle);
  if (!gatewayList || !isCanProtocol(connection.protocol)) return [];
  const { address, did, decodeNodes, getNodeAddress } = gatewayList;
  const record = await readDid(createModuleChannel({ connection, vehicle }, address), did);
  // The gateway has just answered, but does not always list itself.
  return [address, ...decodeNodes(record).map(getNodeAddress)];
}

/** Lists the modules that answer one tester-present request to all of them. */
export async function findFunctionalResponders({
  connection,
  vehicle,
}: ConnectedCar): Promise<ModuleLocation[]> {
  const { functionalAddressing } = getDiagnosticProfile(vehicle);
  if (!functionalAddressing || !isCanProtocol(connection.protocol)) return [];
  const responses = await readOptionalList(() =>
    connection.driver.sendFunctionalRequest(functionalAddressing.requestId, encodeTesterPresent()),
  );
  return responses
    .flatMap(({ sourceId }) => functionalAddressing.getResponderAddress(sourceId) ?? [])
    .map((address) => locateModule(vehicle, address));
}

function locateObdInterface(
  { connection, vehicle }: ConnectedCar,
  module: EmissionModule,
): ModuleLocation {
  const location: ModuleLocation = module.address
    ? locateModule(vehicle, module.address)
    : {
        address: formatHexNumber(module.sourceId),
        kind: 'unidentified',
        canAddress: null,
        emissionSourceId: null,
      };
  if (location.kind !== 'unidentified') return location;
  if (module === connection.emissionModules[0]) return { ...location, kind: 'engine' };
  const isTransmission = TRANSMISSION_SOURCE_IDS.includes(module.sourceId);
  return isTransmission ? { ...location, kind: 'transmission' } : location;
}

/** Of several addresses for one kind of module, finds the one that gives its fault memory. */
async function probeCandidates(
  reader: ModuleReader,
  candidates: readonly ModuleLocation[],
): Promise<ModuleLocation | undefined> {
  if (candidates.length <= 1) return candidates[0];
  for (const candidate of candidates) {
    if (await reader.probeModule(candidate)) return candidate;
  }
  return undefined;
}

/** An emission module can answer OBD-II on one address and the manufacturer's requests on another. */
async function locateEmissionModules(
  car: ConnectedCar,
  reader: ModuleReader,
): Promise<Omit<ModuleDiscovery, 'hasUnaddressableNodes'>> {
  const expectedLocations: ModuleLocation[] = [];
  const aliasAddresses: string[] = [];
  for (const module of car.connection.emissionModules) {
    const obdLocation = locateObdInterface(car, module);
    const candidates = selectNewLocations(listCatalogLocations(car), aliasAddresses).filter(
      ({ kind }) => kind === obdLocation.kind && kind !== 'unidentified',
    );
    const location = (await probeCandidates(reader, candidates)) ?? obdLocation;
    expectedLocations.push({ ...location, emissionSourceId: module.sourceId });
    aliasAddresses.push(...[obdLocation, ...candidates].map(({ address }) => address));
  }
  return { expectedLocations, aliasAddresses };
}

export async function discoverModules(
  car: ConnectedCar,
  reader: ModuleReader,
  knownLocations: readonly ModuleLocation[],
): Promise<ModuleDiscovery> {
  const nodeAddresses = await readOptionalList(() => readGatewayList(car));
  const { expectedLocations, aliasAddresses } = await locateEmissionModules(car, reader);
  const listedLocations = nodeAddresses.flatMap((address) =>
    address ? [locateModule(car.vehicle, address)] : [],
  );
  const otherLocations = selectNewLocations(
    [...listedLocations, ...knownLocations],
    aliasAddresses,
  );
  const sortedLocations = [...expectedLocations, ...otherLocations].sort(compareModuleOrder);
  // The gateway is read first, because the adapter is still configured for its address.
  const gatewayLocations = listedLocations.slice(0, 1);
  return {
    expectedLocations: selectNewLocations([...gatewayLocations, ...sortedLocations], []),
    aliasAddresses,
    hasUnaddressableNodes: nodeAddresses.includes(null),
  };
}

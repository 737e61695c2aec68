import type { DiagnosticProfile, FaultProtocol } from '../../catalog/diagnosticProfile';
import { getDiagnosticProfile } from '../../catalog/diagnostics';
import { ESSENTIAL_MODULE_KINDS } from '../../catalog/moduleKinds';
import type { ModuleLocation } from '../../db/modules';
import type { ScanModule } from '../../db/scans';
import { isCanProtocol } from '../../protocol/obdProtocol';
import type { ConnectedCar } from '../connection/connectedCar';
import { mergeFaults } from './mergeFaults';
import { createModuleChannel } from './moduleChannel';
import { readEmissionFaults, type EmissionReport } from './readEmissionFaults';
import { createFailedReport, readMakerFaults, type MakerFaultReport } from './readMakerFaults';

type Presence = 'expected' | 'candidate';

/** Reads modules for one pass over a car. It reads the OBD-II codes of all of them only once. */
export interface ModuleReader {
  /** For a module that the car lists or that has answered before. Retries after silence. */
  readExpectedModule(location: ModuleLocation): Promise<ScanModule>;
  /** For a catalog address, at which most cars have no module. */
  readCandidateModule(location: ModuleLocation): Promise<ScanModule>;
  /** Whether the address gives a fault memory. The next read of it reuses the response. */
  probeModule(location: ModuleLocation): Promise<boolean>;
}

export function createSkippedModule({
  address,
  kind,
  canAddress,
  emissionSourceId,
}: ModuleLocation): ScanModule {
  return {
    address,
    kind,
    canAddress,
    emissionSourceId,
    readFailure: 'skipped',
    faultService: null,
    isObdRead: false,
    readiness: null,
    faults: [],
    clearAttempt: null,
  };
}

/** The protocol in which the manufacturer's fault memory of a module answered. */
export function findFaultProtocol(
  profile: DiagnosticProfile,
  { faultService }: Pick<ScanModule, 'faultService'>,
): FaultProtocol | undefined {
  return profile.faultProtocols.find((protocol) => protocol.service === faultService);
}

export function createModuleReader(car: ConnectedCar): ModuleReader {
  const { connection } = car;
  const profile = getDiagnosticProfile(car.vehicle);
  let emissionReports: Map<number, EmissionReport> | undefined;
  let recentProtocols = profile.faultProtocols;
  /** Set once a module of this car has ignored a protocol, after which silence proves no absence. */
  let hasIgnoredProtocol = false;
  const missingKinds = new Set(ESSENTIAL_MODULE_KINDS);
  const probedReports = new Map<string, MakerFaultReport>();

  async function readMakerReport(
    { canAddress, kind }: ModuleLocation,
    presence: Presence,
  ): Promise<MakerFaultReport> {
    if (!canAddress || !isCanProtocol(connection.protocol)) return createFailedReport('noResponse');
    const channel = createModuleChannel(car, canAddress);
    const isExpected = presence === 'expected';
    const isExhaustive = isExpected || hasIgnoredProtocol || missingKinds.has(kind);
    // The first protocol of a profile has one request, so it costs least at a silent address.
    const protocols = isExpected ? recentProtocols : profile.faultProtocols;
    const report = await readMakerFaults(channel, protocols, { isExhaustive });
    if (report.readFailure !== 'noResponse') missingKinds.delete(kind);
    hasIgnoredProtocol ||= report.readFailure === null && report.hasIgnoredProtocol;
    const isTransient =
      report.readFailure === 'malformed' || (report.readFailure === 'noResponse' && isExpected);
    return isTransient ? readMakerFaults(channel, protocols, { isExhaustive: true }) : report;
  }

  async function getEmissionReport(sourceId: number | null): Promise<EmissionReport | undefined> {
    if (sourceId === null) return undefined;
    emissionReports ??= await readEmissionFaults(connection);
    return emissionReports.get(sourceId);
  }

  async function readModule(location: ModuleLocation, presence: Presence): Promise<ScanModule> {
    const makerReport =
      probedReports.get(location.address) ?? (await readMakerReport(location, presence));
    probedReports.delete(location.address);
    const protocol = findFaultProtocol(profile, makerReport);
    // Most modules of one car use the same protocol, so the next one is probed with it first.
    if (protocol) recentProtocols = [...new Set([protocol, ...recentProtocols])];

    const emissionReport = await getEmissionReport(location.emissionSourceId);
    const obdFaults = emissionReport?.faults ?? null;
    return {
      ...createSkippedModule(location),
      readFailure: obdFaults ? null : makerReport.readFailure,
      faultService: makerReport.faultService,
      isObdRead: obdFaults !== null,
      readiness: emissionReport?.readiness ?? null,
      faults: mergeFaults(makerReport.faults, obdFaults ?? [], protocol?.statusFormat ?? 'none'),
    };
  }

  return {
    readExpectedModule: (location) => readModule(location, 'expected'),
    readCandidateModule: (location) => readModule(location, 'candidate'),
    async probeModule(location) {
      const report = await readMakerReport(location, 'candidate');
      if (report.faultService) probedReports.set(location.address, report);
      return report.faultService !== null;
    },
  };
}

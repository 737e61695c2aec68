import type { DiagnosticProfile, FaultProtocol } from '../../catalog/diagnosticProfile';
import { getDiagnosticProfile } from '../../catalog/diagnostics';
import { ESSENTIAL_KINDS } from '../../catalog/moduleKinds';
import type { ModuleLocation } from '../../db/modules';
import type { ScanModule } from '../../db/scans';
import { isCanProtocol } from '../../protocol/obdProtocol';
import type { ConnectedCar } from './connectedCar';
import { mergeFaults } from './mergeFaults';
import { createChannel } from './moduleSession';
import { readEmissionFaults, type EmissionReport } from './readEmissionFaults';
import { createFailedReport, readMakerFaults, type MakerFaultReport } from './readMakerFaults';

/** Reads modules for one pass over a car. It reads the OBD-II codes of all of them only once. */
export interface ModuleReader {
  /** `isExpected` is true for a module that the car lists or that has answered before. */
  readModule(location: ModuleLocation, isExpected: boolean): Promise<ScanModule>;
  /** Whether the address gives a fault memory. The next `readModule` of it reuses that read. */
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
  const missingKinds = new Set(ESSENTIAL_KINDS);
  const probedReports = new Map<string, MakerFaultReport>();

  async function readMakerReport(
    { canAddress, kind }: ModuleLocation,
    isExpected: boolean,
  ): Promise<MakerFaultReport> {
    if (!canAddress || !isCanProtocol(connection.protocol)) return createFailedReport('noResponse');
    const channel = createChannel(car, canAddress);
    const isExhaustive = isExpected || hasIgnoredProtocol || missingKinds.has(kind);
    // The first protocol of a profile has one request, so it costs least at a silent address.
    const protocols = isExpected ? recentProtocols : profile.faultProtocols;
    const report = await readMakerFaults(channel, protocols, isExhaustive);
    if (report.readFailure !== 'noResponse') missingKinds.delete(kind);
    hasIgnoredProtocol ||= report.readFailure === null && report.hasIgnoredProtocol;
    const isTransient =
      report.readFailure === 'malformed' || (report.readFailure === 'noResponse' && isExpected);
    return isTransient ? readMakerFaults(channel, protocols, true) : report;
  }

  async function getEmissionReport(sourceId: number | null): Promise<EmissionReport | undefined> {
    if (sourceId === null) return undefined;
    emissionReports ??= await readEmissionFaults(connection);
    return emissionReports.get(sourceId);
  }

  return {
    async probeModule(location) {
      const report = await readMakerReport(location, false);
      if (report.faultService) probedReports.set(location.address, report);
      return report.faultService !== null;
    },

    async readModule(location, isExpected) {
      const makerReport =
        probedReports.get(location.address) ?? (await readMakerReport(location, isExpected));
      probedReports.delete(location.address);
      const protocol = findFaultProtocol(profile, makerReport);
      // Most modules of one car speak the same protocol, so the next one is probed with it first.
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
    },
  };
}

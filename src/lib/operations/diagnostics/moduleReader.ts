import type { DiagnosticProfile, FaultProtocol } from '../../catalog/diagnostics/diagnosticProfile';
import { getDiagnosticProfile } from '../../catalog/diagnostics/getDiagnosticProfile';
import { ESSENTIAL_MODULE_KINDS } from '../../catalog/diagnostics/moduleKinds';
import type { ModuleLocation } from '../../db/modules';
import type { ScanModule } from '../../db/scans';
import { isCanProtocol } from '../../protocol/obdProtocol';
import type { ConnectedCar } from '../connection/connectedCar';
import { mergeFaults } from './mergeFaults';
import { createModuleChannel } from './moduleChannel';
import { readEmissionFaults, type EmissionReport } from './readEmissionFaults';
import { createFailedReport, readMakerFaults, type MakerFaultReport } from './readMakerFaults';

type Presence = 'expected' | 'candidate';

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

/** Reads modules for one pass over a car. It reads the OBD-II codes of all of them only once. */
export class ModuleReader {
  private readonly profile: DiagnosticProfile;
  private readonly missingEssentialKinds = new Set(ESSENTIAL_MODULE_KINDS);
  private readonly probedReports = new Map<string, MakerFaultReport>();
  private emissionReports: Map<number, EmissionReport> | undefined;
  /** The most recently answered one first, since most modules of one car use the same protocol. */
  private recentProtocols: readonly FaultProtocol[];
  /** Set once a module of this car has ignored a protocol, after which silence proves no absence. */
  private hasIgnoredProtocol = false;

  constructor(private readonly car: ConnectedCar) {
    this.profile = getDiagnosticProfile(car.vehicle);
    this.recentProtocols = this.profile.faultProtocols;
  }

  /** For a module that the car lists or that has answered before. Retries after silence. */
  readExpectedModule(location: ModuleLocation): Promise<ScanModule> {
    return this.readModule(location, 'expected');
  }

  /** For a catalog address, at which most cars have no module. */
  readCandidateModule(location: ModuleLocation): Promise<ScanModule> {
    return this.readModule(location, 'candidate');
  }

  /** Whether the address gives a fault memory. The next read of it reuses the response. */
  async probeModule(location: ModuleLocation): Promise<boolean> {
    const report = await this.readMakerReport(location, 'candidate');
    if (report.faultService) this.probedReports.set(location.address, report);
    return report.faultService !== null;
  }

  private async readModule(location: ModuleLocation, presence: Presence): Promise<ScanModule> {
    const makerReport =
      this.probedReports.get(location.address) ?? (await this.readMakerReport(location, presence));
    this.probedReports.delete(location.address);
    const protocol = findFaultProtocol(this.profile, makerReport);
    if (protocol) this.recentProtocols = [...new Set([protocol, ...this.recentProtocols])];

    const emissionReport = await this.getEmissionReport(location.emissionSourceId);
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

  private async readMakerReport(
    { canAddress, kind }: ModuleLocation,
    presence: Presence,
  ): Promise<MakerFaultReport> {
    if (!canAddress || !isCanProtocol(this.car.connection.protocol)) {
      return createFailedReport('noResponse');
    }
    const channel = createModuleChannel(this.car, canAddress);
    const isExpected = presence === 'expected';
    const isExhaustive =
      isExpected || this.hasIgnoredProtocol || this.missingEssentialKinds.has(kind);
    // The first protocol of a profile has one request, so it costs least at a silent address.
    const protocols = isExpected ? this.recentProtocols : this.profile.faultProtocols;
    const report = await readMakerFaults(channel, protocols, { isExhaustive });
    if (report.readFailure !== 'noResponse') this.missingEssentialKinds.delete(kind);
    if (report.readFailure === null && report.hasIgnoredProtocol) this.hasIgnoredProtocol = true;

    const isTransient =
      report.readFailure === 'malformed' || (report.readFailure === 'noResponse' && isExpected);
    return isTransient ? readMakerFaults(channel, protocols, { isExhaustive: true }) : report;
  }

  private async getEmissionReport(sourceId: number | null): Promise<EmissionReport | undefined> {
    if (sourceId === null) return undefined;
    this.emissionReports ??= await readEmissionFaults(this.car.connection);
    return this.emissionReports.get(sourceId);
  }
}

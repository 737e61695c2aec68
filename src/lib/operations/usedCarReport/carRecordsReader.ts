import { estimateVinResponseLength } from '../../catalog/usedCarReport/vinModules';
import type { ModuleLocation } from '../../db/modules';
import type { ScanModule } from '../../db/scans';
import { groupBy } from '../../groupBy';
import { LinkError } from '../../protocol/errors';
import type { ConnectedCar } from '../connection/connectedCar';
import { detectIgnition } from '../connection/readVehicleState';
import { findScanModule } from '../diagnostics/faultRules';
import { createScanDraft, readAllModules, type ScanDraft } from '../diagnostics/readAllModules';
import { readMakerFreezeFrame } from '../diagnostics/readFreezeFrames';
import { readIdentification } from '../diagnostics/readIdentification';
import type { LiveParameter, ParameterReading } from '../liveData/liveParameter';
import { findReading, readParameters, type ReadOptions } from '../liveData/readParameters';
import { resolveParameters } from '../liveData/resolveParameters';
import type { CarRecords } from './carRecords';
import { CHECKED_QUANTITIES } from './evaluateRecords';
import { getModuleReference } from './evidence';
import { repeatUnansweredReads } from './repeatUnansweredReads';

/** The fraction of the progress that the scan of all addresses takes. */
const SCAN_PROGRESS_FRACTION = 0.95;

export interface CheckProgress {
  /** From 0 to 1. */
  fraction: number;
  /** Undefined while addresses without a known module are tried. */
  currentModule: ScanModule | undefined;
  records: CarRecords;
}

export interface ReadRecordsRequest extends ConnectedCar {
  /** Modules that have answered on this car before. */
  knownLocations: readonly ModuleLocation[];
  signal?: AbortSignal;
  onProgress?: (progress: CheckProgress) => void;
}

/** An odometer gets one reading for each layout, from one request, so that none is discarded. */
function splitLayouts(parameter: LiveParameter): LiveParameter[] {
  if (parameter.quantity !== 'odometer') return [parameter];
  return parameter.layouts.map((layout) => ({ ...parameter, layouts: [layout] }));
}

/** Reads a car once, with read-only requests. `getRecords` also works after a failure. */
export class CarRecordsReader {
  private readonly scanDraft: ScanDraft;
  private readonly vins: CarRecords['vins'] = [];
  private readonly faultMileages: CarRecords['faultMileages'] = [];
  private readonly readings: ParameterReading[] = [];
  private pendingParameters: LiveParameter[] = [];
  private adapterVoltage: number | null = null;
  private outcome: CarRecords['outcome'] = 'interrupted';

  constructor(private readonly request: ReadRecordsRequest) {
    this.scanDraft = createScanDraft(request);
  }

  getRecords(): CarRecords {
    return {
      outcome: this.outcome,
      fuel: this.request.vehicle.fuel,
      scan: this.scanDraft.scan,
      vins: [...this.vins],
      faultMileages: [...this.faultMileages],
      readings: [...this.readings],
      pendingQuantities: this.pendingParameters.map(({ quantity }) => quantity),
      adapterVoltage: this.adapterVoltage,
    };
  }

  /** Resolves also after an abort. Rejects when the link fails or the ignition is switched off. */
  async readCar(): Promise<void> {
    const { request } = this;
    const parameters = await resolveParameters(request, ({ quantity }) =>
      CHECKED_QUANTITIES.includes(quantity),
    );
    this.pendingParameters = parameters.flatMap(splitLayouts);

    await readAllModules(this.scanDraft, {
      ...request,
      shouldSearch: true,
      onModuleAnswered: (module) => this.readModuleDetails(module),
      onProgress: ({ fraction, scan, currentAddress }) =>
        request.onProgress?.({
          fraction: fraction * SCAN_PROGRESS_FRACTION,
          currentModule: findScanModule(scan, currentAddress),
          records: this.getRecords(),
        }),
    });
    if (!this.isAborted()) await this.readRemainingValues();
    this.outcome = this.isAborted() ? 'cancelled' : 'finished';
  }

  private isAborted(): boolean {
    return this.request.signal?.aborted ?? false;
  }

  private async readModuleDetails(module: ScanModule): Promise<void> {
    const car = repeatUnansweredReads(this.request);
    const { vin } = await readIdentification(car, module, ['vin'], {
      expectedResponseLength: estimateVinResponseLength(this.scanDraft.scan.family, module.kind),
    });
    if (vin) this.vins.push({ module: getModuleReference(module), vin });

    const parameters = this.pendingParameters.filter(
      (parameter) => parameter.module.address === module.address,
    );
    await this.readValues(car, parameters, { isExhaustive: true });

    for (const fault of module.faults) {
      if (this.isAborted()) return;
      const { mileageKm } = await readMakerFreezeFrame(car, module, fault);
      if (mileageKm !== undefined) {
        this.faultMileages.push({ module: getModuleReference(module), mileageKm });
      }
    }
  }

  private async readValues(
    car: ConnectedCar,
    parameters: LiveParameter[],
    options?: ReadOptions,
  ): Promise<void> {
    const { signal } = this.request;
    const readings = await readParameters(car, parameters, { ...options, signal });
    this.readings.push(...readings);
    if (this.isAborted()) return;
    this.pendingParameters = this.pendingParameters.filter(
      (pending) => !parameters.includes(pending),
    );
  }

  /** Covers an engine's second address, and modules that give values but no fault list. */
  private async readRemainingValues(): Promise<void> {
    const { connection } = this.request;
    const groups = groupBy(this.pendingParameters, ({ module }) => module.address);
    for (const parameters of groups) await this.readValues(this.request, parameters);
    // Silence with the ignition off must not count as "the car does not report it".
    if (groups.length > 0 && !(await detectIgnition(connection))) {
      throw new LinkError('ignitionOff', 'No module answers at the end of the used-car check');
    }
    if (!findReading(this.readings, 'batteryVoltage')) {
      this.adapterVoltage = await connection.driver.readSupplyVoltage();
    }
  }
}

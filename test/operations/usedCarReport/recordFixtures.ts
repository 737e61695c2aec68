import type { ModuleKind } from '@/lib/catalog/diagnostics/moduleKinds';
import { QUANTITIES, type QuantityId } from '@/lib/catalog/liveData/quantities';
import type { Fault } from '@/lib/db/faults';
import type { Scan, ScanModule } from '@/lib/db/scans';
import { createFault } from '@/lib/operations/diagnostics/createFault';
import { createSkippedModule } from '@/lib/operations/diagnostics/moduleReader';
import type { ParameterReading } from '@/lib/operations/liveData/liveParameter';
import type { CarRecords } from '@/lib/operations/usedCarReport/carRecords';

export function createModule(kind: ModuleKind, overrides: Partial<ScanModule> = {}): ScanModule {
  const location = { address: kind, kind, canAddress: null, emissionSourceId: null };
  return { ...createSkippedModule(location), readFailure: null, ...overrides };
}

export function createStoredFault(code: string, overrides: Partial<Fault> = {}): Fault {
  return createFault({
    code,
    numbering: 'sae',
    failureType: null,
    status: 'stored',
    isStatusReported: true,
    isLampRequested: false,
    ...overrides,
  });
}

export function createReading(quantity: QuantityId, value: number): ParameterReading {
  return {
    ...QUANTITIES[quantity],
    id: quantity,
    quantity,
    module: createModule('engine'),
    service: 'did',
    identifier: 0,
    layouts: [],
    value,
    resolution: 1,
  };
}

interface RecordOptions extends Partial<CarRecords>, Partial<Pick<Scan, 'modules' | 'limitation'>> {
  values?: Partial<Record<QuantityId, number>>;
}

export function createRecords(options: RecordOptions = {}): CarRecords {
  const {
    values = {},
    modules = [createModule('engine')],
    limitation = null,
    ...overrides
  } = options;
  return {
    outcome: 'finished',
    fuel: null,
    scan: {
      id: '',
      vehicleId: '',
      startedAt: 0,
      family: 'vag',
      outcome: 'finished',
      previousScanId: null,
      limitation,
      modules,
    },
    vins: [],
    faultMileages: [],
    readings: Object.entries(values).map(([quantity, value]) =>
      createReading(quantity as QuantityId, value),
    ),
    pendingQuantities: [],
    adapterVoltage: null,
    ...overrides,
  };
}

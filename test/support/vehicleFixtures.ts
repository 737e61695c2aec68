import { saveHistoryEntry } from '@/lib/db/historyEntries';
import type { ScanSummary } from '@/lib/db/scans';
import type { SqlExecutor } from '@/lib/db/sqlExecutor';
import { insertVehicle, type Vehicle } from '@/lib/db/vehicles';

import { DEFAULT_SCENARIO } from '../../dev/scenario/scenario';
import { CARS, type CarId } from '../simulator/cars';

/** A 2018 Golf diesel without a VIN, unless `overrides` says otherwise. */
export function createVehicle(overrides: Partial<Vehicle> = {}): Vehicle {
  return {
    id: 'vehicle-1',
    nickname: 'Daily Golf',
    make: 'volkswagen',
    model: 'Golf',
    year: 2018,
    engine: '2.0 TDI',
    fuel: 'diesel',
    registration: null,
    vin: null,
    createdAt: Date.UTC(2026, 0, 1),
    ...overrides,
  };
}

/** A saved vehicle with the profile and the VIN of the simulated car `carId`. */
export function createVehicleForCar(
  carId: CarId = DEFAULT_SCENARIO.car,
  overrides: Partial<Vehicle> = {},
) {
  const { profile, vin } = CARS[carId];
  return createVehicle({
    ...profile,
    vin,
    nickname: `Daily ${profile.model}`,
    engine: null,
    ...overrides,
  });
}

/** Inserts `createVehicle(overrides)` and returns it. */
export async function insertTestVehicle(executor: SqlExecutor, overrides: Partial<Vehicle> = {}) {
  const vehicle = createVehicle(overrides);
  await insertVehicle(executor, vehicle);
  return vehicle;
}

/** Inserts only the history entry of a scan. By default it is complete and has no faults. */
export function insertScanEntry(
  executor: SqlExecutor,
  vehicleId: string,
  { createdAt = Date.now(), ...summary }: Partial<ScanSummary> & { createdAt?: number } = {},
) {
  return saveHistoryEntry(executor, {
    id: `scan-${vehicleId}-${createdAt}`,
    vehicleId,
    kind: 'scan',
    createdAt,
    summary: {
      faultCount: 0,
      clearedFaultCount: 0,
      newFaultCount: null,
      isComplete: true,
      ...summary,
    },
  });
}

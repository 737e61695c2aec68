import { randomUUID } from 'node:crypto';

import type { Scan } from '@/lib/db/scans';
import { clearFaults, type ClearRequest } from '@/lib/operations/diagnostics/clearFaults';
import { scanModules, type ScanRequest } from '@/lib/operations/diagnostics/scanModules';

import type { CarId } from '../simulator/cars';
import { connectSimulatedCar, type SimulationOptions } from './connectSimulatedCar';
import { createMemoryDatabase } from './memoryDatabase';
import { createVehicleForCar, insertTestVehicle } from './vehicleFixtures';

export type DiagnosisOptions = Omit<SimulationOptions, 'car'> & { car?: CarId };

/** A saved vehicle that is connected to its simulated car, with scan and clear on virtual time. */
export async function prepareDiagnosis(options: DiagnosisOptions = {}) {
  const simulation = await connectSimulatedCar(options);
  const { clock, connection } = simulation;
  const database = await createMemoryDatabase();
  const vehicle = await insertTestVehicle(database, createVehicleForCar(options.car ?? 'golf'));
  const context = { database, clock, createUuid: randomUUID };
  const request = { connection, vehicle };

  const runScan = (overrides: Partial<ScanRequest> = {}) =>
    clock.runUntilSettled(scanModules(context, { ...request, ...overrides }));
  const runClear = (scan: Scan, addresses: string[], overrides: Partial<ClearRequest> = {}) =>
    clock.runUntilSettled(
      clearFaults(context, {
        ...request,
        scan,
        addresses,
        entitlement: { pro: true },
        ...overrides,
      }),
    );
  return { ...simulation, database, vehicle, context, request, runScan, runClear };
}

export function getModule(scan: Scan, address: string) {
  const module = scan.modules.find((candidate) => candidate.address === address);
  if (!module) throw new Error(`scan has no module with address ${address}`);
  return module;
}

import { randomUUID } from 'node:crypto';

import type { SettingValue } from '@/lib/catalog/coding/settingDefinition';
import { findSetting } from '@/lib/catalog/coding/settings';
import { listBackups, type Backup } from '@/lib/db/backups';
import type { Database } from '@/lib/db/database';
import { listRecentWrites } from '@/lib/db/historyEntries';
import type { Vehicle } from '@/lib/db/vehicles';
import { listOpenRows } from '@/lib/db/writeJournal';
import { readSettings } from '@/lib/operations/coding/readSettings';
import { resolveOpenWrites } from '@/lib/operations/coding/openWrites';
import { restoreBackup } from '@/lib/operations/coding/restoreBackup';
import { undoWrite } from '@/lib/operations/coding/undoWrite';
import type { WriteRequest } from '@/lib/operations/coding/writeRequest';
import { writeSetting, type SettingWriteRequest } from '@/lib/operations/coding/writeSetting';

import type { CarId } from '../simulator/cars';
import { createSimulation, type SimulationOptions } from './connectSimulatedCar';
import { createMemoryDatabase } from './memoryDatabase';
import { createVehicleForCar, insertTestVehicle } from './vehicleFixtures';

interface CodingOptions extends Omit<SimulationOptions, 'car' | 'database'> {
  car?: CarId;
  database?: Database;
  vehicle?: Partial<Vehicle>;
  /** Runs before the first connection. */
  prepareCar?: (car: ReturnType<typeof createSimulation>['car']) => void;
}

/** Security access, and the UDS and KWP2000 write services. */
const WRITE_REQUEST_PATTERN = /^(27|2E|3B)/;

export function getSetting(settingId: string) {
  const setting = findSetting(settingId);
  if (!setting) throw new Error(`The catalog has no setting with id ${settingId}`);
  return setting;
}

/** A saved vehicle that is connected to its simulated car, with the write operations on virtual time. */
export async function prepareCoding(options: CodingOptions = {}) {
  const database = options.database ?? (await createMemoryDatabase());
  const simulation = createSimulation({ link: 'instant', ...options, database });
  const { clock, car } = simulation;
  options.prepareCar?.(car);
  const vehicle = await insertTestVehicle(
    database,
    createVehicleForCar(options.car, options.vehicle),
  );
  const context = { database, clock, createUuid: randomUUID };
  const request: WriteRequest = {
    connection: await simulation.connect(),
    vehicle,
    confirmations: ['notReady', 'sameCar'],
  };

  async function getFirstBackup() {
    const backup = (await listBackups(database, vehicle.id)).at(-1);
    if (!backup) throw new Error(`Vehicle ${vehicle.id} has no backup`);
    return backup;
  }

  /** Time passes first, so that history entries have distinct timestamps on an instant link. */
  async function runOperation<Result>(operation: () => Promise<Result>) {
    await clock.advanceTime(1);
    return clock.runUntilSettled(operation());
  }

  return {
    ...simulation,
    database,
    vehicle,
    context,
    request,
    getFirstBackup,
    listBackups: () => listBackups(database, vehicle.id),
    listOpenRows: () => listOpenRows(database, vehicle.id),
    /** The oldest first. */
    listWrites: async () => (await listRecentWrites(database, vehicle.id, 100)).reverse(),
    listSentWrites: () =>
      car.ecus
        .flatMap(({ requestLog }) => requestLog)
        .filter((hex) => WRITE_REQUEST_PATTERN.test(hex)),
    runRead: () => runOperation(() => readSettings(request)),
    runWrite: (
      settingId: string,
      value: SettingValue,
      overrides: Partial<SettingWriteRequest> = {},
    ) =>
      runOperation(() =>
        writeSetting(context, {
          ...request,
          entitlement: { pro: true },
          setting: getSetting(settingId),
          value,
          ...overrides,
        }),
      ),
    /** Restores the first backup by default. */
    runRestore: (backup?: Backup) =>
      runOperation(async () =>
        restoreBackup(context, { ...request, backup: backup ?? (await getFirstBackup()) }),
      ),
    runUndo: (writeId = '') => runOperation(() => undoWrite(context, { ...request, writeId })),
    /** Makes a new connection, and resolves to the ids of the writes that raise the restore prompt. */
    reconnectCar: async () => {
      simulation.transport.dropLink();
      request.connection = await simulation.connect();
      return runOperation(() => resolveOpenWrites(context, request));
    },
  };
}

export type CodingFixture = Awaited<ReturnType<typeof prepareCoding>>;

import type { Database } from '@/lib/db/database';
import { listVehicles } from '@/lib/db/vehicles';
import { SUPPORT_DIRECTORY_NAME } from '@/lib/device/fileService';
import { prepareExport } from '@/lib/documents/exportEntry';
import { createLocalizer } from '@/lib/i18n/localizer';
import { deleteVehicleData } from '@/lib/operations/garage/deleteVehicleData';
import { saveVehicle } from '@/lib/operations/garage/saveVehicle';
import { discoverParameters } from '@/lib/operations/liveData/discoverParameters';
import { METRIC_UNITS } from '@/lib/units/regionalUnits';

import { FakeFileService } from '../../../dev/standIns/fakeFileService';
import { FakeMailService } from '../../../dev/standIns/fakeMailService';
import { prepareCoding } from '../../support/codingFixture';
import { getLatestEntry, recordHistory, recordProcedure } from '../../support/historyFixture';
import { createMemoryDatabase, readAllTables } from '../../support/memoryDatabase';
import { insertTestVehicle } from '../../support/vehicleFixtures';

const VIN_DID = 0xf190;

/** Tables whose rows belong to no vehicle. */
const SHARED_TABLE_NAMES = ['adapters'];

interface Storage {
  database: Database;
  files: FakeFileService;
}

async function createStorage(): Promise<Storage> {
  return { database: await createMemoryDatabase(), files: new FakeFileService() };
}

/** Uses every feature that stores data on a Golf with `vin`, which is also the vehicle's id. */
async function fillStorage({ database, files }: Storage, vin: string) {
  const vinHex = Buffer.from(vin).toString('hex');
  const golf = await recordHistory({
    database,
    vehicle: { id: vin, vin },
    prepareCar(car) {
      car.getEcu('engine').forceResponse('0902', `490201${vinHex}`);
      car.ecus.forEach((ecu) => ecu.dataIdentifiers.set(VIN_DID, vinHex));
      car.getEcu('infotainment').forceResponse('2704', 0x35);
    },
  });
  const { clock } = golf;
  await golf.runWrite('vagMqb.infotainment.startScreen', 'gti');
  await clock.runUntilSettled(discoverParameters(database, golf.request));
  await recordProcedure(golf, 'parkingBrakeOpen');

  const services = { database, files, mail: new FakeMailService() };
  const localizer = createLocalizer({ language: 'en', units: METRIC_UNITS, clock });
  const scanEntry = await getLatestEntry(golf, 'scan');
  await prepareExport(services, localizer, scanEntry.id, 'pdf');
}

async function readStorage({ database, files }: Storage) {
  return { tables: await readAllTables(database), fileUris: [...files.contentsByUri.keys()] };
}

describe('with two vehicles that have used every feature', () => {
  const KEPT_VIN = 'WVWZZZAUZJW111111';
  const DELETED_VIN = 'WVWZZZAUZJW222222';
  type StorageState = Awaited<ReturnType<typeof readStorage>>;
  let withKeptVehicle: StorageState;
  let withBothVehicles: StorageState;
  let afterDeletion: StorageState;

  beforeAll(async () => {
    const storage = await createStorage();
    await fillStorage(storage, KEPT_VIN);
    withKeptVehicle = await readStorage(storage);
    await fillStorage(storage, DELETED_VIN);
    withBothVehicles = await readStorage(storage);
    await deleteVehicleData(storage, DELETED_VIN);
    afterDeletion = await readStorage(storage);
  });

  // A new table fails this test until `fillStorage` runs the operation that writes to it.
  test('each vehicle has rows in every table that is not shared', () => {
    const unfilledTableNames = Object.entries(withKeptVehicle.tables)
      .filter(
        ([name, rows]) =>
          rows.length === 0 || rows.length === withBothVehicles.tables[name]?.length,
      )
      .map(([name]) => name);
    expect(unfilledTableNames).toEqual(SHARED_TABLE_NAMES);
  });

  test('deleting one leaves exactly the rows of the other', () => {
    expect(afterDeletion.tables).toEqual(withKeptVehicle.tables);
  });

  test('deleting one leaves exactly the file of the other', () => {
    expect(withBothVehicles.fileUris).toHaveLength(2);
    expect(afterDeletion.fileUris).toEqual([expect.stringContaining(KEPT_VIN)]);
  });
});

test('no row keeps a VIN that was removed from the vehicle before its deletion', async () => {
  const storage = await createStorage();
  const { context, vehicle } = await prepareCoding({ database: storage.database });
  await saveVehicle(context, vehicle.id, { ...vehicle, vin: null });
  await deleteVehicleData(storage, vehicle.id);
  expect(Object.values(await readAllTables(storage.database)).flat()).toEqual([]);
});

test('the support log, which can hold the VIN, is deleted with a vehicle', async () => {
  const storage = await createStorage();
  const location = { directoryName: SUPPORT_DIRECTORY_NAME, fileName: 'adapter-log.txt' };
  await storage.files.writeTextFile(location, '0902');
  await deleteVehicleData(storage, 'vehicle-1');
  expect(storage.files.contentsByUri.size).toBe(0);
});

test('the vehicle stays listed when its files cannot be deleted', async () => {
  const storage = await createStorage();
  const vehicle = await insertTestVehicle(storage.database);
  jest.spyOn(storage.files, 'deleteDirectory').mockRejectedValue(new Error('EACCES'));
  await expect(deleteVehicleData(storage, vehicle.id)).rejects.toThrow('EACCES');
  expect(await listVehicles(storage.database)).toHaveLength(1);
});

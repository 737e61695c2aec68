import { randomUUID } from 'node:crypto';

import { listBackups } from '@/lib/db/backups';
import { createDatabase } from '@/lib/db/database';
import { listHistoryPage } from '@/lib/db/historyEntries';
import type { SqlExecutor } from '@/lib/db/sqlExecutor';
import { listVehicles } from '@/lib/db/vehicles';
import { systemClock } from '@/lib/device/clock';
import { loadDocument } from '@/lib/documents/loadDocument';
import { renderText } from '@/lib/documents/renderText';
import { createLocalizer } from '@/lib/i18n/localizer';
import { resolveOpenWrites } from '@/lib/operations/coding/openWrites';
import { restoreBackup } from '@/lib/operations/coding/restoreBackup';
import { METRIC_UNITS } from '@/lib/units/regionalUnits';

import { connectSimulatedCar } from '../support/connectSimulatedCar';
import { createMemoryDatabase, readAllTables } from '../support/memoryDatabase';
import { FIXTURE_VERSIONS, openSchemaFixture, STORED_VEHICLE_ID } from '../support/schemaFixtures';
import { createVehicleForCar } from '../support/vehicleFixtures';

const CODING_DID = 0x0600;

async function migrateFixture(version: number) {
  const connection = await openSchemaFixture(version);
  const storedTables = await readAllTables(connection);
  return { storedTables, database: createDatabase(() => Promise.resolve(connection)) };
}

function readSchema(executor: SqlExecutor) {
  return executor.selectRows('SELECT name, sql FROM sqlite_master ORDER BY name');
}

describe.each(FIXTURE_VERSIONS)('a database of schema version %i', (version) => {
  it('has rows in every table', async () => {
    const { storedTables } = await migrateFixture(version);

    expect(Object.values(storedTables)).not.toContainEqual([]);
  });

  it('keeps every row', async () => {
    const { database, storedTables } = await migrateFixture(version);

    expect(await readAllTables(database)).toMatchObject(storedTables);
  });

  // This fails when a released migration has been edited.
  it('gets the schema of a new installation', async () => {
    const { database } = await migrateFixture(version);

    expect(await readSchema(database)).toEqual(await readSchema(await createMemoryDatabase()));
  });

  it('lists its vehicle with the last scan', async () => {
    const { database } = await migrateFixture(version);

    expect(await listVehicles(database)).toMatchObject([
      { nickname: "Żaneta's Golf", lastScan: { summary: { faultCount: 3 } } },
    ]);
  });
});

describe('the JSON columns of schema version 7', () => {
  async function connectStoredVehicle() {
    const { database } = await migrateFixture(7);
    const { car, clock, connection } = await connectSimulatedCar({ link: 'instant' });
    const vehicle = createVehicleForCar('golf', { id: STORED_VEHICLE_ID });
    const context = { database, clock, createUuid: randomUUID };
    return { car, clock, context, request: { connection, vehicle, confirmations: [] } };
  }

  it.each([
    ['scan', 'P0401'],
    ['write', 'Lap timer'],
    ['procedure', 'Service reset: inspection'],
    ['snapshot', '88'],
    ['usedCarCheck', 'Mileage'],
  ] as const)('give the export of a %s', async (kind, expectedText) => {
    const { database } = await migrateFixture(7);
    const localizer = createLocalizer({ language: 'en', units: METRIC_UNITS, clock: systemClock });
    const { entries } = await listHistoryPage(
      database,
      { vehicleId: STORED_VEHICLE_ID, kind },
      null,
    );

    const documents = await Promise.all(
      entries.map((entry) => loadDocument(database, localizer, entry)),
    );

    expect(documents.map(renderText).join()).toContain(expectedText);
  });

  it('give a backup that restores', async () => {
    const { car, clock, context, request } = await connectStoredVehicle();
    const records = car.getEcu('cluster').dataIdentifiers;
    const expectedHex = records.getHex(CODING_DID);
    records.set(CODING_DID, '00'.repeat(20));

    for (const backup of await listBackups(context.database, STORED_VEHICLE_ID)) {
      await clock.runUntilSettled(restoreBackup(context, { ...request, backup }));
    }

    expect(records.getHex(CODING_DID)).toBe(expectedHex);
  });

  it('give the restore prompt of an unfinished write', async () => {
    const { clock, context, request } = await connectStoredVehicle();

    expect(await clock.runUntilSettled(resolveOpenWrites(context, request))).toHaveLength(1);
  });
});

import { randomUUID } from 'node:crypto';

import { listVehicles } from '@/lib/db/vehicles';
import { systemClock } from '@/lib/device/clock';
import { saveVehicle } from '@/lib/operations/garage/saveVehicle';

import { prepareCoding } from '../../support/codingFixture';
import { createMemoryDatabase } from '../../support/memoryDatabase';
import { createVehicle } from '../../support/vehicleFixtures';

const VIN = 'WVWZZZAUZJW000001';

async function createContext() {
  return { database: await createMemoryDatabase(), clock: systemClock, createUuid: randomUUID };
}

describe('saveVehicle', () => {
  it('accepts several vehicles without a VIN', async () => {
    const context = await createContext();

    await saveVehicle(context, null, createVehicle());
    await saveVehicle(context, null, createVehicle());

    expect(await listVehicles(context.database)).toHaveLength(2);
  });

  it('rejects the VIN of another vehicle', async () => {
    const context = await createContext();
    await saveVehicle(context, null, createVehicle({ vin: VIN }));

    await expect(saveVehicle(context, null, createVehicle({ vin: VIN }))).rejects.toMatchObject({
      reason: 'vinDuplicate',
    });
  });

  it('updates a vehicle that keeps its VIN', async () => {
    const context = await createContext();
    const id = await saveVehicle(context, null, createVehicle({ vin: VIN }));

    await saveVehicle(context, id, createVehicle({ vin: VIN, nickname: 'Renamed' }));

    expect(await listVehicles(context.database)).toMatchObject([{ id, nickname: 'Renamed' }]);
  });
});

describe('a vehicle with a backup', () => {
  async function prepareBackup() {
    const coding = await prepareCoding();
    await coding.runWrite('vagMqb.cluster.lapTimer', 'on');
    return coding;
  }

  it.each([VIN, null])('refuses the new vin %s', async (vin) => {
    const { context, vehicle } = await prepareBackup();

    await expect(saveVehicle(context, vehicle.id, { ...vehicle, vin })).rejects.toMatchObject({
      reason: 'vinHasBackups',
    });
  });

  it('keeps the backup when the model changes', async () => {
    const { context, vehicle, listBackups } = await prepareBackup();

    await saveVehicle(context, vehicle.id, { ...vehicle, model: 'Passat' });

    expect(await listBackups()).toHaveLength(1);
  });
});

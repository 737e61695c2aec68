import { findSelectedIds, saveSelectedIds } from '@/lib/db/liveParameters';
import { findSnapshot } from '@/lib/db/snapshots';
import { deleteVehicle, listVehicles } from '@/lib/db/vehicles';
import { listConfirmedGroups } from '@/lib/operations/garage/listConfirmedGroups';
import { loadSupportedParameters } from '@/lib/operations/liveData/discoverParameters';
import {
  listParameterChoices,
  loadSelectedIds,
  selectPresetIds,
} from '@/lib/operations/liveData/parameterSelection';
import type { ReadOptions } from '@/lib/operations/liveData/readParameters';
import { saveSnapshot } from '@/lib/operations/liveData/saveSnapshot';

import type { CarId } from '../../simulator/cars';
import { connectLiveCar, STANDARD_IDS } from '../../support/liveCar';
import { createMemoryDatabase } from '../../support/memoryDatabase';
import { insertTestVehicle } from '../../support/vehicleFixtures';

async function connectSavedCar(car: CarId = 'golf') {
  const simulation = await connectLiveCar({ car });
  const { clock, liveCar } = simulation;
  const database = await createMemoryDatabase();
  await insertTestVehicle(database, liveCar.vehicle);
  return {
    ...simulation,
    database,
    loadSupported: (options?: ReadOptions) =>
      clock.runUntilSettled(loadSupportedParameters(database, liveCar, options)),
    loadSelected: () => clock.runUntilSettled(loadSelectedIds(database, liveCar)),
  };
}

describe('discovery', () => {
  test('a second load sends nothing', async () => {
    const { transport, loadSupported } = await connectSavedCar();
    const parameters = await loadSupported();
    const commandCount = transport.commandLog.length;
    expect(await loadSupported()).toEqual(parameters);
    expect(transport.commandLog).toHaveLength(commandCount);
  });

  test('an edited make discards the stored result', async () => {
    const { liveCar, loadSupported } = await connectSavedCar();
    await loadSupported();
    liveCar.vehicle.make = 'other';
    expect((await loadSupported()).filter(({ id }) => !id.startsWith('obd.'))).toEqual([]);
  });

  test('an aborted pass is not stored', async () => {
    const { loadSupported } = await connectSavedCar();
    const controller = new AbortController();
    const partial = await loadSupported({
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });
    expect((await loadSupported()).length).toBeGreaterThan(partial.length);
  });

  test('a pass during which the ignition is switched off fails', async () => {
    const { car, loadSupported } = await connectSavedCar();
    const loading = loadSupported({ onProgress: () => car.setState({ isIgnitionOn: false }) });
    await expect(loading).rejects.toMatchObject({ code: 'ignitionOff' });
  });
});

describe('selection', () => {
  test('the first selection is the overview of this car', async () => {
    const { loadSelected } = await connectSavedCar();
    expect(await loadSelected()).toEqual([
      'obd.0C.engineSpeed',
      'obd.70.boostPressure',
      'obd.42.batteryVoltage',
      'obd.05.coolantTemperature',
      '7E0.114F.sootMass',
    ]);
  });

  test('a selection confirms live data in the compatibility check', async () => {
    const { database, loadSelected } = await connectSavedCar();
    await loadSelected();
    expect((await listVehicles(database)).map(listConfirmedGroups)).toEqual([['liveData']]);
  });

  test('an emptied selection stays empty', async () => {
    const { database, liveCar, loadSelected } = await connectSavedCar();
    await saveSelectedIds(database, liveCar.vehicle.id, []);
    expect(await loadSelected()).toEqual([]);
  });

  test('no selection is stored while the ignition is off', async () => {
    const { car, database, liveCar, loadSelected } = await connectSavedCar('leaf');
    car.setState({ isIgnitionOn: false });
    await expect(loadSelected()).rejects.toMatchObject({ code: 'ignitionOff' });
    expect(await findSelectedIds(database, liveCar.vehicle.id)).toBeNull();
  });

  test('a petrol car has no DPF preset', async () => {
    const { loadSupported } = await connectSavedCar('f150');
    expect(selectPresetIds('dpf', await loadSupported())).toEqual([]);
  });

  test('a quantity is offered once for each module', async () => {
    const { loadSupported } = await connectSavedCar();
    const odometers = listParameterChoices(await loadSupported(), []).filter(
      ({ quantity }) => quantity === 'odometer',
    );
    expect(odometers.map(({ moduleKind }) => moduleKind)).toEqual([
      'engine',
      'transmission',
      'instruments',
    ]);
  });
});

describe('snapshot', () => {
  async function saveAfterPause(pauseMs = 0) {
    const { clock, database, liveCar, resolveIds } = await connectSavedCar();
    const parameters = await resolveIds(STANDARD_IDS);
    const timeMs = clock.getMonotonicTimeMs();
    const sampledAt = clock.getTimeMs();
    await clock.advanceTime(pauseMs);
    await saveSnapshot(
      { database, clock, createUuid: () => 'snapshot-1' },
      liveCar.vehicle.id,
      parameters,
      {
        'obd.0C.engineSpeed': { samples: [{ timeMs, value: 0 }], lastValue: 0 },
        'obd.05.coolantTemperature': { samples: [{ timeMs, value: null }], lastValue: 88 },
      },
    );
    return { database, sampledAt, vehicleId: liveCar.vehicle.id };
  }

  test('holds current values only', async () => {
    const { database } = await saveAfterPause();
    expect((await findSnapshot(database, 'snapshot-1'))?.values).toEqual([
      {
        paramId: 'obd.0C.engineSpeed',
        quantity: 'engineSpeed',
        moduleKind: 'engine',
        value: 0,
        unit: 'rpm',
      },
    ]);
  });

  test('is entered in the history at the time of its samples', async () => {
    const { database, sampledAt } = await saveAfterPause(90_000);
    expect(await database.selectRows('SELECT kind, created_at FROM history_entries')).toEqual([
      { kind: 'snapshot', created_at: sampledAt },
    ]);
  });

  test('is deleted with its vehicle', async () => {
    const { database, vehicleId } = await saveAfterPause();
    await deleteVehicle(database, vehicleId);
    expect(await findSnapshot(database, 'snapshot-1')).toBeNull();
  });
});

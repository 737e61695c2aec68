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
import { prepareLiveData, STANDARD_IDS } from '../../support/liveDataFixture';
import { createMemoryDatabase } from '../../support/memoryDatabase';
import { insertTestVehicle } from '../../support/vehicleFixtures';

async function connectSavedCar(car: CarId = 'golf') {
  const simulation = await prepareLiveData({ car });
  const { clock, connectedVehicle } = simulation;
  const database = await createMemoryDatabase();
  await insertTestVehicle(database, connectedVehicle.vehicle);
  return {
    ...simulation,
    database,
    loadParameters: (options?: ReadOptions) =>
      clock.runUntilSettled(loadSupportedParameters(database, connectedVehicle, options)),
    loadSelection: () => clock.runUntilSettled(loadSelectedIds(database, connectedVehicle)),
  };
}

describe('discovery', () => {
  test('a second load sends nothing', async () => {
    const { transport, loadParameters } = await connectSavedCar();
    const parameters = await loadParameters();
    const commandCount = transport.commandLog.length;
    expect(await loadParameters()).toEqual(parameters);
    expect(transport.commandLog).toHaveLength(commandCount);
  });

  test('an edited make discards the stored result', async () => {
    const { connectedVehicle, loadParameters } = await connectSavedCar();
    await loadParameters();
    connectedVehicle.vehicle.make = 'other';
    expect((await loadParameters()).filter(({ id }) => !id.startsWith('obd.'))).toEqual([]);
  });

  test('an aborted pass is not stored', async () => {
    const { loadParameters } = await connectSavedCar();
    const controller = new AbortController();
    const partial = await loadParameters({
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });
    expect((await loadParameters()).length).toBeGreaterThan(partial.length);
  });

  test('a pass during which the ignition is switched off fails', async () => {
    const { car, loadParameters } = await connectSavedCar();
    const loading = loadParameters({ onProgress: () => car.setState({ isIgnitionOn: false }) });
    await expect(loading).rejects.toMatchObject({ code: 'ignitionOff' });
  });
});

describe('selection', () => {
  test('the first selection is the overview of this car', async () => {
    const { loadSelection } = await connectSavedCar();
    expect(await loadSelection()).toEqual([
      'obd.0C.engineSpeed',
      'obd.70.boostPressure',
      'obd.42.batteryVoltage',
      'obd.05.coolantTemperature',
      '7E0.114F.sootMass',
    ]);
  });

  test('a selection confirms live data in the compatibility check', async () => {
    const { database, loadSelection } = await connectSavedCar();
    await loadSelection();
    expect((await listVehicles(database)).map(listConfirmedGroups)).toEqual([['liveData']]);
  });

  test('an emptied selection stays empty', async () => {
    const { database, connectedVehicle, loadSelection } = await connectSavedCar();
    await saveSelectedIds(database, connectedVehicle.vehicle.id, []);
    expect(await loadSelection()).toEqual([]);
  });

  test('no selection is stored while the ignition is off', async () => {
    const { car, database, connectedVehicle, loadSelection } = await connectSavedCar('leaf');
    car.setState({ isIgnitionOn: false });
    await expect(loadSelection()).rejects.toMatchObject({ code: 'ignitionOff' });
    expect(await findSelectedIds(database, connectedVehicle.vehicle.id)).toBeNull();
  });

  test('a petrol car has no DPF preset', async () => {
    const { loadParameters } = await connectSavedCar('f150');
    expect(selectPresetIds('dpf', await loadParameters())).toEqual([]);
  });

  test('a quantity is offered once for each module', async () => {
    const { loadParameters } = await connectSavedCar();
    const odometers = listParameterChoices(await loadParameters(), []).filter(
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
  async function saveSnapshotAfterPause(pauseMs = 0) {
    const { clock, database, connectedVehicle, resolveIds } = await connectSavedCar();
    const parameters = await resolveIds(STANDARD_IDS);
    const timeMs = clock.getMonotonicTimeMs();
    const sampledAt = clock.getTimeMs();
    await clock.advanceTime(pauseMs);
    await saveSnapshot(
      { database, clock, createUuid: () => 'snapshot-1' },
      connectedVehicle.vehicle.id,
      parameters,
      {
        'obd.0C.engineSpeed': { samples: [{ timeMs, value: 0 }], lastValue: 0 },
        'obd.05.coolantTemperature': { samples: [{ timeMs, value: null }], lastValue: 88 },
      },
    );
    return { database, sampledAt, vehicleId: connectedVehicle.vehicle.id };
  }

  test('holds current values only', async () => {
    const { database } = await saveSnapshotAfterPause();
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
    const { database, sampledAt } = await saveSnapshotAfterPause(90_000);
    expect(await database.selectRows('SELECT kind, created_at FROM history_entries')).toEqual([
      { kind: 'snapshot', created_at: sampledAt },
    ]);
  });

  test('is deleted with its vehicle', async () => {
    const { database, vehicleId } = await saveSnapshotAfterPause();
    await deleteVehicle(database, vehicleId);
    expect(await findSnapshot(database, 'snapshot-1')).toBeNull();
  });
});

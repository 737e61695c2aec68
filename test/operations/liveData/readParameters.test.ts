import { readVehicleStats } from '@/lib/operations/liveData/readVehicleStats';
import { listRecordRequests } from '@/lib/operations/liveData/recordRequests';
import { NoResponseError } from '@/lib/protocol/errors';

import { CARS, type CarId } from '../../simulator/cars';
import { prepareLiveData } from '../../support/liveDataFixture';

test.each(Object.keys(CARS) as CarId[])(
  'every speed read from the %s equals the simulated one',
  async (car) => {
    const { readAll } = await prepareLiveData({ car, carState: { speedKmh: 64 } });
    const speeds = (await readAll())
      .filter(({ unit }) => unit === 'km/h')
      .map(({ value }) => value);
    expect(new Set(speeds)).toEqual(new Set([64]));
  },
);

test('reads every source of a quantity with its module and resolution', async () => {
  const { readQuantities } = await prepareLiveData({ car: 'bmwG31' });
  expect(await readQuantities(['odometer'])).toMatchObject([
    { module: { kind: 'engine' }, value: 159_744, unit: 'km', resolution: 1 },
    { module: { kind: 'transmission' }, value: 159_744, resolution: 8 },
    { module: { kind: 'instruments' } },
    { module: { kind: 'body' } },
  ]);
});

test('a silent module is sent one request', async () => {
  const { car, transport, readQuantities } = await prepareLiveData();
  car.getEcu('airbag').isSilent = true;
  await readQuantities(['engineSpeed', 'crashCountFront', 'crashCountRear', 'crashCountRollover']);
  expect(transport.commandLog.filter((command) => command.startsWith('2223'))).toHaveLength(1);
});

test('an exhaustive read finds a module that ignores unsupported identifiers', async () => {
  const { car, readQuantities } = await prepareLiveData();
  car.getEcu('airbag').forceResponse('222353', null);
  const readings = await readQuantities(['crashCountFront', 'crashCountRear'], {
    isExhaustive: true,
  });
  expect(readings).toMatchObject([{ quantity: 'crashCountRear' }]);
});

test('a pass becomes exhaustive after one module has ignored an identifier', async () => {
  const { car, readQuantities } = await prepareLiveData();
  car.getEcu('engine').forceResponse('2210E0', null);
  car.getEcu('airbag').forceResponse('222353', null);
  const readings = await readQuantities(['odometer', 'crashCountFront', 'crashCountRear']);
  expect(readings.map(({ quantity }) => quantity)).toContain('crashCountRear');
});

test('a PID beyond an unanswered bitmap is requested', async () => {
  const { connection, readQuantities } = await prepareLiveData({ car: 'can29Bit' });
  for (const module of connection.emissionModules) {
    module.supportedPids = module.supportedPids.filter((pid) => pid <= 0x20);
  }
  expect(await readQuantities(['batteryVoltage'])).toMatchObject([{ id: 'obd.42.batteryVoltage' }]);
});

test('requests to 29-bit modules are not interleaved with those to 11-bit modules', async () => {
  const { readQuantities } = await prepareLiveData({ car: 'rogue' });
  const parameters = [
    ...(await readQuantities(['engineSpeed'])),
    ...(await readQuantities(['airbagFaultCount'])),
    ...(await readQuantities(['wheelSpeedFrontLeft'])),
  ];
  expect(listRecordRequests(parameters).map(({ module }) => module.address)).toEqual([
    '18DA15F1',
    '18DA2DF1',
    '752',
  ]);
});

test('an engine that ignores physical mode 01 requests is read functionally', async () => {
  const { connection, readQuantities } = await prepareLiveData();
  jest.spyOn(connection.driver, 'sendRequest').mockRejectedValue(new NoResponseError('NO DATA'));
  expect(await readQuantities(['coolantTemperature'])).toMatchObject([{ value: 88 }]);
});

test('a petrol engine has no soot mass, even when the vehicle is saved as a diesel', async () => {
  const { car, readQuantities } = await prepareLiveData({ car: 'fabia' }, { fuel: 'diesel' });
  car.getEcu('engine').dataIdentifiers.set(0x114f, '0801');
  expect(await readQuantities(['sootMass'])).toEqual([]);
});

test('a diesel engine is recognised without a saved fuel', async () => {
  const { readQuantities } = await prepareLiveData({}, { fuel: null });
  expect(await readQuantities(['sootMass'])).toMatchObject([{ value: 20.49 }]);
});

test('manifold pressure uses the full scale that PID 4F declares', async () => {
  const { car, connection, readQuantities } = await prepareLiveData();
  for (const module of connection.emissionModules) {
    module.supportedPids = [...module.supportedPids, 0x4f];
  }
  car.getEcu('engine').pids.set(0x4f, '00 00 00 33');
  car.getEcu('engine').pids.set(0x0b, '64');
  expect(await readQuantities(['manifoldPressure'])).toMatchObject([{ value: 200 }]);
});

test('a Nissan module is read in its session and then returned to the default one', async () => {
  const { transport, readQuantities } = await prepareLiveData({ car: 'pathfinder' });
  expect(await readQuantities(['odometer'])).toMatchObject([{ value: 183_772 }]);
  expect(transport.commandLog.at(-1)).toMatch(/^1081/);
});

describe('airbag status', () => {
  async function readAirbagValues(statusBytes: number[]) {
    const { car, readQuantities } = await prepareLiveData();
    car.getEcu('airbag').faults = statusBytes.map((status) => ({
      maker: { code: '900101', status },
    }));
    return (await readQuantities(['airbagFaultCount', 'airbagLamp'])).map(({ value }) => value);
  }

  test('without faults the lamp is off', async () => {
    expect(await readAirbagValues([])).toEqual([0, 0]);
  });

  test('a fault can request the lamp', async () => {
    expect(await readAirbagValues([0x89])).toEqual([1, 1]);
  });

  test('a fault without the lamp bit leaves the lamp state unknown', async () => {
    expect(await readAirbagValues([0x09])).toEqual([1]);
  });
});

test('a lost link rejects instead of giving no readings', async () => {
  const { transport, readQuantities } = await prepareLiveData();
  transport.dropLink();
  await expect(readQuantities(['odometer'])).rejects.toMatchObject({ code: 'connectionLost' });
});

test.each<[CarId, object | null]>([
  ['golf', { kind: 'remaining', value: 25, unit: 'days' }],
  ['f150', { kind: 'oilLife', value: 92, unit: '%' }],
  ['iso9141', null],
])('the service stat of the %s is %j', async (car, service) => {
  const { clock, connectedVehicle } = await prepareLiveData({ car });
  expect((await clock.runUntilSettled(readVehicleStats(connectedVehicle))).service).toEqual(
    service,
  );
});

import { listCachedConnections } from '@/lib/db/connectionCache';
import { deleteVehicle } from '@/lib/db/vehicles';
import { ConnectAbortedError } from '@/lib/operations/connection/connectRequest';

import { type CarId, CARS } from '../../simulator/cars';
import type { LinkFault } from '../../simulator/linkFaults';
import { connectSimulatedCar, createSimulation } from '../../support/connectSimulatedCar';
import { createMemoryDatabase } from '../../support/memoryDatabase';
import { insertTestVehicle } from '../../support/vehicleFixtures';

describe('connecting', () => {
  it.each<[CarId, string]>([
    ['golf', 'can11Bit500k'],
    ['leaf', 'can11Bit500k'],
    ['noVin', 'can11Bit500k'],
    ['can29Bit', 'can29Bit500k'],
    ['iso9141', 'iso9141'],
    ['kwp2000', 'kwp2000FastInit'],
    ['j1850Pwm', 'j1850Pwm'],
    ['j1850Vpw', 'j1850Vpw'],
  ])('identifies car %s on %s', async (car, protocol) => {
    const { connection } = await connectSimulatedCar({ car });
    expect(connection).toMatchObject({ protocol, vin: CARS[car].vin, batteryVoltage: 12.6 });
  });

  it('lists the emission modules with all their PID ranges, the engine first', async () => {
    const { emissionModules } = (await connectSimulatedCar()).connection;
    expect(emissionModules.map(({ address }) => address?.requestId)).toEqual([0x7e0, 0x7e1]);
    expect(emissionModules[0]?.supportedPids).toEqual(expect.arrayContaining([0x0c, 0x31, 0x42]));
  });

  it('identifies a car that ignores both OBD-II and tester present', async () => {
    const { connect, car } = createSimulation({ car: 'leaf' });
    for (const ecu of car.ecus) ecu.forceResponse('3E', null);
    expect((await connect()).vin).toBe(CARS.leaf.vin);
  });

  it('reports its three steps in order', async () => {
    const steps: string[] = [];
    await createSimulation().connect({ onProgress: ({ step }) => steps.push(step) });
    expect(steps).toEqual(['adapter', 'ignition', 'vin']);
  });

  it.each([
    ['handshakeFailed', { adapterModel: 'noPrompt' }],
    ['ignitionOff', { carState: { isIgnitionOn: false } }],
  ] as const)('fails with %s and closes the transport', async (code, options) => {
    const { connect, transport } = createSimulation(options);
    await expect(connect()).rejects.toMatchObject({ code });
    expect(transport.isConnected()).toBe(false);
  });

  it('fails with connectionLost when the link drops', async () => {
    const { connect, transport } = createSimulation();
    transport.injectFault({ kind: 'dropLink', commandPattern: /^0902/ });
    await expect(connect()).rejects.toMatchObject({ code: 'connectionLost' });
  });

  it.each<LinkFault>([
    { kind: 'reset' },
    { kind: 'noReply' },
    { kind: 'lateReply' },
    { kind: 'lateReply', delayMs: 3220 },
  ])('has the same result with fault %j at any command', async (fault) => {
    const {
      connection: expected,
      transport: { commandLog },
    } = await connectSimulatedCar({ adapterModel: 'telltaleLink' });
    const { adapter, vin, batteryVoltage, emissionModules } = expected;
    for (const commandIndex of commandLog.keys()) {
      const { connect, transport } = createSimulation({ adapterModel: 'telltaleLink' });
      transport.injectFault({ ...fault, commandIndex });
      expect(await connect()).toMatchObject({ adapter, vin, batteryVoltage, emissionModules });
    }
  });

  it.each([10, 500, 3000])('rejects immediately when aborted after %i ms', async (delayMs) => {
    const { connect, transport, clock } = createSimulation();
    const controller = new AbortController();
    clock.startTimer(delayMs, () => controller.abort());
    await expect(connect({ signal: controller.signal })).rejects.toThrow(ConnectAbortedError);
    expect(transport.isConnected()).toBe(false);
    expect(clock.getMonotonicTimeMs()).toBeLessThan(delayMs + 100);
  });
});

describe('reconnecting', () => {
  async function populateConnectionCache(car?: CarId) {
    const database = await createMemoryDatabase();
    const simulation = await connectSimulatedCar({ database, car });
    await simulation.connection.disconnect();
    simulation.transport.commandLog.length = 0;
    return { ...simulation, database };
  }

  it('skips the protocol search, the genuineness test and the later PID ranges', async () => {
    const { connect, connection, transport } = await populateConnectionCache();
    expect((await connect()).emissionModules).toEqual(connection.emissionModules);
    expect(transport.commandLog.join(' ')).toBe('ATZ ATE0 ATS0 ATH1 ATTP6 ATSH7DF 0100 ATRV 0902');
  });

  it.each<CarId>(['fabia', 'noVin', 'leaf', 'can29Bit', 'iso9141'])(
    'reuses no cached value of the previous car on car %s',
    async (car) => {
      const { connect, transport } = await populateConnectionCache();
      transport.setCar(car);
      const { vin, protocol, emissionModules } = (await connectSimulatedCar({ car })).connection;
      expect(await connect()).toMatchObject({ vin, protocol, emissionModules });
    },
  );

  it.each<CarId>(['noVin', 'leaf'])('skips the protocol search on car %s', async (car) => {
    const { connect, transport } = await populateConnectionCache(car);
    await connect();
    expect(transport.commandLog).not.toContain('ATSP0');
  });

  it('reuses no PIDs of a car without a VIN', async () => {
    const { connect, transport } = await populateConnectionCache('noVin');
    await connect();
    expect(transport.commandLog).toContain('0120');
  });

  it('tests the adapter again when its firmware has changed', async () => {
    const { connect, transport, database } = await populateConnectionCache();
    await database.runStatement("UPDATE connection_cache SET firmware = 'ELM327 v2.3'");
    await connect();
    expect(transport.commandLog).toContain('AT@2');
  });

  it('deletes the cached connection with its vehicle', async () => {
    const { database, connection } = await populateConnectionCache();
    const { id } = await insertTestVehicle(database, { vin: connection.vin });
    await deleteVehicle(database, id);
    expect(await listCachedConnections(database, connection.adapter.id)).toEqual([]);
  });
});

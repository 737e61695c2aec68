import { listCachedConnections } from '@/lib/db/connectionCache';
import { ConnectionBusyError } from '@/lib/operations/connection/connectionBusyError';
import { ConnectAbortedError } from '@/lib/operations/connection/connectRequest';
import { parseHex } from '@/lib/protocol/hex';

import { BMW_CLUSTER, ENGINE } from '../../adapter/driverFixtures';
import { type CarId, CARS } from '../../simulator/cars';
import type { LinkFault } from '../../simulator/linkFaults';
import { connectSimulatedCar, createSimulation } from '../../support/connectSimulatedCar';
import { createMemoryDatabase } from '../../support/memoryDatabase';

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

  it.each([10, 500, 3000])('ends at once when aborted after %i ms', async (delayMs) => {
    const { connect, transport, clock } = createSimulation();
    const controller = new AbortController();
    clock.startTimer(delayMs, () => controller.abort());
    await expect(connect({ signal: controller.signal })).rejects.toThrow(ConnectAbortedError);
    expect(transport.isConnected()).toBe(false);
    expect(clock.getMonotonicTimeMs()).toBeLessThan(delayMs + 100);
  });
});

describe('the genuineness test', () => {
  it.each([
    ['telltaleLink', 'maker'],
    ['genuine', 'thirdParty'],
    ['goodClone', 'thirdParty'],
    ['noisy', 'thirdParty'],
    ['rejectsResponseCount', 'thirdParty'],
    ['fake', 'unknown'],
    ['formatsRawFrames', 'unknown'],
    ['sendsTwoRequestBytes', 'unknown'],
  ] as const)('classifies adapter %s as %s', async (adapterModel, kind) => {
    expect((await connectSimulatedCar({ adapterModel })).connection.adapter.kind).toBe(kind);
  });

  it('fails an adapter that zeroes the third request byte, and sends it no status mask', async () => {
    const { connect, car, clock } = createSimulation();
    car.getEcu('engine').forceResponse('012040', '41 20 80000001 00 BE3FB813');
    const { adapter, driver } = await connect();
    expect(adapter.kind).toBe('unknown');
    await expect(
      clock.runUntilSettled(driver.sendRequest(ENGINE, parseHex('1902AE'))),
    ).rejects.toMatchObject({ code: 'adapterUnsupported' });
  });

  it.each([
    ['genuine', 'thirdParty'],
    ['sendsTwoRequestBytes', 'unknown'],
  ] as const)('classifies adapter %s as %s on a car without OBD-II', async (adapterModel, kind) => {
    const { connection } = await connectSimulatedCar({ car: 'leaf', adapterModel });
    expect(connection.adapter.kind).toBe(kind);
  });

  it('sends no status mask to a car without OBD-II while the third byte is unproven', async () => {
    const { connection, clock } = await connectSimulatedCar({
      car: 'leaf',
      adapterModel: 'sendsTwoRequestBytes',
    });
    const vehicleControl = { requestId: 0x797, responseId: 0x79a };
    await expect(
      clock.runUntilSettled(connection.driver.sendRequest(vehicleControl, parseHex('1902AE'))),
    ).rejects.toMatchObject({ code: 'adapterUnsupported' });
  });

  it('does not blame the adapter when the ignition has been switched off', async () => {
    const { connection, clock, car } = await connectSimulatedCar();
    car.setState({ isIgnitionOn: false });
    await expect(clock.runUntilSettled(connection.verifyAdapter())).rejects.toMatchObject({
      code: 'ignitionOff',
    });
    expect(connection.adapter.kind).toBe('thirdParty');
  });
});

describe('an unknown adapter', () => {
  it.each(['14FFFFFF', '2E060001', '31010203'])('may not send %s', async (request) => {
    const { connection, clock, transport } = await connectSimulatedCar({ adapterModel: 'fake' });
    const result = clock.runUntilSettled(connection.driver.sendRequest(ENGINE, parseHex(request)));
    await expect(result).rejects.toMatchObject({ code: 'adapterUnsupported' });
    expect(transport.commandLog).not.toContain(request);
  });

  it('may send mode 04', async () => {
    const { connection, clock, car } = await connectSimulatedCar({ adapterModel: 'fake' });
    await clock.runUntilSettled(connection.driver.sendObdRequest(parseHex('04')));
    expect(car.getEcu('engine').requestLog).toContain('04');
  });

  it('sends no raw frame when it would format it', async () => {
    const { connection, clock } = await connectSimulatedCar({
      adapterModel: 'formatsRawFrames',
      car: 'bmwG31',
    });
    const result = clock.runUntilSettled(
      connection.driver.sendRequest(BMW_CLUSTER, parseHex('22F190F18BF18C')),
    );
    await expect(result).rejects.toThrow('needs raw mode');
  });

  it('reads an extended address through ATCEA when it lacks raw mode', async () => {
    const { connection, clock } = await connectSimulatedCar({
      adapterModel: 'formatsRawFrames',
      car: 'bmwG31',
    });
    const response = await clock.runUntilSettled(
      connection.driver.sendRequest(BMW_CLUSTER, parseHex('22D10D')),
    );
    expect(response).toEqual(parseHex('62D10D0002700000027000'));
  });
});

describe('reconnecting', () => {
  async function connectOnce(car?: CarId) {
    const database = await createMemoryDatabase();
    const simulation = await connectSimulatedCar({ database, car });
    await simulation.connection.disconnect();
    simulation.transport.commandLog.length = 0;
    return { ...simulation, database };
  }

  it('skips the protocol search, the genuineness test and the later PID ranges', async () => {
    const { connect, connection, transport } = await connectOnce();
    expect((await connect()).emissionModules).toEqual(connection.emissionModules);
    expect(transport.commandLog.join(' ')).toBe('ATZ ATE0 ATS0 ATH1 ATTP6 ATSH7DF 0100 ATRV 0902');
  });

  it.each<CarId>(['fabia', 'noVin', 'leaf', 'can29Bit', 'iso9141'])(
    'uses nothing of the previous car on car %s',
    async (car) => {
      const { connect, transport } = await connectOnce();
      transport.setCar(car);
      const { vin, protocol, emissionModules } = (await connectSimulatedCar({ car })).connection;
      expect(await connect()).toMatchObject({ vin, protocol, emissionModules });
    },
  );

  it.each<CarId>(['noVin', 'leaf'])('skips the protocol search on car %s', async (car) => {
    const { connect, transport } = await connectOnce(car);
    await connect();
    expect(transport.commandLog).not.toContain('ATSP0');
  });

  it('reuses no PIDs of a car without a VIN', async () => {
    const { connect, transport } = await connectOnce('noVin');
    await connect();
    expect(transport.commandLog).toContain('0120');
  });

  it('tests the adapter again when its firmware has changed', async () => {
    const { connect, transport, database } = await connectOnce();
    await database.runStatement("UPDATE connection_cache SET firmware = 'ELM327 v2.3'");
    await connect();
    expect(transport.commandLog).toContain('AT@2');
  });

  it('forgets a car when its vehicle is deleted', async () => {
    const { database, connection } = await connectOnce();
    await database.runStatement(
      "INSERT INTO vehicles (id, nickname, make, model, year, vin, created_at) VALUES ('1', '', '', '', 2018, ?, 0)",
      [connection.vin],
    );
    await database.runStatement('DELETE FROM vehicles');
    expect(await listCachedConnections(database, connection.adapter.id)).toEqual([]);
  });
});

describe('a connection', () => {
  it('reports a lost link to its listeners', async () => {
    const { connection, transport } = await connectSimulatedCar();
    const listener = jest.fn();
    connection.addStateListener(listener);
    transport.dropLink();
    expect(listener.mock.calls).toEqual([[{ status: 'lost', activity: null }]]);
  });

  it('neither uses nor closes the link of its successor', async () => {
    const { connection, transport, connect } = await connectSimulatedCar();
    transport.dropLink();
    await connect();
    await connection.disconnect();
    await expect(connection.driver.readSupplyVoltage()).rejects.toMatchObject({
      code: 'connectionLost',
    });
    expect(transport.isConnected()).toBe(true);
  });

  it('refuses a second exclusive activity, and releases the lock after a failure', async () => {
    const { connection } = await connectSimulatedCar();
    const result = connection.runExclusive('write', () =>
      connection.runExclusive('clear', () => Promise.resolve()),
    );
    await expect(result).rejects.toThrow(ConnectionBusyError);
    expect(connection.getState().activity).toBeNull();
  });
});

import { parseHex } from '@/lib/protocol/hex';

import { BMW_CLUSTER, ENGINE } from '../../adapter/driverFixtures';
import { connectSimulatedCar, createSimulation } from '../../support/connectSimulatedCar';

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

  it('keeps the adapter kind when the ignition has been switched off', async () => {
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

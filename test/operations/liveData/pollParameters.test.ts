import { waitForDelay } from '@/lib/device/clock';
import { getFreshness, EMPTY_SERIES, getSampleRate } from '@/lib/operations/liveData/sampleSeries';
import { createLiveStore } from '@/lib/stores/liveStore';

import type { SimulationOptions } from '../../support/connectSimulatedCar';
import {
  prepareLiveData,
  GOLF_IDS,
  pollForDuration,
  STANDARD_IDS,
} from '../../support/liveDataFixture';

const ENGINE_SPEED_ID = 'obd.0C.engineSpeed';
const VOLTAGE_ID = '710.2A07.batteryVoltage';

async function preparePolling(ids: string[], options?: SimulationOptions) {
  const simulation = await prepareLiveData(options);
  const { clock, connectedVehicle, transport } = simulation;
  const parameters = await simulation.resolveIds(ids);
  const store = createLiveStore(clock);
  const getSeries = (id: string) => store.getState().seriesById[id] ?? EMPTY_SERIES;
  const stopPolling = store.getState().startPolling(connectedVehicle, parameters);
  return {
    ...simulation,
    store,
    stopPolling,
    getSeries,
    listFreshness: () => [...new Set(ids.map((id) => getFreshness(getSeries(id))))],
    recordCommands: async (durationMs: number) => {
      const startIndex = transport.commandLog.length;
      await clock.advanceTime(durationMs);
      return transport.commandLog.slice(startIndex);
    },
  };
}

test('eight standard PIDs take two requests and no AT command', async () => {
  const { clock, recordCommands } = await preparePolling(STANDARD_IDS);
  await clock.advanceTime(2000);
  expect(new Set(await recordCommands(1000))).toEqual(new Set(['010C0D05040B0F3', '0111421']));
});

test('three DIDs of one module share a request', async () => {
  const { recordCommands } = await preparePolling(GOLF_IDS);
  expect(await recordCommands(4000)).toContain('222A072A092A0C3');
});

test('an instant link is capped at 4 Hz', async () => {
  const { clock, getSeries } = await preparePolling(STANDARD_IDS, { link: 'instant' });
  await clock.advanceTime(5000);
  expect(getSampleRate(getSeries(ENGINE_SPEED_ID))).toBe(4);
});

test('a series keeps 60 seconds', async () => {
  const { clock, getSeries } = await preparePolling([ENGINE_SPEED_ID], { link: 'instant' });
  await clock.advanceTime(90_000);
  expect(getSeries(ENGINE_SPEED_ID).samples).toHaveLength(241);
});

test('a module that answers one PID of a batch is then asked for one at a time', async () => {
  const { car, clock, recordCommands, listFreshness } = await preparePolling(STANDARD_IDS);
  car.getEcu('engine').maxPidCount = 1;
  await clock.advanceTime(10_000);
  expect((await recordCommands(2000)).filter((command) => command.length > 5)).toEqual([]);
  expect(listFreshness()).toEqual(['current']);
});

test('a module that refuses several DIDs still gives every value', async () => {
  const { car, clock, recordCommands, listFreshness } = await preparePolling(GOLF_IDS);
  car.getEcu('gateway').maxIdentifierCount = 1;
  await clock.advanceTime(10_000);
  expect((await recordCommands(2000)).filter((command) => /^222A..2A/.test(command))).toEqual([]);
  expect(listFreshness()).toEqual(['current']);
});

test('one lost response does not end batching', async () => {
  const { car, clock, getSeries } = await preparePolling(STANDARD_IDS);
  await clock.advanceTime(2000);
  car.getEcu('engine').forceResponse('010C0D', null, 1);
  await clock.advanceTime(10_000);
  expect(getSampleRate(getSeries(ENGINE_SPEED_ID))).toBe(4);
});

test.each<SimulationOptions>([
  { car: 'iso9141' },
  { car: 'can29Bit' },
  { adapterModel: 'rejectsResponseCount' },
  { adapterModel: 'sendsTwoRequestBytes' },
  { adapterModel: 'fake' },
  { adapterModel: 'noisy' },
])('standard PIDs are polled with %j', async (options) => {
  const { clock, listFreshness } = await preparePolling(STANDARD_IDS.slice(0, 7), options);
  await clock.advanceTime(15_000);
  expect(listFreshness()).toEqual(['current']);
});

test('a silent module costs the other parameters less than 5 % of their samples', async () => {
  const { car, clock, getSeries } = await preparePolling([ENGINE_SPEED_ID, VOLTAGE_ID]);
  car.getEcu('gateway').isSilent = true;
  await clock.advanceTime(70_000);
  expect(getSeries(ENGINE_SPEED_ID).samples.length).toBeGreaterThan(240 * 0.95);
});

test('a parameter that stops answering keeps its last value as stale', async () => {
  const { car, clock, getSeries } = await preparePolling([ENGINE_SPEED_ID, VOLTAGE_ID]);
  await clock.advanceTime(2000);
  car.getEcu('gateway').isSilent = true;
  await clock.advanceTime(2000);
  expect([getFreshness(getSeries(VOLTAGE_ID)), getSeries(VOLTAGE_ID).lastValue]).toEqual([
    'stale',
    12.6,
  ]);
});

test('a failing parameter recovers by itself', async () => {
  const { car, clock, listFreshness } = await preparePolling([ENGINE_SPEED_ID, VOLTAGE_ID]);
  car.getEcu('gateway').isSilent = true;
  await clock.advanceTime(60_000);
  car.getEcu('gateway').isSilent = false;
  await clock.advanceTime(17_000);
  expect(listFreshness()).toEqual(['current']);
});

test('with the ignition off only the ignition is probed', async () => {
  const { car, clock, store, recordCommands } = await preparePolling(GOLF_IDS);
  await clock.advanceTime(3000);
  car.setState({ isIgnitionOn: false });
  await clock.advanceTime(10_000);
  expect(store.getState().status).toBe('ignitionOff');
  expect(new Set(await recordCommands(10_000))).toEqual(new Set(['0100']));
});

test('polling resumes at the full rate when the ignition is on again', async () => {
  const { car, clock, getSeries } = await preparePolling(STANDARD_IDS);
  car.setState({ isIgnitionOn: false });
  await clock.advanceTime(30_000);
  car.setState({ isIgnitionOn: true });
  await clock.advanceTime(8000);
  expect(getSampleRate(getSeries(ENGINE_SPEED_ID))).toBe(4);
});

test('nothing is sent during an exclusive activity, and polling resumes after it', async () => {
  const { clock, connection, recordCommands, listFreshness } = await preparePolling(GOLF_IDS);
  await clock.advanceTime(3000);
  void connection.runExclusive('write', () => waitForDelay(clock, 6000));
  await clock.advanceTime(500);
  expect(await recordCommands(5000)).toEqual([]);
  await clock.advanceTime(2000);
  expect(listFreshness()).toEqual(['current']);
});

test('nothing is sent after polling is stopped', async () => {
  const { clock, stopPolling, recordCommands } = await preparePolling(GOLF_IDS);
  await clock.advanceTime(3000);
  stopPolling();
  await clock.advanceTime(500);
  expect(await recordCommands(5000)).toEqual([]);
});

test('values turn stale before a silent adapter has timed out', async () => {
  const { clock, transport, listFreshness } = await preparePolling(STANDARD_IDS);
  await clock.advanceTime(2000);
  transport.isSilent = true;
  await clock.advanceTime(5100);
  expect(listFreshness()).toEqual(['stale']);
});

test('a silent adapter ends polling with its error', async () => {
  const { clock, transport, store } = await preparePolling(STANDARD_IDS);
  transport.isSilent = true;
  await clock.advanceTime(30_000);
  expect(store.getState().error).toMatchObject({ code: 'adapterTimeout' });
});

test('more than eight parameters are refused', async () => {
  const simulation = await prepareLiveData();
  const parameters = await simulation.resolveIds([...STANDARD_IDS, VOLTAGE_ID]);
  await expect(pollForDuration(simulation, parameters, 1000, jest.fn())).rejects.toThrow(
    'at most 8',
  );
});

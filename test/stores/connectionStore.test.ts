import { findLastAdapter, wasMakerAdapterSeen } from '@/lib/db/adapters';
import { createConnectionStore, selectVehicleStatus } from '@/lib/stores/connectionStore';

import { FakeAdapter } from '../fakeAdapter';
import type { CarId } from '../simulator/cars';
import { createMemoryDatabase } from '../support/memoryDatabase';
import { createVehicleForCar } from '../support/vehicleFixtures';
import { VirtualClock } from '../support/virtualClock';

const MAKER_ADAPTER = { id: 'telltaleLink', name: 'Telltale Link', transport: 'ble' } as const;
const OTHER_ADAPTER = { id: 'genuine', name: 'OBDLink CX', transport: 'ble' } as const;

async function setUpStore(car: CarId = 'golf') {
  const clock = new VirtualClock();
  const transport = new FakeAdapter({ clock, car });
  const database = await createMemoryDatabase();
  const store = createConnectionStore({ clock, transport, database });
  const vehicle = createVehicleForCar(car);
  const connect = () => clock.runUntilSettled(store.getState().connect(MAKER_ADAPTER));
  const getVehicleStatus = () => selectVehicleStatus(store.getState(), vehicle);
  return { clock, transport, database, store, vehicle, connect, getVehicleStatus };
}

test('is connected for the vehicle with the VIN of the car', async () => {
  const { connect, getVehicleStatus } = await setUpStore();
  await connect();
  expect(getVehicleStatus()).toBe('connected');
});

test('is disconnected for a vehicle after the adapter has moved to another car', async () => {
  const { transport, store, connect, getVehicleStatus } = await setUpStore();
  await connect();
  transport.setCar('f150');
  await connect();
  expect(store.getState().status).toBe('connected');
  expect(getVehicleStatus()).toBe('disconnected');
});

test('does not apply a confirmation to the next connection', async () => {
  const { store, vehicle, connect, getVehicleStatus } = await setUpStore('noVin');
  await connect();
  store.getState().confirmVehicle(vehicle);
  expect(getVehicleStatus()).toBe('connected');
  await connect();
  expect(getVehicleStatus()).toBe('disconnected');
});

test('mirrors a lost link', async () => {
  const { transport, connect, getVehicleStatus } = await setUpStore();
  await connect();
  transport.dropLink();
  expect(getVehicleStatus()).toBe('lost');
});

test('records a maker adapter', async () => {
  const { database, connect } = await setUpStore();
  await connect();
  expect(await wasMakerAdapterSeen(database)).toBe(true);
});

test('connects when the adapter cannot be saved', async () => {
  const { database, connect, getVehicleStatus } = await setUpStore();
  await database.executeScript('PRAGMA query_only = ON');
  await connect();
  expect(getVehicleStatus()).toBe('connected');
  expect(await findLastAdapter(database)).toBeNull();
});

test('keeps the traffic of a failed attempt', async () => {
  const { transport, store, connect } = await setUpStore();
  transport.isSilent = true;
  await connect();
  expect(store.getState().attempt).toMatchObject({ error: { code: 'handshakeFailed' } });
  expect(store.getState().trafficLog.formatEntries()).toContain('TX "AT');
});

test('discards the traffic and closes the link on reset', async () => {
  const { clock, transport, store, connect } = await setUpStore();
  await connect();
  await clock.runUntilSettled(store.getState().resetConnection());
  expect(store.getState().trafficLog.formatEntries()).toBe('');
  expect(transport.isConnected()).toBe(false);
});

describe.each([0, 100, 1_000])('%d ms into an attempt', (elapsedMs) => {
  async function startAttempt() {
    const context = await setUpStore();
    void context.store.getState().connect(OTHER_ADAPTER);
    await context.clock.advanceTime(elapsedMs);
    return context;
  }

  test('cancelling closes the link and reports no failure', async () => {
    const { clock, transport, store } = await startAttempt();
    store.getState().cancelAttempt();
    await clock.advanceTime(30_000);
    expect(store.getState()).toMatchObject({ status: 'disconnected', attempt: null });
    expect(transport.isConnected()).toBe(false);
  });

  test('a second attempt replaces the first', async () => {
    const { clock, transport, store, connect } = await startAttempt();
    await connect();
    await clock.advanceTime(30_000);
    expect(store.getState().connection?.adapter.id).toBe(MAKER_ADAPTER.id);
    expect(transport.isConnected()).toBe(true);
  });
});

import { TrafficLog } from '@/lib/adapter/trafficLog';
import type { SqlExecutor } from '@/lib/db/sqlExecutor';
import type { ConnectRequest } from '@/lib/operations/connection/connectRequest';
import { connectVehicle } from '@/lib/operations/connection/connectVehicle';

import { FakeAdapter, type FakeAdapterOptions } from '../fakeAdapter';
import { ADAPTER_MODELS, type AdapterModelId } from '../simulator/adapterModels';
import type { CarState } from '../simulator/carState';
import { VirtualClock } from './virtualClock';

export interface SimulationOptions extends Pick<FakeAdapterOptions, 'car' | 'link'> {
  /** The default is `genuine`, a third-party adapter. */
  adapterModel?: AdapterModelId;
  carState?: Partial<CarState>;
  clock?: VirtualClock;
  /** Enables the connection cache. */
  database?: SqlExecutor;
}

/** A simulated car with an adapter on a virtual clock. Each `connect` makes a new connection. */
export function createSimulation(options: SimulationOptions = {}) {
  const { adapterModel = 'genuine', clock = new VirtualClock(), car, link, database } = options;
  const transport = new FakeAdapter({ clock, car, link, nearbyAdapters: [adapterModel] });
  transport.car.setState(options.carState ?? {});
  const trafficLog = new TrafficLog(clock);
  const adapter = { ...ADAPTER_MODELS[adapterModel], id: adapterModel };

  const connect = (request: Pick<ConnectRequest, 'onProgress' | 'signal'> = {}) =>
    clock.runUntilSettled(
      connectVehicle({ transport, clock, database }, { adapter, trafficLog, ...request }),
    );
  return { clock, transport, car: transport.car, trafficLog, connect };
}

/** Connects through the real driver. Run later operations with `clock.runUntilSettled`. */
export async function connectSimulatedCar(options: SimulationOptions = {}) {
  const simulation = createSimulation(options);
  return { ...simulation, connection: await simulation.connect() };
}

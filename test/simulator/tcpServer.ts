import { once } from 'node:events';
import { createServer } from 'node:net';
import type { AddressInfo, Socket } from 'node:net';

import { systemClock } from '@/lib/device/clock';

import { ADAPTER_MODELS } from './adapterModels';
import type { AdapterModelId } from './adapterModels';
import { CARS } from './cars';
import type { CarId } from './cars';
import { Elm327 } from './elm327/elm327';
import { LINK_MODELS } from './linkModel';
import { Scheduler } from './scheduler';
import { SimulatedCar } from './simulatedCar';

export interface SimulatorServer {
  host: string;
  port: number;
  car: SimulatedCar;
  close(): Promise<void>;
}

const LOOPBACK_HOST = '127.0.0.1';

/** Serves a simulated Wi-Fi ELM327, without link delays, on a free loopback port. Node only. */
export async function startSimulatorServer(
  carId: CarId = 'golf',
  modelId: AdapterModelId = 'telltaleLink',
): Promise<SimulatorServer> {
  const scheduler = new Scheduler(systemClock, LINK_MODELS.instant);
  const car = new SimulatedCar(CARS[carId], scheduler);
  const sockets = new Set<Socket>();
  const server = createServer({ noDelay: true }, (socket) => {
    const elm327 = new Elm327(ADAPTER_MODELS[modelId], car, scheduler);
    sockets.add(socket);
    elm327.output.addListener((text) => socket.write(text, 'latin1'));
    socket.on('data', (chunk) => elm327.receiveText(chunk.toString('latin1')));
    socket.on('error', () => socket.destroy());
    socket.on('close', () => {
      elm327.cancelOperation();
      sockets.delete(socket);
    });
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  return {
    host: LOOPBACK_HOST,
    port: (server.address() as AddressInfo).port,
    car,
    async close() {
      for (const socket of sockets) socket.destroy();
      await once(server.close(), 'close');
    },
  };
}

import type { QuantityId } from '@/lib/catalog/quantities';
import type { Vehicle } from '@/lib/db/vehicles';
import type { LiveParameter } from '@/lib/operations/liveData/liveParameter';
import { pollParameters, type PollOptions } from '@/lib/operations/liveData/pollParameters';
import {
  readParameters,
  readQuantities,
  type ReadOptions,
} from '@/lib/operations/liveData/readParameters';
import {
  resolveParameterIds,
  resolveParameters,
} from '@/lib/operations/liveData/resolveParameters';

import { createVehicleForCar } from './connectedState';
import { connectSimulatedCar, type SimulationOptions } from './connectSimulatedCar';

const ENGINE_IDS = ['obd.0C.engineSpeed', 'obd.0D.vehicleSpeed', 'obd.05.coolantTemperature'];

export const STANDARD_IDS = [
  ...ENGINE_IDS,
  'obd.04.engineLoad',
  'obd.0B.manifoldPressure',
  'obd.0F.intakeTemperature',
  'obd.11.throttlePosition',
  'obd.42.batteryVoltage',
];

export const GOLF_IDS = [
  ...ENGINE_IDS,
  '710.2A07.batteryVoltage',
  '710.2A09.batteryCurrent',
  '710.2A0C.batteryCharge',
  '714.202F.oilTemperature',
  '714.1014.ambientTemperature',
];

/** A connected simulated car, with the live data reads bound to it and to its virtual clock. */
export async function connectLiveCar(
  options: SimulationOptions = {},
  vehicleOverrides: Partial<Vehicle> = {},
) {
  const simulation = await connectSimulatedCar(options);
  const { clock, connection } = simulation;
  const carId = typeof options.car === 'string' ? options.car : undefined;
  const liveCar = { connection, vehicle: createVehicleForCar(carId, vehicleOverrides) };
  return {
    ...simulation,
    liveCar,
    resolveIds: (ids: readonly string[]) =>
      clock.runUntilSettled(resolveParameterIds(liveCar, ids)),
    readQuantities: (quantities: readonly QuantityId[], readOptions?: ReadOptions) =>
      clock.runUntilSettled(readQuantities(liveCar, quantities, readOptions)),
    readAll: () =>
      clock.runUntilSettled(
        resolveParameters(liveCar).then((parameters) => readParameters(liveCar, parameters)),
      ),
  };
}

export type LiveSimulation = Awaited<ReturnType<typeof connectLiveCar>>;

export function pollForDuration(
  { clock, liveCar }: LiveSimulation,
  parameters: readonly LiveParameter[],
  durationMs: number,
  onSample: PollOptions['onSample'],
) {
  const controller = new AbortController();
  clock.startTimer(durationMs, () => controller.abort());
  return clock.runUntilSettled(
    pollParameters(liveCar, parameters, { signal: controller.signal, onSample }),
  );
}

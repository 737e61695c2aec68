import type { QuantityId } from '@/lib/catalog/liveData/quantities';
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

import { connectSimulatedCar, type SimulationOptions } from './connectSimulatedCar';
import { createVehicleForCar } from './vehicleFixtures';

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
export async function prepareLiveData(
  options: SimulationOptions = {},
  vehicleOverrides: Partial<Vehicle> = {},
) {
  const simulation = await connectSimulatedCar(options);
  const { clock, connection } = simulation;
  const carId = typeof options.car === 'string' ? options.car : undefined;
  const connectedVehicle = { connection, vehicle: createVehicleForCar(carId, vehicleOverrides) };
  return {
    ...simulation,
    connectedVehicle,
    resolveIds: (ids: readonly string[]) =>
      clock.runUntilSettled(resolveParameterIds(connectedVehicle, ids)),
    readQuantities: (quantities: readonly QuantityId[], readOptions?: ReadOptions) =>
      clock.runUntilSettled(readQuantities(connectedVehicle, quantities, readOptions)),
    readAll: () =>
      clock.runUntilSettled(
        resolveParameters(connectedVehicle).then((parameters) =>
          readParameters(connectedVehicle, parameters),
        ),
      ),
  };
}

export type LiveDataFixture = Awaited<ReturnType<typeof prepareLiveData>>;

export function pollForDuration(
  { clock, connectedVehicle }: LiveDataFixture,
  parameters: readonly LiveParameter[],
  durationMs: number,
  onSample: PollOptions['onSample'],
) {
  const controller = new AbortController();
  clock.startTimer(durationMs, () => controller.abort());
  return clock.runUntilSettled(
    pollParameters(connectedVehicle, parameters, { signal: controller.signal, onSample }),
  );
}

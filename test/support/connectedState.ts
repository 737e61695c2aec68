import type { Vehicle } from '@/lib/db/vehicles';

import { DEFAULT_SCENARIO } from '../../dev/scenario/scenario';
import type { AdapterModelId } from '../simulator/adapterModels';
import { CARS, type CarId } from '../simulator/cars';
import type { InitialState } from './initialState';
import { createVehicle } from './vehicleFixtures';

export const DEFAULT_ADAPTER_ID: AdapterModelId = 'telltaleLink';

/** A saved vehicle with the profile and the VIN of the simulated car `carId`. */
export function createVehicleForCar(
  carId: CarId = DEFAULT_SCENARIO.car,
  overrides: Partial<Vehicle> = {},
) {
  const { profile, vin } = CARS[carId];
  return createVehicle({
    ...profile,
    vin,
    nickname: `Daily ${profile.model}`,
    engine: null,
    ...overrides,
  });
}

/** Completes `initialState` for a test that starts connected. The first vehicle is the car. */
export function resolveConnectedState({ scenario, vehicles = [] }: InitialState) {
  const [vehicle = createVehicleForCar(scenario?.car), ...otherVehicles] = vehicles;
  const adapter = scenario?.adapter ?? 'default';
  const adapterId = adapter === 'default' || adapter === 'none' ? DEFAULT_ADAPTER_ID : adapter;
  return { vehicle, vehicles: [vehicle, ...otherVehicles], adapterId };
}

import type { AdapterModelId } from '../simulator/adapterModels';
import type { InitialState } from './initialState';
import { createVehicleForCar } from './vehicleFixtures';

export const DEFAULT_ADAPTER_ID: AdapterModelId = 'telltaleLink';

/** Completes `initialState` for a test that starts connected. The first vehicle is the car. */
export function resolveConnectedState({ scenario, vehicles = [] }: InitialState) {
  const [vehicle = createVehicleForCar(scenario?.car), ...otherVehicles] = vehicles;
  const adapter = scenario?.adapter ?? 'default';
  const adapterId = adapter === 'default' || adapter === 'none' ? DEFAULT_ADAPTER_ID : adapter;
  return { vehicle, vehicles: [vehicle, ...otherVehicles], adapterId };
}

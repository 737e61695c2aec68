import type { EcuDefinition } from '../ecu/ecuDefinition';

export interface CarDefinition {
  /** What distinguishes the car, for the scenario panel. */
  label: string;
  /** Satisfies the app's `VehicleProfile`. */
  profile: {
    make: 'volkswagen' | 'skoda' | 'toyota' | 'bmw' | 'nissan' | 'ford' | 'other';
    model: string;
    year: number;
    fuel: 'petrol' | 'diesel' | 'hybrid' | 'electric';
  };
  /** Synthetic. Null when no module reports one. */
  vin: string | null;
  /** The `ATSP` digit of the car's OBD-II protocol. */
  protocol: number;
  odometerKm: number;
  ecus: readonly EcuDefinition[];
}

export const CAN_11_BIT_PROTOCOL = 6;
export const OBD_FUNCTIONAL_ID = 0x7df;

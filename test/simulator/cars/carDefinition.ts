import { createCanAddress } from '../bus/canFrame';
import type { CanAddress } from '../bus/canFrame';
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
export const CAN_29_BIT_PROTOCOL = 7;
export const OBD_FUNCTIONAL_ID = 0x7df;

/** The OBD-II address of an engine ECU whose maker's services have another address. */
export const OBD_ONLY_ADDRESS: CanAddress = {
  ...createCanAddress(0x7e0, 0x7e8, [OBD_FUNCTIONAL_ID]),
  servesObdOnly: true,
};

/** ISO 15765-4 normal fixed addressing, with tester address F1. */
export function create29BitAddress(ecuAddress: number): CanAddress {
  return createCanAddress(0x18da00f1 | (ecuAddress << 8), 0x18daf100 | ecuAddress, [0x18db33f1]);
}

/** A fitted module on TP2.0, the K-line or a second CAN bus, which a scan cannot reach. */
export function createUnreachableModule(name: string): EcuDefinition {
  return { name, addresses: [], services: {} };
}

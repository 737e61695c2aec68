import type { ModuleAddress } from '../protocol/moduleAddress';

/**
 * Modules whose response shows that the ignition is on in a car that ignores OBD-II, as electric
 * cars may. All are on CAN at 500 kbit/s.
 *
 * Sources: OBDb/Volkswagen, OBDb/Nissan-Leaf, OBDb/BMW-i3, OBDb/Ford-F-150 and OBDb/Toyota-Prius.
 */
export const IGNITION_PROBE_ADDRESSES: readonly ModuleAddress[] = [
  { requestId: 0x7e0, responseId: 0x7e8 }, // powertrain, any make
  { requestId: 0x710, responseId: 0x77a }, // VAG gateway
  { requestId: 0x797, responseId: 0x79a }, // Nissan Leaf vehicle control
  { requestId: 0x726, responseId: 0x72e }, // Ford body control
  { requestId: 0x7c0, responseId: 0x7c8 }, // Toyota combination meter
  // BMW instrument cluster
  {
    requestId: 0x6f1,
    responseId: 0x660,
    extendedAddress: { requestByte: 0x60, responseByte: 0xf1 },
  },
];

import type { ModuleAddress } from '../../protocol/moduleAddress';

export interface ProbeModule extends ModuleAddress {
  /** Set when the VIN is in this local identifier instead of the standard DID. */
  vinLocalId?: number;
  /** Set with `vinLocalId`: a DID that the module does answer, for the genuineness test. */
  supportedDid?: number;
}

/**
 * Modules whose response shows that the ignition is on in a car that ignores OBD-II, as electric
 * cars may. All are on CAN at 500 kbit/s.
 *
 * Sources: OBDb/Volkswagen, OBDb/Nissan-Leaf, OBDb/BMW-i3, OBDb/Ford-F-150, OBDb/Toyota-Prius and
 * openvehicles/Open-Vehicle-Monitoring-System-3.
 */
export const IGNITION_PROBE_MODULES: readonly ProbeModule[] = [
  // Nissan Leaf vehicle control
  { requestId: 0x797, responseId: 0x79a, vinLocalId: 0x81, supportedDid: 0x1103 },
  { requestId: 0x710, responseId: 0x77a }, // VAG gateway
  { requestId: 0x7d2, responseId: 0x7da }, // Toyota hybrid and electric drive control
  { requestId: 0x7e0, responseId: 0x7e8 }, // powertrain, any make
  { requestId: 0x726, responseId: 0x72e }, // Ford body control
  // BMW body domain controller
  {
    requestId: 0x6f1,
    responseId: 0x640,
    extendedAddress: { requestByte: 0x40, responseByte: 0xf1 },
  },
];

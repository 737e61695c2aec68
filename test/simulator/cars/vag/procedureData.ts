// Identifiers and scales: OBDb/Volkswagen and dflow81/ecu-werkbank.
import { encodeInteger } from '../../bytes';
import type { RecordTable } from '../../ecu/ecuDefinition';

/** Oil: 12,400 of 15,000 km and 290 of 365 days. Inspection: 27,600 of 30,000 km and 340 days. */
export const SERVICE_COUNTERS: RecordTable = {
  0x2243: encodeInteger(12_400, 3),
  0x2244: encodeInteger(290, 2),
  0x22a0: '00 96',
  0x22a1: '01 6D',
  0x22a4: '01 2C',
  0x22a5: '01 6D',
  0x22a6: encodeInteger(276, 2),
  0x22a7: encodeInteger(340, 2),
};

export const INSPECTION_COUNTER_IDENTIFIERS = [0x22a6, 0x22a7];

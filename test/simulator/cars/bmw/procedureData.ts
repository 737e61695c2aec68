// Condition Based Service records from the E61 and E90 logs of uholeschak/ediabaslib.
import type { RecordTable } from '../../ecu/ecuDefinition';

/** The recorded oil record, changed to 3,600 km, 12 % and June 2027 so that a reset is allowed. */
export const ENGINE_SERVICE_RECORDS: RecordTable = {
  0x1001: '01 0168 01 07 0C 1E 06 1B 18 00 00',
};

/** Front pads 43 % and rear pads 37 %. */
export const BRAKE_SERVICE_RECORDS: RecordTable = {
  0x1001: '02 18A2 01 02 2B 91 00 00 00 00 00 06 0D5F 01 02 25 5D 00 00 00 00 00',
};

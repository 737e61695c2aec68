// Buzzer records of the KWP combination meter: OBDb/Toyota-Prius and legop3/priuscan.
import type { RecordTable, WriteRules } from '../../ecu/ecuDefinition';

/** A7: the driver and passenger seat-belt buzzers are on. AC: the reverse buzzer is continuous. */
export const BUZZER_RECORDS: RecordTable = { 0xa7: 'C0', 0xac: '00' };

export const BUZZER_WRITE_RULES: WriteRules = { identifiers: [0xa7, 0xac] };

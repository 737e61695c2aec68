import type { Fault } from '../../db/faults';
import type { DtcCode } from '../../protocol/dtcCode';
import type { DtcStatus } from '../../protocol/dtcStatus';

export function createFault(fields: DtcCode & DtcStatus & Partial<Fault>): Fault {
  return {
    makerRecord: null,
    obdLists: [],
    overlap: null,
    freezeFrame: null,
    clearedAt: null,
    hasReturnedAfterClear: false,
    ...fields,
  };
}

import type { ModuleIdentity, StoredRecord } from '../../db/backups';
import { parseHex } from '../../protocol/hex';
import { createChannel } from '../diagnostics/moduleSession';
import { readStableBytes } from './moduleBackup';
import {
  assertSameIdentity,
  createIdentity,
  IDENTITY_FIELD_IDS,
  readModuleFields,
} from './moduleIdentity';
import { WriteRefusedError } from './writeRefusedError';
import type { ConnectedVehicle } from './writeRequest';

interface ComparedRecord extends StoredRecord {
  currentBytes: Uint8Array;
}

/**
 * Reads the current bytes of `storedRecords`, which belong to one module. Rejects unless the module
 * has `expectedIdentity` and each record has its stored length.
 */
export async function readMatchingRecords(
  car: ConnectedVehicle,
  expectedIdentity: ModuleIdentity,
  storedRecords: readonly StoredRecord[],
): Promise<ComparedRecord[]> {
  const comparedRecords: ComparedRecord[] = [];
  // The records come first, so that a silent module is not reported as a different one.
  for (const { record, rawHex } of storedRecords) {
    const currentBytes = await readStableBytes(createChannel(car, record.address), record);
    if (currentBytes.length !== parseHex(rawHex).length) {
      throw new WriteRefusedError('moduleChanged', `The length of record ${record.id} has changed`);
    }
    comparedRecords.push({ record, rawHex, currentBytes });
  }
  const [firstRecord] = storedRecords;
  if (firstRecord) {
    const fields = await readModuleFields(car, firstRecord.record, IDENTITY_FIELD_IDS);
    assertSameIdentity(createIdentity(car, fields), expectedIdentity);
  }
  return comparedRecords;
}

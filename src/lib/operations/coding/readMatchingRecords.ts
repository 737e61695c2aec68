import type { ModuleIdentity, StoredRecord } from '../../db/backups';
import { parseHex } from '../../protocol/hex';
import type { ConnectedVehicle } from '../connection/connectedCar';
import { createModuleChannel } from '../diagnostics/moduleChannel';
import { enqueueRecordAccess } from './enqueueRecordAccess';
import {
  assertSameIdentity,
  createIdentity,
  IDENTITY_FIELD_IDS,
  readModuleFields,
} from './moduleIdentity';
import { readStableBytes } from './readStableBytes';
import { WriteRefusedError } from './writeRefusedError';

interface ComparedRecord extends StoredRecord {
  currentBytes: Uint8Array;
}

async function readComparedRecord(
  car: ConnectedVehicle,
  { record, rawHex }: StoredRecord,
): Promise<ComparedRecord> {
  const currentBytes = await readStableBytes(createModuleChannel(car, record.address), record);
  if (currentBytes.length === parseHex(rawHex).length) return { record, rawHex, currentBytes };
  throw new WriteRefusedError('moduleChanged', `The length of record ${record.id} has changed`);
}

/**
 * Reads the current bytes of `storedRecords`, which belong to one module. Rejects unless the module
 * has `expectedIdentity` and each record has its stored length.
 */
export function readMatchingRecords(
  car: ConnectedVehicle,
  expectedIdentity: ModuleIdentity,
  storedRecords: readonly StoredRecord[],
): Promise<ComparedRecord[]> {
  return enqueueRecordAccess(car.connection, async () => {
    const [firstRecord] = storedRecords;
    if (!firstRecord) return [];
    // The records come first, so that a silent module is not reported as a different one.
    const comparedRecords: ComparedRecord[] = [];
    for (const record of storedRecords) comparedRecords.push(await readComparedRecord(car, record));
    const fields = await readModuleFields(car, firstRecord.record, IDENTITY_FIELD_IDS);
    assertSameIdentity(createIdentity(car, fields), expectedIdentity);
    return comparedRecords;
  });
}

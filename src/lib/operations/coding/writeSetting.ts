import {
  decodeSetting,
  encodeSetting,
  getSettingId,
  type SettingDefinition,
  type SettingValue,
} from '../../catalog/coding/settingDefinition';
import { listSettings } from '../../catalog/coding/settings';
import { formatHex } from '../../protocol/hex';
import type { OperationContext } from '../operationContext';
import { assertProAccess, type ProAccess } from '../proAccess';
import { assertNoOpenRow } from './journal';
import { writeRecord } from './writeRecord';
import { WriteRefusedError } from './writeRefusedError';
import type { WriteRequest, WriteResult } from './writeRequest';

export interface SettingWriteRequest extends WriteRequest {
  entitlement: ProAccess;
  setting: SettingDefinition;
  value: SettingValue;
}

function createSettingBytes(
  { setting, value }: SettingWriteRequest,
  currentBytes: Uint8Array,
): Uint8Array {
  if (decodeSetting(setting, currentBytes) !== null) {
    return encodeSetting(setting, currentBytes, value);
  }
  throw new WriteRefusedError(
    'unknownCurrentValue',
    `Setting ${getSettingId(setting)} has no known value in ${formatHex(currentBytes)}`,
  );
}

/** Changes the bits of one setting, and no others. */
export async function writeSetting(
  context: OperationContext,
  request: SettingWriteRequest,
): Promise<WriteResult> {
  const { connection, vehicle, setting } = request;
  const { record } = setting;
  const settingId = getSettingId(setting);
  assertProAccess(request.entitlement, 'writeSetting');
  if (!listSettings(vehicle).includes(setting)) {
    throw new RangeError(`setting ${settingId} does not apply to vehicle ${vehicle.id}`);
  }
  return connection.runExclusive('write', async () => {
    await assertNoOpenRow(context.database, vehicle.id, record.id);
    return writeRecord(context, {
      ...request,
      record,
      createBytes: (currentBytes) => createSettingBytes(request, currentBytes),
      origin: { writeId: context.createUuid(), action: 'setting', settingId, stepCount: 1 },
    });
  });
}

import type { RecordLocation } from '../../catalog/coding/recordDefinition';
import type { SettingDefinition } from '../../catalog/coding/settingDefinition';
import type { ModuleIdentity, StoredRecord } from '../../db/backups';
import { copyBitField, type BitField } from '../../protocol/bitField';
import { formatHex, parseHex } from '../../protocol/hex';
import type { ConnectedVehicle } from '../connection/connectedCar';
import { listWritableFields } from './protocols/writeProtocols';
import { readMatchingRecords } from './readMatchingRecords';
import type { RecordDifference } from './recordChanges';
import { WriteRefusedError } from './writeRefusedError';

/** Stored bytes to write to one module. That needs neither Pro nor a known current value. */
export interface Recovery {
  action: 'restore' | 'undo';
  vehicleId: string;
  identity: ModuleIdentity;
  targets: readonly StoredRecord[];
  /** When set, only the bits of this setting are written. */
  setting: SettingDefinition | null;
}

/** One write request. With a null `field` it replaces the whole record. */
export interface RecoveryStep extends RecordDifference {
  field: BitField | null;
}

export function applyTarget(
  targetHex: string,
  currentBytes: Uint8Array,
  field: BitField | null,
): Uint8Array {
  const targetBytes = parseHex(targetHex);
  return field ? copyBitField(targetBytes, currentBytes, field) : targetBytes;
}

/** The `field` of each step that a record can need. */
export function listStepFields(
  { setting }: Recovery,
  { protocol }: RecordLocation,
): (BitField | null)[] {
  if (setting) return [setting.field];
  return listWritableFields(protocol) ?? [null];
}

/** Reads the module and lists the writes that `recovery` needs. It changes nothing. */
export async function planRecovery(
  car: ConnectedVehicle,
  recovery: Recovery,
): Promise<RecoveryStep[]> {
  if (recovery.vehicleId !== car.vehicle.id) {
    throw new WriteRefusedError('otherCar', `The bytes belong to vehicle ${recovery.vehicleId}`);
  }
  // Such an adapter can corrupt the reads below, which would be reported as a changed module.
  if (car.connection.adapter.kind === 'unknown') {
    throw new WriteRefusedError('adapterNotGenuine', 'connection.adapter.kind is "unknown"');
  }
  const targets = await readMatchingRecords(car, recovery.identity, recovery.targets);
  const steps = targets.flatMap(({ record, rawHex, currentBytes }) =>
    listStepFields(recovery, record).map((field) => ({
      record,
      field,
      beforeHex: formatHex(currentBytes),
      afterHex: formatHex(applyTarget(rawHex, currentBytes, field)),
    })),
  );
  return steps.filter(({ beforeHex, afterHex }) => beforeHex !== afterHex);
}

import type { BitField } from '../../protocol/bitField';
import type { ModuleAddress } from '../../protocol/moduleAddress';
import type { ModuleKind } from '../diagnostics/moduleKinds';

/** The parameters of each write protocol. The key selects its functions in `WRITE_PROTOCOLS`. */
export interface WriteProtocolParameters {
  /** Services 22 and 2E in the extended session. */
  uds: { did: number };
  /** As `uds`, after a login where `loginCode` is set, the date and the module's workshop code. */
  vagUds: { did: number; loginCode: number | null };
  /** Services 21 and 3B without a session. */
  kwp: { localId: number };
  /** Service 21 reads the whole record, and service 3B writes one field under its own identifier. */
  kwpFields: { localId: number; fields: readonly { writeId: number; field: BitField }[] };
  /** The record is all tyre sensor IDs. Service 21 reads each, and one 3B request writes them all. */
  toyotaSensorIds: {
    countLocalId: number;
    firstSensorLocalId: number;
    sessionType: number;
    writeLocalId: number;
  };
}

export type WriteProtocolKind = keyof WriteProtocolParameters;

export type WriteProtocol<Kind extends WriteProtocolKind = WriteProtocolKind> = {
  [ProtocolKind in Kind]: { kind: ProtocolKind } & WriteProtocolParameters[ProtocolKind];
}[Kind];

/**
 * Where a record is and how it is written. Backups and the journal store it as JSON, so that a
 * record can be restored after it has left the catalog. It therefore holds plain data only.
 */
export interface RecordLocation {
  /** Unique in the catalog, and never reused for another record. */
  id: string;
  moduleKind: ModuleKind;
  address: ModuleAddress;
  protocol: WriteProtocol;
  /** False for service counters and sensor IDs, which restoring a backup leaves alone. */
  isRestorable: boolean;
}

export const GUARD_FIELD_IDS = ['partNumber', 'dataSet'] as const;

/** The module must report every field that has a pattern, and the pattern must match. */
export type IdentityGuard = Partial<Record<(typeof GUARD_FIELD_IDS)[number], RegExp>>;

/** Bytes in a module that are read, backed up and verified as a unit. */
export interface RecordDefinition extends RecordLocation {
  identityGuard: IdentityGuard;
  /** The accepted byte counts, both inclusive. A write never changes the length. */
  length: { min: number; max: number };
}

export function getRecordLocation(record: RecordLocation): RecordLocation {
  const { id, moduleKind, address, protocol, isRestorable } = record;
  return { id, moduleKind, address, protocol, isRestorable };
}

export function matchesIdentityGuard(
  { identityGuard }: RecordDefinition,
  identification: Partial<Record<keyof IdentityGuard, string>>,
): boolean {
  return GUARD_FIELD_IDS.every(
    (fieldId) => identityGuard[fieldId]?.test(identification[fieldId] ?? '') ?? true,
  );
}

export function hasExpectedLength({ length }: RecordDefinition, bytes: Uint8Array): boolean {
  return bytes.length >= length.min && bytes.length <= length.max;
}

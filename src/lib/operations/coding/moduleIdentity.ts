import type { IdentificationFieldId } from '../../catalog/diagnostics/diagnosticProfile';
import {
  GUARD_FIELD_IDS,
  type IdentityGuard,
  type RecordLocation,
} from '../../catalog/coding/recordDefinition';
import { listBackups, type ModuleIdentity } from '../../db/backups';
import { listKnownModules, type ModuleIdentification } from '../../db/modules';
import type { SqlExecutor } from '../../db/sqlExecutor';
import type { Vehicle } from '../../db/vehicles';
import { formatModuleAddress } from '../../protocol/moduleAddress';
import type { ConnectedCar } from '../connection/connectedCar';
import { readIdentification } from '../diagnostics/readIdentification';
import { WriteRefusedError } from './writeRefusedError';

export const IDENTITY_FIELD_IDS = ['partNumber', 'softwareVersion'] as const;

export function listGuardFieldIds(guard: IdentityGuard): IdentificationFieldId[] {
  return GUARD_FIELD_IDS.filter((fieldId) => guard[fieldId]);
}

/** Asks twice for a missing field, so that one lost response does not look like another module. */
export async function readModuleFields(
  car: ConnectedCar,
  { address, moduleKind }: RecordLocation,
  fieldIds: readonly IdentificationFieldId[],
): Promise<ModuleIdentification> {
  const location = {
    address: formatModuleAddress(address),
    kind: moduleKind,
    canAddress: address,
    emissionSourceId: null,
  };
  const fields = await readIdentification(car, location, fieldIds);
  const missingFieldIds = fieldIds.filter((fieldId) => !fields[fieldId]);
  return { ...fields, ...(await readIdentification(car, location, missingFieldIds)) };
}

export function createIdentity(
  { connection }: ConnectedCar,
  { partNumber, softwareVersion }: ModuleIdentification,
): ModuleIdentity {
  return {
    vin: connection.vin,
    partNumber: partNumber ?? null,
    softwareVersion: softwareVersion ?? null,
  };
}

export function isSameIdentity(left: ModuleIdentity, right: ModuleIdentity): boolean {
  return (
    left.vin === right.vin &&
    IDENTITY_FIELD_IDS.every((fieldId) => left[fieldId] === right[fieldId])
  );
}

/** Stored bytes are written only to the car and the module that they came from. */
export function assertSameIdentity(
  identity: ModuleIdentity,
  expectedIdentity: ModuleIdentity,
): void {
  if (isSameIdentity(identity, expectedIdentity)) return;
  throw new WriteRefusedError(
    identity.vin === expectedIdentity.vin ? 'moduleChanged' : 'otherCar',
    `identity is ${JSON.stringify(identity)}; expected ${JSON.stringify(expectedIdentity)}`,
  );
}

/** Without a VIN, the part number must be readable and equal the one saved for this vehicle. */
export async function assertKnownPartNumber(
  executor: SqlExecutor,
  { vehicle, record }: { vehicle: Vehicle; record: RecordLocation },
  partNumber: string | null,
): Promise<void> {
  const address = formatModuleAddress(record.address);
  if (partNumber === null) {
    throw new WriteRefusedError('unknownModuleVersion', `Module ${address} has no partNumber`);
  }
  const backups = await listBackups(executor, vehicle.id);
  const modules = await listKnownModules(executor, vehicle);
  const savedPartNumber =
    backups.find(({ moduleAddress }) => moduleAddress === address)?.identity.partNumber ??
    modules.find(({ location }) => location.address === address)?.identification.partNumber;
  if (savedPartNumber === undefined || savedPartNumber === partNumber) return;
  throw new WriteRefusedError(
    'otherCar',
    `Module ${address} has partNumber ${partNumber}; expected ${savedPartNumber}`,
  );
}

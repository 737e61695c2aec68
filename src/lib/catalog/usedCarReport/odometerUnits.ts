// Sources: the Toyota and Nissan repositories of OBDb, balrog-kun/nissan-qashqai-can-info.
import type { FamilyCode } from '../vehicles/makes';

/** The identifiers of odometer records without a unit flag, on makes that also count in miles. */
const UNFLAGGED_ODOMETER_IDENTIFIERS: Readonly<Partial<Record<FamilyCode, readonly number[]>>> = {
  toyota: [0x28],
  nissan: [0x01, 0x0e01],
};

/** Whether an odometer record that the catalog decodes as whole kilometres can be in miles. */
export function isOdometerUnitUncertain(
  family: FamilyCode | null,
  { identifier, resolution }: { identifier: number; resolution: number },
): boolean {
  const identifiers = (family && UNFLAGGED_ODOMETER_IDENTIFIERS[family]) ?? [];
  return resolution === 1 && identifiers.includes(identifier);
}

import { FORD_SETTINGS } from '../ford/settings';
import { filterByModelRange } from '../vehicles/modelRange';
import { NISSAN_SETTINGS } from '../nissan/settings';
import { hasExpectedLength, type RecordDefinition } from './recordDefinition';
import { getSettingId, type SettingDefinition } from './settingDefinition';
import { TOYOTA_SETTINGS } from '../toyota/settings';
import { VAG_SETTINGS } from '../vag/settings';
import type { VehicleProfile } from '../vehicles/vehicleProfile';

/** BMW and MINI have none: no admissible source gives the position of a setting. */
export const SETTINGS: readonly SettingDefinition[] = [
  ...VAG_SETTINGS,
  ...TOYOTA_SETTINGS,
  ...NISSAN_SETTINGS,
  ...FORD_SETTINGS,
];

/** The settings that `profile` can have. Each module's identity decides whether it has them. */
export function listSettings(profile: VehicleProfile): SettingDefinition[] {
  return filterByModelRange(SETTINGS, profile);
}

export function listSettingRecords(settings: readonly SettingDefinition[]): RecordDefinition[] {
  return [...new Set(settings.map(({ record }) => record))];
}

export function findSetting(settingId: string | null): SettingDefinition | undefined {
  return SETTINGS.find((setting) => getSettingId(setting) === settingId);
}

/** The settings that can be decoded from `bytes`, the stored content of a record. */
export function listRecordSettings(recordId: string, bytes: Uint8Array): SettingDefinition[] {
  return SETTINGS.filter(
    ({ record }) => record.id === recordId && hasExpectedLength(record, bytes),
  );
}

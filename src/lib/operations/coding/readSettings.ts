import { MODULE_KINDS, type ModuleKind } from '../../catalog/diagnostics/moduleKinds';
import {
  hasExpectedLength,
  matchesIdentityGuard,
  type RecordDefinition,
} from '../../catalog/coding/recordDefinition';
import {
  decodeSetting,
  type SettingDefinition,
  type SettingValue,
} from '../../catalog/coding/settingDefinition';
import { listSettingRecords, listSettings } from '../../catalog/coding/settings';
import type { ModuleIdentification } from '../../db/modules';
import { describeError } from '../../i18n/describeError';
import { isModuleError } from '../../protocol/errors';
import type { ConnectedCar } from '../connection/connectedCar';
import { createModuleChannel } from '../diagnostics/moduleChannel';
import { enqueueRecordAccess } from './enqueueRecordAccess';
import { listGuardFieldIds, readModuleFields } from './moduleIdentity';
import { readRecordBytes } from './protocols/writeProtocols';

type SettingUnavailability =
  'notRead' | 'unknownModuleVersion' | 'unknownCurrentValue' | 'moduleLocked';

export type SettingReading =
  | { setting: SettingDefinition; value: SettingValue; unavailability: null }
  | { setting: SettingDefinition; value: null; unavailability: SettingUnavailability };

export interface ModuleSettings {
  moduleKind: ModuleKind;
  readings: SettingReading[];
}

type RecordReading = Uint8Array | SettingUnavailability;

function isUnavailable(reading: RecordReading): reading is SettingUnavailability {
  return typeof reading === 'string';
}

async function readRecord(car: ConnectedCar, record: RecordDefinition): Promise<RecordReading> {
  try {
    const bytes = await readRecordBytes(createModuleChannel(car, record.address), record.protocol);
    return hasExpectedLength(record, bytes) ? bytes : 'unknownModuleVersion';
  } catch (error) {
    if (!isModuleError(error)) throw error;
    const { kind } = describeError(error);
    if (kind === 'requestUnsupported') return 'unknownModuleVersion';
    return kind === 'moduleLocked' ? kind : 'notRead';
  }
}

function createReading(setting: SettingDefinition, recordReading: RecordReading): SettingReading {
  if (isUnavailable(recordReading)) return { setting, value: null, unavailability: recordReading };
  if (setting.valueGuard && !setting.valueGuard(recordReading)) {
    return { setting, value: null, unavailability: 'unknownModuleVersion' };
  }
  const value = decodeSetting(setting, recordReading);
  if (value === null) return { setting, value, unavailability: 'unknownCurrentValue' };
  return { setting, value, unavailability: null };
}

/** Reads each record once, and the identity once, after the module has shown that it answers. */
async function readModuleSettings(
  car: ConnectedCar,
  settings: readonly SettingDefinition[],
): Promise<SettingReading[]> {
  const readingsByRecord = new Map<RecordDefinition, RecordReading>();
  let fields: ModuleIdentification | undefined;
  for (const record of listSettingRecords(settings)) {
    let reading = await readRecord(car, record);
    if (!isUnavailable(reading)) {
      fields ??= await readModuleFields(car, record, listGuardFieldIds(record.identityGuard));
      if (!matchesIdentityGuard(record, fields)) reading = 'unknownModuleVersion';
    }
    readingsByRecord.set(record, reading);
  }
  return settings.map((setting) =>
    createReading(setting, readingsByRecord.get(setting.record) ?? 'notRead'),
  );
}

/** Reads every setting that the catalog has for the car, grouped by module in display order. */
export async function readSettings(car: ConnectedCar): Promise<ModuleSettings[]> {
  const settings = listSettings(car.vehicle);
  const modules: ModuleSettings[] = [];
  for (const moduleKind of MODULE_KINDS) {
    const moduleSettings = settings.filter(({ record }) => record.moduleKind === moduleKind);
    if (moduleSettings.length === 0) continue;
    const readings = await enqueueRecordAccess(car.connection, () =>
      readModuleSettings(car, moduleSettings),
    );
    modules.push({ moduleKind, readings });
  }
  return modules;
}

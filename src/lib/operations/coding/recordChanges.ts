import type { RecordLocation } from '../../catalog/coding/recordDefinition';
import {
  decodeSetting,
  type SettingDefinition,
  type SettingValue,
} from '../../catalog/coding/settingDefinition';
import { listRecordSettings } from '../../catalog/coding/settings';
import { copyBitField, readBitField } from '../../protocol/bitField';
import { areBytesEqual } from '../../protocol/bytes';
import { parseHex } from '../../protocol/hex';

export interface RecordDifference {
  record: RecordLocation;
  beforeHex: string;
  afterHex: string;
}

/** A value is null when the definition does not know it. */
export interface SettingChange {
  setting: SettingDefinition;
  oldValue: SettingValue | null;
  newValue: SettingValue | null;
}

interface ChangeList {
  settingChanges: SettingChange[];
  /** Whether bits change that belong to no setting of the catalog. */
  hasOtherChanges: boolean;
}

function listRecordChanges({ record, beforeHex, afterHex }: RecordDifference): ChangeList {
  const oldBytes = parseHex(beforeHex);
  const newBytes = parseHex(afterHex);
  const changedSettings = listRecordSettings(record.id, oldBytes).filter(
    ({ field }) => readBitField(oldBytes, field) !== readBitField(newBytes, field),
  );
  const bytesAfterSettingChanges = changedSettings.reduce(
    (bytes, { field }) => copyBitField(newBytes, bytes, field),
    oldBytes,
  );
  return {
    settingChanges: changedSettings.map((setting) => ({
      setting,
      oldValue: decodeSetting(setting, oldBytes),
      newValue: decodeSetting(setting, newBytes),
    })),
    hasOtherChanges: !areBytesEqual(bytesAfterSettingChanges, newBytes),
  };
}

/** Expresses `differences` as changes of settings. */
export function listChanges(differences: readonly RecordDifference[]): ChangeList {
  const changeLists = differences.map(listRecordChanges);
  return {
    settingChanges: changeLists.flatMap(({ settingChanges }) => settingChanges),
    hasOtherChanges: changeLists.some(({ hasOtherChanges }) => hasOtherChanges),
  };
}

export function disablesSafetyReminder({
  setting,
  newValue,
}: Omit<SettingChange, 'oldValue'>): boolean {
  return setting.isSafetyReminder === true && newValue === 'off';
}

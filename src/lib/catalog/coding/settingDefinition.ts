import type { carSettings, settingValues } from '../../i18n/en/carSettings';
import { readBitField, replaceBitField, type BitField } from '../../protocol/bitField';
import type { Evidence } from '../evidence';
import type { ModelRange } from '../vehicles/modelRange';
import type { RecordDefinition } from './recordDefinition';

/** Selects the messages `carSettings.<name>`. Equivalent settings of different cars share it. */
export type SettingName = keyof typeof carSettings;

/** Selects the message `settingValues.<value>`. */
export type SettingValue = keyof typeof settingValues;

/** What a setting is about. It selects the icon. */
type SettingTopic =
  | 'climate'
  | 'clock'
  | 'door'
  | 'doorLock'
  | 'fuel'
  | 'infotainment'
  | 'instruments'
  | 'key'
  | 'lights'
  | 'mirror'
  | 'seat'
  | 'seatbelt'
  | 'sound'
  | 'steering'
  | 'temperature'
  | 'timer'
  | 'wiper';

export interface SettingDefinition {
  name: SettingName;
  topic: SettingTopic;
  /** The cars that the sources cover. */
  ranges: readonly ModelRange[];
  record: RecordDefinition;
  field: BitField;
  /** The field's content, shifted to bit 0, for each value that can be written, in display order. */
  options: Partial<Record<SettingValue, number>>;
  /** Values that are recognised but never written, because no source gives them for these cars. */
  readOnlyOptions?: Partial<Record<SettingValue, number>>;
  /** Recognises a field that holds a different option for each driver profile. */
  isMixed?: (rawValue: number) => boolean;
  /** Returns false for a record whose content shows that the layout does not apply. */
  valueGuard?: (bytes: Uint8Array) => boolean;
  /** A factory feature that most cars have switched off and that no menu switches on. */
  isHiddenFeature?: boolean;
  /** Switching it off needs a second confirmation. */
  isSafetyReminder?: boolean;
  evidence: Evidence;
}

export const OFF_ON = { off: 0, on: 1 } as const;

/** Stored in the journal and the history. */
export function getSettingId({ record, name }: SettingDefinition): string {
  return `${record.id}.${name}`;
}

export function listSettingValues({ options }: Pick<SettingDefinition, 'options'>): SettingValue[] {
  return Object.keys(options) as SettingValue[];
}

/** Returns null for a value that the definition does not know. */
export function decodeSetting(setting: SettingDefinition, bytes: Uint8Array): SettingValue | null {
  if (setting.valueGuard?.(bytes) === false) return null;
  const rawValue = readBitField(bytes, setting.field);
  const options = { ...setting.options, ...setting.readOnlyOptions };
  const value = listSettingValues({ options }).find((option) => options[option] === rawValue);
  return value ?? (setting.isMixed?.(rawValue) ? 'mixed' : null);
}

/** Returns a copy of `bytes` in which only the setting's field has changed. */
export function encodeSetting(
  setting: SettingDefinition,
  bytes: Uint8Array,
  value: SettingValue,
): Uint8Array {
  const rawValue = setting.options[value];
  if (rawValue === undefined) {
    throw new RangeError(`value "${value}" is not an option of setting ${getSettingId(setting)}`);
  }
  return replaceBitField(bytes, setting.field, rawValue);
}

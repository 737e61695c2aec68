import type { SettingValue } from '../catalog/coding/settingDefinition';
import { findSetting } from '../catalog/coding/settings';
import type { Backup, ModuleIdentity } from '../db/backups';
import type { JournalRow, WriteOutcome, WriteSummary } from '../db/writeJournal';
import type { MessageFormatter } from '../i18n/messageFormatter';
import {
  listChanges,
  type RecordDifference,
  type SettingChange,
} from '../operations/coding/recordChanges';
import { formatHex, parseHex } from '../protocol/hex';
import { formatModuleAddress } from '../protocol/moduleAddress';
import type { LabeledText } from './exportDocument';

const OUTCOME_TONES = {
  verified: 'success',
  failed: 'danger',
  unfinished: 'danger',
  interrupted: 'warning',
} as const;

const MODULE_FIELD_IDS = ['address', 'vin', 'partNumber', 'softwareVersion'] as const;

interface ChangeText {
  title: string;
  /** "Off → On" */
  detail: string;
}

export function formatSettingValue(
  formatMessage: MessageFormatter,
  value: SettingValue | null,
): string {
  return formatMessage(value ? `settingValues.${value}` : 'customize.unknownValue');
}

function formatValueChange(
  formatMessage: MessageFormatter,
  { oldValue, newValue }: Omit<SettingChange, 'setting'>,
): string {
  return formatMessage('customize.changes.change', {
    oldValue: formatSettingValue(formatMessage, oldValue),
    newValue: formatSettingValue(formatMessage, newValue),
  });
}

/** "Off → On", or null for a write that is not about one setting. */
export function formatWriteChange(
  formatMessage: MessageFormatter,
  { change }: WriteSummary,
): string | null {
  return change && formatValueChange(formatMessage, change);
}

export function describeWriteOutcome(
  formatMessage: MessageFormatter,
  outcome: WriteOutcome,
): { label: string; tone: (typeof OUTCOME_TONES)[WriteOutcome] } {
  return {
    label: formatMessage(`customize.write.outcomes.${outcome}`),
    tone: OUTCOME_TONES[outcome],
  };
}

/** "Lap timer", "Undo: Lap timer" or "Backup restore". */
export function formatWriteTitle(
  formatMessage: MessageFormatter,
  { action, settingId }: Pick<WriteSummary, 'action' | 'settingId'>,
): string {
  const name = findSetting(settingId)?.name;
  if (!name) return formatMessage(`customize.write.actions.${action}`);
  const setting = formatMessage(`carSettings.${name}.title`);
  return action === 'undo' ? formatMessage('customize.write.undoOf', { setting }) : setting;
}

/** One text for each setting that `differences` change, and one for all other bytes. */
export function listChangeTexts(
  formatMessage: MessageFormatter,
  differences: readonly RecordDifference[],
): ChangeText[] {
  const { settingChanges, hasOtherChanges } = listChanges(differences);
  const texts = settingChanges.map((change) => ({
    title: formatMessage(`carSettings.${change.setting.name}.title`),
    detail: formatValueChange(formatMessage, change),
  }));
  if (!hasOtherChanges) return texts;
  const title = formatMessage('customize.changes.otherValues');
  return [...texts, { title, detail: formatMessage('customize.changes.otherValuesDetail') }];
}

function listModuleDetails(
  formatMessage: MessageFormatter,
  address: string,
  identity: ModuleIdentity,
): LabeledText[] {
  const fields = { address, ...identity };
  return MODULE_FIELD_IDS.flatMap((fieldId) => {
    const value = fields[fieldId];
    return value ? [{ label: formatMessage(`customize.details.${fieldId}`), value }] : [];
  });
}

function createBytesText(label: string, hex: string): LabeledText {
  return { label, value: formatHex(parseHex(hex), ' ') };
}

/** What a workshop needs to restore the module of a write with its own tool. */
export function listWriteDetails(
  formatMessage: MessageFormatter,
  rows: readonly JournalRow[],
): LabeledText[] {
  const [firstRow] = rows;
  if (!firstRow) return [];
  return [
    ...listModuleDetails(
      formatMessage,
      formatModuleAddress(firstRow.record.address),
      firstRow.identity,
    ),
    ...rows.flatMap(({ record, beforeHex, afterHex }) => [
      createBytesText(formatMessage('customize.details.before', { record: record.id }), beforeHex),
      createBytesText(formatMessage('customize.details.after', { record: record.id }), afterHex),
    ]),
  ];
}

export function listBackupDetails(
  formatMessage: MessageFormatter,
  { moduleAddress, identity, records }: Backup,
): LabeledText[] {
  return [
    ...listModuleDetails(formatMessage, moduleAddress, identity),
    ...records.map(({ record, rawHex }) => createBytesText(record.id, rawHex)),
  ];
}

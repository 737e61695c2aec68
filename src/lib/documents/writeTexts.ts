import type { SettingValue } from '../catalog/settingDefinition';
import { findSetting } from '../catalog/settings';
import type { WriteSummary } from '../db/writeJournal';
import type { MessageFormatter } from '../i18n/messageFormatter';
import { listChanges, type RecordDifference } from '../operations/coding/recordChanges';

export interface ChangeText {
  title: string;
  /** "Off → On" */
  detail: string;
}

export function formatSettingValue(
  value: SettingValue | null,
  formatMessage: MessageFormatter,
): string {
  return formatMessage(value ? `settingValues.${value}` : 'customize.unknownValue');
}

/** "Lap timer", "Undo: Lap timer" or "Backup restore". */
export function formatWriteTitle(
  { action, settingId }: Pick<WriteSummary, 'action' | 'settingId'>,
  formatMessage: MessageFormatter,
): string {
  const name = findSetting(settingId)?.name;
  if (!name) return formatMessage(`customize.write.actions.${action}`);
  const setting = formatMessage(`carSettings.${name}.title`);
  return action === 'undo' ? formatMessage('customize.write.undoOf', { setting }) : setting;
}

/** One text for each setting that `differences` change, and one for all other bytes. */
export function listChangeTexts(
  differences: readonly RecordDifference[],
  formatMessage: MessageFormatter,
): ChangeText[] {
  const { settingChanges, hasOtherChanges } = listChanges(differences);
  const texts = settingChanges.map(({ setting, oldValue, newValue }) => ({
    title: formatMessage(`carSettings.${setting.name}.title`),
    detail: formatMessage('customize.changes.change', {
      oldValue: formatSettingValue(oldValue, formatMessage),
      newValue: formatSettingValue(newValue, formatMessage),
    }),
  }));
  if (!hasOtherChanges) return texts;
  const title = formatMessage('customize.changes.otherValues');
  return [...texts, { title, detail: formatMessage('customize.changes.otherValuesDetail') }];
}

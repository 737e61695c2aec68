import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FailureBanner } from '@/components/coding/FailureBanner';
import { WriteConditions } from '@/components/coding/WriteConditions';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { OptionRow } from '@/components/ui/OptionRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';
import { listSettingValues, type SettingValue } from '@/lib/catalog/coding/settingDefinition';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useProGate } from '@/lib/hooks/account/useProGate';
import { useWriteActions } from '@/lib/hooks/coding/useWriteActions';
import type { MessageKey } from '@/lib/i18n/messageFormatter';
import type { SettingReading } from '@/lib/operations/coding/readSettings';
import type { ConnectedVehicle } from '@/lib/operations/connection/connectedCar';

interface SettingSheetProps {
  car: ConnectedVehicle;
  reading: SettingReading;
  isRefreshing: boolean;
  onClose: () => void;
}

function getFootnoteKey({ setting, value }: SettingReading): MessageKey | undefined {
  if (value === 'mixed') return 'customize.sheet.mixedValue';
  return setting.readOnlyOptions && 'customize.sheet.undoOnly';
}

export function SettingSheet({
  car,
  reading,
  isRefreshing,
  onClose,
}: SettingSheetProps): ReactElement {
  const { setting, value: currentValue } = reading;
  const { formatMessage } = useLocalizer();
  const runWithPro = useProGate();
  const { startSettingWrite } = useWriteActions(car);
  const [selectedValue, setSelectedValue] = useState<SettingValue | null>(null);
  const footnoteKey = getFootnoteKey(reading);
  const newValue = selectedValue === currentValue ? null : selectedValue;

  function handleWrite(): void {
    if (!newValue) return;
    runWithPro('writeSetting', () => {
      onClose();
      startSettingWrite(setting, newValue);
    });
  }

  return (
    <Sheet
      isVisible
      title={formatMessage(`carSettings.${setting.name}.title`)}
      message={formatMessage(`carSettings.${setting.name}.description`)}
      onClose={onClose}
      footer={
        currentValue === null ? (
          <Button variant="secondary" label={formatMessage('common.close')} onPress={onClose} />
        ) : (
          <Button
            label={formatMessage('customize.sheet.write')}
            isDisabled={!newValue}
            isLoading={isRefreshing}
            onPress={handleWrite}
          />
        )
      }
    >
      {currentValue === null ? (
        <FailureBanner failure="unknownCurrentValue" tone="warning" />
      ) : (
        <>
          <RowGroup footnote={footnoteKey && formatMessage(footnoteKey)}>
            {listSettingValues(setting).map((value) => (
              <OptionRow
                key={value}
                title={formatMessage(`settingValues.${value}`)}
                subtitle={
                  value === currentValue ? formatMessage('customize.sheet.currentValue') : undefined
                }
                isSelected={value === (selectedValue ?? currentValue)}
                onPress={() => setSelectedValue(value)}
              />
            ))}
          </RowGroup>
          <WriteConditions car={car} />
          <View style={styles.assurance}>
            <Icon name="shield" tone="success" />
            <AppText variant="secondary" style={styles.assuranceText}>
              {formatMessage('customize.sheet.assurance')}
            </AppText>
          </View>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  assurance: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  assuranceText: { flex: 1 },
});

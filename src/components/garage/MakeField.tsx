import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { LabeledField } from '@/components/ui/LabeledField';
import { OptionRow } from '@/components/ui/OptionRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { FieldError } from '@/components/ui/TextField';
import { cardSurface, colors, sizes, spacing } from '@/constants/theme';
import { MAKE_CODES, MAKES, type MakeCode } from '@/lib/catalog/vehicles/makes';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { VehicleFormValues } from '@/lib/operations/garage/vehicleFormValues';

export function MakeField(): ReactElement {
  const { formatMessage } = useLocalizer();
  const { field, fieldState } = useController<VehicleFormValues, 'make'>({ name: 'make' });
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function getMakeName(make: MakeCode): string {
    return make === 'other' ? formatMessage('garage.form.otherMake') : MAKES[make].name;
  }

  function selectMake(make: MakeCode): void {
    field.onChange(make);
    setIsPickerVisible(false);
  }

  const label = formatMessage('garage.form.make');
  const prompt = formatMessage('garage.form.chooseMake');
  const valueText = field.value ? getMakeName(field.value) : prompt;
  return (
    <LabeledField label={label}>
      <HapticPressable
        aria-label={`${label}: ${valueText}`}
        onPress={() => setIsPickerVisible(true)}
        style={[styles.box, fieldState.invalid && styles.invalid]}
      >
        <AppText tone={field.value ? undefined : 'neutral'} style={styles.value}>
          {valueText}
        </AppText>
        <Icon name="chevronDown" tone="neutral" />
      </HapticPressable>
      {fieldState.invalid && <FieldError message={formatMessage('garage.errors.makeRequired')} />}
      <Sheet isVisible={isPickerVisible} title={prompt} onClose={() => setIsPickerVisible(false)}>
        <RowGroup>
          {MAKE_CODES.map((make) => (
            <OptionRow
              key={make}
              title={getMakeName(make)}
              isSelected={make === field.value}
              onPress={() => selectMake(make)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  box: {
    ...cardSurface,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.card,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  invalid: { borderColor: colors.statusDanger },
  value: { flex: 1, fontSize: 16 },
});

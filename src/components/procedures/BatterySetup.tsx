import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';

import { InputField, useInputError } from '@/components/procedures/InputField';
import { ProcedureOverview, type SetupProps } from '@/components/procedures/ProcedureOverview';
import { Card } from '@/components/ui/Card';
import { DiscardChangesDialog } from '@/components/ui/DiscardChangesDialog';
import { FilterChips } from '@/components/ui/FilterChips';
import { LabeledField } from '@/components/ui/LabeledField';
import { FieldError } from '@/components/ui/TextField';
import { spacing } from '@/constants/theme';
import { BATTERY_TECHNOLOGIES } from '@/lib/catalog/procedures/procedureBinding';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { batteryInputSchema } from '@/lib/operations/procedures/inputSchemas';

type FormValues = z.input<typeof batteryInputSchema>;

function TechnologyField(): ReactElement {
  const { formatMessage } = useLocalizer();
  const { field, fieldState } = useController<FormValues, 'battery.technology'>({
    name: 'battery.technology',
  });
  const error = useInputError(fieldState.error);
  const label = formatMessage('service.battery.technology');
  const options = BATTERY_TECHNOLOGIES.map((value) => ({
    value,
    label: formatMessage(`service.battery.technologies.${value}`),
  }));
  return (
    <LabeledField label={label}>
      <FilterChips
        layout="wrap"
        accessibilityLabel={label}
        options={options}
        selectedValue={field.value}
        onSelect={field.onChange}
      />
      {error ? <FieldError message={error} /> : null}
    </LabeledField>
  );
}

export function BatterySetup(props: SetupProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const { capacityAh = '', technology, serialNumber = '' } = props.previousInput.battery ?? {};
  const form = useForm<FormValues, unknown, z.output<typeof batteryInputSchema>>({
    resolver: zodResolver(batteryInputSchema),
    defaultValues: { battery: { capacityAh: String(capacityAh), technology, serialNumber } },
    mode: 'onTouched',
  });
  return (
    <ProcedureOverview {...props} submitInput={(onValid) => void form.handleSubmit(onValid)()}>
      <FormProvider {...form}>
        <Card icon="battery" title={formatMessage('service.battery.title')}>
          <View style={styles.fields}>
            <InputField
              name="battery.capacityAh"
              label={formatMessage('service.battery.capacity')}
              hint={formatMessage('service.battery.capacityHint')}
              inputMode="decimal"
            />
            <TechnologyField />
            <InputField
              name="battery.serialNumber"
              label={formatMessage('service.battery.serialNumber')}
            />
          </View>
        </Card>
      </FormProvider>
      <DiscardChangesDialog hasChanges={form.formState.isDirty} />
    </ProcedureOverview>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.screen } });

import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import { MakeField } from '@/components/garage/MakeField';
import { VehicleTextField } from '@/components/garage/VehicleTextField';
import { FieldRow } from '@/components/ui/FieldRow';
import { FilterChips } from '@/components/ui/FilterChips';
import { LabeledField } from '@/components/ui/LabeledField';
import { listModelNames } from '@/lib/catalog/vehicles/models';
import { FUEL_TYPES } from '@/lib/catalog/vehicles/vehicleProfile';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { VehicleFormValues } from '@/lib/operations/garage/vehicleFormValues';

function ModelAndYearFields(): ReactElement {
  const { formatMessage } = useLocalizer();
  const { control, setValue, setFocus } = useFormContext<VehicleFormValues>();
  const [make, model, year, vin] = useWatch({ control, name: ['make', 'model', 'year', 'vin'] });
  const modelNames = make ? listModelNames(make, model) : [];
  const hasSuggestions = modelNames.length > 0 && !modelNames.includes(model);

  function selectModel(modelName: string): void {
    setValue('model', modelName, { shouldDirty: true, shouldValidate: true });
    if (year === '') setFocus('year');
  }

  return (
    <>
      <FieldRow>
        <VehicleTextField
          name="model"
          label={formatMessage(make === 'other' ? 'garage.form.makeAndModel' : 'garage.form.model')}
          placeholder={vin ? formatMessage('garage.form.optional') : undefined}
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('year')}
        />
        <VehicleTextField name="year" inputMode="numeric" />
      </FieldRow>
      {hasSuggestions && (
        <FilterChips
          accessibilityLabel={formatMessage('garage.form.suggestions')}
          options={modelNames.map((name) => ({ value: name, label: name }))}
          selectedValue={null}
          onSelect={selectModel}
        />
      )}
    </>
  );
}

/** The fuel is optional, so a second press on the selected chip clears it. */
function FuelField(): ReactElement {
  const { formatMessage } = useLocalizer();
  const { field } = useController<VehicleFormValues, 'fuel'>({ name: 'fuel' });
  const label = formatMessage('garage.form.fuel');
  return (
    <LabeledField label={label}>
      <FilterChips
        layout="wrap"
        accessibilityLabel={label}
        options={FUEL_TYPES.map((fuel) => ({
          value: fuel,
          label: formatMessage(`garage.fuels.${fuel}`),
        }))}
        selectedValue={field.value}
        onSelect={(fuel) => field.onChange(fuel === field.value ? null : fuel)}
      />
    </LabeledField>
  );
}

/** The fields that compatibility depends on: make, model, year and fuel. */
export function ProfileFields(): ReactElement {
  return (
    <>
      <MakeField />
      <ModelAndYearFields />
      <FuelField />
    </>
  );
}

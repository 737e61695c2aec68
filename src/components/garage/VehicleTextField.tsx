import type { ComponentProps, ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { TextField } from '@/components/ui/TextField';
import { useCurrentYear } from '@/lib/hooks/useCurrentYear';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { MessageKey } from '@/lib/i18n/messageFormatter';
import type { VehicleFormValues } from '@/lib/operations/garage/vehicleFormValues';
import { getVehicleLimits } from '@/lib/operations/garage/vehicleSchema';

type TextFieldName = Exclude<keyof VehicleFormValues, 'make' | 'fuel'>;

interface VehicleTextFieldProps extends Partial<ComponentProps<typeof TextField>> {
  name: TextFieldName;
}

/** A `TextField` bound to the field `name` of the enclosing vehicle form. */
export function VehicleTextField({ name, ...textFieldProps }: VehicleTextFieldProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const limits = getVehicleLimits(useCurrentYear());
  const { field, fieldState } = useController<VehicleFormValues, TextFieldName>({ name });
  const { ref, value, onChange, onBlur } = field;
  const errorKey = fieldState.error?.message as MessageKey | undefined;
  return (
    <TextField
      ref={ref}
      label={formatMessage(`garage.form.${name}`)}
      value={value}
      error={errorKey && formatMessage(errorKey, limits)}
      autoCorrect={false}
      autoComplete="off"
      returnKeyType="done"
      onChangeText={onChange}
      onBlur={onBlur}
      {...textFieldProps}
    />
  );
}

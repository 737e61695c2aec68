import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { RegistrationLookupButton } from '@/components/account/RegistrationLookupButton';
import { VehicleTextField } from '@/components/garage/VehicleTextField';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { LookupResult } from '@/lib/hooks/garage/useRegistrationLookup';
import type { VehicleFormValues } from '@/lib/operations/garage/vehicleFormValues';

export function RegistrationField(): ReactElement {
  const { formatMessage } = useLocalizer();
  const { control, setValue } = useFormContext<VehicleFormValues>();
  const registration = useWatch({ control, name: 'registration' });

  function applyLookupResult({ make, year, fuel }: LookupResult): void {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('make', make, options);
    setValue('year', String(year), options);
    setValue('fuel', fuel, options);
  }

  return (
    <RegistrationLookupButton
      registration={registration}
      onFound={applyLookupResult}
      renderField={(lookupButton) => (
        <VehicleTextField
          name="registration"
          placeholder={formatMessage('garage.form.optional')}
          hint={formatMessage('account.lookup.hint')}
          autoCapitalize="characters"
          trailing={lookupButton}
        />
      )}
    />
  );
}

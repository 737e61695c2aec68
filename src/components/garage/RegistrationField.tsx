import type { ReactElement } from 'react';

import { VehicleTextField } from '@/components/garage/VehicleTextField';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

export function RegistrationField(): ReactElement {
  const { formatMessage } = useLocalizer();
  return (
    <VehicleTextField
      name="registration"
      placeholder={formatMessage('garage.form.optional')}
      autoCapitalize="characters"
    />
  );
}

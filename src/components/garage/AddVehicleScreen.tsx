import type { ReactElement } from 'react';

import { VehicleForm } from '@/components/garage/VehicleForm';
import { Banner } from '@/components/ui/Banner';
import { useCurrentYear } from '@/lib/hooks/useCurrentYear';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import {
  createPrefilledValues,
  type VehiclePrefill,
} from '@/lib/operations/garage/vehicleFormValues';

export function AddVehicleScreen({ prefill }: { prefill: VehiclePrefill }): ReactElement {
  const { formatMessage } = useLocalizer();
  const defaultValues = createPrefilledValues(prefill, useCurrentYear());
  const vinNotice = <Banner icon="vin" message={formatMessage('garage.form.fromVin')} />;
  return <VehicleForm defaultValues={defaultValues} notice={prefill.vin ? vinNotice : null} />;
}

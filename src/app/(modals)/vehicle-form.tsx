import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AddVehicleScreen } from '@/components/garage/AddVehicleScreen';
import { EditVehicleScreen } from '@/components/garage/EditVehicleScreen';
import type { VehiclePrefill } from '@/lib/operations/garage/vehicleFormValues';

export default function VehicleFormRoute(): ReactElement {
  const { vehicleId, ...prefill } = useLocalSearchParams<VehiclePrefill & { vehicleId?: string }>();
  return vehicleId ? (
    <EditVehicleScreen vehicleId={vehicleId} />
  ) : (
    <AddVehicleScreen prefill={prefill} />
  );
}

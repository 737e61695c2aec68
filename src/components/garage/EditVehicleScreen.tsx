import { useState, type ReactElement } from 'react';

import { DeleteVehicleDialog } from '@/components/garage/DeleteVehicleDialog';
import { MissingVehicleScreen } from '@/components/garage/MissingVehicleScreen';
import { VehicleForm } from '@/components/garage/VehicleForm';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useVehicle } from '@/lib/hooks/garage/useVehicles';
import { navigateBack } from '@/lib/navigateBack';
import { convertToFormValues } from '@/lib/operations/garage/vehicleFormValues';

export function EditVehicleScreen({ vehicleId }: { vehicleId: string }): ReactElement {
  const { formatMessage } = useLocalizer();
  const vehicle = useVehicle(vehicleId);
  const [isDeleteRequested, setIsDeleteRequested] = useState(false);
  if (!vehicle) return <MissingVehicleScreen title={formatMessage('garage.form.editTitle')} />;
  return (
    <>
      <VehicleForm
        vehicle={vehicle}
        defaultValues={convertToFormValues(vehicle)}
        headerAction={{
          icon: 'delete',
          label: formatMessage('garage.deletion.action', { name: vehicle.nickname }),
          onPress: () => setIsDeleteRequested(true),
        }}
      />
      {isDeleteRequested && (
        <DeleteVehicleDialog
          vehicle={vehicle}
          onDeleted={navigateBack}
          onCancel={() => setIsDeleteRequested(false)}
        />
      )}
    </>
  );
}

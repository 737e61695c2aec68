import type { ReactElement } from 'react';

import { RecoveryDataNotice } from '@/components/coding/RecoveryDataNotice';
import { UnfinishedWorkNotice } from '@/components/procedures/UnfinishedWorkNotice';
import { Banner } from '@/components/ui/Banner';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { Vehicle } from '@/lib/db/vehicles';
import { playResultHaptic } from '@/lib/haptics';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useDeleteVehicle } from '@/lib/hooks/garage/useVehicleMutations';
import { ConnectionBusyError } from '@/lib/operations/connection/connectionBusyError';

interface DeleteVehicleDialogProps {
  vehicle: Vehicle;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteVehicleDialog({
  vehicle,
  onDeleted,
  onCancel,
}: DeleteVehicleDialogProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const { mutateAsync: deleteVehicle, isPending, error } = useDeleteVehicle();
  const errorName = error instanceof ConnectionBusyError ? 'busy' : 'failed';

  function handleConfirm(): void {
    deleteVehicle(vehicle).then(
      () => {
        playResultHaptic('success');
        onDeleted();
      },
      () => playResultHaptic('error'),
    );
  }

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      isLoading={isPending}
      title={formatMessage('garage.deletion.title', { name: vehicle.nickname })}
      message={formatMessage('garage.deletion.message')}
      confirmLabel={formatMessage('garage.deletion.confirm')}
      onConfirm={handleConfirm}
      onCancel={onCancel}
    >
      <UnfinishedWorkNotice vehicleId={vehicle.id} />
      <RecoveryDataNotice vehicleId={vehicle.id} />
      {error && <Banner tone="danger" message={formatMessage(`garage.deletion.${errorName}`)} />}
    </ConfirmDialog>
  );
}

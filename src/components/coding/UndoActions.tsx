import { useState, type ReactElement } from 'react';

import { UndoDialog } from '@/components/coding/UndoDialog';
import { ConnectButton } from '@/components/connection/ConnectButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import type { Vehicle } from '@/lib/db/vehicles';
import { useDismissOpenWrite } from '@/lib/hooks/coding/useBackups';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useToolAccess } from '@/lib/hooks/connection/useToolAccess';
import type { Recovery } from '@/lib/operations/coding/recoveryPlan';

function DismissButton({ writeId }: { writeId: string }): ReactElement {
  const { formatMessage } = useLocalizer();
  const { mutate: dismissWrite, isPending, error } = useDismissOpenWrite();
  const [isConfirming, setIsConfirming] = useState(false);
  const label = formatMessage('customize.write.dismiss');
  return (
    <>
      <Button variant="secondary" label={label} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        isLoading={isPending}
        title={formatMessage('customize.write.dismissTitle')}
        message={formatMessage('customize.write.dismissMessage')}
        confirmLabel={label}
        onConfirm={() => dismissWrite(writeId)}
        onCancel={() => setIsConfirming(false)}
      >
        <ErrorBanner error={error} />
      </ConfirmDialog>
    </>
  );
}

interface UndoActionsProps {
  vehicle: Vehicle;
  writeId: string;
  undo: Recovery;
  isUnfinished: boolean;
}

/** The pinned actions of a write that may have changed the car. */
export function UndoActions({
  vehicle,
  writeId,
  undo,
  isUnfinished,
}: UndoActionsProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const { connection, blockReason } = useToolAccess(vehicle);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      {blockReason ? (
        <>
          <AppText variant="secondary" isCentered>
            {formatMessage('customize.write.connectToUndo')}
          </AppText>
          <ConnectButton vehicle={vehicle} blockReason={blockReason} />
        </>
      ) : (
        <Button
          icon="restore"
          label={formatMessage(`customize.write.${isUnfinished ? 'restorePrevious' : 'undo'}`)}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isUnfinished && <DismissButton writeId={writeId} />}
      {connection && isConfirming && (
        <UndoDialog
          car={{ vehicle, connection }}
          writeId={writeId}
          undo={undo}
          title={formatMessage('customize.write.undoTitle')}
          cancelLabel={formatMessage('common.cancel')}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { showToast } from '@/lib/toast';

interface CancelOnBackDialogProps {
  isCancellable: boolean;
  onCancelRun: () => void;
}

/** Intercepts Android back. After a cancel the screen stays, since the result says what to do. */
export function CancelOnBackDialog({
  isCancellable,
  onCancelRun,
}: CancelOnBackDialogProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const [isVisible, setIsVisible] = useState(false);
  usePreventRemove(true, () => {
    if (isCancellable) setIsVisible(true);
    else showToast(formatMessage('service.cancellation.blocked'));
  });
  return (
    <ConfirmDialog
      isVisible={isVisible && isCancellable}
      isDestructive
      title={formatMessage('service.cancellation.title')}
      message={formatMessage('service.cancellation.message')}
      confirmLabel={formatMessage('service.cancellation.confirm')}
      cancelLabel={formatMessage('service.cancellation.dismiss')}
      onConfirm={() => {
        setIsVisible(false);
        onCancelRun();
      }}
      onCancel={() => setIsVisible(false)}
    />
  );
}

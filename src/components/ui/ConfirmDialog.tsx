import type { ReactElement, ReactNode } from 'react';

import { Button, ButtonRow } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  /** Keeps the dialog open and its buttons disabled while the confirmed action runs. */
  isLoading?: boolean;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

/** Asks for confirmation in a sheet, where both answers are within reach of a thumb. */
export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  isDestructive = false,
  isLoading = false,
  children,
  ...sheetProps
}: ConfirmDialogProps): ReactElement {
  const { formatMessage } = useLocalizer();
  return (
    <Sheet
      {...sheetProps}
      isDismissible={!isLoading}
      onClose={onCancel}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={cancelLabel ?? formatMessage('common.cancel')}
            isDisabled={isLoading}
            onPress={onCancel}
          />
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            isLoading={isLoading}
            onPress={onConfirm}
          />
        </ButtonRow>
      }
    >
      {children}
    </Sheet>
  );
}

import type { ReactElement } from 'react';

import { Button, type ButtonAction } from '@/components/ui/Button';
import { useCountdown } from '@/lib/hooks/useCountdown';

const DOUBLE_TAP_GUARD_SECONDS = 1;

interface StopButtonProps extends ButtonAction {
  variant?: 'secondary' | 'destructive';
}

/** It replaces the button that started a task, so it ignores the second tap of a double tap. */
export function StopButton({
  variant = 'secondary',
  isDisabled,
  ...action
}: StopButtonProps): ReactElement {
  const { remainingSeconds } = useCountdown(DOUBLE_TAP_GUARD_SECONDS);
  return <Button variant={variant} isDisabled={remainingSeconds > 0 || isDisabled} {...action} />;
}

import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

/** Intercepts the close button, the dismiss gesture and Android back while `hasChanges` is true. */
export function DiscardChangesDialog({ hasChanges }: { hasChanges: boolean }): ReactElement {
  const { formatMessage } = useLocalizer();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      isDestructive
      title={formatMessage('garage.form.discardTitle')}
      message={formatMessage('garage.form.discardMessage')}
      confirmLabel={formatMessage('garage.form.discard')}
      cancelLabel={formatMessage('garage.form.keepEditing')}
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
}

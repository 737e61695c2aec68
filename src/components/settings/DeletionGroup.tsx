import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { RequestErrorBanner } from '@/components/account/RequestErrorBanner';
import { RecoveryDataNotice } from '@/components/coding/RecoveryDataNotice';
import { UnfinishedWorkNotice } from '@/components/procedures/UnfinishedWorkNotice';
import { Banner } from '@/components/ui/Banner';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { NoteRow } from '@/components/ui/NoteRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useDeleteAllData } from '@/lib/hooks/account/useDeleteAllData';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useSession } from '@/lib/hooks/account/useSession';
import { ConnectionBusyError } from '@/lib/operations/connection/connectionBusyError';
import { showToast } from '@/lib/toast';

/** "Delete account and data", or "Delete data" without an account, and its confirmation. */
export function DeletionGroup(): ReactElement {
  const { formatMessage } = useLocalizer();
  const sessionStatus = useSession().data?.status;
  const deletion = useDeleteAllData();
  const [isConfirming, setIsConfirming] = useState(false);
  const scope = sessionStatus === 'signedIn' ? 'account' : 'data';

  function showWelcome(): void {
    showToast(formatMessage('settings.deletion.done'), 'success');
    if (router.canDismiss()) router.dismissAll();
    router.replace('/welcome');
  }

  return (
    <>
      <RowGroup title={formatMessage('settings.sections.data')}>
        <ListRow
          isDestructive
          icon="delete"
          title={formatMessage(`settings.deletion.${scope}Action`)}
          hasChevron={false}
          onPress={() => {
            deletion.reset();
            setIsConfirming(true);
          }}
        />
      </RowGroup>
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        isLoading={deletion.isPending}
        title={formatMessage(`settings.deletion.${scope}Title`)}
        message={formatMessage('settings.deletion.message')}
        confirmLabel={formatMessage('settings.deletion.confirm')}
        onConfirm={() => deletion.mutate(undefined, { onSuccess: showWelcome })}
        onCancel={() => setIsConfirming(false)}
      >
        <UnfinishedWorkNotice vehicleId={null} />
        <RecoveryDataNotice vehicleId={null} />
        <RowGroup>
          <NoteRow
            icon="warning"
            tone="warning"
            text={formatMessage('settings.deletion.backupWarning')}
          />
          {sessionStatus !== 'signedOut' && (
            <NoteRow icon="account" text={formatMessage(`settings.deletion.${scope}Notice`)} />
          )}
        </RowGroup>
        {deletion.error instanceof ConnectionBusyError ? (
          <Banner tone="danger" message={formatMessage('garage.deletion.busy')} />
        ) : (
          <RequestErrorBanner error={deletion.error} />
        )}
      </ConfirmDialog>
    </>
  );
}

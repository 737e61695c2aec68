import { useState, type ReactElement } from 'react';

import { RequestErrorBanner } from '@/components/account/RequestErrorBanner';
import { AccountGroup } from '@/components/settings/AccountGroup';
import { DeletionGroup } from '@/components/settings/DeletionGroup';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenIntroduction } from '@/components/ui/ScreenIntroduction';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useAccount } from '@/lib/hooks/account/useSession';
import { useSignOut } from '@/lib/hooks/account/useSessionMutations';
import { navigateBack } from '@/lib/navigateBack';

export function AccountScreen(): ReactElement {
  const { formatMessage, formatDate } = useLocalizer();
  const account = useAccount();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOutLabel = formatMessage('settings.account.signOut');
  return (
    <Screen title={formatMessage('settings.account.title')}>
      {account ? (
        <>
          <ScreenIntroduction
            icon="account"
            title={account.email}
            message={formatMessage('settings.account.createdAt', {
              date: formatDate(Date.parse(account.createdAt)),
            })}
          />
          <RowGroup footnote={formatMessage('settings.account.storedData')}>
            <ListRow
              icon="signOut"
              title={signOutLabel}
              hasChevron={false}
              onPress={() => setIsConfirming(true)}
            />
          </RowGroup>
        </>
      ) : (
        <AccountGroup />
      )}
      <DeletionGroup />
      <ConfirmDialog
        isVisible={isConfirming}
        title={formatMessage('settings.account.signOutTitle')}
        message={formatMessage('settings.account.signOutMessage')}
        confirmLabel={signOutLabel}
        isLoading={signOut.isPending}
        onConfirm={() => signOut.mutate(undefined, { onSuccess: navigateBack })}
        onCancel={() => setIsConfirming(false)}
      >
        <RequestErrorBanner error={signOut.error} />
      </ConfirmDialog>
    </Screen>
  );
}
